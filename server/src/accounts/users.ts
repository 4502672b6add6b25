import { and, eq, getTableColumns, sql } from 'drizzle-orm';

import type { api, ParsedQueryOf } from '@dispensary/domain';

import type { Db } from '../db/connect';
import { afterCursor, found, toPage } from '../db/records';
import { users } from '../db/schema';
import type { Work } from '../work';

const {
  passwordHash: _passwordHash,
  codeHash: _codeHash,
  codeExpiresAt: _codeExpiresAt,
  ...publicColumns
} = getTableColumns(users);

export const userColumns = {
  ...publicColumns,
  hasPassword: sql<boolean>`users.password_hash is not null`,
  locationIds: sql<string[]>`case when users.role = 'admin'
    then array(select id from locations where org_id = users.org_id)
    else users.location_ids end`,
};

export const selectUser = ({ tx }: Work, id: string) =>
  tx.select(userColumns).from(users).where(eq(users.id, id));

export const getUser = async (work: Work, id: string) =>
  found(await selectUser(work, id), 'User');

/** Across organizations, for whoever runs the server. */
export const findUserByEmail = async (db: Db, email: string) =>
  found(
    await db
      .select(userColumns)
      .from(users)
      .where(eq(users.email, email.trim().toLowerCase())),
    `User ${email}`,
  );

export async function listUsers(
  work: Work,
  { locationId, limit, cursor }: ParsedQueryOf<typeof api.listUsers>,
) {
  if (locationId) work.requireLocation(locationId);
  const rows = await work.tx
    .select(userColumns)
    .from(users)
    .where(
      and(
        afterCursor(users.id, cursor),
        locationId
          ? sql`${locationId} = any(${userColumns.locationIds})`
          : undefined,
      ),
    )
    .orderBy(users.id)
    .limit(limit + 1);
  return toPage(rows, limit);
}
