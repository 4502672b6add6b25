import { eq } from 'drizzle-orm';

import { systemActor } from '../auth/actor';
import { found } from '../db/records';
import { users } from '../db/schema';
import type { Services } from '../services';
import { transact } from '../work';
import { resetPassword } from './manageUsers';

/** For whoever runs the server, when no admin can sign in. */
export async function resetPasswordByEmail(services: Services, email: string) {
  const { id, orgId } = found(
    await services.database.db
      .select({ id: users.id, orgId: users.orgId })
      .from(users)
      .where(eq(users.email, email.trim().toLowerCase())),
    `User ${email}`,
  );
  return transact(services, systemActor(orgId), work =>
    resetPassword(work, id),
  );
}
