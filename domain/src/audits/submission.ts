import { packageLabel } from '../catalog/records';
import { indexBy } from '../collections';
import { SYSTEM } from '../fields';
import { hasAccess, type Permissions } from '../permissions';
import { countOf } from '../wording';
import { othersStillCounting } from './counters';
import { entryDrafts } from './drafts';
import { unmatchedLineId } from './entries';
import { isCounted, isOutstanding, isQuestioned } from './lines';
import type { Audit, AuditLine } from './records';
import type { Submission } from './requests';
import { roomsHolding } from './scope';
import { firstCountedAt, latestOf } from './shelfCount';
import type { Tally } from './tally';

/**
 * C3: whether "mark all missing" may count this line as 0. It may not if any of
 * the package was seen, or if some is kept where this audit did not look (C9).
 */
export function mayBeMissing(line: AuditLine, tally: Tally) {
  const pkg = tally.packageOf(line);
  if (!pkg || line.state !== 'uncounted') return false;
  const wasSeen =
    tally.entriesOf(line.id).length > 0 ||
    tally.entriesOf(unmatchedLineId(pkg.tag)).length > 0 ||
    tally.entriesOf(pkg.productId).some(({ kind }) => kind !== 'recount');
  return !wasSeen && !(tally.audit.roomId && roomsHolding(pkg).length > 1);
}

/** C3: one choice for every outstanding package. What cannot be missing is skipped. */
export const draftsForOutstanding = (
  tally: Tally,
  choice: NonNullable<Submission['uncounted']>,
) =>
  tally.lines
    .filter(isOutstanding)
    .map(line =>
      choice === 'missing' && mayBeMissing(line, tally)
        ? entryDrafts.missing(line)
        : entryDrafts.skip(line, tally),
    );

export type CountedLine = AuditLine & {
  rawQty: number;
  countedQty: number;
  countedAt: string;
};

const isCountedPackage = (line: AuditLine): line is CountedLine =>
  line.packageId !== null && isCounted(line);

export interface Owed {
  code: 'question_owed' | 'choice_owed' | 'reason_owed' | 'still_counting';
  message: string;
  lineIds: string[];
}

const NAMED_IN_MESSAGE = 3;

function nameLines(lines: AuditLine[], tally: Tally) {
  const tags = lines
    .slice(0, NAMED_IN_MESSAGE)
    .flatMap(line => tally.packageOf(line) ?? [])
    .map(packageLabel);
  const more = lines.length - tags.length;
  return tags.join(', ') + (more > 0 ? ` and ${countOf(more, 'other')}` : '');
}

/** The lines to submit, with their reasons, and the first thing that still stands in the way. */
export function prepareSubmission(
  tally: Tally,
  submission: Submission,
  userId: string,
) {
  const reasons = indexBy(submission.reasons, ({ packageId }) => packageId);
  const counted = tally.lines.filter(isCountedPackage).map(line => {
    const given = reasons.get(line.id);
    return given
      ? { ...line, reason: given.reason, note: given.note ?? line.note }
      : line;
  });

  const owe = (code: Owed['code'], lines: AuditLine[], request: string) =>
    lines.length > 0
      ? {
          code,
          message: `${request} ${countOf(lines.length, 'package')}: ${nameLines(lines, tally)}.`,
          lineIds: lines.map(line => line.id),
        }
      : undefined;
  const unfinished = submission.despiteUnfinished
    ? []
    : othersStillCounting(tally.counters, userId);

  const owed: Owed | undefined =
    owe(
      'question_owed',
      tally.lines.filter(line => line.packageId && isQuestioned(line)),
      'Confirm or recount',
    ) ??
    owe(
      'reason_owed',
      counted.filter(line => line.state === 'differs' && !line.reason),
      'Give a reason for the difference in',
    ) ??
    owe(
      'choice_owed',
      tally.lines.filter(isOutstanding),
      tally.lines.some(line => mayBeMissing(line, tally))
        ? 'Count, skip or mark as missing'
        : 'Count by tag, or skip,',
    ) ??
    (unfinished.length > 0
      ? {
          code: 'still_counting',
          message: `${describeStillCounting(unfinished)}.`,
          lineIds: [],
        }
      : undefined);
  return { counted, owed };
}

export const describeStillCounting = (counters: { name: string }[]) =>
  `${counters.map(({ name }) => name).join(', ')} ${counters.length === 1 ? 'has' : 'have'} not finished counting`;

/** A counted line as approval needs it. Whoever counted last answers for it. */
export function submittedCountOf(line: CountedLine, tally: Tally) {
  const latest = latestOf(line.parts);
  const begunAt = firstCountedAt(line.parts);
  const counter = latest.counters.at(-1);
  const others: string[] = [];
  for (const part of line.parts)
    for (const { id } of part.counters)
      if (id !== counter?.id && !others.includes(id)) others.push(id);
  return {
    auditId: line.auditId,
    auditLineId: line.id,
    pkg: tally.packageOf(line)!,
    expectedQty: line.expectedQty,
    rawQty: line.rawQty,
    countedQty: line.countedQty,
    countedAt: line.countedAt,
    begunAt: begunAt < latest.lastAt ? begunAt : line.countedAt,
    countedBy: counter?.id ?? SYSTEM,
    countedByName: counter?.name ?? SYSTEM,
    alsoCountedBy: others,
    missing: line.missing,
    foundInRoomId: line.foundInRoomId,
    reason: line.reason,
    note: line.note,
    tare: latest.tare,
  };
}

export const mayAbandon = (audit: Audit, user: Permissions & { id: string }) =>
  audit.createdBy === user.id || hasAccess(user, 'manager');
