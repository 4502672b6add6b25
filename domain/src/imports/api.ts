import { z } from 'zod';

import { endpoint } from '../endpoint';
import {
  listQuerySchema,
  locationQuerySchema,
  pageOf,
  textSchema,
  timeSchema,
} from '../fields';
import { columnMappingSchema } from './columns';
import {
  importPreviewSchema,
  movedSchema,
  sourceHasSchema,
  stockImportSchema,
} from './records';

const mappingAsJsonSchema = z
  .string()
  .transform((text, context): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      context.addIssue('must be JSON');
      return z.NEVER;
    }
  })
  .pipe(columnMappingSchema);

export const uploadQuerySchema = locationQuerySchema.extend({
  filename: textSchema(255).default(''),
  mapping: mappingAsJsonSchema.optional(),
});

const importChoicesSchema = z.object({
  exportedAt: timeSchema.optional(),
  sourceHas: sourceHasSchema.optional(),
  moved: movedSchema.optional(),
});
export type ImportChoices = z.infer<typeof importChoicesSchema>;

export const importConsentSchema = importChoicesSchema.extend({
  leaveOutProblems: z.boolean('must be true or false').optional(),
  /** Whether quantities that differ are taken from the file. By default, whether the caller is an approver. */
  acceptChanges: z.boolean('must be true or false').optional(),
});
export type ImportConsent = z.infer<typeof importConsentSchema>;

export const importsApi = {
  uploadImport: endpoint({
    method: 'POST',
    path: '/imports',
    summary: 'Read a stock file and preview what it would change',
    access: 'manager',
    // When the file was saved is the first guess at the time of the export.
    query: uploadQuerySchema.extend({ savedAt: timeSchema.optional() }),
    body: 'file',
    response: importPreviewSchema,
  }),
  reviseImport: endpoint({
    method: 'POST',
    path: '/imports/:id/preview',
    summary: 'Preview an import again, with another export time or answer',
    access: 'manager',
    body: importChoicesSchema,
    response: importPreviewSchema,
  }),
  applyImport: endpoint({
    method: 'POST',
    path: '/imports/:id/apply',
    summary: 'Apply a previewed import, all or nothing',
    access: 'manager',
    body: importConsentSchema,
    response: importPreviewSchema,
  }),
  listImports: endpoint({
    method: 'GET',
    path: '/imports',
    summary: 'List applied imports, newest first',
    access: 'manager',
    query: listQuerySchema,
    response: pageOf(stockImportSchema),
  }),
  getImport: endpoint({
    method: 'GET',
    path: '/imports/:id',
    summary: 'Get an import with its preview or result',
    access: 'manager',
    response: importPreviewSchema,
  }),
  getFileTemplate: endpoint({
    method: 'GET',
    path: '/file-template',
    summary: 'An empty CSV file with the columns of a stock or sales file',
    access: 'manager',
    query: z.object({
      kind: z
        .enum(['stock', 'sales'], 'must be stock or sales')
        .default('stock'),
    }),
    response: 'file',
  }),
};
