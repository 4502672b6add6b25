import { StyleSheet } from 'react-native';

import { size, typography, useColors } from '@/theme';

import { FieldFrame } from '../InputRow/FieldFrame';
import { Text } from '../Text';
import { OptionPicker, type PickerRowProps } from './OptionPicker';

export function PickerRow<Value extends string>(props: PickerRowProps<Value>) {
  const colors = useColors();
  return (
    <FieldFrame label={props.label} error={props.error}>
      <Text aria-hidden style={styles.label}>
        {props.label}
      </Text>
      <OptionPicker
        {...props}
        style={[
          typography.body,
          styles.picker,
          { color: props.disabled ? colors.secondary : colors.accent },
        ]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '55%' },
  picker: {
    flex: 1,
    minWidth: 0,
    minHeight: size.row,
    borderWidth: 0,
    backgroundColor: 'transparent',
    textAlign: 'right',
  },
});
