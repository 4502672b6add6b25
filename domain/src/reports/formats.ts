import { z } from 'zod';

export const reportFormatSchema = z.enum(
  ['pdf', 'xlsx', 'csv'],
  'must be pdf, xlsx or csv',
);
export type ReportFormat = z.infer<typeof reportFormatSchema>;
