import {
  Fragment,
  isValidElement,
  memo,
  type ReactNode,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { shallowEqual } from 'react-redux';

import { useAfterPaint } from '@/hooks/useAfterPaint';
import { useFocused } from '@/hooks/useFocused';

import type { EmptyStateProps } from '../EmptyState';
import { Group } from '../Group';
import {
  Card,
  GroupFooter,
  GroupHeader,
  type GroupHeaderProps,
} from '../Group/parts';
import { ListCell } from './ListCell';

export interface ListSection<Item> extends GroupHeaderProps {
  key: string;
  footer?: string;
  data: readonly Item[];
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
  /** How many rows fill a phone's screen, if fewer than plain ones would. */
  screenful?: number;
  onEndReached?: () => void;
  /** When this changes, as a search does, the list returns to its top. */
  topKey?: string;
}

type Entry<Item> = { section: ListSection<Item> } & (
  | { type: 'header' }
  | { type: 'footer' }
  | { type: 'row'; item: Item; index: number }
);

function flatten<Item>(sections: readonly ListSection<Item>[], limit: number) {
  const entries: Entry<Item>[] = [];
  for (const section of sections) {
    if (section.data.length === 0) continue;
    entries.push({ type: 'header', section });
    section.data
      .slice(0, limit)
      .forEach((item, index) =>
        entries.push({ type: 'row', section, item, index }),
      );
    entries.push({ type: 'footer', section });
  }
  return entries.slice(0, limit);
}

/** Placing thousands of rows waits until someone scrolls this far. */
const FIRST_ENTRIES = 80;

const typeOf = (entry: { type: string }) => entry.type;

// A row added on top, such as the latest scan, must push the others down.
const keepOffset = { disabled: true };

const isSameElement = (a: ReactNode, b: ReactNode) =>
  isValidElement(a) &&
  isValidElement(b) &&
  a.type === b.type &&
  shallowEqual(a.props, b.props);

/** A row that only moves down the list is not rendered again. */
const RowCard = memo(
  Card,
  (a, b) =>
    a.isFirst === b.isFirst &&
    a.isLast === b.isLast &&
    isSameElement(a.children, b.children),
);

function List<Item>({
  sections,
  keyOf,
  renderRow,
  header,
  footer,
  empty,
  loading,
  screenful = 10,
  onEndReached,
  topKey,
}: GroupedListProps<Item>) {
  const [limit, setLimit] = useState(FIRST_ENTRIES);
  const entries = useMemo(() => flatten(sections, limit), [sections, limit]);
  // FlashList needs several passes to measure and place its rows. So the first
  // screenful is drawn as part of its header, and it gets the rest a frame later.
  const leading = entries.slice(0, screenful + 1);
  const isPainted = useAfterPaint(true, entries.length === leading.length);
  const rest = useMemo(
    () => (isPainted ? entries.slice(leading.length) : []),
    [isPainted, entries, leading.length],
  );
  const list = useRef<FlashListRef<Entry<Item>>>(null);
  const shownKey = useRef(topKey);
  useEffect(() => {
    if (shownKey.current === topKey) return;
    shownKey.current = topKey;
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [topKey]);

  const keyOfEntry = (entry: Entry<Item>) =>
    `${entry.section.key}/${entry.type === 'row' ? keyOf(entry.item) : entry.type}`;

  function renderEntry({ item: entry }: { item: Entry<Item> }) {
    const { key, data, footer, ...titles } = entry.section;
    switch (entry.type) {
      case 'header':
        return <GroupHeader {...titles} />;
      case 'footer':
        return <GroupFooter text={footer} />;
      case 'row':
        return (
          <RowCard
            isFirst={entry.index === 0}
            isLast={entry.index === data.length - 1}
          >
            {renderRow(entry.item)}
          </RowCard>
        );
    }
  }

  return (
    <FlashList
      ref={list}
      data={rest}
      CellRendererComponent={ListCell}
      renderItem={renderEntry}
      getItemType={typeOf}
      keyExtractor={keyOfEntry}
      ListHeaderComponent={
        <>
          {header}
          {entries.length === 0 && <Group loading={loading} empty={empty} />}
          {leading.map(item => (
            <Fragment key={keyOfEntry(item)}>{renderEntry({ item })}</Fragment>
          ))}
        </>
      }
      ListFooterComponent={<>{isPainted && footer}</>}
      onEndReached={
        entries.length === limit ? () => setLimit(Infinity) : onEndReached
      }
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={keepOffset}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    />
  );
}

/** Groups of any length. Only the first rows and those in view are mounted, and they rest while their screen is covered. */
export function GroupedList<Item>(props: GroupedListProps<Item>) {
  const shown = useRef<ReactNode>(null);
  if (useFocused() || !shown.current) shown.current = <List {...props} />;
  return shown.current;
}
