import writeExcelFile, { type SheetData } from 'write-excel-file/node';

import {
  type Cell,
  type Column,
  isNumeric,
  type Report,
  type Table,
} from './report';

const bold = (value: string) => ({ value, fontWeight: 'bold' as const });

// A string is stored as a text cell, so one that looks like a formula stays text.
const cellOf = (value: Cell, column: Column | undefined) =>
  typeof value === 'number' && column?.kind === 'cost'
    ? { value, format: '$#,##0.00' }
    : value;

const tableSheet = ({ title, columns, rows }: Table) => ({
  sheet: title,
  stickyRowsCount: 1,
  columns: columns.map(({ header, width }) => ({
    width: Math.max(width, header.length) + 4,
  })),
  data: [
    columns.map(column => ({
      ...bold(column.header),
      align: isNumeric(column) ? 'right' : 'left',
    })),
    ...rows.map(row =>
      row.map((value, index) => cellOf(value, columns[index])),
    ),
  ] satisfies SheetData,
});

const summarySheet = ({ title, facts, signatures = [] }: Report) => ({
  sheet: 'Summary',
  columns: [{ width: 28 }, { width: 80 }],
  data: [
    [bold(title)],
    ...facts.map(([label, value]) => [bold(label), { value, wrap: true }]),
    ...signatures.map(signer => [
      { ...bold(`${signer} (sign and date)`), height: 36 },
      { value: '', bottomBorderStyle: 'thin' as const },
    ]),
  ] satisfies SheetData,
});

export const write = (report: Report) =>
  writeExcelFile([
    ...report.tables.map(tableSheet),
    summarySheet(report),
  ]).toBuffer();
