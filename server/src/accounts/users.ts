import { and, eq, getTableColumns, sql } from 'drizzle-orm';

import type { api, ParsedBodyOf, ParsedQueryOf } from '@dispensary/domain';

import { hashPassword } from '../auth/secrets';
import { afterCursor, found, toPage } from '../db/records';
import { users } from '../db/schema';
import type { Work } from '../work';

const { passwordHash: _passwordHash, ...publicColumns } =
  getTableColumns(users);

export const userColumns = {
  ...publicColumns,
  locationIds: sql<string[]>`case when users.role = 'admin'
    then array(select id from locations where org_id = users.org_id)
    else users.location_ids end`,
};

const selectUser = ({ tx }: Work, id: string) =>
  tx.select(userColumns).from(users).where(eq(users.id, id));

export const getUser = async (work: Work, id: string) =>
  found(await selectUser(work, id), 'User');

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

export async function createUser(
  work: Work,
  { password, ...fields }: ParsedBodyOf<typeof api.createUser>,
) {
  const [repeated] = fields.id ? await selectUser(work, fields.id) : [];
  if (repeated) return repeated;
  fields.locationIds.forEach(work.requireLocation);
  const passwordHash = password && (await hashPassword(password));
  return found(
    await work.tx
      .insert(users)
      .values({ ...fields, passwordHash })
      .returning(userColumns),
    'User',
  );
}
