import { isOutdatedCount } from '../approvals/submittedCount';
import type { Package } from '../catalog/records';
import { subtractQuantity, sumQuantities, upTo } from '../quantity';
import { isCount } from './entries';
import type { AuditLine, CountEntry, LineState, StockChange } from './records';
import { roomsHolding } from './scope';
import { countShelf, type ShelfCount } from './shelfCount';

type Entries = readonly CountEntry[];
type Changes = readonly StockChange[];

/** The line has a quantity that can be submitted. */
export const isCounted = ({ state }: { state: LineState | null }) =>
  state === 'matches' || state === 'differs';

/** The line has counts, but a person must say how to read them. */
export const isQuestioned = ({ state }: { state: LineState | null }) =>
  state === 'conflict' || state === 'unconfirmed' || state === 'oversold';

/** C3: the line must still be counted, marked missing or skipped. */
export const isOutstanding = ({ state }: { state: LineState | null }) =>
  state === 'uncounted' || state === 'partial';

function blankLine(id: string, auditId: string, entries: Entries): AuditLine {
  const explained = entries.findLast(entry => entry.kind === 'reason');
  return {
    id,
    auditId,
    packageId: null,
    productId: null,
    scannedCode: entries[0]?.code ?? '',
    unmatched: false,
    state: 'uncounted',
    expectedQty: 0,
    rawQty: null,
    countedQty: null,
    delta: null,
    countedAt: null,
    carried: [],
    changed: false,
    parts: [],
    bySku: false,
    missing: false,
    outdated: false,
    foundInRoomId: null,
    owedRoomIds: [],
    editedAfterFinish: false,
    reason: explained?.reason ?? null,
    note: explained?.note ?? '',
    lastEntryAt: entries.at(-1)?.countedAt ?? null,
  };
}

function fillIn(line: AuditLine, count: ShelfCount) {
  line.parts = count.parts;
  line.rawQty = count.rawQty;
  line.countedQty = count.countedQty;
  line.countedAt = count.countedAt;
  line.carried = count.carried;
}

const onePlace = () => null;

/** C7, C9: rooms tell counts apart only for a package kept in several. */
export const placeOfCount = (pkg: Package | undefined) =>
  pkg && pkg.alsoInRoomIds.some(id => id !== pkg.roomId)
    ? ({ roomId }: { roomId: string | null }) => roomId ?? pkg.roomId
    : onePlace;

/** Weighed stock has no units to scan. */
const countsOf = (pkg: Package | undefined, entries: Entries) =>
  entries.filter(
    pkg?.unitOfMeasure === 'gram' ? entry => entry.kind === 'total' : isCount,
  );

const movedSince = ({ countedAt }: CountEntry, changes: Changes) =>
  changes.some(
    ({ kind, occurredAt }) => kind === 'move' && occurredAt >= countedAt,
  );

/** The book does not have the package in the room where the entry was made. */
const isElsewhere = (pkg: Package, { roomId }: CountEntry) =>
  roomId !== null &&
  roomId !== pkg.roomId &&
  !pkg.alsoInRoomIds.includes(roomId);

/** C3, C8: "missing" lapses if the package is seen, or turns out to have changed rooms. */
function missingMark(
  pkg: Package | undefined,
  entries: Entries,
  changes: Changes,
) {
  const last = entries.findLast(
    ({ kind }) => kind === 'missing' || kind === 'seen',
  );
  if (!pkg || last?.kind !== 'missing') return [];
  return movedSince(last, changes) || isElsewhere(pkg, last) ? [] : [last];
}

function owedRooms(pkg: Package, counts: CountEntry[]) {
  const placeOf = placeOfCount(pkg);
  // A count that names no room is of the whole package.
  if (placeOf === onePlace || counts.every(count => !count.roomId)) return [];
  const counted = new Set(counts.map(placeOf));
  return roomsHolding(pkg).filter(roomId => !counted.has(roomId));
}

function wrongRoom(pkg: Package, entries: Entries, changes: Changes) {
  const sighting = entries.findLast(
    entry => isCount(entry) || entry.kind === 'seen',
  );
  return sighting &&
    isElsewhere(pkg, sighting) &&
    !movedSince(sighting, changes)
    ? sighting.roomId
    : null;
}

