import { type ReactNode, useState } from 'react';

import { formatCount } from '@dispensary/domain';

import {
  GroupedList,
  type GroupedListProps,
  type ListSection,
  Row,
} from '@/components';

export interface FoldedSection<Line> extends Omit<ListSection<Line>, 'data'> {
  lines: readonly Line[];
  renderLine: (line: Line) => ReactNode;
  /** A row above the lines. */
  lead?: ReactNode;
  /** How many lines show until the user asks for all. */
  foldAt?: number;
}

interface Item {
  id: string;
  render: () => ReactNode;
}

type Props<Line> = Omit<
  GroupedListProps<Item>,
  'sections' | 'keyOf' | 'renderRow'
> & {
  sections: FoldedSection<Line>[];
};

/** A grouped list whose long sections fold, so that those below stay within reach. */
export function FoldedList<Line extends { id: string }>({
  sections,
  ...list
}: Props<Line>) {
  const [unfolded, setUnfolded] = useState<Record<string, boolean>>({});

  function toSection({
    lines,
    renderLine,
    lead,
    foldAt = Infinity,
    ...section
  }: FoldedSection<Line>) {
    const isFolded = !unfolded[section.key] && lines.length > foldAt + 1;
    const shown = isFolded ? lines.slice(0, foldAt) : lines;
    const data: Item[] = shown.map(line => ({
      id: line.id,
      render: () => renderLine(line),
    }));
    if (lead && lines.length > 0)
      data.unshift({ id: 'lead', render: () => lead });
    if (isFolded) {
      const unfold = () => setUnfolded({ ...unfolded, [section.key]: true });
      const label = `Show all ${formatCount(lines.length)}`;
      data.push({
        id: 'unfold',
        render: () => <Row kind="action" label={label} onPress={unfold} />,
      });
    }
    return { ...section, data };
  }

  return (
    <GroupedList
      {...list}
      sections={sections.map(toSection)}
      keyOf={item => item.id}
      renderRow={item => item.render()}
    />
  );
}
