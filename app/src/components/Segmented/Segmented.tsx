import { StyleSheet, View } from 'react-native';

import { radius, size, space, useColors } from '@/theme';

import { usePageMargins } from '../Inset';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { ChoiceProps } from '../types';

export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        usePageMargins(space.lg),
        { backgroundColor: colors.fill },
      ]}
    >
      {options.map(option => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View
              style={[
                styles.face,
                isChosen && { backgroundColor: colors.raised },
              ]}
            >
              <Text
                variant="label"
                align="center"
                tone={isChosen ? 'default' : 'secondary'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.sheet },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.touch,
    padding: 3,
    borderRadius: radius.sheet,
  },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: radius.control,
  },
});
