import { createContext, type PropsWithChildren, useContext } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import {
  type Colors,
  ground,
  ink,
  radius,
  size as sizes,
  space,
  useColors,
} from '@/theme';

import { Icon } from '../Icon';
import { memoPressable } from '../memoPressable';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { Action } from '../types';

const paints = (colors: Colors) => ({
  primary: { fill: colors.accentFill, color: colors.onAccent },
  secondary: { fill: colors.fill, color: colors.accent },
  destructive: { fill: colors.fill, color: colors.danger },
  plain: { fill: 'transparent', color: colors.accent },
  scan: { fill: colors.scan, color: colors.onScan },
});

const InRowContext = createContext(false);

export interface ButtonProps extends Action {
  kind?: keyof ReturnType<typeof paints>;
  size?: 'regular' | 'small';
  /** Takes a share of the spare width in a `ButtonRow`, as a regular one does by default. */
  grow?: boolean;
  /** For a label that needs its context, such as "Approve" on one of many rows. */
  accessibilityLabel?: string;
}

export const Button = memoPressable(function Button({
  label,
  onPress,
  icon,
  disabled,
  loading,
  kind = 'primary',
  size = 'regular',
  grow,
  accessibilityLabel,
}: ButtonProps) {
  const { fill, color } = paints(useColors())[kind];
  const isInRow = useContext(InRowContext);
  const isScan = kind === 'scan';
  const variant = size === 'small' ? 'label' : 'button';
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || loading}
      aria-busy={loading}
      aria-label={accessibilityLabel}
      style={[
        styles.button,
        styles[size],
        isScan && styles.scan,
        (grow ?? (isInRow && size === 'regular')) && styles.grow,
        ground(fill),
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} color={color} size={isScan ? 26 : 20} />
      )}
      <Text
        variant={isScan ? 'heading' : variant}
        align="center"
        style={[styles.label, isScan && styles.scanLabel, ink(color)]}
      >
        {label}
      </Text>
    </Touchable>
  );
});

export function ButtonRow({ children }: PropsWithChildren) {
  return (
    <View style={styles.row}>
      <InRowContext value>{children}</InRowContext>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  regular: { minHeight: sizes.row, paddingHorizontal: space.lg },
  small: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    paddingHorizontal: space.md,
  },
  scan: { minHeight: 60, borderRadius: radius.pill },
  grow: { flexGrow: 1 },
  label: { flexShrink: 1 },
  scanLabel: { textTransform: 'uppercase', letterSpacing: 0.4 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
});
