import { eq } from 'drizzle-orm';

import {
  type Audit,
  AUDIT_STATUS_LABELS,
  auditTitle,
  formatProgress,
  formatQuantity,
  isPartialAudit,
  type ListedLine,
  unique,
} from '@dispensary/domain';

import { discrepancyRecords } from '../approvals/discrepancyRecords';
import { auditRecords } from '../audits/auditRecords';
import { readAuditLines } from '../audits/readAuditLines';
import { discrepancies } from '../db/schema';
import { conflict } from '../http/errors';
import type { Work } from '../work';
import {
  byProduct,
  carryRemark,
  describeNetChange,
  discrepancyColumns,
  packageColumns,
  sentences,
} from './columns';
import { type Letterhead, readLetterhead } from './letterhead';
import { type ColumnOf, type Report, tableOf } from './render';

const countersOf = (lines: ListedLine[]) =>
  unique(
    lines.flatMap(line =>
      line.parts.flatMap(part => part.counters.map(({ name }) => name)),
    ),
  ).join(', ');

function remarksOn(line: ListedLine) {
  const unit = line.unitOfMeasure ?? 'each';
  return sentences(
    line.missing && 'Marked missing',
    line.bySku && 'Verified by SKU',
    line.outdated && 'Outdated by a later count',
    line.editedAfterFinish && 'Edited after the blind count',
    carryRemark(line),
    ...line.parts.map(
      ({ gross, tare }) =>
        gross !== null &&
        tare !== null &&
        `Gross ${formatQuantity(gross, unit)} less tare ${formatQuantity(tare, unit)}`,
    ),
  );
}

function lineTables(lines: ListedLine[], { time }: Letterhead) {
  const packageLines = lines.filter(line => line.packageId).sort(byProduct);
  const wasCounted = (line: ListedLine) =>
    line.countedQty !== null &&
    line.state !== 'skipped' &&
    line.state !== 'away';
  const book: ColumnOf<ListedLine> = {
    header: 'Book',
    width: 10,
    kind: 'quantity',
    cell: line => line.expectedQty,
  };
  return [
    tableOf(
      'Not counted',
      packageLines.filter(line => !wasCounted(line)),
      [
        ...packageColumns,
        book,
        {
          header: 'Why',
          width: 60,
          cell: line =>
            line.state === 'away'
              ? 'Not in scope when the audit closed'
              : 'Skipped',
        },
      ],
    ),
    tableOf(
      'Unmatched codes',
      lines.filter(line => line.unmatched),
      [
        { header: 'Code', width: 60, cell: line => line.scannedCode },
        {
          header: 'Last scanned',
          width: 19,
          cell: line => time(line.lastEntryAt),
        },
      ],
    ),
    tableOf('Counted', packageLines.filter(wasCounted), [
      ...packageColumns,
      book,
      {
        header: 'Count',
        width: 10,
        kind: 'quantity',
        cell: line => line.countedQty,
      },
      { header: 'Change', width: 11, kind: 'change', cell: line => line.delta },
      { header: 'Counted at', width: 19, cell: line => time(line.countedAt) },
      { header: 'Counted by', width: 22, cell: line => countersOf([line]) },
      { header: 'Remarks', width: 26, cell: remarksOn },
    ]),
  ];
}

const coverageOf = (audit: Audit) =>
  audit.status === 'abandoned'
    ? sentences('None of these counts was submitted', audit.note)
    : `${formatProgress(audit.countedPackages ?? 0, audit.totalPackages ?? 0)} packages counted${isPartialAudit(audit) ? ': a partial audit' : ''}`;

export async function auditReport(
  work: Work,
  auditId: string,
): Promise<Report> {
  const audit = await auditRecords.get(work, auditId);
  if (!audit.finishedAt)
    throw conflict('audit_open', 'An audit has a report once it is submitted');
  const head = await readLetterhead(work, audit.locationId);
  const lines = await readAuditLines(work, audit);
  const differences = (
    await discrepancyRecords.where(work, eq(discrepancies.auditId, auditId))
  ).sort(byProduct);
  const scope = auditTitle(audit, head.roomName(audit.roomId));

  return {
    title: `Audit report: ${scope}, ${head.date(audit.finishedAt)}`,
    filename: `Audit ${head.location.name} ${scope} ${head.date(audit.finishedAt)}`,
    facts: [
      ...head.facts,
      ['Audit', `${audit.id} (${AUDIT_STATUS_LABELS[audit.status]})`],
      ['Scope', audit.blind ? `${scope}, counted blind` : scope],
      ['Coverage', coverageOf(audit)],
      ['Started', `${head.time(audit.startedAt)} by ${audit.createdByName}`],
      ['Closed', `${head.time(audit.finishedAt)} by ${audit.finishedByName}`],
      ['Counters', countersOf(lines)],
      [
        'Approved change',
        describeNetChange(
          differences.filter(({ status }) => status === 'approved'),
        ),
      ],
    ],
    tables: [
      tableOf('Differences', differences, discrepancyColumns(head)),
      ...lineTables(lines, head),
    ],
    signatures: ['Counter', 'Approver', 'Witness'],
  };
}
