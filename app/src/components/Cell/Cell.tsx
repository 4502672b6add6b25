import { StyleSheet, View } from 'react-native';
import type { PropsWithChildren } from 'react';

import { space, useColors } from '@/theme';

import { Padded } from '../Inset';

/** Every row draws the line above it, and its card clips the first one away. */
export function Hairline({ inset = space.lg }: { inset?: number }) {
  return (
    <View
      style={[
        styles.hairline,
        { marginLeft: inset, backgroundColor: useColors().separator },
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
  hairline: { height: StyleSheet.hairlineWidth, opacity: 0.6 },
  cell: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
