import { api, formatProgress, formatShare } from '@dispensary/domain';

import { GroupedList, Row, Screen } from '@/components';
import { useApiQuery, useLocation } from '@/data';
import { QueryState } from '@/features/sync';
import { formatDate } from '@/format';
import { navigate, type RouteParams } from '@/navigation';

import { formatRange } from '../measures';

export function AccuracyScreen({ from, to }: RouteParams['Accuracy']) {
  const query = useApiQuery(api.getInsights, {
    query: { locationId: useLocation().id, from, to },
  });
  return (
    <Screen
      title="Count accuracy"
      subtitle={formatRange({ from, to })}
      scroll={false}
    >
      <QueryState query={query}>
        {({ audits }) => (
          <GroupedList
            sections={[{ key: 'audits', data: audits }]}
            keyOf={audit => audit.auditId}
            renderRow={({ auditId, title, date, matched, counted }) => (
              <Row
                icon="audit"
                label={title}
                detail={formatDate(date)}
                value={formatShare(matched, counted)}
                valueTone="default"
                valueDetail={`${formatProgress(matched, counted)} matched`}
                onPress={() => navigate('Audit', { auditId })}
              />
            )}
            empty={{
              icon: 'audit',
              title: 'No audits in this period',
              action: {
                label: 'New audit',
                onPress: () => navigate('NewAudit'),
              },
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
