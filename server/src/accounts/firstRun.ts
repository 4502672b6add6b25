import { randomUUID } from 'node:crypto';

import type { api, ParsedBodyOf } from '@dispensary/domain';

import { systemActor } from '../auth/actor';
import { badCode, newOneTimeCode } from '../auth/oneTimeCodes';
import { hashToken } from '../auth/secrets';
import { startSession } from '../auth/sessions';
import { organizations, setupCodes } from '../db/schema';
import { conflict } from '../http/errors';
import type { Services } from '../services';
import { transact } from '../work';
import { createUser } from './manageUsers';
import { createOrganization } from './organizations';

export const needsSetup = async ({ database }: Services) =>
  (await database.db.$count(organizations)) === 0;

/** The code that the server prints at start; none once an organization exists. */
export async function issueSetupCode(services: Services) {
  if (!(await needsSetup(services))) return undefined;
  const issued = newOneTimeCode(new Date().toISOString());
  await services.database.db
    .insert(setupCodes)
    .values({ codeHash: hashToken(issued.code), expiresAt: issued.expiresAt });
  return issued;
}

export async function setUp(
  services: Services,
  { code, organizationName, ...admin }: ParsedBodyOf<typeof api.setUp>,
) {
  if (!(await needsSetup(services)))
    throw conflict(
      'already_set_up',
      'This server is already set up. Ask its admin for an invitation',
    );

  return transact(services, systemActor(randomUUID()), async work => {
    // Taking every code lets only one of two racing set-ups through.
    const codes = await work.tx.delete(setupCodes).returning();
    if (
      !codes.some(
        ({ codeHash, expiresAt }) =>
          codeHash === hashToken(code) && expiresAt > work.now,
      )
    )
      throw badCode();

    await createOrganization(work, { name: organizationName });
    const user = await createUser(work, {
      ...admin,
      role: 'admin',
      canApproveDiscrepancies: true,
      locationIds: [],
    });
    return startSession(services, work.tx, user);
  });
}
