import { weakMapMemoize } from '@reduxjs/toolkit';

import {
  changesSince,
  type CountEntry,
  countingSince,
  groupBy,
  Tally,
} from '@dispensary/domain';

import { type Change, readerOf, type Tables } from '@/data';

import { stockIndexOf } from './hooks/useStockIndex';

type EntriesByAudit = Map<string, readonly CountEntry[]>;

const NO_ENTRIES: readonly CountEntry[] = [];

/** The server's copy of an entry that this device made changes no line, unless it was matched or dated anew. */
const isNews = ({ before, after }: Change<CountEntry>) =>
  (['kind', 'packageId', 'productId', 'auditId', 'countedAt'] as const).some(
    key => before?.[key] !== after?.[key],
  );

const byAudit = (entries: readonly CountEntry[]): EntriesByAudit =>
  groupBy(entries, ({ auditId }) => auditId);

function keepByAudit(held: EntriesByAudit, changes: Change<CountEntry>[]) {
  const news = changes.filter(isNews);
  const entriesOf = (auditId: string) => held.get(auditId) ?? NO_ENTRIES;
  byAudit(news.flatMap(({ before }) => before ?? [])).forEach(
    (gone, auditId) => {
      const ids = new Set(gone.map(({ id }) => id));
      held.set(
        auditId,
        entriesOf(auditId).filter(({ id }) => !ids.has(id)),
      );
    },
  );
  byAudit(news.flatMap(({ after }) => after ?? [])).forEach((added, auditId) =>
    held.set(auditId, entriesOf(auditId).concat(added)),
  );
  return held;
}

const sharedChangesSince = weakMapMemoize(changesSince);
const latestTallies = weakMapMemoize(
  (_tables: Tables) => new Map<string, Tally>(),
);

/** An audit's tally over the device copy, shared by all screens and worked out again only after a change. */
export function tallyOf(auditId: string, tables: Tables) {
  const audit = tables.audits.get(auditId);
  if (!audit) return undefined;
  const stock = stockIndexOf(tables.packages);
  const entries =
    readerOf(tables.counts, byAudit, keepByAudit)().get(auditId) ?? NO_ENTRIES;
  const changes = sharedChangesSince(
    tables.stockChanges.all(),
    countingSince(audit, entries),
  );

  const tallies = latestTallies(tables);
  const held = tallies.get(auditId);
  if (
    held?.audit === audit &&
    held.stock === stock &&
    held.entries === entries &&
    held.changes === changes
  )
    return held;
  for (const id of tallies.keys())
    if (tables.audits.get(id)?.status !== 'open') tallies.delete(id);
  const tally = new Tally({ audit, stock, entries, changes }, held);
  tallies.set(auditId, tally);
  return tally;
}

export function watchTallies(
  { audits, packages, stockChanges, counts }: Tables,
  listener: () => void,
) {
  const stops = [
    ...[audits, packages, stockChanges].map(table => table.subscribe(listener)),
    counts.subscribe(changes => changes.some(isNews) && listener()),
  ];
  return () => stops.forEach(stop => stop());
}
