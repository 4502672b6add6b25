import { StyleSheet, View } from 'react-native';

import { addQuantity } from '@dispensary/domain';

import { ground, radius, size, useColors } from '@/theme';

import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

export interface StepperProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
}

export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = Infinity,
}: StepperProps) {
  const colors = useColors();
  const step = (by: number) =>
    onChange(Math.min(max, Math.max(min, addQuantity(value, by))));
  return (
    <View style={[styles.stepper, ground(colors.fill)]}>
      <Touchable
        aria-label={`Decrease ${label}`}
        disabled={value <= min}
        onPress={() => step(-1)}
        style={styles.half}
      >
        <Icon name="minus" />
      </Touchable>
      <View style={[styles.divider, ground(colors.separator)]} />
      <Touchable
        aria-label={`Increase ${label}`}
        disabled={value >= max}
        onPress={() => step(1)}
        style={styles.half}
      >
        <Icon name="add" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    width: 101,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  half: {
    flex: 1,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  divider: { width: 1, height: 20 },
});
