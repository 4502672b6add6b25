import { z } from 'zod';

import { endpoint } from '../endpoint';
import { locationQuerySchema } from '../fields';
import { reportFormatSchema } from './formats';
import { insightsSchema, lossDimensionSchema, lossSchema } from './insights';

const DATE_EXAMPLE = 'must be a date such as 2027-01-31';
const dateSchema = z.iso.date(DATE_EXAMPLE).startsWith('2', DATE_EXAMPLE);

const format = reportFormatSchema.default('pdf');

/** Both days are included, and are the location's own. */
const rangeQuerySchema = locationQuerySchema
  .extend({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: 'cannot be before the first day',
  });

const report = <Path extends string, Query extends z.ZodObject>(
  path: Path,
  summary: string,
  query: Query,
) =>
  endpoint({
    method: 'GET',
    path,
    summary,
    access: 'manager',
    query,
    response: 'file',
  });

export const reportsApi = {
  getAuditReport: report(
    '/audits/:id/report',
    "A closed audit's report",
    z.object({ format }),
  ),
  getPackageReport: report(
    '/packages/:id/report',
    "A package's history, as a file",
    z.object({ format }),
  ),
  getStockReport: report(
    '/reports/stock',
    'The stock at the end of a day',
    locationQuerySchema.extend({ date: dateSchema, format }),
  ),
  getAdjustmentReport: report(
    '/reports/adjustments',
    'The adjustments approved between two days',
    rangeQuerySchema.safeExtend({ format }),
  ),
  getComparisonReport: report(
    '/reports/comparison',
    'Shelf, book and regulator quantities side by side',
    locationQuerySchema.extend({ format }),
  ),
  getInsights: endpoint({
    method: 'GET',
    path: '/insights',
    summary: 'Losses and count accuracy between two days',
    access: 'manager',
    query: rangeQuerySchema,
    response: insightsSchema,
  }),
  listLosses: endpoint({
    method: 'GET',
    path: '/insights/losses',
    summary: 'The losses behind a figure',
    access: 'manager',
    query: rangeQuerySchema.safeExtend({
      by: lossDimensionSchema.optional(),
      key: z.string().optional(),
    }),
    response: z.array(lossSchema),
  }),
};
