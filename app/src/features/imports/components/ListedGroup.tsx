import { Fragment, type ReactNode, useState } from 'react';

import { formatCount } from '@dispensary/domain';

import { Group, type GroupProps, Row } from '@/components';

const SHOWN_AT_FIRST = 5;
const SHOWN_PER_PRESS = 100;

interface Props<Item> extends Pick<GroupProps, 'footer' | 'children'> {
  caption: string;
  list: { count: number; items: Item[] };
  renderRow: (item: Item) => ReactNode;
}

/** The first rows of a list that may be long, after any controls. Nothing if it is empty. */
export function ListedGroup<Item>({
  caption,
  footer,
  list: { count, items },
  renderRow,
  children,
}: Props<Item>) {
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  if (count === 0) return null;
  const shown = items.slice(0, limit);
  const rest = `${formatCount(count - shown.length)} more`;
  return (
    <Group caption={`${caption} (${formatCount(count)})`} footer={footer}>
      {children}
      {shown.map((item, index) => (
        <Fragment key={index}>{renderRow(item)}</Fragment>
      ))}
      {shown.length < items.length ? (
        <Row
          kind="action"
          label="Show more"
          value={rest}
          accessibilityLabel={`Show more: ${caption}`}
          onPress={() => setLimit(limit + SHOWN_PER_PRESS)}
        />
      ) : (
        shown.length < count && <Row dimmed label={`and ${rest}`} />
      )}
    </Group>
  );
}
