import type { Reason } from '../approvals/records';
import type { Package } from '../catalog/records';
import { subtractQuantity } from '../quantity';
import { type EntryDraft, isCount } from './entries';
import { placeOfCount } from './lines';
import type { AuditLine, CountEntry, CountPart, EntryKind } from './records';
import { firstCountedAt, lastCountedAt } from './shelfCount';
import type { Tally } from './tally';

const about = (line: AuditLine, kind: EntryKind): EntryDraft => ({
  kind,
  code: line.scannedCode,
  packageId: line.packageId,
  productId: line.productId,
});

const countsOn = (line: AuditLine, tally: Tally) =>
  tally
    .entriesOf(line.id)
    .filter(entry => isCount(entry) || entry.kind === 'missing');

const idsOf = (entries: readonly CountEntry[]) => entries.map(({ id }) => id);

const confirmAt = (line: AuditLine, asOf: string): EntryDraft => ({
  ...about(line, 'confirm'),
  asOf,
  targetIds: line.parts.flatMap(part => part.entryIds.slice(-1)),
});

/** The entry for each thing that a person can do to a line. */
export const entryDrafts = {
  /** `roomId` is for a package kept in several rooms; by default, the audit's room. */
  total: (pkg: Package, quantity: number, roomId?: string): EntryDraft => ({
    kind: 'total',
    code: pkg.tag,
    packageId: pkg.id,
    quantity,
    roomId,
  }),

  /** C10: the count is what the scale read, less the container. */
  weight: (
    pkg: Package,
    gross: number,
    tare: number,
    roomId?: string,
  ): EntryDraft => ({
    ...entryDrafts.total(pkg, subtractQuantity(gross, tare), roomId),
    tare,
  }),

  /** A typed total for any line, a product line or an unmatched one included. */
  lineTotal: (line: AuditLine, quantity: number): EntryDraft => ({
    ...about(line, 'total'),
    quantity,
  }),

  plusOne: (line: AuditLine) =>
    about(
      line,
      line.parts.some(part => part.kind === 'total') ? 'extra' : 'unit',
    ),

  undo: (entry: CountEntry): EntryDraft => ({
    kind: 'undo',
    code: entry.code,
    packageId: entry.packageId,
    productId: entry.productId,
    targetIds: [entry.id],
  }),

  missing: (line: AuditLine) => about(line, 'missing'),

  skip: (line: AuditLine, tally: Tally): EntryDraft => ({
    ...about(line, 'skip'),
    targetIds: idsOf(countsOn(line, tally)),
  }),

  recount: (line: AuditLine, tally: Tally): EntryDraft => ({
    ...about(line, 'recount'),
    targetIds: idsOf(countsOn(line, tally)),
  }),

  /** C7: settles a conflict by discarding the other counts of the same stock. */
  keep(line: AuditLine, part: CountPart, tally: Tally): EntryDraft {
    const placeOf = placeOfCount(tally.stock.get(line.id));
    const kept = new Set(part.entryIds);
    const rivals = countsOn(line, tally).filter(
      entry =>
        entry.kind !== 'extra' &&
        placeOf(entry) === placeOf(part) &&
        !kept.has(entry.id),
    );
    return { ...about(line, 'discard'), targetIds: idsOf(rivals) };
  },

  /** C7: settles a conflict by adding the counts. */
  add: (line: AuditLine): EntryDraft => ({
    ...about(line, 'add'),
    targetIds: line.parts.flatMap(part => part.entryIds.slice(0, 1)),
  }),

  /** C2: what has moved since had already left the shelf, so the raw count stands. */
  alreadyLeft: (line: AuditLine) =>
    confirmAt(
      line,
      line.carried.reduce(
        (latest, { occurredAt }) => (occurredAt > latest ? occurredAt : latest),
        lastCountedAt(line.parts),
      ),
    ),

  /** C7: says whether stock that moved between a line's entries had been counted first. */
  confirm: (line: AuditLine, countedFirst: boolean) =>
    confirmAt(
      line,
      (countedFirst ? firstCountedAt : lastCountedAt)(line.parts),
    ),

  /** I2: what imports have changed since had happened by the time of the count. */
  importsCameFirst: (line: AuditLine) =>
    confirmAt(
      line,
      line.carried.findLast(({ kind }) => kind === 'import')?.occurredAt ??
        lastCountedAt(line.parts),
    ),

  link: (line: AuditLine, pkg: Package): EntryDraft => ({
    ...about(line, 'link'),
    packageId: pkg.id,
  }),

  reason: (line: AuditLine, reason: Reason, note = line.note): EntryDraft => ({
    ...about(line, 'reason'),
    reason,
    note,
  }),

  join: (): EntryDraft => ({ kind: 'join', code: '' }),
  finish: (): EntryDraft => ({ kind: 'finish', code: '' }),
};
