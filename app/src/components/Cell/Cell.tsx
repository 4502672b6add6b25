import { StyleSheet, View } from 'react-native';
import type { PropsWithChildren } from 'react';

import { ground, size, space, useColors } from '@/theme';

import { Padded } from '../Inset';

/** Every row draws the line above it, and its card clips the first one away. */
export function Hairline({ afterIcon }: { afterIcon?: boolean }) {
  return (
    <View
      style={[
        styles.hairline,
        afterIcon && styles.afterIcon,
        ground(useColors().separator),
      ]}
    />
  );
}

/** A padded block of free content inside a group. */
export function Cell({ children }: PropsWithChildren) {
  return (
    <View>
      <Hairline />
      <Padded style={styles.cell}>{children}</Padded>
    </View>
  );
}

const styles = StyleSheet.create({
  hairline: {
    height: StyleSheet.hairlineWidth,
    marginLeft: space.lg,
    opacity: 0.6,
  },
  afterIcon: { marginLeft: space.lg + size.iconTile + space.md },
  cell: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
