import { and, eq } from 'drizzle-orm';

import {
  type Discrepancy,
  type PushAttempt,
  type PushResolution,
  resolutionsFor,
} from '@dispensary/domain';

import { discrepancyRecords } from '../approvals/discrepancyRecords';
import { discrepancies } from '../db/schema';
import { conflict } from '../http/errors';
import type { Work } from '../work';
import {
  attemptRecords,
  type NewAttempt,
  readLatestAttempts,
  requestPush,
  saveAttempts,
} from './attempts';
import { cancelUnsentPushes } from './queue';

function attemptFor(
  work: Work,
  discrepancy: Discrepancy,
  previous: PushAttempt,
  request: PushResolution,
): NewAttempt {
  const attempt = {
    ...requestPush(work, discrepancy, previous.standIn),
    request,
  };
  switch (request) {
    case 'close':
      return { ...attempt, state: 'closed', finishedAt: work.now };
    case 'markSent':
      return {
        ...attempt,
        state: 'pushed',
        change: previous.change,
        sent: previous.sent,
        finishedAt: work.now,
      };
    case 'sendDifference':
      return { ...attempt, change: previous.difference };
    case 'sendAnyway':
    case 'sendAgain':
      return attempt;
  }
}

/** A3: what was never sent has nothing to take back. */
async function unsentReversalsOf(
  work: Work,
  { id, locationId, packageId }: Discrepancy,
) {
  const reversals = await discrepancyRecords.where(
    work,
    and(
      eq(discrepancies.packageId, packageId),
      eq(discrepancies.reversesId, id),
    ),
  );
  const unsent = await cancelUnsentPushes(
    work,
    locationId,
    reversals.map(reversal => reversal.id),
  );
  return reversals.filter(reversal => unsent.includes(reversal.id));
}

/** P3, P4: an approver's choice. It names the attempt they saw, so a stale or second choice is refused. */
export async function resolvePush(
  work: Work,
  attemptId: string,
  resolution: PushResolution,
) {
  const { locationId, discrepancyId } = await attemptRecords.get(
    work,
    attemptId,
  );
  await work.lock(locationId);
  const discrepancy = await discrepancyRecords.get(work, discrepancyId);
  const latest = (await readLatestAttempts(work, [discrepancyId])).get(
    discrepancyId,
  );
  if (latest?.id !== attemptId || discrepancy.pushStatus !== 'failed') {
    throw conflict(
      'push_changed',
      'This push has changed since. Look at it again.',
    );
  }
  const choices = resolutionsFor(latest);
  if (!choices.includes(resolution)) {
    throw conflict(
      'not_a_choice',
      `The choices for this push are: ${choices.join(', ')}.`,
    );
  }

  const reversals =
    resolution === 'close' ? await unsentReversalsOf(work, discrepancy) : [];
  await saveAttempts(work, locationId, {
    added: [discrepancy, ...reversals].map(item =>
      attemptFor(work, item, latest, resolution),
    ),
  });
  return discrepancyRecords.get(work, discrepancyId);
}
