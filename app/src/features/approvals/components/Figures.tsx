import { StyleSheet, View } from 'react-native';

import { Cell, Text } from '@/components';
import { space, type TextVariant, type Tone } from '@/theme';

interface Figure {
  label: string;
  value: string;
  detail?: string;
  tone?: Tone;
}

/** A few numbers side by side, inside a group. */
export function Figures({
  figures,
  variant,
}: {
  figures: Figure[];
  variant: TextVariant;
}) {
  return (
    <Cell>
      <View style={styles.figures}>
        {figures.map(({ label, value, detail, tone }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={[`${label}: ${value}`, detail]
              .filter(Boolean)
              .join(', ')}
            style={styles.figure}
          >
            <Text variant="footnote" tone="secondary">
              {label}
            </Text>
            <Text variant={variant} tone={tone}>
              {value}
            </Text>
            {!!detail && (
              <Text variant="footnote" tone="secondary">
                {detail}
              </Text>
            )}
          </View>
        ))}
      </View>
    </Cell>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', gap: space.md },
  figure: { flex: 1, gap: 2 },
});
