import { useMemo, useState } from 'react';

import {
  api,
  countOf,
  hasOpenNotice,
  NOTICE_LABELS,
  type Noticed,
} from '@dispensary/domain';

import { Group, type GroupProps, Row } from '@/components';
import { useApiMutation, useConnection, useRecords, useUser } from '@/data';
import { joinDetails } from '@/format';
import { navigate } from '@/navigation';

import { describeDeadline, differenceRow } from '../describe';
import { LISTS } from '../lists';
import { NoticeModal } from './NoticeModal';

const FIRST_ALERTS = 3;
const MORE_ALERTS = 25;

const urgency = ({ notice }: Noticed) =>
  Date.parse(notice.dueAt ?? notice.discoveredAt);

function Alerts({ alerts, ...group }: GroupProps & { alerts: Noticed[] }) {
  const [shown, setShown] = useState(FIRST_ALERTS);
  if (alerts.length === 0) return null;
  return (
    <Group {...group}>
      {alerts.slice(0, shown).map(alert => {
        const { cause, dueAt } = alert.notice;
        return (
          <Row
            key={alert.id}
            {...differenceRow(alert)}
            code={undefined}
            icon={dueAt ? 'warning' : 'undo'}
            iconTone={dueAt ? 'danger' : 'accent'}
            detail={joinDetails(
              NOTICE_LABELS[cause],
              dueAt && describeDeadline(dueAt),
            )}
            onPress={() => navigate('Discrepancy', { discrepancyId: alert.id })}
          />
        );
      })}
      {alerts.length > shown && (
        <Row
          kind="action"
          label="Show more"
          value={String(alerts.length - shown)}
          onPress={() => setShown(shown + MORE_ALERTS)}
        />
      )}
    </Group>
  );
}

/** What approvers must not miss: notices (A6), reversals (A3) and owed pushes (P1). */
export function ApprovalsHomeSection() {
  const { canApproveDiscrepancies } = useUser();
  const { offlineReason } = useConnection();
  const all = useRecords('discrepancies');
  const markSeen = useApiMutation(api.closeNotices);
  const [isRecording, setIsRecording] = useState(false);
  const { notices, reversals, toPush, failed } = useMemo(() => {
    const open = all
      .filter(hasOpenNotice)
      .sort((a, b) => urgency(a) - urgency(b));
    return {
      notices: open.filter(alert => !alert.reversesId),
      reversals: open.filter(alert => alert.reversesId),
      toPush: all.filter(LISTS.toPush.holds).length,
      failed: all.filter(LISTS.failed.holds).length,
    };
  }, [all]);
  if (!canApproveDiscrepancies) return null;

  const disabled = !!offlineReason;
  return (
    <>
      <Alerts
        caption="Notice may be due"
        alerts={notices}
        actions={[
          {
            label: notices.length > 1 ? 'Record all' : 'Record notice',
            onPress: () => setIsRecording(true),
          },
        ]}
      />
      {isRecording && (
        <NoticeModal rows={notices} onClose={() => setIsRecording(false)} />
      )}
      <Alerts
        caption="Reported late"
        footer={
          markSeen.error?.message ??
          'A movement from before the count arrived after the approval.'
        }
        alerts={reversals}
        actions={[
          {
            label: 'Mark as seen',
            disabled,
            loading: markSeen.isRunning,
            onPress: () =>
              markSeen.run({
                body: {
                  ids: reversals.map(({ id }) => id),
                  outcome: 'notNeeded',
                },
              }),
          },
        ]}
      />
      {toPush + failed > 0 && (
        <Group caption="Owed to the regulator">
          {failed > 0 && (
            <Row
              icon="error"
              iconTone="danger"
              label={countOf(failed, 'failed push', 'failed pushes')}
              onPress={() => navigate('Approvals', { list: 'failed' })}
            />
          )}
          {toPush > 0 && (
            <Row
              icon="push"
              label={`${countOf(toPush, 'adjustment')} to push`}
              onPress={() => navigate('Approvals', { list: 'toPush' })}
            />
          )}
        </Group>
      )}
    </>
  );
}
