import dayjs from 'dayjs';
import { z } from 'zod';

import { type Discrepancy, REASON_LABELS } from '../approvals/records';
import { groupBy } from '../collections';
import { idSchema, timeSchema } from '../fields';
import { localDate } from '../localTime';
import { addQuantity, costOf, unitOfMeasureSchema } from '../quantity';
import { totalsOf, totalsSchema } from '../totals';

export const lossDimensionSchema = z.enum([
  'reason',
  'room',
  'product',
  'counter',
]);
export type LossDimension = z.infer<typeof lossDimensionSchema>;

const groupSchema = z.object({ key: z.string(), label: z.string() });

/** An approved shortfall, less whatever a late sale has since explained. */
export const lossSchema = z.object({
  discrepancyId: idSchema,
  tag: z.string(),
  quantity: z.number(),
  unitOfMeasure: unitOfMeasureSchema,
  unitCost: z.number().nullable(),
  cost: z.number().nullable(),
  countedAt: timeSchema,
  /** The day of the count, at the location. */
  date: z.string(),
  groups: z.record(lossDimensionSchema, groupSchema),
});
export type Loss = z.infer<typeof lossSchema>;

const accuracySchema = z.object({ counted: z.number(), matched: z.number() });
export type Accuracy = z.infer<typeof accuracySchema>;

const auditAccuracySchema = accuracySchema.extend({
  auditId: idSchema,
  title: z.string(),
  date: z.string(),
});
export type AuditAccuracy = z.infer<typeof auditAccuracySchema>;

const periodSchema = z.object({
  from: z.string(),
  to: z.string(),
  loss: totalsSchema,
  accuracy: accuracySchema,
});
export type InsightPeriod = z.infer<typeof periodSchema>;
export type DateRange = Pick<InsightPeriod, 'from' | 'to'>;

export const insightsSchema = periodSchema.extend({
  periods: z.array(periodSchema),
  lossBy: z.record(
    lossDimensionSchema,
    z.array(groupSchema.extend({ loss: totalsSchema })),
  ),
  audits: z.array(auditAccuracySchema),
});
export type Insights = z.infer<typeof insightsSchema>;

export type LossSource = Pick<
  Discrepancy,
  | 'id'
  | 'tag'
  | 'productName'
  | 'unitOfMeasure'
  | 'unitCost'
  | 'delta'
  | 'reversedDelta'
  | 'reason'
  | 'roomId'
  | 'countedAt'
  | 'countedBy'
  | 'countedByName'
> & { roomName: string | null };

export function toLoss(source: LossSource, timeZone: string): Loss {
  const { tag, unitOfMeasure, unitCost, countedAt, reason, productName } =
    source;
  const quantity = -addQuantity(source.delta, source.reversedDelta);
  return {
    discrepancyId: source.id,
    tag,
    quantity,
    unitOfMeasure,
    unitCost,
    cost: costOf(quantity, unitCost),
    countedAt,
    date: localDate(countedAt, timeZone),
    groups: {
      reason: { key: reason, label: REASON_LABELS[reason] },
      room: {
        key: source.roomId ?? 'none',
        label: source.roomName ?? 'No room',
      },
      product: { key: productName, label: productName },
      counter: { key: source.countedBy, label: source.countedByName },
    },
  };
}

export const totalLosses = (losses: readonly Loss[]) =>
  totalsOf(losses, loss => loss.quantity);

/** Rounded down, so that 100% means all. */
export const formatShare = (part: number, whole: number) =>
  whole === 0 ? '–' : `${Math.floor((part * 1000) / whole) / 10}%`;

const shiftDate = (date: string, days: number) =>
  dayjs(date).add(days, 'day').format('YYYY-MM-DD');

export const dayAfter = (date: string) => shiftDate(date, 1);

export const daysEndingOn = (to: string, days: number): DateRange => ({
  from: shiftDate(to, 1 - days),
  to,
});

/** A week by day, and anything longer in six stretches: few enough to tap on a phone. */
function splitRange({ from, to }: DateRange) {
  const days = dayjs(to).diff(from, 'day') + 1;
  const length = days <= 7 ? 1 : Math.ceil(days / 6);
  const ranges: DateRange[] = [];
  for (let end = to; end >= from; end = shiftDate(end, -length)) {
    const start = daysEndingOn(end, length).from;
    ranges.unshift({ from: start < from ? from : start, to: end });
  }
  return ranges;
}

export function summariseInsights(
  range: DateRange,
  losses: readonly Loss[],
  audits: AuditAccuracy[],
): Insights {
  function period({ from, to }: DateRange): InsightPeriod {
    const isWithin = ({ date }: { date: string }) => date >= from && date <= to;
    const sum = (figure: keyof Accuracy) =>
      audits
        .filter(isWithin)
        .reduce((total, audit) => total + audit[figure], 0);
    return {
      from,
      to,
      loss: totalLosses(losses.filter(isWithin)),
      accuracy: { counted: sum('counted'), matched: sum('matched') },
    };
  }
  const by = (dimension: LossDimension) =>
    Array.from(
      groupBy(losses, loss => loss.groups[dimension].key).values(),
      group => ({ ...group[0].groups[dimension], loss: totalLosses(group) }),
    );

  return {
    ...period(range),
    periods: splitRange(range).map(period),
    lossBy: {
      reason: by('reason'),
      room: by('room'),
      product: by('product'),
      counter: by('counter'),
    },
    audits,
  };
}
