import { type StyleProp, View, type ViewStyle } from 'react-native';
import type { ReactNode } from 'react';

import { Touchable } from './Touchable';
import type { ChoiceProps } from './types';

interface Props<Value extends string> extends ChoiceProps<Value> {
  style: StyleProp<ViewStyle>;
  optionStyle: StyleProp<ViewStyle>;
  renderFace: (label: string, isChosen: boolean) => ReactNode;
}

/** How a single choice behaves. Segmented and FilterChips give it a look. */
export function RadioGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
  optionStyle,
  renderFace,
}: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={style}>
      {options.map(option => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={optionStyle}
        >
          {renderFace(option.label, option.value === value)}
        </Touchable>
      ))}
    </View>
  );
}
