import { StyleSheet, View } from 'react-native';

import { ground, radius, tint, type Tone, toneColor, useColors } from '@/theme';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'secondary', icon }: BadgeProps) {
  const backgroundColor = tint(toneColor(useColors(), tone));
  return (
    <View style={[styles.badge, ground(backgroundColor)]}>
      {icon && <Icon name={icon} tone={tone} size={13} />}
      <Text variant="caption" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 3,
    maxWidth: '100%',
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: radius.icon,
  },
  label: { flexShrink: 1 },
});
