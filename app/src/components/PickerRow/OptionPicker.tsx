import { Picker } from '@react-native-picker/picker';
import type { StyleProp, TextStyle } from 'react-native';

import { useColors } from '@/theme';

import type { ChoiceProps } from '../types';

export interface PickerRowProps<
  Value extends string,
> extends ChoiceProps<Value> {
  placeholder?: string;
  error?: string;
  disabled?: boolean;
}

export const PLACEHOLDER = 'Choose…';

export function OptionPicker<Value extends string>({
  label,
  options,
  value,
  onChange,
  placeholder = PLACEHOLDER,
  disabled,
  style,
}: PickerRowProps<Value> & { style?: StyleProp<TextStyle> }) {
  const colors = useColors();
  const find = (wanted: unknown) =>
    options.find(option => option.value === wanted);
  return (
    <Picker<string>
      accessibilityLabel={label}
      mode="dropdown"
      enabled={!disabled}
      selectedValue={find(value)?.value ?? ''}
      onValueChange={next => {
        const option = find(next);
        if (option) onChange(option.value);
      }}
      dropdownIconColor={colors.secondary}
      itemStyle={{ color: colors.text }}
      style={style}
    >
      {!find(value) && <Picker.Item value="" label={placeholder} />}
      {options.map(option => (
        <Picker.Item
          key={option.value}
          value={option.value}
          label={option.label}
        />
      ))}
    </Picker>
  );
}
