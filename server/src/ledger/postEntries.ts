import {
  addQuantity,
  formatQuantity,
  indexById,
  type LedgerEntry,
  type LedgerKind,
  type Package,
  packageLabel,
  packageStatusOf,
  quantityProblem,
  unique,
} from '@dispensary/domain';

import type { Actor } from '../auth/actor';
import { insertMany, updateMany } from '../db/bulk';
import { ledgerEntries, packages } from '../db/schema';
import { together } from '../db/together';
import { conflict, notFound } from '../http/errors';
import type { Work } from '../work';
import { readPackagesById } from './readPackages';

export interface Posting {
  packageId: string;
  kind: LedgerKind;
  /** Signed. */
  change?: number;
  /** The room it goes to; null puts it in transit. */
  roomId?: string | null;
  causeId?: string;
  note?: string;
  occurredAt?: string;
  /** When not the work's actor, such as a rule that approved. */
  actor?: Pick<Actor, 'id' | 'displayName'>;
}

type Position = Pick<Package, 'locationId' | 'quantity' | 'roomId' | 'version'>;

function entryFor(
  work: Work,
  before: Position,
  posting: Posting,
): Omit<LedgerEntry, 'id'> & { version: number } {
  const { change = 0, roomId = before.roomId, actor = work.actor } = posting;
  const balance = addQuantity(before.quantity, change);
  return {
    locationId: before.locationId,
    packageId: posting.packageId,
    kind: posting.kind,
    change,
    balance,
    roomId,
    status: packageStatusOf(roomId, balance),
    fromRoomId: before.roomId,
    actorId: actor.id,
    actorName: actor.displayName,
    causeId: posting.causeId ?? null,
    note: posting.note ?? '',
    occurredAt: posting.occurredAt ?? work.now,
    recordedAt: work.now,
    version: before.version,
  };
}

/**
 * L2: the one way to change a package's quantity, room or status. Applies the
 * postings in order, all or none, and answers with the changed packages.
 * `stock` spares a read, if the caller has just read them under the lock.
 */
export async function postEntries(
  work: Work,
  locationId: string,
  postings: readonly Posting[],
  stock?: ReadonlyMap<string, Package>,
) {
  if (postings.length === 0) return [];
  const version = await work.lock(locationId);
  const packageIds = unique(postings.map(posting => posting.packageId));
  const changed = stock
    ? packageIds.flatMap(id => stock.get(id) ?? []).map(pkg => ({ ...pkg }))
    : await readPackagesById(work, locationId, packageIds);
  const byId = indexById(changed);

  const entries = postings.map(posting => {
    const item = byId.get(posting.packageId);
    if (!item) throw notFound('Package');
    item.version = version;
    const entry = entryFor(work, item, posting);
    const { balance: quantity, roomId, status } = entry;
    const problem = quantityProblem(quantity, item.unitOfMeasure);
    if (problem) {
      const result = formatQuantity(quantity, item.unitOfMeasure);
      throw conflict(
        'bad_balance',
        `${packageLabel(item)} would hold ${result}, and a quantity ${problem}`,
      );
    }
    Object.assign(item, {
      quantity,
      roomId,
      status,
      updatedAt: work.now,
    });
    return entry;
  });

  const [ids] = await together(
    insertMany(work.tx, ledgerEntries, entries, { returningIds: true }),
    updateMany(work.tx, packages, changed, [
      'quantity',
      'roomId',
      'status',
      'updatedAt',
      'version',
    ]),
  );
  const stockChanges = entries.flatMap(
    ({ packageId, kind, change, occurredAt, fromRoomId, balance }, index) => {
      const opensPackage = fromRoomId === null && balance === change;
      return opensPackage
        ? []
        : { id: ids[index]!, packageId, kind, change, occurredAt, version };
    },
  );
  work.publish(locationId, { packages: changed, stockChanges });
  return changed;
}

export type NewPackage = Omit<
  typeof packages.$inferInsert,
  'orgId' | 'locationId' | 'status' | 'updatedAt' | 'version'
> & {
  id: string;
  roomId: string | null;
};

/** Creates packages, each with the entry that its quantity starts from. */
export async function openPackages(
  work: Work,
  locationId: string,
  newPackages: readonly NewPackage[],
  {
    kind = 'opening',
    causeId,
    note,
    occurredAt,
  }: Partial<Pick<Posting, 'kind' | 'causeId' | 'note' | 'occurredAt'>> = {},
) {
  if (newPackages.length === 0) return [];
  const version = await work.lock(locationId);
  const nothing = { locationId, quantity: 0, roomId: null, version };

  const rows = newPackages.map(
    (item): Required<Omit<typeof packages.$inferInsert, 'orgId'>> => ({
      id: item.id,
      locationId,
      roomId: item.roomId,
      productId: item.productId,
      tag: item.tag,
      quantity: item.quantity,
      status: packageStatusOf(item.roomId, item.quantity),
      updatedAt: work.now,
      version,
      unitCost: item.unitCost ?? null,
      regulatorUnit: item.regulatorUnit ?? null,
      sourceTags: item.sourceTags ?? [],
      alsoInRoomIds: item.alsoInRoomIds ?? [],
      tare: item.tare ?? null,
      lastCountedAt: item.lastCountedAt ?? null,
      parentId: item.parentId ?? null,
      provisionalTag: item.provisionalTag ?? false,
      checkpointAt: item.checkpointAt ?? null,
    }),
  );
  const [, opened] = await together(
    insertMany(work.tx, packages, rows),
    readPackagesById(
      work,
      locationId,
      rows.map(row => row.id),
    ),
    insertMany(
      work.tx,
      ledgerEntries,
      rows.map(({ id, quantity, roomId }) =>
        entryFor(work, nothing, {
          packageId: id,
          change: quantity,
          roomId,
          kind,
          causeId,
          note,
          occurredAt,
        }),
      ),
    ),
  );
  work.publish(locationId, { packages: opened });
  return opened;
}
