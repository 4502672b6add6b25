import { randomUUID } from 'node:crypto';

import { and, eq } from 'drizzle-orm';

import {
  type Audit,
  type CountEntry,
  isCount,
  lineIdOf,
  packagesInScope,
  standingEntries,
  startedAudit,
  unique,
} from '@dispensary/domain';

import { anyOf } from '../db/bulk';
import { audits, packages } from '../db/schema';
import { readPackages } from '../ledger/readPackages';
import type { Work } from '../work';
import {
  auditRecords,
  insertAudit,
  readEntries,
  updateAudit,
} from './auditRecords';
import { saveEntries } from './saveEntries';

/** A closed audit and the follow-ups after it, latest first. Only the latest can be open. */
async function readChain(
  work: Work,
  audit: Audit,
): Promise<[Audit, ...Audit[]]> {
  const [next] = await auditRecords.where(
    work,
    and(
      eq(audits.locationId, audit.locationId),
      eq(audits.followsAuditId, audit.id),
    ),
  );
  return next ? [...(await readChain(work, next)), audit] : [audit];
}

async function packagesTouched(work: Work, closed: Audit, late: CountEntry[]) {
  const productIds = late.flatMap(entry => entry.productId ?? []);
  const behindProductLines = await readPackages(
    work,
    and(
      eq(packages.locationId, closed.locationId),
      anyOf(packages.productId, productIds),
    ),
  );
  return [
    ...late.flatMap(entry => entry.packageId ?? []),
    ...packagesInScope(closed, behindProductLines).map(pkg => pkg.id),
  ];
}

function openAfter(work: Work, previous: Audit, packageIds: string[]) {
  const { locationId, roomId } = previous;
  const started = startedAudit(
    { id: randomUUID(), locationId, roomId, packageIds, startedAt: work.now },
    { id: work.actor.id, name: work.actor.displayName },
  );
  return insertAudit(work, {
    ...started,
    kind: 'followUp',
    followsAuditId: previous.id,
  });
}

/**
 * What was submitted for the lines that the late entries are on. Alone, three
 * late scans of a package that had seven would read as a count of 3, not 10.
 */
async function earlierCounts(work: Work, chain: Audit[], late: CountEntry[]) {
  const wanted = new Set(late.map(lineIdOf));
  const earlier: CountEntry[][] = [];
  for (const audit of chain.filter(({ status }) => status !== 'abandoned')) {
    const { byLine } = standingEntries([
      ...(await readEntries(work, audit.id)),
      ...late.filter(entry => !isCount(entry)),
    ]);
    for (const lineId of wanted) {
      const counts = byLine.get(lineId)?.filter(isCount) ?? [];
      if (counts.length > 0) wanted.delete(lineId);
      if (audit.status !== 'open') earlier.push(counts);
    }
  }
  return earlier.flat();
}

/** C7: the audit that takes entries which reach a closed one. */
export async function auditForLateEntries(
  work: Work,
  closed: Audit,
  late: CountEntry[],
) {
  const chain = await readChain(work, closed);
  const [latest] = chain;
  const changingCounts = late.filter(
    entry => isCount(entry) || entry.kind === 'undo',
  );
  if (changingCounts.length === 0)
    return latest.status === 'open' ? latest : closed;

  const touched = await packagesTouched(work, closed, changingCounts);
  const followUp =
    latest.status === 'open'
      ? await updateAudit(work, latest, {
          packageIds: unique([...(latest.packageIds ?? []), ...touched]),
        })
      : await openAfter(work, latest, touched);
  const copies = (await earlierCounts(work, chain, changingCounts)).map(
    (entry, index, all) => ({
      ...entry,
      id: randomUUID(),
      auditId: followUp.id,
      version: followUp.version,
      // Below zero, which keeps them ahead of the late entries.
      position: index - all.length,
    }),
  );
  await saveEntries(work, followUp, copies);
  return followUp;
}
