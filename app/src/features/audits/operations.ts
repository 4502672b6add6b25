import {
  api,
  countOf,
  MAX_BATCH,
  type NewAudit,
  type ResolvedCount,
  startedAudit,
  toCountEntry,
} from '@dispensary/domain';

import { defineOperation, patch } from '@/data/outbox/operation';

/** For the device's own view. The server takes the name from the session. */
interface Author {
  id: string;
  name: string;
}

export const startAuditOperation = defineOperation<{
  audit: NewAudit & { id: string; startedAt: string };
  by: Author;
}>({
  kind: 'startAudit',
  subject: ({ audit }) => audit.id,
  describe: () => 'New audit',
  overlay: ({ audit, by }) => {
    const started = startedAudit(audit, by);
    return [patch('audits', audit.id, saved => saved ?? started)];
  },
  send: (call, [{ audit }]) => call(api.createAudit, { body: audit }),
});

function describeCounts([first, ...others]: ResolvedCount[]) {
  if (!first?.code || others.length > 0)
    return countOf(others.length + 1, 'audit entry', 'audit entries');
  if (first.kind === 'total')
    return `Count of ${first.quantity} for ${first.code}`;
  return ['unit', 'extra', 'seen'].includes(first.kind)
    ? `Scan of ${first.code}`
    : `Decision on ${first.code}`;
}

export const countOperation = defineOperation<{
  auditId: string;
  counts: ResolvedCount[];
  by: Author;
}>({
  kind: 'count',
  subject: ({ auditId }) => auditId,
  describe: ({ counts }) => describeCounts(counts),
  overlay: ({ auditId, counts, by }) =>
    counts.map((count, position) => {
      const unsent = toCountEntry(count, {
        auditId,
        countedBy: by.id,
        countedByName: by.name,
        version: Number.MAX_SAFE_INTEGER,
        position,
      });
      return patch('counts', count.id, saved => saved ?? unsent);
    }),
  batchSize: 5000,
  async send(call, payloads) {
    const counts = payloads.flatMap(payload => payload.counts);
    for (let start = 0; start < counts.length; start += MAX_BATCH) {
      await call(api.addCounts, {
        params: { id: payloads[0].auditId },
        body: { counts: counts.slice(start, start + MAX_BATCH) },
      });
    }
  },
});
