import { eq } from 'drizzle-orm';

import { hashToken } from '../../server/src/auth/secrets';
import { startSession } from '../../server/src/auth/sessions';
import { sessions } from '../../server/src/db/schema';

/** Signs a person in again, without the cost of checking a password. */
export const newSession = ({ services }, { user }) =>
  startSession(services, services.database.db, user);

export async function expireToken({ services }, token) {
  await services.database.db
    .update(sessions)
    .set({ expiresAt: new Date(Date.now() - 1000).toISOString() })
    .where(eq(sessions.tokenHash, hashToken(token)));
}
