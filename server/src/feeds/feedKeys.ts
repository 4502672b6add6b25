import { and, eq, isNull } from 'drizzle-orm';

import { type api, feedKeySchema, type ParsedBodyOf } from '@dispensary/domain';

import type { Actor } from '../auth/actor';
import { hashToken, newToken } from '../auth/secrets';
import type { Db } from '../db/connect';
import { found, recordsOf } from '../db/records';
import { feedKeys } from '../db/schema';
import { unauthorized } from '../http/errors';
import type { Work } from '../work';

// The dot never occurs in a session token.
const KEY_PREFIX = 'feed.';
const LAST_USE_PRECISION_MS = 60_000;

export const feedKeyRecords = recordsOf(feedKeys, feedKeySchema, 'Feed key');

export const isFeedKey = (token: string) => token.startsWith(KEY_PREFIX);

export async function getFeedKey(work: Work, id: string) {
  const feedKey = await feedKeyRecords.get(work, id);
  work.requireLocation(feedKey.locationId);
  return feedKey;
}

export async function createFeedKey(
  work: Work,
  fields: ParsedBodyOf<typeof api.createFeedKey>,
) {
  work.requireLocation(fields.locationId);
  const key = KEY_PREFIX + newToken();
  const created = await work.tx
    .insert(feedKeys)
    .values({
      ...fields,
      keyHash: hashToken(key),
      ending: key.slice(-4),
      createdBy: work.actor.id,
      createdAt: work.now,
    })
    .returning(feedKeyRecords.columns);
  return { ...found(created, 'Feed key'), key };
}

export async function revokeFeedKey(work: Work, id: string) {
  const feedKey = await getFeedKey(work, id);
  const revokedAt = feedKey.revokedAt ?? work.now;
  await work.tx.update(feedKeys).set({ revokedAt }).where(eq(feedKeys.id, id));
  return { ...feedKey, revokedAt };
}

export async function authenticateFeedKey(db: Db, key: string): Promise<Actor> {
  const [feedKey] = await db
    .select()
    .from(feedKeys)
    .where(
      and(eq(feedKeys.keyHash, hashToken(key)), isNull(feedKeys.revokedAt)),
    );
  if (!feedKey) throw unauthorized('This feed key is unknown or was revoked');
  const { id, orgId, name, locationId, lastUsedAt } = feedKey;
  if (
    !lastUsedAt ||
    Date.now() - Date.parse(lastUsedAt) > LAST_USE_PRECISION_MS
  )
    await db
      .update(feedKeys)
      .set({ lastUsedAt: new Date().toISOString() })
      .where(eq(feedKeys.id, id));
  return {
    kind: 'feedKey',
    id,
    orgId,
    displayName: name,
    role: 'associate',
    canApproveDiscrepancies: false,
    locationIds: [locationId],
  };
}
