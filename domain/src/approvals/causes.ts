import { z } from 'zod';

import type { Package } from '../catalog/records';
import { idSchema } from '../fields';
import type { LedgerEntry } from '../ledger/records';
import {
  formatDelta,
  formatQuantity,
  subtractQuantity,
  sumQuantities,
  toHundredths,
} from '../quantity';
import { countOf } from '../wording';
import type { Discrepancy } from './records';

export const likelyCauseSchema = z.object({
  kind: z.enum([
    'oppositeTag',
    'otherRoom',
    'nearbySale',
    'tare',
    'swappedDigits',
    'repeatedLosses',
  ]),
  title: z.string(),
  evidence: z.string(),
  /** Another discrepancy that is part of the evidence. */
  discrepancyId: idSchema.optional(),
});
export type LikelyCause = z.infer<typeof likelyCauseSchema>;

export const NEARBY_SALE_MINUTES = 15;
export const CAUSE_HISTORY_DAYS = 90;
const DAY_MINUTES = 24 * 60;
const SCALE_TOLERANCE_GRAMS = 0.1;
const REPEATED_LOSSES = 3;

export interface CauseEvidence {
  tare: Package['tare'];
  /** The product's differences at the location, less rejections and reversals. */
  ofProduct: readonly Pick<
    Discrepancy,
    | 'id'
    | 'packageId'
    | 'tag'
    | 'auditId'
    | 'transferId'
    | 'countedAt'
    | 'delta'
  >[];
  sales: readonly Pick<LedgerEntry, 'change' | 'occurredAt'>[];
  roomName: (roomId: string | null) => string;
}

type Detector = (
  discrepancy: Discrepancy,
  evidence: CauseEvidence,
) => LikelyCause | undefined;

const minutesBetween = (from: string, to: string) =>
  (Date.parse(to) - Date.parse(from)) / 60_000;

const oppositeTag: Detector = (found, { ofProduct }) => {
  const twin = ofProduct.find(
    other =>
      other.packageId !== found.packageId &&
      other.delta === -found.delta &&
      Math.abs(minutesBetween(found.countedAt, other.countedAt)) <=
        7 * DAY_MINUTES,
  );
  return (
    twin && {
      kind: 'oppositeTag',
      title: 'Mixed up with another tag',
      evidence: `Tag ${twin.tag} of the same product is off by ${formatDelta(twin.delta, found.unitOfMeasure)}. Stock may have been sold or shelved under the wrong tag.`,
      discrepancyId: twin.id,
    }
  );
};

const otherRoom: Detector = ({ foundInRoomId, roomId }, { roomName }) =>
  foundInRoomId
    ? {
        kind: 'otherRoom',
        title: 'Found in another room',
        evidence: `It was counted in ${roomName(foundInRoomId)} while the book had it in ${roomName(roomId === foundInRoomId ? null : roomId)}. Look in both.`,
      }
    : undefined;

const nearbySale: Detector = (
  { delta, countedAt, unitOfMeasure },
  { sales },
) => {
  const nearby = sales
    .map(sale => ({
      sold: -sale.change,
      minutes: minutesBetween(countedAt, sale.occurredAt),
    }))
    .filter(({ minutes }) => Math.abs(minutes) <= NEARBY_SALE_MINUTES)
    // Only a sale after the count can explain a loss, and only one before it a gain.
    .filter(({ minutes }) => (delta < 0 ? minutes > 0 : minutes <= 0));
  const size = Math.abs(delta);
  const total = sumQuantities(nearby.map(({ sold }) => sold));
  if (total < size) return undefined;
  const exact = nearby.find(({ sold }) => sold === size);
  const when = exact
    ? `${countOf(Math.max(1, Math.round(Math.abs(exact.minutes))), 'minute')} ${exact.minutes > 0 ? 'after' : 'before'}`
    : `within ${NEARBY_SALE_MINUTES} minutes of`;
  const how =
    delta < 0
      ? 'It may have left the shelf before it was rung up.'
      : 'It may have been rung up but still on the shelf.';
  return {
    kind: 'nearbySale',
    title: 'A sale close to the count',
    evidence: `${formatQuantity(exact?.sold ?? total, unitOfMeasure)} sold ${when} the count. ${how}`,
  };
};

const tareSlip: Detector = ({ delta }, { tare }) =>
  tare &&
  Math.abs(subtractQuantity(Math.abs(delta), tare)) <= SCALE_TOLERANCE_GRAMS
    ? {
        kind: 'tare',
        title: 'The difference equals the tare',
        evidence: `The container weighs ${formatQuantity(tare, 'gram')}. It may have been ${delta > 0 ? 'left in the weight' : 'taken off twice'}.`,
      }
    : undefined;

const swappedDigits: Detector = ({
  expectedQty,
  countedQty,
  unitOfMeasure,
}) => {
  const book = String(toHundredths(expectedQty));
  const typed = String(toHundredths(countedQty));
  const at = [...book].findIndex((digit, index) => digit !== typed[index]);
  const swapped =
    book.slice(0, at) +
    book.charAt(at + 1) +
    book.charAt(at) +
    book.slice(at + 2);
  return at >= 0 && swapped === typed
    ? {
        kind: 'swappedDigits',
        title: 'Two digits swapped',
        evidence: `${formatQuantity(countedQty, unitOfMeasure)} was entered where the book has ${formatQuantity(expectedQty, unitOfMeasure)}.`,
      }
    : undefined;
};

const repeatedLosses: Detector = (found, { ofProduct }) => {
  if (found.delta > 0) return undefined;
  const losses = ofProduct.filter(other => {
    const age = minutesBetween(other.countedAt, found.countedAt) / DAY_MINUTES;
    return other.delta < 0 && age >= 0 && age <= CAUSE_HISTORY_DAYS;
  });
  // Several tags that came up short in one audit are one occasion.
  const occasions = new Set(
    losses.map(loss => loss.auditId ?? loss.transferId),
  );
  if (occasions.size < REPEATED_LOSSES) return undefined;
  const lost = -sumQuantities(losses.map(loss => loss.delta));
  return {
    kind: 'repeatedLosses',
    title: 'Repeated losses',
    evidence: `This product has come up short ${occasions.size} times in ${CAUSE_HISTORY_DAYS} days, by ${formatQuantity(lost, found.unitOfMeasure)} in all.`,
  };
};

const DETECTORS = [
  oppositeTag,
  tareSlip,
  swappedDigits,
  otherRoom,
  nearbySale,
  repeatedLosses,
];

/** Advice for the approver, the most telling first. No rule reads it. */
export const likelyCauses = (
  discrepancy: Discrepancy,
  evidence: CauseEvidence,
) =>
  discrepancy.reversesId
    ? []
    : DETECTORS.flatMap(detect => detect(discrepancy, evidence) ?? []);
