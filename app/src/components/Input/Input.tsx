import { createContext, type Ref, useContext } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { fonts, size, typography, useColors } from '@/theme';

import { SheetInput } from './SheetInput';

export const InSheetContext = createContext(false);

const verbatim = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
} as const;

const keyboards = {
  text: {},
  search: { ...verbatim, enterKeyHint: 'search' },
  email: { ...verbatim, inputMode: 'email', autoComplete: 'email' },
  url: { ...verbatim, inputMode: 'url' },
  code: verbatim,
  decimal: { inputMode: 'decimal', selectTextOnFocus: true },
  whole: { inputMode: 'numeric', selectTextOnFocus: true },
  password: {
    ...verbatim,
    secureTextEntry: true,
    autoComplete: 'current-password',
  },
} satisfies Record<string, TextInputProps>;

export interface InputProps extends TextInputProps {
  label: string;
  kind?: keyof typeof keyboards;
  ref?: Ref<TextInput>;
}

/** A bare text box, with the keyboard that its kind needs. */
export function Input({ label, kind = 'text', style, ...props }: InputProps) {
  const colors = useColors();
  const Box = useContext(InSheetContext) ? SheetInput : TextInput;
  return (
    <Box
      aria-label={label}
      autoComplete="off"
      placeholderTextColor={colors.secondary}
      {...keyboards[kind]}
      {...props}
      style={[
        typography.body,
        styles.input,
        kind === 'code' && !!props.value && styles.code,
        { color: colors.text },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, minHeight: size.touch, padding: 0 },
  code: { fontFamily: fonts.mono },
});
