import { StyleSheet, View } from 'react-native';
import type { PropsWithChildren } from 'react';

/** Keeps the keyboard and screen readers out of what lies covered. */
export function OutOfReach({
  when,
  children,
}: PropsWithChildren<{ when: boolean }>) {
  // Only browsers know `inert`.
  return (
    <View aria-hidden={when} {...{ inert: when }} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
