import { StyleSheet, View } from 'react-native';

import { ground, radius, size, space, useColors } from '@/theme';

import { usePageMargins } from '../Inset';
import { RadioGroup } from '../RadioGroup';
import { Text } from '../Text';
import type { ChoiceProps } from '../types';

export function Segmented<Value extends string>(props: ChoiceProps<Value>) {
  const colors = useColors();
  return (
    <RadioGroup
      {...props}
      style={[styles.track, usePageMargins(space.lg), ground(colors.fill)]}
      optionStyle={styles.segment}
      renderFace={(label, isChosen) => (
        <View style={[styles.face, isChosen && ground(colors.raised)]}>
          <Text
            variant="label"
            align="center"
            tone={isChosen ? 'default' : 'secondary'}
          >
            {label}
          </Text>
        </View>
      )}
    />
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
