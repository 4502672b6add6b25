import type { Package } from '../catalog/records';
import { groupBy } from '../collections';
import { isInCheckpoint } from '../imports/checkpoint';
import { formatQuantity, quantityProblem } from '../quantity';
import type { FeedMovement, FeedStatus, ReportedMovement } from './records';

const CLOCK_TOLERANCE_MS = 15 * 60_000;
const FRESH_FOR_MS = 12 * 3_600_000;

type Movement = Omit<ReportedMovement, 'id'>;

export interface FedPackage extends Pick<
  Package,
  'id' | 'status' | 'unitOfMeasure' | 'lastCountedAt'
> {
  checkpointAt: string | null;
}

export const signedChangeOf = ({ kind, quantity }: Movement) =>
  kind === 'sale' ? -quantity : quantity;

export const isInFuture = (time: string, now: string) =>
  Date.parse(time) - Date.parse(now) > CLOCK_TOLERANCE_MS;

/** A till's clock can be fast, but nothing happens after it is reported. */
export const happenedAt = ({ at, receivedAt }: FeedMovement) =>
  at < receivedAt ? at : receivedAt;

/** Sorts a batch into the new, the repeated, and bad input (as opposed to true events that the book cannot take yet). */
export function screenMovements<Item extends ReportedMovement>(
  reported: Item[],
  recorded: FeedMovement[],
  packagesByTag: Map<string, FedPackage>,
  now: string,
) {
  const seen = new Map<string, Movement>(
    recorded.map(item => [item.externalId, item]),
  );
  const fresh: Item[] = [];
  const faults: {
    movement: Item;
    field: 'id' | 'at' | 'quantity';
    message: string;
  }[] = [];
  for (const movement of reported) {
    const { id, tag, kind, quantity, at } = movement;
    const earlier = seen.get(id);
    const target = packagesByTag.get(tag);
    const problem = target && quantityProblem(quantity, target.unitOfMeasure);
    if (earlier) {
      if (
        earlier.tag !== tag ||
        earlier.kind !== kind ||
        earlier.quantity !== quantity ||
        Math.abs(Date.parse(earlier.at) - Date.parse(at)) > CLOCK_TOLERANCE_MS
      )
        faults.push({
          movement,
          field: 'id',
          message: 'was already used for a different movement',
        });
    } else if (isInFuture(at, now)) {
      faults.push({
        movement,
        field: 'at',
        message: 'is in the future: check the clock and time zone',
      });
    } else if (problem) {
      faults.push({ movement, field: 'quantity', message: problem });
    } else {
      fresh.push(movement);
      seen.set(id, movement);
    }
  }
  return {
    fresh,
    faults,
    repeated: reported.length - fresh.length - faults.length,
  };
}

/** An id for a line that has none, such as "receipt+second:…". Its prefix says what it was made from. */
export const contentId = (
  scheme: { hasReceipt: boolean; hasSeconds: boolean },
  content: unknown[],
) =>
  `${scheme.hasReceipt ? 'receipt+' : ''}${scheme.hasSeconds ? 'second' : 'minute'}:${content.join('/')}`;

const idSchemeOf = ({ source, externalId }: FeedMovement) =>
  /^(receipt\+)?(second|minute):/.exec(externalId)?.[0] ?? source;

/**
 * The live feed and files of each shape know one sale under different ids. Of
 * movements alike to the minute, the book takes as many as one of them reports.
 */
export function splitTwins(received: FeedMovement[], recorded: FeedMovement[]) {
  const likenessOf = ({ tag, kind, quantity, at }: Movement) =>
    [tag, kind, quantity, at.slice(0, 16)].join();
  const alike = groupBy(recorded, likenessOf);
  const firsts: FeedMovement[] = [];
  const twins: FeedMovement[] = [];
  for (const [likeness, group] of groupBy(received, likenessOf)) {
    const earlier = groupBy(alike.get(likeness) ?? [], idSchemeOf);
    const taken = Math.max(
      0,
      ...Array.from(earlier.values(), own => own.length),
    );
    const unmatched = taken - (earlier.get(idSchemeOf(group[0]))?.length ?? 0);
    group.forEach((movement, index) =>
      index < unmatched
        ? twins.push({ ...movement, status: 'included' })
        : firsts.push(movement),
    );
  }
  return { firsts, twins };
}

export type MovementOutcome =
  | { status: 'applied'; target: FedPackage }
  | { status: 'included' }
  | { status: 'needsAttention'; reason: string };

/** L4 and I2: what becomes of a movement, provided that the book holds enough. */
export function triageMovement(
  { at, quantity }: Movement,
  target: FedPackage | undefined,
  sentTo: string | undefined,
): MovementOutcome {
  const keep = (reason: string) =>
    ({ status: 'needsAttention', reason }) as const;
  if (sentTo)
    return keep(
      `The package has been transferred to ${sentTo}. If it arrived there with a difference, this may be the cause`,
    );
  if (!target) return keep('No package at this location has this tag');
  if (isInCheckpoint(at, target.checkpointAt)) return { status: 'included' };
  if (target.status === 'inTransit') return keep('The package is in transit');
  const problem = quantityProblem(quantity, target.unitOfMeasure);
  return problem
    ? keep(`The quantity ${problem}`)
    : { status: 'applied', target };
}

export const oversold = (
  available: number,
  { unitOfMeasure }: FedPackage,
): MovementOutcome => ({
  status: 'needsAttention',
  reason: `More than the ${formatQuantity(available, unitOfMeasure)} that the book held`,
});

/** In the order they happened. At one moment, stock comes in before it goes out. */
export const inOrderOfTime = <Item extends Movement>(movements: Item[]) =>
  [...movements].sort((a, b) =>
    a.at === b.at
      ? Number(a.kind === 'sale') - Number(b.kind === 'sale')
      : a.at < b.at
        ? -1
        : 1,
  );

/** A kept sale is tried again when stock that came in before it is reported after it. */
export const wasReportedEarly = (kept: Movement, arrivals: Movement[]) =>
  arrivals.some(({ at }) => at <= kept.at);

/** The latest moment that the book has news of, and whether that is too long ago to count against. */
export function stockFreshness(
  { importedAsOf, lastMovementAt }: FeedStatus,
  now: string,
) {
  const asOf = [importedAsOf, lastMovementAt].filter(Boolean).sort().pop();
  return asOf
    ? { asOf, stale: Date.parse(now) - Date.parse(asOf) > FRESH_FOR_MS }
    : undefined;
}
