import { and, eq, gt, or, sql } from 'drizzle-orm';

import {
  type Audit,
  type AuditLine,
  indexBy,
  StockIndex,
  subtractQuantity,
  Tally,
  unique,
} from '@dispensary/domain';

import { anyOf } from '../db/bulk';
import { readMany } from '../db/rows';
import { ledgerEntries, packages, submittedCounts } from '../db/schema';
import { readPackages } from '../ledger/readPackages';
import type { Work } from '../work';
import { readEntries } from './auditRecords';
import { readStockChanges } from './stockChanges';

/** These compare with the package as it is today. */
const NO_LONGER_KNOWN = {
  foundInRoomId: null,
  owedRoomIds: [],
  outdated: false,
};

async function readSubmitted({ tx }: Work, audit: Audit) {
  const { packageId, expectedQty, rawQty, countedQty, countedAt, outdated } =
    submittedCounts;
  const query = tx
    .select({ packageId, expectedQty, rawQty, countedQty, countedAt, outdated })
    .from(submittedCounts)
    .where(eq(submittedCounts.auditId, audit.id));
  return indexBy(await readMany(tx, query), count => count.packageId);
}

async function readChangeSince(
  { tx }: Work,
  packageIds: string[],
  time: string,
) {
  const { packageId, change, recordedAt } = ledgerEntries;
  const query = tx
    .select({ packageId, change: sql<number>`sum(${change})` })
    .from(ledgerEntries)
    .where(and(anyOf(packageId, packageIds), gt(recordedAt, time)))
    .groupBy(packageId);
  return new Map(
    (await readMany(tx, query)).map(row => [row.packageId, row.change]),
  );
}

/**
 * A closed audit's lines as they were when it closed. Submitted figures are
 * read back as stored; who counted what is derived again from the entries.
 */
export async function readClosedLines(
  work: Work,
  audit: Audit,
  finishedAt: string,
) {
  const entries = await readEntries(work, audit.id);
  const submitted = await readSubmitted(work, audit);
  const unsubmittedIds = unique(
    entries.flatMap(entry => entry.packageId ?? []),
  ).filter(id => !submitted.has(id));
  const packageIds = [...submitted.keys(), ...unsubmittedIds];
  const productIds = unique(entries.flatMap(entry => entry.productId ?? []));

  const changeSince = await readChangeSince(work, unsubmittedIds, finishedAt);
  const packagesNow = await readPackages(
    work,
    or(anyOf(packages.id, packageIds), anyOf(packages.productId, productIds)),
  );
  const packagesThen = packagesNow.map(pkg => ({
    ...pkg,
    status: 'active' as const,
    quantity:
      submitted.get(pkg.id)?.expectedQty ??
      subtractQuantity(pkg.quantity, changeSince.get(pkg.id) ?? 0),
  }));
  const changes = await readStockChanges(work, audit);
  const tally = new Tally({
    audit: { ...audit, roomId: null, category: null, packageIds },
    stock: new StockIndex(packagesThen),
    entries,
    // What a rule approved at submit came of the audit, not during it.
    changes: changes.filter(
      ({ kind, occurredAt }) =>
        kind !== 'adjustment' || occurredAt < finishedAt,
    ),
  });

  function asSubmitted(line: AuditLine): AuditLine {
    if (!line.packageId || audit.status === 'abandoned') return line;
    const count = submitted.get(line.id);
    if (!count) {
      const wasSkipped = tally
        .entriesOf(line.id)
        .some(({ kind }) => kind === 'skip');
      return { ...line, state: wasSkipped ? 'skipped' : 'away', delta: null };
    }
    const delta = subtractQuantity(count.countedQty, count.expectedQty);
    return {
      ...line,
      ...count,
      delta,
      state: delta === 0 ? 'matches' : 'differs',
    };
  }
  return {
    tally,
    lines: tally.lines.map(line =>
      asSubmitted({ ...line, ...NO_LONGER_KNOWN }),
    ),
  };
}
