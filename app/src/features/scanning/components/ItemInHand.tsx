import { StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';

import { Padded, Text } from '@/components';
import { space } from '@/theme';

interface Props {
  name: string;
  code: string;
  /** What the quantity is held against, such as "Expected" and "10". */
  reference?: { label: string; value: string };
  children: ReactNode;
}

/** Heads a ScanPanel's `current` with what was scanned. */
export function ItemInHand({ name, code, reference, children }: Props) {
  return (
    <Padded role="group" aria-label="In hand" style={styles.item}>
      <View style={styles.heading}>
        <View style={styles.identity}>
          <Text variant="headline" numberOfLines={2}>
            {name}
          </Text>
          <Text
            variant="code"
            tone="secondary"
            numberOfLines={1}
            ellipsizeMode="head"
          >
            {code}
          </Text>
        </View>
        {reference && (
          <View style={styles.reference}>
            <Text variant="caption" tone="secondary">
              {reference.label}
            </Text>
            <Text variant="heading">{reference.value}</Text>
          </View>
        )}
      </View>
      {children}
    </Padded>
  );
}

const styles = StyleSheet.create({
  item: { gap: space.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  identity: { flex: 1 },
  reference: { alignItems: 'flex-end' },
});
