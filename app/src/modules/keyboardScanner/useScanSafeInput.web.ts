import type { ScanListener, ScanSafeField, ScanSafeInputProps } from './types';

/** In a browser, KeyboardScanner sees every key first and guards all fields. */
export function useScanSafeInput(
  { value, onChangeText, onSubmit }: ScanSafeField,
  _listener: ScanListener,
): ScanSafeInputProps {
  return {
    value,
    onChangeText,
    blurOnSubmit: false,
    onSubmitEditing: event => onSubmit(event.nativeEvent.text),
  };
}
