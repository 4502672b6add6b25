import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components';
import { ground, radius, space, tint, toneColor, useColors } from '@/theme';

import type { LineStatus } from './describeLine';

export function Verdict({ label, icon, tone }: LineStatus) {
  const color = toneColor(useColors(), tone);
  return (
    <View style={[styles.verdict, ground(tint(color))]}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="button" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
});
