import { type Package, packageLabel, type Room } from '../catalog/records';

/** Why a package cannot be picked up from its shelf, if it cannot. */
export function offShelfProblem(item: Package) {
  if (item.status === 'active') return undefined;
  return `${packageLabel(item)} is ${item.status === 'depleted' ? 'depleted' : 'in transit'}`;
}

/** T1: why a package cannot be moved out of a room, if it cannot. */
export const roomMoveProblem = (
  item: Package,
  fromRoom: Pick<Room, 'id' | 'name'>,
) =>
  offShelfProblem(item) ??
  (item.roomId === fromRoom.id
    ? undefined
    : `${packageLabel(item)} is not in ${fromRoom.name}`);
