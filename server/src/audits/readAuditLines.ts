import { hash } from 'node:crypto';

import {
  type api,
  type Audit,
  hidesExpected,
  type ListedLine,
  type ParsedQueryOf,
} from '@dispensary/domain';

import { badCursor } from '../db/records';
import type { Work } from '../work';
import { readClosedLines } from './closedLines';
import { readTally } from './readTally';

async function readLines(work: Work, audit: Audit) {
  if (audit.finishedAt) return readClosedLines(work, audit, audit.finishedAt);
  const tally = await readTally(work, audit);
  return { tally, lines: tally.lines };
}

const BLINDED = { expectedQty: null, delta: null, state: null };

/** Every line of an audit, as far as the actor may see it. */
export async function readAuditLines(
  work: Work,
  audit: Audit,
): Promise<ListedLine[]> {
  const { tally, lines } = await readLines(work, audit);
  const isBlinded = hidesExpected(audit, tally.counters, work.actor.id);
  // A line verified by SKU would give away its expected quantity.
  return lines
    .filter(line => !(isBlinded && line.bySku))
    .map(line => {
      const pkg = tally.packageOf(line);
      return {
        tag: (line.packageId && pkg?.tag) ?? null,
        productName: pkg?.productName ?? null,
        unitOfMeasure: pkg?.unitOfMeasure ?? null,
        unitCost: pkg?.unitCost ?? null,
        ...line,
        ...(isBlinded && BLINDED),
      };
    });
}

/**
 * Lines are paged in the order of this key, which fits a cursor whatever was
 * scanned. A closed audit's lines keep their state, so its matches can go last.
 */
function pageKey({ id, unmatched, state }: ListedLine, audit: Audit) {
  const rank =
    audit.status === 'open' || state === 'differs'
      ? 'a'
      : state === 'matches'
        ? 'c'
        : 'b';
  return rank + (unmatched ? hash('sha1', id) : id);
}

export async function listAuditLines(
  work: Work,
  audit: Audit,
  { include, limit, cursor = '' }: ParsedQueryOf<typeof api.listAuditLines>,
) {
  if (!/^([a-c][\da-f-]{36,40})?$/.test(cursor)) throw badCursor();
  const remaining = (await readAuditLines(work, audit))
    .map(line => ({ line, key: pageKey(line, audit) }))
    .filter(
      ({ line, key }) =>
        key > cursor && (include || line.lastEntryAt || line.countedAt),
    )
    .sort((a, b) => (a.key < b.key ? -1 : 1));
  const page = remaining.slice(0, limit);
  return {
    items: page.map(({ line }) => line),
    nextCursor: (remaining.length > limit && page.at(-1)?.key) || null,
  };
}
