import { groupBy } from '../collections';
import { GrowingMap } from './GrowingMap';
import type { CountEntry, EntryKind } from './records';
import type { NewCount } from './requests';

/** An entry before it is given its id, its counter and, unless it has one, its time. */
export type EntryDraft = Omit<NewCount, 'id' | 'countedAt'> & {
  kind: EntryKind;
  countedAt?: string;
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

export interface StandingEntries {
  byLine: GrowingMap<CountEntry[]>;
  lineIdByUnit: GrowingMap<string>;
  /** From an unmatched line's id to its package's. */
  links: Map<string, string | null>;
  withdrawn: Set<string>;
}

/** Puts entries on their lines, and gives the ids of those lines. */
function place(
  { byLine, lineIdByUnit, links }: StandingEntries,
  entries: CountEntry[],
) {
  const groups = groupBy(entries, entry => {
    const ownId = lineIdOf(entry);
    return links.get(ownId) ?? ownId;
  });
  groups.forEach((group, id) => {
    for (const { unitId } of group) if (unitId) lineIdByUnit.set(unitId, id);
    const line = byLine.get(id)?.concat(group) ?? group;
    byLine.set(id, line.length > 1 ? line.sort(inCountOrder) : line);
  });
  return [...groups.keys()];
}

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

  const standing: StandingEntries = {
    byLine: new GrowingMap(),
    lineIdByUnit: new GrowingMap(),
    links,
    withdrawn,
  };
  place(
    standing,
    live.filter(entry => !entry.unitId || units.get(entry.unitId) === entry),
  );
  return standing;
}

/** Adds entries without going through the earlier ones again. Undefined if one bears on those. */
export function extendStanding(earlier: StandingEntries, added: CountEntry[]) {
  const live = added.filter(entry => !isAttendance(entry));
  const unitIds = live.flatMap(entry => entry.unitId ?? []);
  if (
    live.some(
      entry =>
        isWithdrawal(entry) ||
        entry.kind === 'link' ||
        earlier.withdrawn.has(entry.id),
    ) ||
    unitIds.some(unitId => earlier.lineIdByUnit.get(unitId)) ||
    new Set(unitIds).size < unitIds.length
  )
    return undefined;
  if (live.length === 0) return { standing: earlier, lineIds: [] };

  const standing = {
    ...earlier,
    byLine: earlier.byLine.copy(),
    lineIdByUnit: earlier.lineIdByUnit.copy(),
  };
  return { standing, lineIds: place(standing, live) };
}

/** Of two scans of one unit, the one that found its package counts, or else the first. */
const hasBetterClaim = (entry: CountEntry, rival: CountEntry) =>
  !entry.packageId === !rival.packageId
    ? inCountOrder(entry, rival) < 0
    : entry.packageId !== null;
