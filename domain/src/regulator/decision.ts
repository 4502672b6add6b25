import { type Discrepancy, REASON_LABELS } from '../approvals/records';
import type { Location, Package } from '../catalog/records';
import { groupBy } from '../collections';
import { localDate } from '../localTime';
import { addQuantity, formatQuantity, subtractQuantity } from '../quantity';
import { adjustmentNote, adjustmentQuantity } from './adjustment';
import { latestAttempt } from './attempts';
import {
  differenceToSend,
  planPush,
  type PushFigures,
  type PushIntent,
  type PushStop,
} from './comparison';
import type { PushAttempt, ReasonMapping } from './records';
import { conversionTolerance, type RegulatorUnit } from './units';

/** What our own records say of the package that an attempt adjusts. */
export interface PushStanding {
  discrepancy: Discrepancy;
  item: Package;
  unpushed: number;
  /** Newest first. */
  recentSales: readonly { change: number; occurredAt: string }[];
  /** Those of the package's other discrepancies. */
  otherAttempts: readonly PushAttempt[];
}

/** A package at the regulator: `held` in its unit there, `quantity` in ours. */
export interface RegulatorHolding {
  unit: RegulatorUnit;
  held: number;
  quantity: number;
}

interface Destination {
  holding: RegulatorHolding;
  reasons: ReasonMapping;
  location: Location;
  now: string;
}

/** How long the regulator's reads may go on showing the quantity from before a push. */
const READ_LAG_MS = 60_000;

const STOPS: Record<PushStop, string> = {
  differs: 'Metrc’s quantity is not what the book expects.',
  alreadyMatches: 'Metrc already has the adjusted quantity.',
  belowZero: 'It would take Metrc’s quantity below zero.',
};

function intentOf({ request, change }: PushAttempt): PushIntent {
  if (request === 'sendDifference')
    return { kind: 'difference', change: change ?? 0 };
  return { kind: request === 'sendAnyway' ? 'anyway' : 'checked' };
}

function figuresOf(
  standing: PushStanding,
  holding: RegulatorHolding,
): PushFigures {
  // A difference that was sent made up for every sale before it.
  const levelledAt =
    latestAttempt(
      standing.otherAttempts.filter(
        ({ request, state }) =>
          request === 'sendDifference' && state === 'pushed',
      ),
    )?.sentAt ?? '';
  return {
    delta: standing.discrepancy.pushDelta,
    book: standing.item.quantity,
    unpushed: standing.unpushed,
    recentSales: standing.recentSales
      .filter(sale => sale.occurredAt > levelledAt)
      .map(sale => sale.change),
    regulator: holding.quantity,
    tolerance: conversionTolerance(holding.unit),
  };
}

const hasUnsettledSend = (attempts: readonly PushAttempt[]) =>
  [...groupBy(attempts, attempt => attempt.discrepancyId).values()]
    .map(group => latestAttempt(group)?.state)
    .some(state => state === 'sent' || state === 'undetermined');

/** The package's last push, if it is recent and the regulator's reads have not shown it yet. */
function unseenPush(attempts: readonly PushAttempt[], now: string) {
  const last = latestAttempt(
    attempts.filter(attempt => attempt.state === 'pushed'),
  );
  if (!last?.sentAt) return undefined;
  const wasSeen =
    last.regulatorAfter !== null &&
    last.regulatorAfter !== last.regulatorBefore;
  return !wasSeen && Date.parse(now) - Date.parse(last.sentAt) < READ_LAG_MS
    ? last
    : undefined;
}

function trailsPush(unseen: PushAttempt, figures: PushFigures) {
  const agrees = (regulator: number) =>
    'send' in planPush({ ...figures, regulator }, { kind: 'checked' });
  return (
    unseen.regulatorBefore === figures.regulator ||
    (!agrees(figures.regulator) &&
      agrees(addQuantity(figures.regulator, unseen.change ?? 0)))
  );
}

function describeStop(
  stop: PushStop,
  { discrepancy, item }: PushStanding,
  regulator: number,
) {
  const [shelf, book, theirs] = [
    discrepancy.countedQty,
    item.quantity,
    regulator,
  ].map(quantity => formatQuantity(quantity, item.unitOfMeasure));
  return `${STOPS[stop]} Shelf ${shelf}, book ${book}, regulator ${theirs}. Nothing was sent.`;
}

/** P2, P4: a queued attempt's next state. `sent` means that it is to be recorded so, and then sent. */
export function decideAttempt(
  attempt: PushAttempt,
  standing: PushStanding,
  destination: Destination,
): PushAttempt {
  const { discrepancy, item, otherAttempts } = standing;
  const { holding, reasons, location, now } = destination;
  const fail = (message: string): PushAttempt => ({
    ...attempt,
    state: 'failed',
    message,
  });

  if (item.locationId !== location.id)
    return fail('The package has left this location.');
  if (hasUnsettledSend(otherAttempts))
    return fail(
      'Another push of this package is undetermined. Settle that one first.',
    );
  const figures = figuresOf(standing, holding);
  const unseen = unseenPush(otherAttempts, now);
  if (unseen && trailsPush(unseen, figures)) {
    return {
      ...attempt,
      message: 'Waiting for Metrc to show this package’s previous push.',
    };
  }

  const compared = {
    ...attempt,
    book: figures.book,
    regulatorBefore: figures.regulator,
  };
  const plan = planPush(figures, intentOf(attempt));
  if ('stop' in plan) {
    return {
      ...compared,
      state: 'stopped',
      change: figures.delta,
      difference: differenceToSend(figures),
      message: describeStop(plan.stop, standing, figures.regulator),
    };
  }

  const reason = reasons[discrepancy.reason];
  if (!reason) {
    return fail(
      `No Metrc reason is chosen for “${REASON_LABELS[discrepancy.reason]}”. An admin can choose one under Admin → Metrc.`,
    );
  }
  const quantity = adjustmentQuantity(plan.send, holding.held, holding.unit);
  if (quantity === 0)
    return fail(
      `The adjustment is too small to state in ${holding.unit.name}. Close it without sending.`,
    );
  return {
    ...compared,
    state: 'sent',
    message: null,
    change: plan.send,
    sentAt: now,
    sent: {
      license: location.licenseNumber,
      tag: item.tag,
      quantity,
      unit: holding.unit.name,
      reason,
      date: localDate(now, location.timeZone),
      note: adjustmentNote(discrepancy),
    },
  };
}

/** P4: what to say when the quantity read back is not the one that the push should have left. */
export function readBackNote(
  { regulatorBefore, change }: PushAttempt,
  after: RegulatorHolding | null,
) {
  if (!after)
    return 'Metrc accepted it, but the quantity could not be read back.';
  const off = subtractQuantity(
    after.quantity,
    addQuantity(regulatorBefore ?? 0, change ?? 0),
  );
  return Math.abs(off) > conversionTolerance(after.unit)
    ? 'Metrc accepted it, but the quantity read back was not the expected one. Its reads can lag, or a sale came in between.'
    : null;
}
