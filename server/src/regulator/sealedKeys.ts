import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import { conflict } from '../http/errors';
import type { Work } from '../work';

const FORMAT = 'v1';
const CIPHER = 'aes-256-gcm';
const OPTIONS = { authTagLength: 16 };

// A key opens only for the organization and address that it was entered for.
const binding = (work: Work, address: string) =>
  Buffer.from(`${work.actor.orgId} ${address}`);

export function sealKey(work: Work, address: string, key: string) {
  const nonce = randomBytes(12);
  const cipher = createCipheriv(
    CIPHER,
    work.services.config.secretKey,
    nonce,
    OPTIONS,
  );
  cipher.setAAD(binding(work, address));
  const secret = Buffer.concat([cipher.update(key), cipher.final()]);
  const parts = [nonce, cipher.getAuthTag(), secret];
  return [FORMAT, ...parts.map(part => part.toString('base64url'))].join('.');
}

export function unsealKey(work: Work, address: string, sealed: string) {
  const part = (index: number) =>
    Buffer.from(sealed.split('.')[index] ?? '', 'base64url');
  try {
    const decipher = createDecipheriv(
      CIPHER,
      work.services.config.secretKey,
      part(1),
      OPTIONS,
    );
    decipher.setAAD(binding(work, address)).setAuthTag(part(2));
    return Buffer.concat([
      decipher.update(part(3)),
      decipher.final(),
    ]).toString();
  } catch {
    throw conflict(
      'regulator_keys_unreadable',
      'A saved Metrc key cannot be read with this server’s secret key. Enter the keys again.',
    );
  }
}
