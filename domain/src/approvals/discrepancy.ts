import type { Package } from '../catalog/records';
import { SYSTEM } from '../fields';
import { upTo } from '../quantity';
import type {
  DecisionRule,
  Discrepancy,
  DiscrepancyEvent,
  Finding,
} from './records';

/** Who does something, and when. */
export type Signature = Pick<DiscrepancyEvent, 'at' | 'by' | 'byName'>;

export const signedBySystem = (at: string): Signature => ({
  at,
  by: SYSTEM,
  byName: 'System',
});

export type CountSource = Pick<
  Discrepancy,
  'auditId' | 'auditLineId' | 'transferId'
>;

export const findingOf = (count: Finding): Finding => ({
  countId: count.countId,
  expectedQty: count.expectedQty,
  rawQty: count.rawQty,
  countedQty: count.countedQty,
  delta: count.delta,
  reason: count.reason,
  note: count.note,
  missing: count.missing,
  foundInRoomId: count.foundInRoomId,
  countedBy: count.countedBy,
  countedByName: count.countedByName,
  alsoCountedBy: count.alsoCountedBy,
  countedAt: count.countedAt,
});

export const openDiscrepancy = (
  id: string,
  count: Finding & CountSource,
  pkg: Package,
  createdAt: string,
): Discrepancy => ({
  id,
  locationId: pkg.locationId,
  auditId: count.auditId,
  auditLineId: count.auditLineId,
  transferId: count.transferId,
  packageId: pkg.id,
  tag: pkg.tag,
  productName: pkg.productName,
  category: pkg.category,
  unitOfMeasure: pkg.unitOfMeasure,
  roomId: pkg.roomId,
  unitCost: pkg.unitCost,
  createdAt,
  otherCounts: [],
  importedSince: 0,
  holds: [],
  status: 'pending',
  decidedBy: null,
  decidedByName: null,
  decidedAt: null,
  rule: null,
  ruleLimit: null,
  comment: null,
  firstApprovedBy: null,
  replacedById: null,
  reversesId: null,
  reversedDelta: 0,
  recountAuditId: null,
  notice: null,
  events: [],
  pushDelta: 0,
  pushStatus: 'none',
  pushError: null,
  pushedAt: null,
  pushClosedAt: null,
  pushedToStandIn: false,
  version: 0,
  ...findingOf(count),
});

export const withDecision = (
  discrepancy: Discrepancy,
  status: 'approved' | 'rejected',
  rule: DecisionRule,
  { at, by, byName }: Signature,
): Discrepancy => ({
  ...discrepancy,
  status,
  rule,
  decidedAt: at,
  decidedBy: by,
  decidedByName: byName,
  pushDelta: status === 'approved' ? discrepancy.delta : 0,
});

export const withEvent = (
  discrepancy: Discrepancy,
  event: DiscrepancyEvent,
): Discrepancy => ({ ...discrepancy, events: [...discrepancy.events, event] });

export const byCountTime = (
  a: { countedAt: string },
  b: { countedAt: string },
) => Date.parse(a.countedAt) - Date.parse(b.countedAt);

/** The counts that a discrepancy rests on, its own first. */
export const standingCounts = (discrepancy: Discrepancy): Finding[] => [
  discrepancy,
  ...discrepancy.otherCounts.filter(count => !count.setAside),
];

/**
 * A2. Deltas are compared, not counted quantities: 8 of 10, and then 5 of 7
 * after three sales, agree.
 */
export const hasConflict = ({ status, delta, otherCounts }: Discrepancy) =>
  status === 'pending' &&
  otherCounts.some(count => !count.setAside && count.delta !== delta);

/** I2: the part of a pending difference that a later import may have booked already. */
export const importOverlap = ({ status, importedSince, delta }: Discrepancy) =>
  status === 'pending' ? upTo(importedSince, delta) : 0;

/** Its delta is not known until an approver has answered a question. */
export const isInDoubt = (discrepancy: Discrepancy) =>
  hasConflict(discrepancy) || importOverlap(discrepancy) !== 0;

/** Makes one of its counts the one whose delta the discrepancy proposes. */
export const withLeadingCount = (
  discrepancy: Discrepancy,
  leading: Finding,
): Discrepancy => ({
  ...discrepancy,
  ...findingOf(leading),
  otherCounts: [
    ...discrepancy.otherCounts,
    { ...findingOf(discrepancy), setAside: false },
  ].filter(count => count.countId !== leading.countId),
});

/** P1: approved, and the regulator does not have it yet. */
export const isPushOwed = ({
  status,
  pushDelta,
  pushStatus,
}: Pick<Discrepancy, 'status' | 'pushDelta' | 'pushStatus'>) =>
  status === 'approved' && pushDelta !== 0 && pushStatus !== 'pushed';
