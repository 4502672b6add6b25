import {
  type Access,
  hasAccess,
  type Permissions,
  SYSTEM,
} from '@dispensary/domain';

import { forbidden } from '../http/errors';

/** A user, a feed key or the server itself. */
export interface Actor extends Permissions {
  kind: 'user' | 'feedKey' | 'system';
  id: string;
  orgId: string;
  displayName: string;
  locationIds: string[];
  session?: { id: string; expiresAt: string };
}

export const systemActor = (orgId: string): Actor => ({
  kind: 'system',
  id: SYSTEM,
  orgId,
  displayName: 'System',
  role: 'admin',
  canApproveDiscrepancies: false,
  locationIds: [],
});

const REFUSALS: Partial<Record<Access, string>> = {
  approver: 'This needs the permission to approve discrepancies',
  admin: 'Only an admin can do this',
};

export function requireAccess(actor: Actor, access: Access) {
  if (actor.kind === 'feedKey') {
    if (access !== 'feed') throw forbidden('A feed key cannot do this');
  } else if (!hasAccess(actor, access)) {
    throw forbidden(REFUSALS[access] ?? 'Only a manager can do this');
  }
}

export const mayUseLocation = (actor: Actor, locationId: string) =>
  actor.kind === 'system' || actor.locationIds.includes(locationId);

export function requireLocation(actor: Actor, locationId: string) {
  if (!mayUseLocation(actor, locationId))
    throw forbidden('You do not have access to this location');
}
