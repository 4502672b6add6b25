import { useMemo } from 'react';
import dayjs from 'dayjs';

import { groupBy } from '@dispensary/domain';

import { Button, GroupedList, Screen } from '@/components';
import { useCopyState, useRecords } from '@/data';
import { QueryState } from '@/features/sync';
import { navigate } from '@/navigation';

import { AuditRow } from '../components/AuditRow';

const newAudit = {
  icon: 'add',
  label: 'New audit',
  onPress: () => navigate('NewAudit'),
} as const;

export function AuditsScreen() {
  const audits = useRecords('audits');
  const sections = useMemo(() => {
    const ordered = [...audits].sort(
      (a, b) =>
        Number(b.status === 'open') - Number(a.status === 'open') ||
        (a.startedAt < b.startedAt ? 1 : -1),
    );
    const groups = groupBy(ordered, audit =>
      audit.status === 'open'
        ? 'In progress'
        : dayjs(audit.startedAt).format('MMMM YYYY'),
    );
    return Array.from(groups, ([caption, data]) => ({
      key: caption,
      caption,
      data,
    }));
  }, [audits]);

  return (
    <Screen
      title="Audits"
      scroll={false}
      footer={audits.length > 0 && <Button {...newAudit} />}
    >
      <QueryState query={useCopyState()}>
        <GroupedList
          sections={sections}
          keyOf={audit => audit.id}
          renderRow={audit => <AuditRow audit={audit} />}
          empty={{
            icon: 'audit',
            title: 'No audits yet',
            message:
              'Count a room, a category or the whole location. The store can keep selling meanwhile.',
            action: newAudit,
          }}
        />
      </QueryState>
    </Screen>
  );
}
