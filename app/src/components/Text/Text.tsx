import { memo } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import {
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
      style={[typography[variant], { color, textAlign: align }, style]}
    />
  );
});
