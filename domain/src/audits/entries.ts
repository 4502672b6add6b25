import type { CountEntry, EntryKind } from './records';
import type { NewCount } from './requests';

/** An entry before it is given its id, time and counter. */
export type EntryDraft = Omit<NewCount, 'id' | 'countedAt'> & {
  kind: EntryKind;
};

export const toCountEntry = (
  count: NewCount & { kind: EntryKind },
  origin: Pick<
    CountEntry,
    'auditId' | 'countedBy' | 'countedByName' | 'version' | 'position'
  >,
): CountEntry => ({
  id: count.id,
  auditId: origin.auditId,
  kind: count.kind,
  code: count.code,
  packageId: count.packageId ?? null,
  productId: count.productId ?? null,
  quantity: count.quantity ?? null,
  tare: count.tare ?? null,
  unitId: count.unitId ?? null,
  roomId: count.roomId ?? null,
  targetIds: count.targetIds ?? null,
  asOf: count.asOf ?? null,
  reason: count.reason ?? null,
  note: count.note ?? null,
  countedBy: origin.countedBy,
  countedByName: origin.countedByName,
  countedAt: count.countedAt,
  version: origin.version,
  position: origin.position,
});

type HasKind = { kind: EntryKind };

export const isCount = ({ kind }: HasKind) =>
  kind === 'total' || kind === 'unit' || kind === 'extra';

export const isWithdrawal = ({ kind }: HasKind) =>
  kind === 'undo' || kind === 'recount' || kind === 'discard';

export const isAttendance = ({ kind }: HasKind) =>
  kind === 'join' || kind === 'finish';

export function inCountOrder(a: CountEntry, b: CountEntry) {
  if (a.countedAt !== b.countedAt) return a.countedAt < b.countedAt ? -1 : 1;
  return a.version - b.version || a.position - b.position;
}

export const unmatchedLineId = (code: string) => `code:${code.toUpperCase()}`;

/** The line that an entry is on, before any link. */
export const lineIdOf = (
  entry: Pick<EntryDraft, 'packageId' | 'productId' | 'code'>,
) => entry.packageId ?? entry.productId ?? unmatchedLineId(entry.code);

/**
 * The entries that still stand, by line and in order: none withdrawn, each
 * Retail ID once (C5), and linked codes on their package's line (C8).
 */
export function standingEntries(entries: readonly CountEntry[]) {
  const withdrawn = new Set(
    entries.filter(isWithdrawal).flatMap(entry => entry.targetIds ?? []),
  );
  const live = entries.filter(
    entry =>
      !isAttendance(entry) && entry.kind !== 'undo' && !withdrawn.has(entry.id),
  );
  const links = new Map(
    live
      .filter(entry => entry.kind === 'link')
      .sort(inCountOrder)
      .map(link => [unmatchedLineId(link.code), link.packageId]),
  );

  const units = new Map<string, CountEntry>();
  for (const entry of live) {
    if (!entry.unitId) continue;
    const rival = units.get(entry.unitId);
    if (!rival || hasBetterClaim(entry, rival)) units.set(entry.unitId, entry);
  }

  const byLine = new Map<string, CountEntry[]>();
  const lineIdByUnit = new Map<string, string>();
  for (const entry of live) {
    if (entry.unitId && units.get(entry.unitId) !== entry) continue;
    const ownId = lineIdOf(entry);
    const id = links.get(ownId) ?? ownId;
    if (entry.unitId) lineIdByUnit.set(entry.unitId, id);
    const line = byLine.get(id);
    if (line) line.push(entry);
    else byLine.set(id, [entry]);
  }
  for (const line of byLine.values())
    if (line.length > 1) line.sort(inCountOrder);
  return { byLine, lineIdByUnit, links };
}

/** Of two scans of one unit, the one that found its package counts, or else the first. */
const hasBetterClaim = (entry: CountEntry, rival: CountEntry) =>
  !entry.packageId === !rival.packageId
    ? inCountOrder(entry, rival) < 0
    : entry.packageId !== null;
