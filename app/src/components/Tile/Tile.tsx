import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@dispensary/domain';

import {
  ground,
  radius,
  space,
  tint,
  type Tone,
  toneColor,
  useColors,
  useIsDesk,
} from '@/theme';

import { Icon, type IconName } from '../Icon';
import { usePageMargins } from '../Inset';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface TileProps {
  label: string;
  icon: IconName;
  tone?: Tone;
  count?: number | string;
  /** What the count counts, such as "pending". */
  detail?: string;
  onPress?: () => unknown;
}

export function Tile({
  label,
  icon,
  tone = 'accent',
  count,
  detail,
  onPress,
}: TileProps) {
  const colors = useColors();
  const style = [styles.tile, ground(colors.card)];
  // The label comes first for screen readers, and is drawn last.
  const content = (
    <>
      <Text variant="button">{label}</Text>
      <View style={styles.top}>
        <View style={[styles.icon, ground(tint(toneColor(colors, tone)))]}>
          <Icon name={icon} tone={tone} />
        </View>
        <View style={styles.figure}>
          {count !== undefined && (
            <Text variant="title">
              {typeof count === 'number' ? formatCount(count) : count}
            </Text>
          )}
          {!!detail && (
            <Text variant="caption" tone="secondary" align="right">
              {detail}
            </Text>
          )}
        </View>
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
}

export function TileGrid({ children }: PropsWithChildren) {
  const isDesk = useIsDesk();
  const tiles = Children.toArray(children).length;
  const deskColumns = tiles % 3 === 0 ? 3 : 4;
  const flexBasis = `${Math.floor(100 / (isDesk ? deskColumns : 2))}%` as const;
  return (
    <View style={usePageMargins(space.xl)}>
      <View style={styles.grid}>
        {Children.map(
          children,
          tile =>
            tile && <View style={[styles.slot, { flexBasis }]}>{tile}</View>,
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.md / 2 },
  slot: { flexGrow: 1, padding: space.md / 2 },
  tile: {
    flexGrow: 1,
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    padding: space.md,
    borderRadius: radius.group,
  },
  top: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.xs,
    minHeight: 46,
  },
  icon: { padding: 7, borderRadius: radius.pill },
  figure: { flex: 1, alignItems: 'flex-end' },
});
