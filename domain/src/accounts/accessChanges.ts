import type { Permissions, Role } from '../permissions';
import type { User } from './records';

export const ROLE_LABELS: Record<Role, string> = {
  associate: 'Associate',
  manager: 'Manager',
  admin: 'Admin',
};

/** "Manager, approver". */
export const describeRole = ({ role, canApproveDiscrepancies }: Permissions) =>
  ROLE_LABELS[role] + (canApproveDiscrepancies ? ', approver' : '');

// An admin has every location by role, so none is granted by name.
const grantedLocations = (user?: User) =>
  user && user.role !== 'admin' ? user.locationIds : [];

/** What changed about a user, in words for the record. A new user has no `before`. */
export function describeAccessChanges(
  before: User | undefined,
  after: User,
  locations: readonly { id: string; name: string }[],
) {
  const changes: string[] = [];
  const compare = (what: string, was: string, is: string) => {
    if (was !== is) changes.push(`${what}: ${was} → ${is}`);
  };

  if (before) {
    if (before.active !== after.active)
      changes.push(after.active ? 'Reactivated' : 'Deactivated');
    compare('Name', before.displayName, after.displayName);
    compare('Email', before.email, after.email);
    compare('Role', ROLE_LABELS[before.role], ROLE_LABELS[after.role]);
  } else {
    changes.push(`Added as ${after.role}`);
  }

  if (
    Boolean(before?.canApproveDiscrepancies) !== after.canApproveDiscrepancies
  )
    changes.push(
      `Approval permission ${after.canApproveDiscrepancies ? 'given' : 'removed'}`,
    );

  for (const { id, name } of locations) {
    const has = grantedLocations(after).includes(id);
    const had = grantedLocations(before).includes(id);
    if (has !== had && after.role !== 'admin')
      changes.push(`Access to ${name} ${has ? 'given' : 'removed'}`);
  }
  return changes;
}
