import { getShortUrl, ObjectId, RetailIdPair } from '@metrc/retailid';

/** One unit of a package, as Metrc's Retail ID QR code names it. */
export interface RetailId {
  tag: string;
  index: number;
}

// The library takes any host, and throws on a trailing slash or query.
const RETAIL_ID =
  /^(?:(?:https?:\/\/)?(?:[\w-]+\.)*1a4\.com\/)?([\w-]{18,26})\/?(?:[?#].*)?$/i;

export function parseRetailId(code: string): RetailId | undefined {
  const payload = RETAIL_ID.exec(code)?.[1];
  if (!payload) return undefined;
  let pair;
  try {
    pair = new RetailIdPair(`https://1a4.com/${payload}`, true);
  } catch {
    return undefined;
  }
  const tag = pair.batchId.toHexString().toUpperCase();
  // There is no checksum, so only a payload that encodes back to itself is believed.
  const isExact =
    pair.encode().endsWith(`/${payload.toUpperCase()}`) ||
    pair.encode({ base64: true }).endsWith(`/${payload}`);
  return isExact && /^(1A4|ABC)/.test(tag)
    ? { tag, index: pair.index }
    : undefined;
}

export const formatRetailId = ({ tag, index }: RetailId) =>
  getShortUrl(new ObjectId(tag), index);

/** The same for every spelling of one unit's code. */
export const unitIdOf = ({ tag, index }: RetailId) => `${tag}-${index}`;
