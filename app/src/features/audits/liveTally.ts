import {
  type Audit,
  type CountEntry,
  type Package,
  type StockChange,
  Tally,
} from '@dispensary/domain';

import type { Table } from '@/data';
import { Signal } from '@/data/Signal';

import { stockIndexOf } from './hooks/useStockIndex';

interface Sources {
  audits: Table<Audit>;
  packages: Table<Package>;
  counts: Table<CountEntry>;
}

/** An audit's tally over the device copy, worked out again only when read after a change. */
function createLiveTally(
  auditId: string,
  { audits, packages, counts }: Sources,
) {
  const changesArrived = new Signal();
  let changes: readonly StockChange[] = [];
  let inputs: unknown[] = [];
  let tally: Tally | undefined;

  return {
    read() {
      const audit = audits.get(auditId);
      if (!audit) return undefined;
      const latest = [audit, packages.all(), counts.all(), changes];
      if (latest.some((input, index) => input !== inputs[index])) {
        inputs = latest;
        const entries = counts.all().filter(entry => entry.auditId === auditId);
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
      changesArrived.emit();
    },
    subscribe(listener: () => void) {
      const stops = [audits, packages, counts, changesArrived].map(source =>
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
  for (const id of tallies.keys())
    if (sources.audits.get(id)?.status !== 'open') tallies.delete(id);
  return live;
}
