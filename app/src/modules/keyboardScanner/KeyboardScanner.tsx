import { useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import type { ScanListener } from './types';
import { useScanSafeInput } from './useScanSafeInput';

const FOCUS_CHECK_MS = 200;

/**
 * Hears Bluetooth and USB scanners while mounted. Phones send keys only to a
 * focused field, so an unseen one takes the focus whenever no other has it.
 */
export function KeyboardScanner(listener: ScanListener) {
  const input = useRef<TextInput>(null);
  const [value, setValue] = useState('');
  const inputProps = useScanSafeInput(
    {
      value,
      onChangeText: setValue,
      // Nobody types here, so even the slowest keys are a scan.
      onSubmit: handOn,
    },
    { isKnown: listener.isKnown, onScan: handOn },
  );

  function handOn(code: string) {
    setValue('');
    if (code) listener.onScan(code);
  }

  useEffect(() => {
    // React Native has no event for "no field has the focus any more".
    function takeIdleFocus() {
      if (!TextInput.State.currentlyFocusedInput()) input.current?.focus();
    }
    takeIdleFocus();
    const timer = setInterval(takeIdleFocus, FOCUS_CHECK_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <TextInput
      {...inputProps}
      ref={input}
      testID="keyboard-scanner"
      style={styles.unseen}
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      caretHidden
      contextMenuHidden
      accessibilityElementsHidden
      importantForAccessibility="no"
    />
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
