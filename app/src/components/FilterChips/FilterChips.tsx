import { ScrollView, StyleSheet, View } from 'react-native';

import { ground, ink, radius, size, space, useColors } from '@/theme';

import { usePageMargins } from '../Inset';
import { RadioGroup } from '../RadioGroup';
import { Text } from '../Text';
import type { ChoiceProps } from '../types';

/** One choice among more options than a segmented control can hold. */
export function FilterChips<Value extends string>(props: ChoiceProps<Value>) {
  const colors = useColors();
  const margins = usePageMargins(space.md);
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <RadioGroup
          {...props}
          style={[styles.chips, margins]}
          optionStyle={styles.target}
          renderFace={(label, isChosen) => (
            <View
              style={[
                styles.chip,
                ground(isChosen ? colors.accentFill : colors.fill),
              ]}
            >
              <Text variant="label" style={isChosen && ink(colors.onAccent)}>
                {label}
              </Text>
            </View>
          )}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: space.sm },
  target: {
    minHeight: size.touch,
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
});