export const importedChange = (carried: Changes) =>
  sumQuantities(
    carried.map(({ kind, change }) => (kind === 'import' ? change : 0)),
  );

/** I2: an export made after the count can hold the very sales that the count found. */
const importMayExplain = (
  { carried, countedQty, confirmed }: ShelfCount,
  pkg: Package,
) =>
  !confirmed &&
  upTo(importedChange(carried), subtractQuantity(countedQty, pkg.quantity)) !==
    0;

/** `pkg` is undefined once the package has left this location. */
export function packageLine(
  auditId: string,
  packageId: string,
  pkg: Package | undefined,
  entries: Entries,
  changes: Changes,
) {
  const line = blankLine(packageId, auditId, entries);
  line.packageId = packageId;
  line.scannedCode ||= pkg?.tag ?? '';
  line.expectedQty = pkg?.quantity ?? 0;
  line.changed = changes.length > 0;

  const found = countsOf(pkg, entries);
  const counts = found.length > 0 ? found : missingMark(pkg, entries, changes);
  const count =
    counts.length > 0 &&
    countShelf(counts, entries, changes, placeOfCount(pkg));
  if (count) fillIn(line, count);
  if (!pkg || pkg.status === 'inTransit') {
    line.state = 'away';
    return line;
  }

  line.foundInRoomId = wrongRoom(pkg, entries, changes);
  line.owedRoomIds = owedRooms(pkg, counts);
  // A skip never hides a count that the person who skipped had not seen.
  const isSkipped = entries.some(
    ({ kind, targetIds }) =>
      kind === 'skip' && counts.every(({ id }) => targetIds?.includes(id)),
  );
  if (isSkipped) line.state = 'skipped';
  else if (!count) line.state = 'uncounted';
  else if (line.owedRoomIds.length > 0) line.state = 'partial';
  else if (count.question) line.state = count.question;
  else if (importMayExplain(count, pkg)) line.state = 'unconfirmed';
  else {
    line.missing = found.length === 0;
    line.outdated = isOutdatedCount(count.countedAt, pkg.lastCountedAt);
    line.delta = subtractQuantity(count.countedQty, pkg.quantity);
    line.state = line.delta === 0 ? 'matches' : 'differs';
  }
  return line;
}

/** C4: SKU scans of a product with several packages, whose own lines are `tagLines`. */
export function productLine(
  auditId: string,
  productId: string,
  tagLines: AuditLine[],
  entries: Entries,
  changes: Changes,
) {
  const line = blankLine(productId, auditId, entries);
  line.productId = productId;
  line.expectedQty = sumQuantities(tagLines.map(tag => tag.expectedQty));
  line.changed = changes.length > 0;
  line.state = 'countByTag';

  const counts = entries.filter(isCount);
  if (counts.length === 0) return line;
  const count = countShelf(counts, entries, changes, onePlace);
  fillIn(line, count);
  if (count.question) line.state = count.question;
  else if (
    count.countedQty === line.expectedQty &&
    // If one tag is over, a right sum means that another is short.
    !tagLines.some(tag => tag.state === 'differs' || isQuestioned(tag))
  ) {
    line.state = 'matches';
    line.delta = 0;
  }
  return line;
}

/** C4: a package's line, once its product line has matched. */
export function verifiedBySku(
  line: AuditLine,
  pkg: Package | undefined,
  product: AuditLine,
): AuditLine {
  const carried = product.carried.filter(
    ({ packageId }) => packageId === line.packageId,
  );
  return {
    ...line,
    state: 'matches',
    bySku: true,
    outdated:
      product.countedAt !== null &&
      isOutdatedCount(product.countedAt, pkg?.lastCountedAt),
    rawQty: subtractQuantity(
      line.expectedQty,
      sumQuantities(carried.map(({ change }) => change)),
    ),
    countedQty: line.expectedQty,
    delta: 0,
    countedAt: product.countedAt,
    carried,
    parts: product.parts,
    owedRoomIds: [],
    lastEntryAt: product.lastEntryAt,
  };
}

export function unmatchedLine(auditId: string, id: string, entries: Entries) {
  const line = blankLine(id, auditId, entries);
  line.unmatched = true;
  line.state = 'unmatched';
  const counts = entries.filter(isCount);
  if (counts.length > 0)
    fillIn(line, countShelf(counts, entries, [], onePlace));
  return line;
}
