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
  return (
    <View style={[styles.tile, ground(colors.fill)]}>
      <Icon name={icon} tone={iconTone} size={20} />
      {iconBadge && (
        <View style={[styles.badge, ground(colors.card)]}>
          <Icon name={iconBadge.icon} tone={iconBadge.tone} size={16} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: size.iconTile,
    height: size.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.icon,
  },
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    padding: 1,
    borderRadius: radius.pill,
  },
});
