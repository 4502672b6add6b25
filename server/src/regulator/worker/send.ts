import {
  decideAttempt,
  effectiveReasonMapping,
  latestAttempt,
  type PushAttempt,
} from '@dispensary/domain';
import { type MetrcAdjustment, MetrcError } from '@dispensary/metrc';

import { getLocation } from '../../catalog/locations';
import { anyOf } from '../../db/bulk';
import { pushAttempts } from '../../db/schema';
import type { Work } from '../../work';
import {
  attemptRecords,
  saveAttempts,
  type ScheduledAttempt,
} from '../attempts';
import { getConnection, selectConnection } from '../connection';
import { readHolding } from '../quantities';
import { findChosenReasons } from '../reasons';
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
import { fromNow, LEASE_MS } from './leases';
import { readStandings } from './standing';

const LAG_PAUSE_MS = 1000;

type Context = Awaited<ReturnType<typeof readContext>>;
type Survey = Awaited<ReturnType<typeof surveyRegulator>>;

export const toMetrcAdjustment = (
  sent: NonNullable<PushAttempt['sent']>,
): MetrcAdjustment => ({
  Label: sent.tag,
  Quantity: sent.quantity,
  UnitOfMeasure: sent.unit,
  AdjustmentReason: sent.reason,
  AdjustmentDate: sent.date,
  ReasonNote: sent.note,
});

const readContext = async (work: Work, batch: Batch) => ({
  address: (await getConnection(work)).address,
  ...(await openBatch(work, batch)),
  location: await getLocation(work, batch.locationId),
  chosenReasons: await findChosenReasons(work, batch.locationId),
  earlier: await attemptRecords.where(
    work,
    anyOf(
      pushAttempts.discrepancyId,
      batch.attempts.map(attempt => attempt.discrepancyId),
    ),
  ),
});

async function surveyRegulator({ attempts }: Batch, context: Context) {
  const { client, location, chosenReasons, earlier, packageOf } = context;
  const [available, applied, readings] = await Promise.all([
    client.adjustmentReasons(location.licenseNumber),
    findInHistory(client, earlier),
    Promise.all(
      attempts.map(async attempt => ({
        attempt,
        holding: await readHolding(
          client,
          location.licenseNumber,
          packageOf(attempt),
        ).catch(asSetback),
      })),
    ),
  ]);
  return {
    reasons: effectiveReasonMapping(available, chosenReasons),
    applied,
    readings,
  };
}

/** An attempt that certainly changed nothing at the regulator. */
function notSent(attempt: PushAttempt, setback: Setback): ScheduledAttempt {
  const wait = retryAfterMs(setback);
  const unsent = {
    ...attempt,
    sent: null,
    sentAt: null,
    settlesAt: null,
    message: setback.message,
  };
  return wait
    ? { ...unsent, state: 'queued', dueAt: fromNow(wait) }
    : { ...unsent, state: 'failed' };
}

async function saveHeld(
  work: Work,
  batch: Batch,
  attempts: ScheduledAttempt[],
  context?: Context,
) {
  const changed = await stillHeld(work, batch, attempts, context?.client);
  await saveAttempts(work, batch.locationId, { changed });
  return changed;
}

/** Decides each attempt and, by P3, records the sends before they leave. */
async function recordSends(
  work: Work,
  batch: Batch,
  context: Context,
  survey: Survey,
) {
  const { timeoutMs, settleMs } = batch.services.config.regulator;
  await work.lock(batch.locationId);
  const [connection] = await selectConnection(work).for('share');
  const standingOf = await readStandings(work, batch.attempts);

  const decided = survey.readings.map(
    ({ attempt, holding }): ScheduledAttempt => {
      if (connection?.address !== context.address) return attempt;
      const applied = latestAttempt(
        survey.applied.filter(
          sent => sent.discrepancyId === attempt.discrepancyId,
        ),
      );
      if (applied) {
        const message =
          'An earlier send is in Metrc’s history, so nothing was sent again.';
        return {
          ...attempt,
          state: 'pushed',
          change: applied.change,
          sent: applied.sent,
          message,
        };
      }
      if (holding instanceof Error) return notSent(attempt, holding);
      return decideAttempt(attempt, standingOf(attempt), {
        holding,
        reasons: survey.reasons,
        location: context.location,
        now: work.now,
      });
    },
  );

  // Both clocks start here, so a process that stalls cannot send after the attempt has settled.
  const sendBy = Date.now() + timeoutMs;
  const scheduled = decided.map(attempt =>
    attempt.state === 'sent'
      ? {
          ...attempt,
          settlesAt: fromNow(timeoutMs + settleMs),
          lease: batch.lease,
          dueAt: fromNow(LEASE_MS),
        }
      : { dueAt: fromNow(LAG_PAUSE_MS), ...attempt },
  );
  const saved = await saveHeld(work, batch, scheduled, context);
  const sends = decided.filter(
    ({ id, state }) => state === 'sent' && saved.some(held => held.id === id),
  );
  return { sends, sendBy };
}

function afterFailedWrite(
  attempt: PushAttempt,
  row: number,
  setback: Setback,
  settleMs: number,
): ScheduledAttempt {
  if (!(setback instanceof MetrcError) || !setback.mayHaveApplied)
    return notSent(attempt, setback);
  const { rowErrors } = setback.details;
  const refusal = rowErrors?.get(row);
  if (refusal)
    return {
      ...attempt,
      state: 'failed',
      message: `Metrc refused it: ${refusal}`,
    };
  return {
    ...attempt,
    settlesAt: fromNow(settleMs),
    message: rowErrors
      ? 'Metrc refused another adjustment that was sent with this one.'
      : setback.message,
  };
}

async function write(
  batch: Batch,
  { client, location, packageOf }: Context,
  sends: PushAttempt[],
  sendBy: number,
) {
  const timeLeft = sendBy - Date.now();
  const deadline =
    timeLeft > 0 ? AbortSignal.timeout(timeLeft) : AbortSignal.abort();
  const rows = sends.flatMap(({ sent }) =>
    sent ? [toMetrcAdjustment(sent)] : [],
  );
  const setback = await client
    .adjust(location.licenseNumber, rows, deadline)
    .catch(asSetback);
  const { settleMs } = batch.services.config.regulator;
  return Promise.all(
    sends.map((attempt, row) =>
      setback
        ? afterFailedWrite(attempt, row, setback, settleMs)
        : confirmPushed(client, attempt, packageOf(attempt), null),
    ),
  );
}

/** Reads, compares, records, sends and reads back a batch of queued attempts. */
export async function sendBatch(batch: Batch) {
  const save = (attempts: ScheduledAttempt[], context?: Context) =>
    inTransaction(batch, work => saveHeld(work, batch, attempts, context));
  const noneSent = (setback: Setback) =>
    batch.attempts.map(attempt => notSent(attempt, setback));

  const context = await inTransaction(batch, work =>
    readContext(work, batch),
  ).catch(asSetback);
  if (context instanceof Error) return save(noneSent(context));
  const survey = await surveyRegulator(batch, context).catch(asSetback);
  if (survey instanceof Error) return save(noneSent(survey), context);

  const { sends, sendBy } = await inTransaction(batch, work =>
    recordSends(work, batch, context, survey),
  );
  if (sends.length > 0)
    await save(await write(batch, context, sends, sendBy), context);
}
