import { randomUUID } from 'node:crypto';

import {
  type Audit,
  draftsForOutstanding,
  mayAbandon,
  prepareSubmission,
  type Submission,
  submittedCountOf,
  Tally,
} from '@dispensary/domain';

import { recordSubmittedCounts } from '../approvals/recordSubmittedCounts';
import { conflict, forbidden } from '../http/errors';
import type { Work } from '../work';
import { closeAudit, lockAudit, peekAudit } from './auditRecords';
import { completeDecidedAudits } from './completion';
import { readTally } from './readTally';
import { saveEntries, toEntries } from './saveEntries';

const alreadyClosed = ({ status, finishedByName }: Audit) =>
  conflict(
    'audit_closed',
    `This audit was already ${status === 'abandoned' ? 'abandoned' : 'submitted'} by ${finishedByName}.`,
  );

/** C3: the choice goes on record as one entry for each package. */
async function decideOutstanding(
  work: Work,
  tally: Tally,
  choice: Submission['uncounted'],
) {
  const drafts = choice ? draftsForOutstanding(tally, choice) : [];
  if (drafts.length === 0) return tally;
  const counts = drafts.map(draft => ({
    ...draft,
    id: randomUUID(),
    countedAt: work.now,
  }));
  const added = await saveEntries(
    work,
    tally.audit,
    await toEntries(work, tally.audit, counts),
  );
  return new Tally({ ...tally, entries: [...tally.entries, ...added] }, tally);
}

export async function submitAudit(
  work: Work,
  auditId: string,
  submission: Submission,
) {
  const audit = await lockAudit(work, await peekAudit(work, auditId));
  if (audit.status !== 'open') {
    const isRepeat =
      audit.status !== 'abandoned' && audit.finishedBy === work.actor.id;
    if (isRepeat) return audit;
    throw alreadyClosed(audit);
  }

  const tally = await decideOutstanding(
    work,
    await readTally(work, audit),
    submission.uncounted,
  );
  const { counted, owed } = prepareSubmission(tally, submission, work.actor.id);
  if (owed) throw conflict(owed.code, owed.message, { lineIds: owed.lineIds });

  await recordSubmittedCounts(
    work,
    audit.locationId,
    counted.map(line => submittedCountOf(line, tally)),
  );
  const submitted = await closeAudit(work, audit, {
    status: 'submitted',
    countedPackages: tally.progress.counted,
    totalPackages: tally.progress.total,
    differingPackages: counted.filter(line => line.state === 'differs').length,
  });
  const [completed] = await completeDecidedAudits(work, audit.locationId, [
    audit.id,
  ]);
  return completed ?? submitted;
}

export async function abandonAudit(work: Work, auditId: string, note: string) {
  const audit = await lockAudit(work, await peekAudit(work, auditId));
  if (!mayAbandon(audit, work.actor)) {
    throw forbidden(
      'Only a manager, or the person who started an audit, can abandon it',
    );
  }
  if (audit.status === 'abandoned') return audit;
  if (audit.status !== 'open') throw alreadyClosed(audit);
  return closeAudit(work, audit, { status: 'abandoned', note });
}
