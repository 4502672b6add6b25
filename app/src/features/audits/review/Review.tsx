import { useMemo, useState } from 'react';

import { type AuditLine, countOf, mayAbandon } from '@dispensary/domain';

import { Button, Group, Row, Screen } from '@/components';
import { useUser } from '@/data';
import { useSelection } from '@/hooks/useSelection';
import { navigate } from '@/navigation';

import { FoldedList, type FoldedSection } from '../components/FoldedList';
import type { AuditCount } from '../hooks/useAuditCount';
import { useAuditTitle } from '../hooks/useAuditTitle';
import { useLineSearch } from '../hooks/useLineSearch';
import { BulkReasonRow } from './BulkReasonRow';
import { CountedRow } from './CountedRow';
import { DifferenceRow } from './DifferenceRow';
import { groupLines } from './groupLines';
import { LineModal } from './LineModal';
import { LineRow } from './LineRow';
import { LinkModal } from './LinkModal';
import { MisplacedRow } from './MisplacedRow';
import { OutstandingRow } from './OutstandingRow';
import { QuestionRow } from './QuestionRow';
import { reviewActions } from './reviewActions';
import { ReviewSummary } from './ReviewSummary';
import { SubmitFooter } from './SubmitFooter';
import { UnmatchedRow } from './UnmatchedRow';
import { useSubmit } from './useSubmit';

const FEW = 5;

export function Review({ count }: { count: AuditCount }) {
  const { tally } = count;
  const { audit } = tally;
  const user = useUser();
  const review = reviewActions(count);
  const submission = useSubmit(review);
  const selection = useSelection();
  const search = useLineSearch(tally.lines.length);
  const allGroups = useMemo(() => groupLines(tally), [tally]);
  const groups = useMemo(
    () => (search.text ? groupLines(tally, search.text) : allGroups),
    [tally, search.text, allGroups],
  );

  const [openId, setOpenId] = useState('');
  const openLine = tally.line(openId);
  const OpenModal = openLine?.unmatched ? LinkModal : LineModal;
  const open = (line: AuditLine) => () => setOpenId(line.id);
  const renderCounted = (line: AuditLine) => (
    <CountedRow line={line} review={review} onPress={open(line)} />
  );

  const sections: FoldedSection<AuditLine>[] = [
    {
      key: 'questions',
      heading: 'To decide',
      lines: groups.questions,
      renderLine: line => (
        <QuestionRow line={line} review={review} onPress={open(line)} />
      ),
    },
    {
      key: 'differences',
      heading: 'Differences',
      footer:
        'Each becomes a discrepancy. No quantity changes until that is approved.',
      lines: groups.differences,
      renderLine: line => (
        <DifferenceRow
          line={line}
          review={review}
          selection={selection}
          insists={submission.error?.code === 'reason_owed'}
          onOpen={open(line)}
        />
      ),
      ...(groups.differences.length > 1 && {
        actions: [
          selection.ids
            ? { label: 'Done', onPress: selection.end }
            : { label: 'Select', onPress: () => selection.begin() },
        ],
        lead: (
          <BulkReasonRow
            review={review}
            differences={groups.differences}
            selection={selection}
          />
        ),
      }),
    },
    {
      key: 'changed',
      heading: 'Changed, and matching',
      lines: groups.changed,
      foldAt: FEW,
      renderLine: renderCounted,
    },
    {
      key: 'outstanding',
      heading: 'Not counted',
      actions: search.text
        ? []
        : [
            { label: 'All missing', onPress: review.markOutstandingMissing },
            { label: 'Skip all', onPress: review.skipOutstanding },
          ],
      footer:
        'Missing counts as 0. Skipped packages stay due, and make the audit partial.',
      lines: groups.outstanding,
      foldAt: FEW,
      renderLine: line => <OutstandingRow line={line} review={review} />,
    },
    {
      key: 'misplaced',
      heading: 'Misplaced',
      lines: groups.misplaced,
      foldAt: FEW,
      renderLine: line => <MisplacedRow line={line} review={review} />,
    },
    {
      key: 'unmatched',
      heading: 'Unmatched',
      footer: 'These stay on the record, and do not hold up the audit.',
      lines: groups.unmatched,
      foldAt: FEW,
      renderLine: line => (
        <UnmatchedRow line={line} review={review} onChoose={open(line)} />
      ),
    },
    {
      key: 'skipped',
      heading: 'Skipped',
      caption: countOf(groups.skipped.length, 'package'),
      lines: groups.skipped,
      foldAt: FEW,
      renderLine: line => (
        <LineRow
          line={line}
          review={review}
          dimmed
          trailing={
            <Button
              kind="plain"
              size="small"
              label="Undo"
              onPress={() => review.takeBack(line, 'skip')}
            />
          }
        />
      ),
    },
    {
      key: 'matching',
      heading: 'Matching',
      caption: countOf(groups.matching.length, 'package'),
      lines: groups.matching,
      foldAt: FEW,
      renderLine: renderCounted,
    },
  ];

  return (
    <Screen
      title="Review"
      subtitle={useAuditTitle(audit)}
      search={search.field}
      footer={<SubmitFooter groups={allGroups} {...submission} />}
      scroll={false}
    >
      <FoldedList
        header={
          !search.text && <ReviewSummary tally={tally} groups={allGroups} />
        }
        sections={sections}
        topKey={search.text}
        screenful={4}
        empty={
          search.empty ?? {
            icon: 'package',
            title: 'Nothing to count here',
            message:
              'The book has no packages in this scope, and none were scanned.',
          }
        }
        footer={
          <Group>
            <Row
              kind="action"
              icon="scan"
              label="Keep counting"
              onPress={() => review.count()}
            />
            {mayAbandon(audit, user) && (
              <Row
                kind="destructive"
                icon="delete"
                label="Abandon audit"
                onPress={() => navigate('AbandonAudit', { auditId: audit.id })}
              />
            )}
          </Group>
        }
      />
      {openLine && (
        <OpenModal
          line={openLine}
          review={review}
          onClose={() => setOpenId('')}
        />
      )}
    </Screen>
  );
}
