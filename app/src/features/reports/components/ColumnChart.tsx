import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import type { DateRange } from '@dispensary/domain';

import { Text, Touchable } from '@/components';
import { formatDate } from '@/format';
import { radius, space, useColors } from '@/theme';

import { formatRange } from '../measures';

const HEIGHT = 112;

export interface ChartColumn extends DateRange {
  value: number;
  /** Short enough to stand above the column. */
  caption: string;
  description: string;
}

interface Props {
  columns: ChartColumn[];
  color: string;
  /** The value of a full column; by default the largest. */
  top?: number;
  onOpen: (range: DateRange) => void;
}

/** Columns over time, from zero. Each carries its figure and opens its rows. */
export function ColumnChart({
  columns,
  color,
  top = Math.max(...columns.map(column => column.value)),
  onOpen,
}: Props) {
  const colors = useColors();
  return (
    <View style={styles.chart}>
      {columns.map(({ value, caption, description, ...range }) => {
        const height = value > 0 ? Math.max((value / top) * HEIGHT, 2) : 0;
        return (
          <Touchable
            key={range.to}
            aria-label={`${formatRange(range)}: ${description}`}
            onPress={() => onOpen(range)}
            style={styles.column}
          >
            <Text
              variant="caption"
              tone={value > 0 ? 'default' : 'secondary'}
              align="center"
              numberOfLines={1}
            >
              {caption}
            </Text>
            <Svg aria-hidden width="100%" height={height + 1}>
              <Rect
                x="20%"
                width="60%"
                height={height && height + radius.icon}
                rx={4}
                fill={color}
              />
              <Line
                x2="100%"
                y1={height + 0.5}
                y2={height + 0.5}
                stroke={colors.separator}
              />
            </Svg>
            <Text
              variant="caption"
              tone="secondary"
              align="center"
              numberOfLines={1}
            >
              {formatDate(range.from).split(',')[0]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', padding: space.sm, minHeight: HEIGHT + 64 },
  column: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: space.xs,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
});
