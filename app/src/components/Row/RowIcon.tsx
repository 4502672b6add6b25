import { StyleSheet, View } from 'react-native';

import { ground, radius, size, type Tone, useColors } from '@/theme';

import { Icon, type IconName } from '../Icon';

export interface RowIconProps {
  icon: IconName;
  iconTone?: Tone;
  /** A small status mark over the icon's corner. */
  iconBadge?: { icon: IconName; tone: Tone };
}

export function RowIcon({
  icon,
  iconTone = 'accent',
  iconBadge,
}: RowIconProps) {
  const colors = useColors();
  const tile = (
    <Icon
      name={icon}
      tone={iconTone}
      size={20}
      style={[styles.tile, ground(colors.fill)]}
    />
  );
  if (!iconBadge) return tile;
  return (
    <View>
      {tile}
      <Icon
        name={iconBadge.icon}
        tone={iconBadge.tone}
        size={16}
        style={[styles.badge, ground(colors.card)]}
      />
    </View>
  );
}

const box = (side: number, borderRadius: number) =>
  ({
    width: side,
    height: side,
    lineHeight: side,
    textAlign: 'center',
    borderRadius,
    overflow: 'hidden',
  }) as const;

const styles = StyleSheet.create({
  tile: box(size.iconTile, radius.icon),
  badge: { ...box(18, 9), position: 'absolute', right: -6, bottom: -6 },
});
