import { memo } from 'react';
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { StyleProp, TextStyle } from 'react-native';

import { ink, styleFor, type Tone, toneColor, useColors } from '@/theme';

import { glyphs } from './glyphs';

export type IconName = keyof typeof glyphs;

export interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** For an icon on a filled surface, where no tone applies. */
  color?: string;
  style?: StyleProp<TextStyle>;
}

const square = styleFor((size: number) => ({
  width: size,
  height: size,
  fontSize: size,
  lineHeight: size,
}));

/** Always decoration: the control around it carries the label. */
export const Icon = memo(function Icon({
  name,
  size = 22,
  tone = 'default',
  color,
  style,
}: IconProps) {
  const colors = useColors();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={glyphs[name]}
      style={[square(size), ink(color ?? toneColor(colors, tone)), style]}
    />
  );
});

/** So that a message's tone never rests on colour alone. */
export const toneIcons: Partial<Record<Tone, IconName>> = {
  success: 'done',
  warning: 'warning',
  danger: 'error',
};
