import { and, eq } from 'drizzle-orm';

import { api } from '@dispensary/domain';

import { updateRules } from '../approvals/rules';
import { locationRecords } from '../catalog/locations';
import { anyOf } from '../db/bulk';
import { locations, organizations, users } from '../db/schema';
import { route } from '../http/route';
import { listAccessChanges } from './accessChanges';
import { createUser, resetPassword, updateUser } from './manageUsers';
import { getOrganization } from './organizations';
import { getUser, listUsers } from './users';

export const accountsRoutes = [
  route(api.getAccount, async work => ({
    user: await getUser(work, work.actor.id),
    organization: await getOrganization(work),
    locations: await locationRecords.where(
      work,
      and(
        anyOf(locations.id, work.actor.locationIds),
        eq(locations.active, true),
      ),
    ),
  })),
  route(api.updateProfile, async (work, { body }) => {
    const { id } = work.actor;
    await work.tx
      .update(users)
      .set({ id, ...body })
      .where(eq(users.id, id));
    return getUser(work, id);
  }),
  route(api.getOrganization, getOrganization),
  route(api.updateOrganization, async (work, { body }) => {
    const id = work.actor.orgId;
    const { autoApproveUnits, ...details } = body;
    if (autoApproveUnits !== undefined) {
      await updateRules(work, { autoApproveUnits });
    }
    await work.tx
      .update(organizations)
      .set({ id, ...details })
      .where(eq(organizations.id, id));
    work.afterCommit(() => work.services.live.organizationChanged(id));
    return getOrganization(work);
  }),
  route(api.listUsers, (work, { query }) => listUsers(work, query)),
  route(api.getUser, (work, { params }) => getUser(work, params.id)),
  route(api.createUser, (work, { body }) => createUser(work, body)),
  route(api.updateUser, (work, { params, body }) =>
    updateUser(work, params.id, body),
  ),
  route(api.resetPassword, (work, { params }) =>
    resetPassword(work, params.id),
  ),
  route(api.listAccessChanges, (work, { query }) =>
    listAccessChanges(work, query),
  ),
];
