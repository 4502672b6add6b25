import {
  boolean,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import type {
  ColumnMapping,
  FileColumns,
  ImportSummary,
  Moved,
  SourceHas,
  StockImport,
} from '@dispensary/domain';

import { id, orgId, time } from './columns';

export const imports = pgTable(
  'imports',
  {
    id: id(),
    orgId: orgId(),
    locationId: uuid().notNull(),
    filename: text().notNull(),
    layout: text().notNull(),
    rowCount: integer().notNull(),
    status: text().$type<StockImport['status']>().notNull(),
    exportedAt: time().notNull(),
    sourceHas: text().$type<SourceHas>(),
    moved: text().$type<Moved>(),
    acceptedChanges: boolean().notNull(),
    repeated: boolean().notNull(),
    createdBy: text().notNull(),
    createdAt: time().notNull(),
    appliedAt: time(),
    appliedBy: text(),
    columns: json().$type<FileColumns>().notNull(),
    notes: json().$type<string[]>().notNull(),
    summary: json().$type<ImportSummary>().notNull(),
    /** A hash of the rows, by which the same file is known again. */
    fingerprint: text().notNull(),
    /** The rows that were read, until they are applied. The file itself is never stored. */
    draft: text(),
  },
  table => [index('imports_location').on(table.locationId)],
);

export const columnMappings = pgTable(
  'column_mappings',
  {
    orgId: orgId(),
    /** A hash of a file's headers. */
    signature: text().notNull(),
    mapping: json().$type<ColumnMapping>().notNull(),
  },
  table => [primaryKey({ columns: [table.orgId, table.signature] })],
);
