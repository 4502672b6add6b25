import { memo, useCallback, useEffect, useMemo } from 'react';
import { useFocusEffect } from '@react-navigation/native';

import {
  entryDrafts,
  hidesExpected,
  isCoveredByRetailId,
  matchCode,
} from '@dispensary/domain';

import { toast } from '@/components';
import { useUser } from '@/data';
import type { AuditCount } from '@/features/audits/hooks';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { navigate } from '@/navigation';

import { ScanPanel } from '../components/ScanPanel';
import { CurrentLine } from './CurrentLine';
import { LineList } from './LineList';
import { Progress } from './Progress';
import { Question } from './Question';
import { useAuditScanning } from './useAuditScanning';

interface Props {
  count: AuditCount;
  /** The line to start on. */
  packageId?: string;
}

export const AuditCounter = memo(function AuditCounter({
  count,
  packageId,
}: Props) {
  const { tally, current, record } = count;
  const userId = useUser().id;
  const blind = hidesExpected(tally.audit, tally.counters, userId);
  const scanning = useAuditScanning(count, blind);
  const {
    selection,
    select,
    questions: [question],
  } = scanning;
  const line = selection && tally.line(selection.lineId);

  useEffect(() => {
    if (packageId) select(packageId);
  }, [packageId, select]);

  // C7: from now until Finish, a teammate's submit warns that this user is counting.
  useFocusEffect(
    useCallback(() => {
      if (
        current().counters.some(({ id, counting }) => id === userId && counting)
      )
        return;
      record(entryDrafts.join()).catch((error: Error) =>
        toast(error.message, { tone: 'danger' }),
      );
    }, [current, record, userId]),
  );

  // The line in hand is drawn first, and the list follows.
  const { lastEntryId } = scanning;
  const list = useAfterPaint(
    useMemo(
      () => (
        <>
          <Progress tally={tally} />
          <LineList
            tally={tally}
            blind={blind}
            selectedId={line?.id}
            lastEntryId={lastEntryId}
            onSelect={select}
          />
        </>
      ),
      [tally, blind, line?.id, lastEntryId, select],
    ),
  );

  async function finish() {
    await record(entryDrafts.finish());
    navigate('AuditReview', { auditId: tally.audit.id });
  }

  return (
    <ScanPanel
      onScan={scanning.scan}
      isKnown={code => matchCode(code, tally.stock).kind !== 'unknown'}
      isRedundant={(code, frame) =>
        isCoveredByRetailId(code, frame, tally.stock)
      }
      candidates={tally.stock.packages}
      action={{ label: 'Finish', onPress: finish, disabled: Boolean(question) }}
      undo={{
        label: 'Undo',
        onPress: scanning.undo,
        disabled: !scanning.lastEntryId || Boolean(question),
      }}
      current={
        question ? (
          <Question
            question={question}
            tally={tally}
            onSettle={scanning.settle}
          />
        ) : (
          line && (
            <CurrentLine
              line={line}
              tally={tally}
              blind={blind}
              prompt={selection.prompt}
              record={scanning.record}
            />
          )
        )
      }
    >
      {list}
    </ScanPanel>
  );
});
