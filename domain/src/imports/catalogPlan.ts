import type { Package, Room } from '../catalog/records';
import { indexBy, unique } from '../collections';
import type { UnitOfMeasure } from '../quantity';
import type { ImportProduct, ProductMatcher } from './productMatcher';
import { nameKey, type StockRow } from './stockRows';

export const ROOM_FOR_UNPLACED = 'Unassigned';

export type PackageDetails = Pick<
  Package,
  'id' | 'productId' | 'unitCost' | 'sourceTags' | 'alsoInRoomIds'
>;

export interface BookPackage
  extends
    PackageDetails,
    Pick<
      Package,
      'tag' | 'roomId' | 'quantity' | 'productName' | 'unitOfMeasure'
    > {
  /** The time of the latest export that the book's quantity rests on. */
  checkpointAt: string | null;
}

export interface ImportedPackage extends PackageDetails {
  tag: string;
  roomId: string;
  quantity: number;
  regulatorUnit: string | null;
}

export type ImportRoom = Pick<Room, 'id' | 'name' | 'active'>;

export interface UsableRow {
  row: StockRow;
  unit: UnitOfMeasure;
  known: BookPackage | undefined;
  /** The book has the package from a later export. */
  outdated: boolean;
}

function roomFinder(rooms: ImportRoom[], newId: () => string) {
  const byName = indexBy(rooms, room => nameKey(room.name));
  const added: ImportRoom[] = [];
  function find(name = ROOM_FOR_UNPLACED) {
    let room = byName.get(nameKey(name));
    if (!room) {
      room = { id: newId(), name, active: true };
      byName.set(nameKey(name), room);
      added.push(room);
    }
    return room;
  }
  return { find, added };
}

function productFinder(usable: UsableRow[], products: ProductMatcher) {
  const currentOf = ({ row, unit, known }: UsableRow) =>
    known ? products.get(known.productId) : products.withName(row, unit);

  // One item at the regulator can be several SKUs in the store. It then takes none of them.
  const offeredSkus = new Map<ImportProduct | undefined, Set<string>>();
  for (const item of usable) {
    if (!item.row.sku) continue;
    const current = currentOf(item);
    const skus = offeredSkus.get(current) ?? new Set();
    offeredSkus.set(current, skus.add(nameKey(item.row.sku)));
  }

  return (item: UsableRow) => {
    const { row, unit } = item;
    const current = currentOf(item);
    if (current?.sku && row.sku && nameKey(current.sku) !== nameKey(row.sku))
      return current;
    const keeps = !row.sku || offeredSkus.get(current)?.size === 1;
    const product =
      products.withSku(row) ??
      (keeps ? current : undefined) ??
      products.add(row, unit);
    products.enrich(product, row);
    return product;
  };
}

/** The rooms, products and packages that rows add, and the details that they give known packages. */
export function planCatalog(
  usable: UsableRow[],
  products: ProductMatcher,
  knownRooms: ImportRoom[],
  newId: () => string,
) {
  const rooms = roomFinder(knownRooms, newId);
  const productOf = productFinder(usable, products);
  const otherRoomIds = ({ room, alsoInRooms }: StockRow, own: string | null) =>
    (alsoInRooms ? [room, ...alsoInRooms] : [])
      .map(name => rooms.find(name).id)
      .filter(id => id !== own);

  const newPackages: ImportedPackage[] = [];
  const changedPackages: PackageDetails[] = [];
  const reopenedRoomIds = new Set<string>();
  const untouched: ImportProduct[] = [];

  for (const item of usable) {
    const { row, known } = item;
    const product = productOf(item);
    if (!known) {
      const room = rooms.find(row.room);
      if (!room.active) reopenedRoomIds.add(room.id);
      newPackages.push({
        id: newId(),
        tag: row.tag,
        productId: product.id,
        roomId: room.id,
        quantity: row.quantity,
        unitCost: row.unitCost ?? null,
        sourceTags: row.sourceTags ?? [],
        alsoInRoomIds: otherRoomIds(row, room.id),
        regulatorUnit: row.regulatorUnit ?? null,
      });
      continue;
    }
    const details = {
      id: known.id,
      productId: product.id,
      unitCost: item.outdated
        ? (known.unitCost ?? row.unitCost ?? null)
        : (row.unitCost ?? known.unitCost),
      sourceTags: unique([...known.sourceTags, ...(row.sourceTags ?? [])]),
      alsoInRoomIds: unique([
        ...known.alsoInRoomIds,
        ...otherRoomIds(row, known.roomId),
      ]),
    };
    const same =
      details.productId === known.productId &&
      details.unitCost === known.unitCost &&
      details.sourceTags.length === known.sourceTags.length &&
      details.alsoInRoomIds.length === known.alsoInRoomIds.length;
    if (same) untouched.push(product);
    else changedPackages.push(details);
  }

  return {
    newRooms: rooms.added,
    reopenedRoomIds: [...reopenedRoomIds],
    newProducts: [...products.added],
    changedProducts: [...products.changed],
    newPackages,
    changedPackages,
    enrichedCount:
      changedPackages.length +
      untouched.filter(product => products.changed.has(product)).length,
  };
}
