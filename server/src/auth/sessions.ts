import dayjs from 'dayjs';
import { and, eq, gt, lt, ne, sql } from 'drizzle-orm';

import type { User } from '@dispensary/domain';

import { userColumns } from '../accounts/users';
import type { Db } from '../db/connect';
import { prepared } from '../db/prepared';
import { sessions, users } from '../db/schema';
import { authenticateFeedKey, isFeedKey } from '../feeds/feedKeys';
import { unauthorized } from '../http/errors';
import type { Services } from '../services';
import type { Work } from '../work';
import type { Actor } from './actor';
import { hashToken, newToken, passwordMatches } from './secrets';

export const actorOf = (user: User): Actor => ({ ...user, kind: 'user' });

const sessionByToken = prepared(db =>
  db
    .select({
      user: userColumns,
      session: { id: sessions.id, expiresAt: sessions.expiresAt },
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.expiresAt, sql.placeholder('now')),
        eq(users.active, true),
      ),
    )
    .prepare('session_by_token'),
);

/** Reads the user afresh on every call, so that a change of access applies at once. */
export async function authenticate(
  { database }: Services,
  token: unknown,
): Promise<Actor> {
  if (typeof token !== 'string') throw unauthorized('Sign in first');
  if (isFeedKey(token)) return authenticateFeedKey(database.db, token);
  const [row] = await sessionByToken(database.db).execute({
    tokenHash: hashToken(token),
    now: new Date().toISOString(),
  });
  if (!row) throw unauthorized();
  return { ...actorOf(row.user), session: row.session };
}

export async function startSession({ config }: Services, db: Db, user: User) {
  const token = newToken();
  await db
    .delete(sessions)
    .where(
      and(
        eq(sessions.userId, user.id),
        lt(sessions.expiresAt, dayjs().toISOString()),
      ),
    );
  await db.insert(sessions).values({
    orgId: user.orgId,
    userId: user.id,
    tokenHash: hashToken(token),
    expiresAt: dayjs().add(config.sessionHours, 'hour').toISOString(),
  });
  return { token, user };
}

export async function signIn(
  services: Services,
  email: string,
  password: string,
) {
  const { db } = services.database;
  const [row] = await db
    .select({ user: userColumns, passwordHash: users.passwordHash })
    .from(users)
    .where(and(eq(users.email, email), eq(users.active, true)));
  if (!(await passwordMatches(row?.passwordHash, password)) || !row)
    throw unauthorized('Wrong email or password');
  return startSession(services, db, row.user);
}

export async function endSession(
  { database, live }: Services,
  sessionId: string,
) {
  await database.db.delete(sessions).where(eq(sessions.id, sessionId));
  live.endSession(sessionId);
}

/** Signs the user out on every device, but for the session to keep. */
export async function endSessionsOf(
  work: Work,
  userId: string,
  keptId?: string,
) {
  const ended = await work.tx
    .delete(sessions)
    .where(
      and(
        eq(sessions.userId, userId),
        keptId ? ne(sessions.id, keptId) : undefined,
      ),
    )
    .returning({ id: sessions.id });
  work.afterCommit(() =>
    ended.forEach(({ id }) => work.services.live.endSession(id)),
  );
}
