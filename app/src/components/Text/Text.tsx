import { memo } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import {
  ink,
  type TextVariant,
  type Tone,
  toneColor,
  typography,
  useColors,
} from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'center' | 'right';
}

export const Text = memo(function Text({
  variant = 'body',
  tone = 'default',
  align,
  style,
  ...props
}: TextProps) {
  const color = toneColor(useColors(), tone);
  return (
    <NativeText
      {...props}
      style={[typography[variant], ink(color), align && aligned[align], style]}
    />
  );
});

const aligned = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
