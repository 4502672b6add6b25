import { useMemo } from 'react';

import {
  type CountEntry,
  countersOf,
  formatQuantity,
  hidesExpected,
  isAttendance,
  type Package,
  scopeFilter,
} from '@dispensary/domain';

import { useDerived, useRecords, useUser } from '@/data';

type Changes = readonly {
  id: string;
  before?: CountEntry;
  after?: CountEntry;
}[];

const attendanceOf = (entries: readonly CountEntry[]) =>
  new Map(entries.filter(isAttendance).map(entry => [entry.id, entry]));

function followAttendance(
  attendance: Map<string, CountEntry>,
  changes: Changes,
) {
  const relevant = changes.filter(({ id, after }) =>
    after ? isAttendance(after) : attendance.has(id),
  );
  if (relevant.length === 0) return attendance;
  const next = new Map(attendance);
  for (const { id, after } of relevant) {
    if (after) next.set(id, after);
    else next.delete(id);
  }
  return next;
}

/**
 * Gives a function that words a package's quantity, or answers undefined while
 * the user is counting that package blind.
 */
export function useBookQuantity() {
  const userId = useUser().id;
  const audits = useRecords('audits');
  const attendance = useDerived('counts', attendanceOf, followAttendance);
  return useMemo(() => {
    const mine = [...attendance.values()].filter(
      entry => entry.countedBy === userId,
    );
    const blindScopes = audits
      .filter(audit => {
        const counters = countersOf(
          mine.filter(entry => entry.auditId === audit.id),
        );
        return counters.length > 0 && hidesExpected(audit, counters, userId);
      })
      .map(scopeFilter);
    return (pkg: Package) =>
      blindScopes.some(covers => covers(pkg))
        ? undefined
        : formatQuantity(pkg.quantity, pkg.unitOfMeasure);
  }, [audits, attendance, userId]);
}
