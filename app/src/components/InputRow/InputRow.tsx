import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Input, type InputProps } from '../Input';
import { Text } from '../Text';
import { FieldFrame } from './FieldFrame';

export interface InputRowProps extends Omit<InputProps, 'onChange' | 'onBlur'> {
  value: string;
  onChange: (value: string) => void;
  onBlur?: () => void;
  onSubmit?: () => void;
  error?: string;
  /** Puts the label beside a short value, not above it. */
  inline?: boolean;
  suffix?: string;
  trailing?: ReactNode;
}

export function InputRow({
  onChange,
  onFocus,
  onBlur,
  onSubmit,
  error,
  inline,
  suffix,
  trailing,
  ...input
}: InputRowProps) {
  const [isFocused, setIsFocused] = useState(false);
  const restingTone = inline ? 'default' : 'secondary';
  return (
    <FieldFrame label={input.label} error={error}>
      <View style={[styles.field, inline && styles.inline]}>
        <Text
          aria-hidden
          variant={inline ? 'body' : 'label'}
          tone={isFocused ? 'accent' : restingTone}
          style={inline ? styles.labelBeside : styles.labelAbove}
        >
          {input.label}
        </Text>
        <Input
          onSubmitEditing={() => onSubmit?.()}
          {...input}
          onChangeText={onChange}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[
            inline ? styles.boxBeside : styles.boxBelow,
            input.multiline && styles.multiline,
          ]}
        />
      </View>
      {!!suffix && <Text tone="secondary">{suffix}</Text>}
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  labelAbove: { marginTop: 10, marginBottom: -8 },
  labelBeside: { flexShrink: 1, paddingVertical: 10 },
  boxBeside: { minWidth: 72, textAlign: 'right' },
  boxBelow: { flexBasis: 'auto' },
  multiline: { minHeight: 88, paddingVertical: 11, verticalAlign: 'top' },
});
