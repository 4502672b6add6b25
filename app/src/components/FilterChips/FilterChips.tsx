import { ScrollView, StyleSheet, View } from 'react-native';

import { radius, size, space, useColors } from '@/theme';

import { usePageMargins } from '../Inset';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { ChoiceProps } from '../types';

/** One choice among more options than a segmented control can hold. */
export function FilterChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const colors = useColors();
  const margins = usePageMargins(space.md);
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View
          role="radiogroup"
          aria-label={label}
          style={[styles.chips, margins]}
        >
          {options.map(option => {
            const isChosen = option.value === value;
            return (
              <Touchable
                key={option.value}
                role="radio"
                aria-checked={isChosen}
                onPress={() => onChange(option.value)}
                style={styles.target}
              >
                <View
                  style={[
                    styles.chip,
                    {
                      backgroundColor: isChosen
                        ? colors.accentFill
                        : colors.fill,
                    },
                  ]}
                >
                  <Text
                    variant="label"
                    style={isChosen && { color: colors.onAccent }}
                  >
                    {option.label}
                  </Text>
                </View>
              </Touchable>
            );
          })}
        </View>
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
