import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ground, radius, type Tone, toneColor, useColors } from '@/theme';

export interface ProgressBarProps {
  /** Spoken, not drawn. */
  label: string;
  value: number;
  total?: number;
  tone?: Tone;
}

export const ProgressBar = memo(function ProgressBar({
  label,
  value,
  total = 1,
  tone = 'accent',
}: ProgressBarProps) {
  const colors = useColors();
  const percent = total > 0 ? Math.min(100, (value / total) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={[styles.bar, ground(colors.pressed)]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: toneColor(colors, tone) },
        ]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.pill, overflow: 'hidden' },
});
