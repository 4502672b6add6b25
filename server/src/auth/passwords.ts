import { and, eq, gt } from 'drizzle-orm';

import type { api, ParsedBodyOf } from '@dispensary/domain';

import { recordAccessChange } from '../accounts/accessChanges';
import { userColumns } from '../accounts/users';
import { users } from '../db/schema';
import { invalid } from '../http/errors';
import type { Services } from '../services';
import { transact, type Work } from '../work';
import { badCode } from './oneTimeCodes';
import { hashPassword, hashToken, passwordMatches } from './secrets';
import { actorOf, endSessionsOf, startSession } from './sessions';

export async function redeemCode(
  services: Services,
  { code, password }: ParsedBodyOf<typeof api.redeemCode>,
) {
  const holdsCode = and(
    eq(users.codeHash, hashToken(code)),
    gt(users.codeExpiresAt, new Date().toISOString()),
    eq(users.active, true),
  );
  const [holder] = await services.database.db
    .select(userColumns)
    .from(users)
    .where(holdsCode);
  if (!holder) throw badCode();

  const passwordHash = await hashPassword(password);
  return transact(services, actorOf(holder), async work => {
    const [user] = await work.tx
      .update(users)
      .set({ passwordHash, codeHash: null, codeExpiresAt: null })
      .where(holdsCode)
      .returning(userColumns);
    if (!user) throw badCode();
    await recordAccessChange(work, user, ['Password set with a one-time code']);
    return startSession(services, work.tx, user);
  });
}

export async function changePassword(
  work: Work,
  { currentPassword, password }: ParsedBodyOf<typeof api.changePassword>,
) {
  const { tx, actor } = work;
  const isCaller = eq(users.id, actor.id);
  const [stored] = await tx
    .select({ passwordHash: users.passwordHash })
    .from(users)
    .where(isCaller)
    .for('no key update');
  // Not a 401, which would sign the caller out.
  if (!(await passwordMatches(stored?.passwordHash, currentPassword)))
    throw invalid('currentPassword', 'is wrong');

  await tx
    .update(users)
    .set({ passwordHash: await hashPassword(password) })
    .where(isCaller);
  await endSessionsOf(work, actor.id, actor.session?.id);
  await recordAccessChange(work, actor, ['Password changed']);
  return {};
}
