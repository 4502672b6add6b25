import { type ReactNode, useMemo, useState } from 'react';

import { compareNames } from '@dispensary/domain';

import {
  type Action,
  GroupedList,
  type IconName,
  matchesSearch,
  Row,
  type RowProps,
  Screen,
} from '@/components';
import type { Query } from '@/data';
import { QueryState } from '@/features/sync';

interface RecordListProps<Item> {
  title: string;
  subtitle?: string;
  icon: IconName;
  query: Query<unknown>;
  items: readonly Item[] | undefined;
  /** Declared at module level, so that the list is sorted only when it changes. */
  toRow: (item: Item) => RowProps;
  add: Action;
  emptyMessage: string;
  onSearch?: (search: string) => void;
  footer?: ReactNode;
}

/** An admin list: searchable, by name, with deactivated records last. */
export function RecordList<Item extends { id: string; active?: boolean }>({
  title,
  subtitle,
  icon,
  query,
  items,
  toRow,
  add,
  emptyMessage,
  onSearch,
  footer,
}: RecordListProps<Item>) {
  const [search, setSearch] = useState('');
  const rows = useMemo(
    () =>
      (items ?? [])
        .map(item => ({ item, row: toRow(item) }))
        .sort((a, b) => compareNames(a.row.label, b.row.label)),
    [items, toRow],
  );
  const sections = useMemo(() => {
    const found = rows.filter(({ row }) =>
      matchesSearch(search, row.label, row.detail, row.code),
    );
    return [
      {
        key: 'active',
        data: found.filter(({ item }) => item.active !== false),
      },
      {
        key: 'inactive',
        caption: 'Deactivated',
        data: found.filter(({ item }) => item.active === false),
      },
    ];
  }, [rows, search]);

  function changeSearch(next: string) {
    setSearch(next);
    onSearch?.(next);
  }

  const plural = title.toLowerCase();
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      scroll={false}
      actions={[{ icon: 'add', ...add }]}
      search={{
        label: `Search ${plural}`,
        value: search,
        onChange: changeSearch,
      }}
    >
      <QueryState query={query}>
        <GroupedList
          sections={sections}
          keyOf={({ item }) => item.id}
          renderRow={({ item, row }) => (
            <Row icon={icon} dimmed={item.active === false} {...row} />
          )}
          footer={footer}
          empty={
            search
              ? {
                  icon: 'search',
                  title: `No ${plural} match`,
                  action: {
                    label: 'Clear search',
                    onPress: () => changeSearch(''),
                  },
                }
              : {
                  icon,
                  title: `No ${plural} yet`,
                  message: emptyMessage,
                  action: add,
                }
          }
        />
      </QueryState>
    </Screen>
  );
}
