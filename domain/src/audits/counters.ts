import {
  inCountOrder,
  isAttendance,
  isCount,
  isWithdrawal,
  lineIdOf,
} from './entries';
import type { Audit, CountEntry } from './records';

export interface Counter {
  id: string;
  name: string;
  /** Has joined, and not finished since. */
  counting: boolean;
  /** From this moment a blind audit shows them what is expected. */
  firstFinishedAt: string | null;
}

/** Everyone who has made an entry in an audit. */
export function countersOf(entries: readonly CountEntry[]) {
  const counters = new Map<string, Counter>();
  for (const { countedBy: id, countedByName: name } of entries) {
    if (!counters.has(id))
      counters.set(id, { id, name, counting: false, firstFinishedAt: null });
  }
  for (const entry of entries.filter(isAttendance).sort(inCountOrder)) {
    const counter = counters.get(entry.countedBy);
    if (!counter) continue;
    counter.counting = entry.kind === 'join';
    if (entry.kind === 'finish') counter.firstFinishedAt ??= entry.countedAt;
  }
  return [...counters.values()];
}

export const hidesExpected = (
  audit: Audit,
  counters: Counter[],
  userId: string,
) =>
  audit.blind &&
  audit.status === 'open' &&
  !counters.some(counter => counter.id === userId && counter.firstFinishedAt);

/** C7: those whom a submit by this user would cut short. */
export const othersStillCounting = (counters: Counter[], userId: string) =>
  counters.filter(counter => counter.counting && counter.id !== userId);

/** The lines whose count someone changed after they had finished. */
export function linesEditedAfterFinish(
  entries: readonly CountEntry[],
  counters: Counter[],
) {
  const finishedAt = new Map(
    counters.map(counter => [counter.id, counter.firstFinishedAt]),
  );
  const isLateEdit = (entry: CountEntry) =>
    (isCount(entry) || isWithdrawal(entry)) &&
    entry.countedAt > (finishedAt.get(entry.countedBy) ?? entry.countedAt);
  return new Set(entries.filter(isLateEdit).map(lineIdOf));
}
