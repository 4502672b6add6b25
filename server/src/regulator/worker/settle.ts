import { randomUUID } from 'node:crypto';

import { and, eq, gt, inArray } from 'drizzle-orm';

import {
  formatQuantity,
  MAX_SENDS_PER_REQUEST,
  MOVEMENT_KINDS,
  type PushAttempt,
  showsNothingApplied,
  unheardSince,
} from '@dispensary/domain';

import { ledgerEntries } from '../../db/schema';
import type { Work } from '../../work';
import {
  type NewAttempt,
  NO_OUTCOME,
  saveAttempts,
  type ScheduledAttempt,
} from '../attempts';
import { readHolding } from '../quantities';
import {
  asSetback,
  type Batch,
  confirmPushed,
  findInHistory,
  inTransaction,
  openBatch,
  retryAfterMs,
  type Setback,
  stillHeld,
} from './batch';
import { fromNow } from './leases';

const CHECKS_WHILE_SETTLING = 10;

type Context = Awaited<ReturnType<typeof openBatch>>;

const checkLater = (
  batch: Batch,
  attempt: PushAttempt,
  waitMs?: number,
): ScheduledAttempt => ({
  ...attempt,
  dueAt: fromNow(
    waitMs ?? batch.services.config.regulator.settleMs / CHECKS_WHILE_SETTLING,
  ),
});

const undetermined = (attempt: PushAttempt, why: string): PushAttempt => ({
  ...attempt,
  state: 'undetermined',
  message: `It is undetermined whether Metrc applied this. ${why} Look for the reference in the package’s history there.`,
});

/** A regulator that cannot be read gets one more settling time to come back. */
function afterSetback(batch: Batch, attempt: PushAttempt, setback: Setback) {
  const wait = retryAfterMs(setback);
  const overdue =
    (attempt.settlesAt ?? '') <
    fromNow(-batch.services.config.regulator.settleMs);
  return wait || !overdue
    ? checkLater(batch, attempt, wait)
    : undetermined(attempt, setback.message);
}

/** Movements that the regulator may have heard of only after the quantity was read for this send. */
async function readLaterMovements({ tx }: Work, attempt: PushAttempt) {
  const { packageId, kind, change, recordedAt } = ledgerEntries;
  const entries = await tx
    .select({ change })
    .from(ledgerEntries)
    .where(
      and(
        eq(packageId, attempt.packageId),
        inArray(kind, MOVEMENT_KINDS),
        gt(recordedAt, unheardSince(attempt)),
      ),
    );
  return entries.map(entry => entry.change);
}

/** For a send that is not in the history after the settling time. */
async function judgeByQuantity(
  batch: Batch,
  { client, packageOf }: Context,
  attempt: PushAttempt,
): Promise<ScheduledAttempt> {
  const item = packageOf(attempt);
  const holding = await readHolding(
    client,
    attempt.sent?.license ?? '',
    item,
  ).catch(asSetback);
  if (holding instanceof Error) return afterSetback(batch, attempt, holding);

  const movements = await inTransaction(batch, work =>
    readLaterMovements(work, attempt),
  );
  if (showsNothingApplied(attempt, holding.quantity, movements)) {
    return {
      ...attempt,
      state: 'failed',
      message: `${attempt.message ?? ''} It was not applied.`.trim(),
    };
  }
  const [before, now] = [attempt.regulatorBefore ?? 0, holding.quantity].map(
    quantity => formatQuantity(quantity, item.unitOfMeasure),
  );
  return undetermined(
    attempt,
    `Its history does not list it yet. It had ${before} before the send and has ${now} now.`,
  );
}

async function settleAll(batch: Batch, context: Context) {
  const { client, packageOf } = context;
  const searchedAt = fromNow(0);
  const applied = await findInHistory(client, batch.attempts);
  return Promise.all(
    batch.attempts.map(attempt => {
      if (applied.includes(attempt)) {
        return confirmPushed(
          client,
          attempt,
          packageOf(attempt),
          'Confirmed from Metrc’s history.',
        );
      }
      const settled =
        attempt.settlesAt !== null && attempt.settlesAt <= searchedAt;
      return settled
        ? judgeByQuantity(batch, context, attempt)
        : checkLater(batch, attempt);
    }),
  );
}

const resendOf = ({ sequence, ...attempt }: PushAttempt): NewAttempt => ({
  ...attempt,
  ...NO_OUTCOME,
  id: randomUUID(),
  state: 'queued',
  sendNumber: attempt.sendNumber + 1,
});

/** P3: finds out what became of sends that had no answer, and queues again those that were not applied. */
export async function settleBatch(batch: Batch) {
  const outcomes = await inTransaction(batch, work => openBatch(work, batch))
    .then(context => settleAll(batch, context))
    .catch(error =>
      batch.attempts.map(attempt =>
        afterSetback(batch, attempt, asSetback(error)),
      ),
    );

  await inTransaction(batch, async work => {
    const changed = await stillHeld(work, batch, outcomes);
    const unapplied = changed.filter(
      ({ state, sendNumber }) =>
        state === 'failed' && sendNumber < MAX_SENDS_PER_REQUEST,
    );
    await saveAttempts(work, batch.locationId, {
      changed,
      added: unapplied.map(resendOf),
    });
  });
}
