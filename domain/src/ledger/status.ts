import type { PackageStatus } from '../catalog/records';

/** L1: a package's status follows from where it is and what it holds. */
export function packageStatusOf(
  roomId: string | null,
  quantity: number,
): PackageStatus {
  if (roomId === null) return 'inTransit';
  return quantity === 0 ? 'depleted' : 'active';
}
