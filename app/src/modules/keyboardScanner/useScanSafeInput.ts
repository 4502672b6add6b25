import { useLayoutEffect, useRef } from 'react';

import { type Keystroke, scannedTail } from '@dispensary/domain';

import type { ScanListener, ScanSafeField, ScanSafeInputProps } from './types';

/**
 * A phone gives a scanner's keys to whichever field has the focus. These props
 * make a TextInput hand the scan on and keep only what was typed.
 */
export function useScanSafeInput(
  { value, onChangeText, onSubmit }: ScanSafeField,
  { onScan, isKnown }: ScanListener,
): ScanSafeInputProps {
  const keys = useRef<Keystroke[]>([]);
  const shown = useRef(value);
  // A native field ignores a new value while keys are still arriving, so the
  // next code can come appended to one that was already handed on.
  const replaced = useRef<{ stale: string; kept: string }>(undefined);

  useLayoutEffect(() => {
    shown.current = value;
  }, [value]);

  function withoutStaleText(nativeText: string) {
    const { stale = '', kept = '' } = replaced.current ?? {};
    if (nativeText.length > stale.length && nativeText.startsWith(stale)) {
      return kept + nativeText.slice(stale.length);
    }
    replaced.current = undefined;
    return nativeText;
  }

  function show(text: string) {
    shown.current = text;
    onChangeText(text);
  }

  return {
    value,
    submitBehavior: 'submit',
    onChangeText(nativeText) {
      const text = withoutStaleText(nativeText);
      const at = Date.now();
      if (text.startsWith(shown.current)) {
        const added = text.slice(shown.current.length).split('');
        keys.current.push(...added.map(character => ({ character, at })));
      } else {
        keys.current = text.length === 1 ? [{ character: text, at }] : [];
      }
      show(text);
    },
    onSubmitEditing({ nativeEvent }) {
      const text = shown.current;
      const code = scannedTail(keys.current, Date.now(), isKnown);
      const kept = code ? text.slice(0, -code.length) : '';
      keys.current = [];
      if (!code) return onSubmit(text);
      replaced.current = { stale: nativeEvent.text, kept };
      show(kept);
      onScan(code);
    },
  };
}
