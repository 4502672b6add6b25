import {
  type Audit,
  type CountEntry,
  type Package,
  type StockChange,
  Tally,
} from '@dispensary/domain';

import { type Change, type Table } from '@/data';
import { Signal } from '@/data/Signal';

import { stockIndexOf } from './hooks/useStockIndex';

interface Sources {
  audits: Table<Audit>;
  packages: Table<Package>;
  counts: Table<CountEntry>;
}

/** The server's copy of an entry that this device made changes no line, unless it was matched or dated anew. */
const isNews = ({ before, after }: Change<CountEntry>) =>
  (['kind', 'packageId', 'productId', 'auditId', 'countedAt'] as const).some(
    key => before?.[key] !== after?.[key],
  );

/** An audit's tally over the device copy, worked out again only when read after a change. */
function createLiveTally(
  auditId: string,
  { audits, packages, counts }: Sources,
) {
  const changed = new Signal();
  let changes: readonly StockChange[] = [];
  let entries = counts.all().filter(entry => entry.auditId === auditId);
  let inputs: unknown[] = [];
  let tally: Tally | undefined;

  const close = counts.subscribe(all => {
    const news = all.filter(
      change =>
        isNews(change) &&
        [change.before?.auditId, change.after?.auditId].includes(auditId),
    );
    if (news.length === 0) return;
    const replaced = new Set(news.flatMap(({ before }) => before?.id ?? []));
    const kept =
      replaced.size > 0
        ? entries.filter(({ id }) => !replaced.has(id))
        : entries;
    entries = kept.concat(
      news.flatMap(({ after }) => (after?.auditId === auditId ? after : [])),
    );
    changed.emit();
  });

  return {
    close,
    read() {
      const audit = audits.get(auditId);
      if (!audit) return undefined;
      const latest = [audit, packages.all(), entries, changes];
      if (latest.some((input, index) => input !== inputs[index])) {
        inputs = latest;
        tally = new Tally(
          { audit, stock: stockIndexOf(packages), entries, changes },
          tally,
        );
      }
      return tally;
    },
    setChanges(latest: readonly StockChange[]) {
      // The ledger only grows, so as many changes are the same changes.
      if (latest.length === changes.length) return;
      changes = latest;
      changed.emit();
    },
    subscribe(listener: () => void) {
      const stops = [audits, packages, changed].map(source =>
        source.subscribe(listener),
      );
      return () => stops.forEach(stop => stop());
    },
  };
}

type LiveTally = ReturnType<typeof createLiveTally>;

const shared = new WeakMap<Sources['audits'], Map<string, LiveTally>>();

/** One for all the screens of an audit, kept while it is open. */
export function liveTallyOf(auditId: string, sources: Sources) {
  const tallies = shared.get(sources.audits) ?? new Map<string, LiveTally>();
  const live = tallies.get(auditId) ?? createLiveTally(auditId, sources);
  shared.set(sources.audits, tallies.set(auditId, live));
  for (const [id, other] of tallies) {
    if (id === auditId || sources.audits.get(id)?.status === 'open') continue;
    other.close();
    tallies.delete(id);
  }
  return live;
}
