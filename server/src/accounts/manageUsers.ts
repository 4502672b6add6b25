import { and, eq, isNotNull } from 'drizzle-orm';

import {
  type api,
  describeAccessChanges,
  type ParsedBodyOf,
  type ResponseOf,
  type User,
} from '@dispensary/domain';

import { newOneTimeCode } from '../auth/oneTimeCodes';
import { hashPassword, hashToken } from '../auth/secrets';
import { endSessionsOf } from '../auth/sessions';
import { locationRecords } from '../catalog/locations';
import { found } from '../db/records';
import { organizations, users } from '../db/schema';
import { conflict } from '../http/errors';
import type { Work } from '../work';
import { recordAccessChange } from './accessChanges';
import { getUser, selectUser, userColumns } from './users';

/** Makes changes of access wait for each other, so that two admins cannot remove one another. */
const lockAccess = ({ tx, actor }: Work) =>
  tx
    .select({ id: organizations.id })
    .from(organizations)
    .where(eq(organizations.id, actor.orgId))
    .for('no key update');

/** An admin who has not used their code yet might never sign in, and does not count. */
async function requireAnAdmin({ tx }: Work, changed: User) {
  const admins = await tx.$count(
    users,
    and(
      eq(users.role, 'admin'),
      eq(users.active, true),
      isNotNull(users.passwordHash),
    ),
  );
  if (admins === 0)
    throw conflict(
      'last_admin',
      `${changed.displayName} is the last admin. Make someone else an admin first`,
    );
}

async function recordDifference(
  work: Work,
  before: User | undefined,
  after: User,
) {
  const locations = await locationRecords.where(work);
  await recordAccessChange(
    work,
    after,
    describeAccessChanges(before, after, locations),
  );
}

/** Replaces the user's password, and any earlier code. */
async function issueCode(work: Work, userId: string) {
  const issued = newOneTimeCode(work.now);
  await work.tx
    .update(users)
    .set({
      passwordHash: null,
      codeHash: hashToken(issued.code),
      codeExpiresAt: issued.expiresAt,
    })
    .where(eq(users.id, userId));
  return issued;
}

type NewUser = ParsedBodyOf<typeof api.createUser>;

async function insertUser(work: Work, { password, ...fields }: NewUser) {
  fields.locationIds.forEach(id => work.requireLocation(id));
  const passwordHash = password && (await hashPassword(password));
  const user = found(
    await work.tx
      .insert(users)
      .values({ ...fields, passwordHash })
      .returning(userColumns),
    'User',
  );
  await recordDifference(work, undefined, user);
  return user;
}

export async function createUser(
  work: Work,
  fields: NewUser,
): Promise<ResponseOf<typeof api.createUser>> {
  const [repeated] = fields.id ? await selectUser(work, fields.id) : [];
  const user = repeated ?? (await insertUser(work, fields));
  if (user.hasPassword || !user.active) return user;
  // Only a code's hash is kept, so a repeat whose answer was lost needs a new one.
  await recordAccessChange(work, user, ['Invitation code issued']);
  return { ...user, invitation: await issueCode(work, user.id) };
}

export async function updateUser(
  work: Work,
  id: string,
  changes: ParsedBodyOf<typeof api.updateUser>,
) {
  await lockAccess(work);
  const before = await getUser(work, id);
  changes.locationIds?.forEach(locationId => work.requireLocation(locationId));

  const isLeaving = changes.active === false;
  await work.tx
    .update(users)
    .set({
      id,
      ...changes,
      ...(isLeaving && {
        codeHash: null,
        codeExpiresAt: null,
        pushToken: null,
      }),
    })
    .where(eq(users.id, id));
  if (before.role === 'admin') await requireAnAdmin(work, before);
  if (isLeaving) await endSessionsOf(work, id);

  const after = await getUser(work, id);
  await recordDifference(work, before, after);
  work.afterCommit(() => work.services.live.accessChanged(id));
  return after;
}

export async function resetPassword(work: Work, id: string) {
  if (id === work.actor.id)
    throw conflict('own_password', 'Change your own password in Settings');
  await lockAccess(work);
  const user = await getUser(work, id);
  if (!user.active)
    throw conflict('user_inactive', `${user.displayName} is deactivated`);

  const issued = await issueCode(work, id);
  await endSessionsOf(work, id);
  await recordAccessChange(work, user, [
    user.hasPassword ? 'Password reset' : 'New code issued',
  ]);
  return issued;
}
