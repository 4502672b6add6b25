import { and, eq } from 'drizzle-orm';

import {
  groupBy,
  noteHasReference,
  type Package,
  type PushAttempt,
  readBackNote,
} from '@dispensary/domain';
import { type MetrcClient, MetrcError } from '@dispensary/metrc';

import { systemActor } from '../../auth/actor';
import { anyOf } from '../../db/bulk';
import { found } from '../../db/records';
import { packages, pushAttempts } from '../../db/schema';
import { ApiError } from '../../http/errors';
import { readPackages } from '../../ledger/readPackages';
import type { Services } from '../../services';
import { transact, type Work } from '../../work';
import type { ScheduledAttempt } from '../attempts';
import { openRegulator } from '../connection';
import { readHolding } from '../quantities';
import type { Claim } from './leases';

export interface Batch extends Claim {
  services: Services;
  /** Aborts when the server stops. */
  signal: AbortSignal;
}

/** A failure that belongs on the attempt, as opposed to a fault of ours. */
export type Setback = MetrcError | ApiError;

export function asSetback(error: unknown): Setback {
  if (error instanceof MetrcError || error instanceof ApiError) return error;
  throw error;
}

export const retryAfterMs = (setback: Setback) =>
  setback instanceof MetrcError ? setback.details.retryAfterMs : undefined;

export function inTransaction<Result>(
  batch: Batch,
  run: (work: Work) => Promise<Result>,
) {
  // A call cut short by stopping the server is no failure of the push.
  batch.signal.throwIfAborted();
  return transact(batch.services, systemActor(batch.orgId), run);
}

export async function openBatch(
  work: Work,
  { attempts, requestedBy, signal }: Batch,
) {
  const items = await readPackages(
    work,
    anyOf(
      packages.id,
      attempts.map(attempt => attempt.packageId),
    ),
  );
  return {
    client: await openRegulator(work, { userId: requestedBy, signal }),
    packageOf: ({ packageId }: PushAttempt) =>
      found(
        items.filter(item => item.id === packageId),
        'Package',
      ),
  };
}

/** Those that this worker still holds, ready to be saved. The rest were cancelled or taken over. */
export async function stillHeld(
  work: Work,
  batch: Batch,
  attempts: ScheduledAttempt[],
  client?: MetrcClient,
) {
  await work.lock(batch.locationId);
  const held = await work.tx
    .select({ id: pushAttempts.id })
    .from(pushAttempts)
    .where(
      and(
        anyOf(
          pushAttempts.id,
          attempts.map(attempt => attempt.id),
        ),
        eq(pushAttempts.lease, batch.lease),
      ),
    )
    .for('update');
  return attempts
    .filter(attempt => held.some(({ id }) => id === attempt.id))
    .map(attempt => ({
      ...attempt,
      standIn: client?.answeredByStandIn ?? attempt.standIn,
      finishedAt: ['queued', 'sent'].includes(attempt.state) ? null : work.now,
    }));
}

/** P3: those of the sends that are in the regulator's history. */
export async function findInHistory(
  client: MetrcClient,
  attempts: readonly PushAttempt[],
) {
  const sends = attempts.flatMap(attempt =>
    attempt.sent && attempt.sentAt
      ? [{ ...attempt.sent, at: Date.parse(attempt.sentAt), attempt }]
      : [],
  );
  const applied = [];
  for (const [license, group] of groupBy(sends, send => send.license)) {
    const since = new Date(Math.min(...group.map(send => send.at)));
    const history = await client.adjustmentsBetween(license, since, new Date());
    applied.push(
      ...group.filter(({ tag, attempt }) =>
        history.some(
          past =>
            past.PackageLabel === tag &&
            noteHasReference(past.AdjustmentNote, attempt.discrepancyId),
        ),
      ),
    );
  }
  return applied.map(send => send.attempt);
}

/** P4: an applied attempt with the quantity read back. It is pushed even if that read fails. */
export async function confirmPushed(
  client: MetrcClient,
  attempt: PushAttempt,
  item: Package,
  message: string | null,
): Promise<PushAttempt> {
  const read = await readHolding(
    client,
    attempt.sent?.license ?? '',
    item,
  ).catch(asSetback);
  const after = read instanceof Error ? null : read;
  return {
    ...attempt,
    state: 'pushed',
    regulatorAfter: after?.quantity ?? null,
    message: message ?? readBackNote(attempt, after),
  };
}
