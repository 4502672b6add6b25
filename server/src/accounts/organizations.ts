import { organizationSchema } from '@dispensary/domain';

import { recordsOf } from '../db/records';
import { organizations } from '../db/schema';
import type { Work } from '../work';

const organizationRecords = recordsOf(
  organizations,
  organizationSchema,
  'Organization',
);

export const getOrganization = (work: Work) =>
  organizationRecords.get(work, work.actor.orgId);

/** Creates the organization that the work's actor names. */
export async function createOrganization(
  work: Work,
  fields: { name: string; regulatorLicense?: string },
) {
  await work.tx
    .insert(organizations)
    .values({ ...fields, id: work.actor.orgId, createdAt: work.now });
  return getOrganization(work);
}
