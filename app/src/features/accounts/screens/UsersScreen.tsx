import { api, describeRole, MAX_BATCH, type User } from '@dispensary/domain';

import type { RowProps } from '@/components';
import { useApiQuery } from '@/data';
import { RecordList } from '@/features/catalog/components/RecordList';
import { navigate } from '@/navigation';

const nameOf = (user: User) => user.displayName;

const toRow = (user: User): Omit<RowProps, 'label'> => ({
  detail: `${describeRole(user)}\n${user.email}`,
  badge:
    user.active && !user.hasPassword
      ? { label: 'Code issued', tone: 'warning' }
      : undefined,
  onPress: () => navigate('UserForm', { userId: user.id }),
});

export function UsersScreen() {
  const query = useApiQuery(api.listUsers, { query: { limit: MAX_BATCH } });
  return (
    <RecordList
      title="Users"
      icon="user"
      query={query}
      items={query.data?.items}
      nameOf={nameOf}
      toRow={toRow}
      add={{ label: 'Invite user', onPress: () => navigate('UserForm') }}
      emptyMessage="Invite the people who count and approve."
    />
  );
}
