import type { Package } from '../catalog/records';
import type { Audit, AuditKind } from './records';
import type { NewAudit } from './requests';

export type AuditScope = Pick<Audit, 'roomId' | 'category' | 'packageIds'>;

/** C9: the package's own room, then the others that it is kept in. */
export const roomsHolding = (pkg: Package) =>
  pkg.roomId ? [...new Set([pkg.roomId, ...pkg.alsoInRoomIds])] : [];

/** Whether a package is where the audit looks, whatever its status. */
export function scopeFilter({ roomId, category, packageIds }: AuditScope) {
  const chosen = packageIds && new Set(packageIds);
  return (pkg: Package) =>
    (!roomId || pkg.roomId === roomId || pkg.alsoInRoomIds.includes(roomId)) &&
    (!category || pkg.category.toLowerCase() === category.toLowerCase()) &&
    (!chosen || chosen.has(pkg.id));
}

/** The packages that an audit must account for. */
export function packagesInScope(
  scope: AuditScope,
  packages: readonly Package[],
) {
  const covers = scopeFilter(scope);
  return packages.filter(pkg => pkg.status === 'active' && covers(pkg));
}

function kindOf({ packageIds, cycle, category, roomId }: NewAudit): AuditKind {
  if (packageIds) return cycle ? 'cycle' : 'recount';
  if (category) return 'category';
  return roomId ? 'room' : 'location';
}

/** The record of an audit just begun, the same on the device and the server. */
export const startedAudit = (
  request: NewAudit & { id: string; startedAt: string },
  by: { id: string; name: string },
): Audit => ({
  id: request.id,
  locationId: request.locationId,
  kind: kindOf(request),
  roomId: request.roomId ?? null,
  category: request.category ?? null,
  packageIds: request.packageIds ? [...new Set(request.packageIds)] : null,
  blind: request.blind ?? false,
  followsAuditId: null,
  createdBy: by.id,
  createdByName: by.name,
  status: 'open',
  startedAt: request.startedAt,
  finishedAt: null,
  finishedBy: null,
  finishedByName: null,
  note: '',
  countedPackages: null,
  totalPackages: null,
  differingPackages: null,
  version: 0,
});
