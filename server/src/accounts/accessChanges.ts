import { and, desc, eq, lt } from 'drizzle-orm';

import {
  accessChangeSchema,
  type api,
  type ParsedQueryOf,
  type User,
} from '@dispensary/domain';

import { badCursor, recordsOf, toPage } from '../db/records';
import { accessChanges } from '../db/schema';
import type { Work } from '../work';

const { columns } = recordsOf(
  accessChanges,
  accessChangeSchema,
  'Access change',
);

export async function recordAccessChange(
  { tx, actor, now }: Work,
  user: Pick<User, 'id' | 'displayName'>,
  changes: string[],
) {
  if (changes.length === 0) return;
  await tx.insert(accessChanges).values({
    userId: user.id,
    userName: user.displayName,
    actorId: actor.id,
    actorName: actor.displayName,
    changes,
    at: now,
  });
}

export async function listAccessChanges(
  { tx }: Work,
  { userId, limit, cursor }: ParsedQueryOf<typeof api.listAccessChanges>,
) {
  if (cursor && !/^\d{1,15}$/.test(cursor)) throw badCursor();
  const rows = await tx
    .select(columns)
    .from(accessChanges)
    .where(
      and(
        userId ? eq(accessChanges.userId, userId) : undefined,
        cursor ? lt(accessChanges.id, Number(cursor)) : undefined,
      ),
    )
    .orderBy(desc(accessChanges.id))
    .limit(limit + 1);
  return toPage(rows, limit);
}
