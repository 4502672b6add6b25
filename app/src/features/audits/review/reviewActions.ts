import {
  type AuditLine,
  countOf,
  draftsForOutstanding,
  type EntryDraft,
  entryDrafts,
  type Package,
  type Reason,
} from '@dispensary/domain';

import { confirm } from '@/components';
import { navigate } from '@/navigation';

import { attempt } from '../attempt';
import type { AuditCount } from '../hooks/useAuditCount';

/** What Review can do to an audit. Each decision is an entry, so all of it works offline. */
export function reviewActions({ tally, record }: AuditCount) {
  const decide = (drafts: EntryDraft | EntryDraft[]) => attempt(record(drafts));
  const auditId = tally.audit.id;
  const count = (packageId?: string | null) =>
    navigate('ScanAudit', packageId ? { auditId, packageId } : { auditId });

  return {
    tally,
    decide,
    count,
    async recount(line: AuditLine) {
      if (await decide(entryDrafts.recount(line, tally))) count(line.packageId);
    },
    async link(line: AuditLine, pkg: Package) {
      // A lone scan may have been of a label for the whole package, so its count is shown for checking.
      if (await decide(entryDrafts.link(line, pkg))) count(pkg.id);
    },
    explain: (lines: AuditLine[], reason: Reason) =>
      decide(lines.map(line => entryDrafts.reason(line, reason))),
    takeBack: (line: AuditLine, kind: 'skip' | 'confirm') =>
      decide(
        tally
          .entriesOf(line.id)
          .filter(entry => entry.kind === kind)
          .map(entryDrafts.undo),
      ),
    skipOutstanding: () => decide(draftsForOutstanding(tally, 'skip')),
    async markOutstandingMissing() {
      const drafts = draftsForOutstanding(tally, 'missing');
      const missing = drafts.filter(({ kind }) => kind === 'missing').length;
      const skipped = drafts.length - missing;
      const agreed = await confirm({
        title: `Mark ${countOf(missing, 'package')} missing?`,
        message:
          'Each is counted as 0 and needs a reason.' +
          (skipped > 0
            ? ` ${countOf(skipped, 'package')} seen, or kept in another room too, will be skipped instead.`
            : ''),
        confirmLabel: 'Mark missing',
        destructive: true,
      });
      if (agreed) await decide(drafts);
    },
  };
}

export interface LineProps {
  line: AuditLine;
  review: ReturnType<typeof reviewActions>;
}
