import { type Ref, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components';
import { useScanSafeInput } from '@/modules/keyboardScanner';
import { fonts, radius, useColors, useIsDesk } from '@/theme';

import { useScannerInputs } from './ScannerContext';

const SHORTEST_SLOW_SCAN = 6;

interface Props {
  ref?: Ref<TextInput>;
  label: string;
  /** What has been typed. Until then the field shows `saved`, which typing replaces. */
  text: string;
  saved: number | null;
  /** The keypad types here. */
  active: boolean;
  onChangeText: (text: string) => void;
  onActivate: () => void;
  onSubmit: () => void;
}

export function NumberField({
  ref,
  label,
  text,
  saved,
  active,
  onChangeText,
  onActivate,
  onSubmit,
}: Props) {
  const colors = useColors();
  const isDesk = useIsDesk();
  const { listener } = useScannerInputs();
  const [focused, setFocused] = useState(false);

  function submit(typed: string) {
    if (typed.length < SHORTEST_SLOW_SCAN || !listener.isKnown(typed))
      return onSubmit();
    // A scanner set to type as slowly as a person gives itself away by its code.
    onChangeText('');
    listener.onScan(typed);
  }

  const editing = active || (isDesk && focused);
  const savedText = saved === null ? '' : String(saved);
  const inputProps = useScanSafeInput(
    {
      value: editing || focused ? text : text || savedText,
      onChangeText,
      onSubmit: submit,
    },
    listener,
  );
  return (
    <View
      onTouchStart={onActivate}
      onPointerDown={onActivate}
      style={[
        styles.field,
        {
          backgroundColor: colors.fill,
          borderColor: editing ? colors.accent : 'transparent',
        },
      ]}
    >
      <Text
        variant="caption"
        tone={editing ? 'accent' : 'secondary'}
        numberOfLines={1}
        style={styles.label}
        aria-hidden
      >
        {label}
      </Text>
      <TextInput
        {...inputProps}
        ref={ref}
        accessibilityLabel={label}
        placeholder={savedText || '–'}
        placeholderTextColor={
          editing || saved === null ? colors.secondary : colors.text
        }
        // A numeric keyboard type would make Android drop the letters of a scan.
        inputMode={isDesk ? 'text' : 'none'}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onFocus={() => {
          setFocused(true);
          onActivate();
        }}
        onBlur={() => setFocused(false)}
        style={[
          styles.input,
          (text || savedText).length > 6 && styles.long,
          { color: colors.text },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    minWidth: 64,
    borderWidth: 2,
    borderRadius: radius.control,
  },
  label: {
    position: 'absolute',
    top: 3,
    left: 0,
    right: 0,
    textAlign: 'center',
    pointerEvents: 'none',
  },
  long: { fontSize: 17 },
  input: {
    width: '100%',
    minHeight: 52,
    padding: 0,
    paddingTop: 16,
    fontFamily: fonts.semiBold,
    fontSize: 22,
    textAlign: 'center',
  },
});
