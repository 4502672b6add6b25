import { hash as digest, randomBytes } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';

export const newToken = () => randomBytes(32).toString('base64url');

/** Tokens are random, so a fast hash keeps a stolen table useless. */
export const hashToken = (token: string) => digest('sha256', token);

export const hashPassword = (password: string) => hash(password);

/** Takes as long for an unknown user, so that timing does not reveal accounts. */
export async function passwordMatches(
  passwordHash: string | null | undefined,
  password: string,
) {
  if (passwordHash) return verify(passwordHash, password);
  await hash(password);
  return false;
}
