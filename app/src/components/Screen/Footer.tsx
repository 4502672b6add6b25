import { StyleSheet } from 'react-native';
import type { PropsWithChildren } from 'react';

import { space, useColors } from '@/theme';

import { Padded } from '../Inset';

export function Footer({ children }: PropsWithChildren) {
  const colors = useColors();
  if (!children) return null;
  return (
    <Padded style={[styles.footer, { borderColor: colors.pressed }]}>
      {children}
    </Padded>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
  },
});
