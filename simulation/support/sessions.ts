import { eq } from 'drizzle-orm';

import { hashToken } from '../../server/src/auth/secrets';
import { startSession } from '../../server/src/auth/sessions';
import { sessions } from '../../server/src/db/schema';

/** Signs a person in again, without the cost of checking a password. */
export const newSession = ({ services }, { user }) =>
  startSession(services, services.database.db, user);

async function expire({ services }, which) {
  const expiresAt = new Date(Date.now() - 1000).toISOString();
  await services.database.db.update(sessions).set({ expiresAt }).where(which);
}

export const expireToken = (server, token) =>
  expire(server, eq(sessions.tokenHash, hashToken(token)));

export const expireSessionsOf = (server, { user }) =>
  expire(server, eq(sessions.userId, user.id));
