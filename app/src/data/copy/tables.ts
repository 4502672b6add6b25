import { type Changes, countingSince } from '@dispensary/domain';

import { LayeredTable } from './Table';

// Audits come before their counts, which are kept only while the audit is open.
export const TABLE_NAMES = [
  'rooms',
  'packages',
  'audits',
  'counts',
  'stockChanges',
  'discrepancies',
  'transfers',
] as const;

export type TableName = (typeof TABLE_NAMES)[number];
export type RowOf<Name extends TableName> = Changes[Name][number];
export type LayeredTables = { [Name in TableName]: LayeredTable<RowOf<Name>> };

export const createTables = () =>
  Object.fromEntries(
    TABLE_NAMES.map((name): [string, unknown] => [name, new LayeredTable()]),
  ) as LayeredTables;

export function commitTables(tables: LayeredTables) {
  for (const name of TABLE_NAMES) tables[name].commit();
}

export const confirmedRows = (tables: LayeredTables): Partial<Changes> =>
  Object.fromEntries(
    TABLE_NAMES.map(name => [name, tables[name].confirmedRows()]),
  );

/** The server sends them again if an audit comes to need them. */
export function dropOldStockChanges({
  audits,
  counts,
  stockChanges,
}: LayeredTables) {
  const [since] = audits
    .all()
    .filter(({ status }) => status === 'open')
    .map(audit => countingSince(audit, counts.all()))
    .sort();
  for (const { id, occurredAt } of stockChanges.confirmedRows())
    if (!since || occurredAt < since) stockChanges.remove(id);
}

export function clearTables(tables: LayeredTables) {
  for (const name of TABLE_NAMES) {
    for (const { id } of tables[name].confirmedRows()) tables[name].remove(id);
  }
}

function putNewer<Name extends TableName>(
  tables: LayeredTables,
  name: Name,
  rows: RowOf<Name>[] = [],
) {
  const table = tables[name];
  for (const row of rows) {
    const held = table.getConfirmed(row.id);
    if (!held || held.version <= row.version) table.put(row);
  }
}

export function applyChanges(tables: LayeredTables, changes: Partial<Changes>) {
  for (const name of TABLE_NAMES) putNewer(tables, name, changes[name]);

  for (const { id, version } of changes.departures ?? []) {
    const held = tables.packages.getConfirmed(id);
    if (held && held.version <= version) tables.packages.remove(id);
  }

  const anAuditClosed = changes.audits?.some(({ status }) => status !== 'open');
  const counts = anAuditClosed ? tables.counts.confirmedRows() : changes.counts;
  for (const { id, auditId } of counts ?? []) {
    if (tables.audits.getConfirmed(auditId)?.status !== 'open') {
      tables.counts.remove(id);
    }
  }
}
