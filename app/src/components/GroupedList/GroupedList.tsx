import {
  type ReactNode,
  type Ref,
  useDeferredValue,
  useImperativeHandle,
  useMemo,
  useRef,
} from 'react';
import { FlashList, type FlashListRef } from '@shopify/flash-list';

import { useFocused } from '@/hooks/useFocused';

import type { EmptyStateProps } from '../EmptyState';
import { Group } from '../Group';
import {
  Card,
  GroupFooter,
  GroupHeader,
  type GroupHeaderProps,
} from '../Group/parts';

export interface ListSection<Item> extends GroupHeaderProps {
  key: string;
  footer?: string;
  data: readonly Item[];
}

export interface GroupedListHandle {
  scrollToTop: () => void;
}

export interface GroupedListProps<Item> {
  /** A section without rows is left out. */
  sections: readonly ListSection<Item>[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: EmptyStateProps;
  loading?: boolean;
  onEndReached?: () => void;
  ref?: Ref<GroupedListHandle>;
}

type Entry<Item> = { section: ListSection<Item> } & (
  | { type: 'header' }
  | { type: 'footer' }
  | { type: 'row'; item: Item; index: number }
);

function flatten<Item>(sections: readonly ListSection<Item>[]) {
  const entries: Entry<Item>[] = [];
  for (const section of sections) {
    if (section.data.length === 0) continue;
    entries.push({ type: 'header', section });
    section.data.forEach((item, index) =>
      entries.push({ type: 'row', section, item, index }),
    );
    entries.push({ type: 'footer', section });
  }
  return entries;
}

const DRAW_DISTANCE = 250;

const typeOf = (entry: { type: string }) => entry.type;

// A row added on top, such as the latest scan, must push the others down.
const keepOffset = { disabled: true };

function List<Item>({
  sections,
  keyOf,
  renderRow,
  header,
  footer,
  empty,
  loading,
  onEndReached,
  ref,
}: GroupedListProps<Item>) {
  const entries = useMemo(() => flatten(sections), [sections]);
  // Rows beyond the screen's edge wait until those on it are showing.
  const drawDistance = useDeferredValue(DRAW_DISTANCE, 0);
  const list = useRef<FlashListRef<Entry<Item>>>(null);
  useImperativeHandle(ref, () => ({
    scrollToTop: () =>
      list.current?.scrollToOffset({ offset: 0, animated: false }),
  }));

  function renderEntry({ item: entry }: { item: Entry<Item> }) {
    const { key, data, footer, ...titles } = entry.section;
    switch (entry.type) {
      case 'header':
        return <GroupHeader {...titles} />;
      case 'footer':
        return <GroupFooter text={footer} />;
      case 'row':
        return (
          <Card
            isFirst={entry.index === 0}
            isLast={entry.index === data.length - 1}
          >
            {renderRow(entry.item)}
          </Card>
        );
    }
  }

  return (
    <FlashList
      ref={list}
      data={entries}
      drawDistance={drawDistance}
      renderItem={renderEntry}
      getItemType={typeOf}
      keyExtractor={entry =>
        `${entry.section.key}/${entry.type === 'row' ? keyOf(entry.item) : entry.type}`
      }
      ListHeaderComponent={<>{header}</>}
      ListFooterComponent={<>{footer}</>}
      ListEmptyComponent={<Group loading={loading} empty={empty} />}
      onEndReached={onEndReached}
      maintainVisibleContentPosition={keepOffset}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    />
  );
}

/** Groups of any length. Only the rows in view are mounted, and they rest while their screen is covered. */
export function GroupedList<Item>(props: GroupedListProps<Item>) {
  const shown = useRef<ReactNode>(null);
  if (useFocused() || !shown.current) shown.current = <List {...props} />;
  return shown.current;
}
