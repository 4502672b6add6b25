import { useMemo, useState } from 'react';

import { api, groupBy } from '@dispensary/domain';

import { Group, GroupedList, Row, Screen } from '@/components';
import { useApiQuery } from '@/data';
import { QueryState } from '@/features/sync';
import { formatDate, formatTime } from '@/format';
import { navigate } from '@/navigation';

export function AccessChangesScreen() {
  const [cursor, setCursor] = useState<string>();
  const query = useApiQuery(api.listAccessChanges, { query: { cursor } });
  const page = query.data;
  const sections = useMemo(
    () =>
      Array.from(
        groupBy(page?.items ?? [], change => formatDate(change.at)),
        ([day, data]) => ({ key: day, caption: day, data }),
      ),
    [page],
  );
  const older = page?.nextCursor;
  return (
    <Screen
      title="Access record"
      subtitle="Who changed whose access, and when"
      scroll={false}
      actions={
        cursor ? [{ label: 'Newest', onPress: () => setCursor(undefined) }] : []
      }
    >
      <QueryState query={query}>
        <GroupedList
          sections={sections}
          keyOf={change => String(change.id)}
          renderRow={change => (
            <Row
              label={change.userName}
              detail={change.changes.join('\n')}
              valueDetail={`${formatTime(change.at)}\nby ${change.actorName}`}
            />
          )}
          footer={
            older && (
              <Group>
                <Row
                  label="Show older changes"
                  kind="action"
                  onPress={() => setCursor(older)}
                />
              </Group>
            )
          }
          empty={{
            icon: 'history',
            title: 'No changes yet',
            action: {
              label: 'Invite user',
              onPress: () => navigate('UserForm'),
            },
          }}
        />
      </QueryState>
    </Screen>
  );
}
