import { type ReactNode, useMemo, useState } from 'react';

import { sortByName } from '@dispensary/domain';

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
  /** These two are declared at module level, so that the list is sorted only when it changes. */
  nameOf: (item: Item) => string;
  toRow: (item: Item) => Omit<RowProps, 'label'>;
  add: Action;
  emptyMessage: string;
  onSearch?: (search: string) => void;
  notice?: ReactNode;
}

/** An admin list: searchable, by name, with deactivated records last. */
export function RecordList<Item extends { id: string; active?: boolean }>({
  title,
  subtitle,
  icon,
  query,
  items,
  nameOf,
  toRow,
  add,
  emptyMessage,
  onSearch,
  notice,
}: RecordListProps<Item>) {
  const [search, setSearch] = useState('');
  const sorted = useMemo(
    () => sortByName(items ?? [], nameOf),
    [items, nameOf],
  );
  const sections = useMemo(() => {
    const found = search
      ? sorted.filter(item => {
          const { detail, code } = toRow(item);
          return matchesSearch(search, nameOf(item), detail, code);
        })
      : sorted;
    return [
      { key: 'active', data: found.filter(item => item.active !== false) },
      {
        key: 'inactive',
        caption: 'Deactivated',
        data: found.filter(item => item.active === false),
      },
    ];
  }, [sorted, search, nameOf, toRow]);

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
          keyOf={item => item.id}
          renderRow={item => (
            <Row
              icon={icon}
              label={nameOf(item)}
              dimmed={item.active === false}
              {...toRow(item)}
            />
          )}
          topKey={search}
          header={notice}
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
