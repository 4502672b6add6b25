import { eq } from 'drizzle-orm';

import {
  formatDelta,
  formatQuantity,
  groupBy,
  indexById,
  LEDGER_KIND_LABELS,
  type LedgerEntry,
  REASON_LABELS,
  sumQuantities,
} from '@dispensary/domain';

import { discrepancyRecords } from '../approvals/discrepancyRecords';
import { readMany } from '../db/rows';
import { discrepancies, ledgerEntries } from '../db/schema';
import { ledgerEntryColumns } from '../ledger/history';
import { getPackage } from '../ledger/readPackages';
import type { Work } from '../work';
import { discrepancyColumns, packageColumns, sentences } from './columns';
import { readLetterhead } from './letterhead';
import { type Report, tableOf } from './render';

/** Answers "why did 100 become 62?". */
export async function packageReport(
  work: Work,
  packageId: string,
): Promise<Report> {
  const item = await getPackage(work, packageId);
  const unit = item.unitOfMeasure;
  const head = await readLetterhead(work, item.locationId);
  const entries = await readMany(
    work.tx,
    work.tx
      .select(ledgerEntryColumns)
      .from(ledgerEntries)
      .where(eq(ledgerEntries.packageId, packageId))
      .orderBy(ledgerEntries.id),
  );
  const differences = await discrepancyRecords.where(
    work,
    eq(discrepancies.packageId, packageId),
  );
  differences.sort((a, b) => a.createdAt.localeCompare(b.createdAt));

  const causes = indexById(differences);
  function noteOn({ causeId, note }: LedgerEntry) {
    const cause = causes.get(causeId ?? '');
    return cause ? sentences(REASON_LABELS[cause.reason], cause.note) : note;
  }
  const sums = Array.from(
    groupBy(
      entries.filter(entry => entry.change !== 0),
      entry => entry.kind,
    ),
    ([kind, group]) =>
      `${LEDGER_KIND_LABELS[kind]} ${formatDelta(sumQuantities(group.map(entry => entry.change)), unit)}`,
  );

  return {
    title: `Package history: ${item.tag}`,
    filename: `Package ${item.tag}`,
    facts: [
      ...head.facts,
      ['Product', item.productName],
      [
        'Quantity now',
        `${formatQuantity(item.quantity, unit)} in ${head.roomName(item.roomId) || 'transit'}`,
      ],
      ['Made up of', sums.join('; ')],
    ],
    tables: [
      tableOf('Ledger', entries, [
        {
          header: 'Happened',
          width: 19,
          cell: entry => head.time(entry.occurredAt),
        },
        {
          header: 'Recorded',
          width: 19,
          cell: entry => head.time(entry.recordedAt),
        },
        {
          header: 'Entry',
          width: 18,
          cell: entry => LEDGER_KIND_LABELS[entry.kind],
        },
        {
          header: 'Change',
          width: 11,
          kind: 'change',
          cell: entry => entry.change,
        },
        {
          header: 'Balance',
          width: 11,
          kind: 'quantity',
          cell: entry => entry.balance,
        },
        {
          header: 'Room',
          width: 18,
          cell: entry => head.roomName(entry.roomId) || 'In transit',
        },
        { header: 'By', width: 22, cell: entry => entry.actorName },
        { header: 'Note', width: 40, cell: noteOn },
      ]),
      tableOf(
        'Discrepancies',
        differences,
        discrepancyColumns(head).slice(packageColumns.length),
      ),
    ],
  };
}
