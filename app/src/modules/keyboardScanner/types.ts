import type { TextInputProps } from 'react-native';

export interface ScanListener {
  onScan: (code: string) => void;
  isKnown: (code: string) => boolean;
}

export interface ScanSafeField {
  value: string;
  onChangeText: (text: string) => void;
  /** Called with what a person typed, never with a scan. */
  onSubmit: (text: string) => void;
}

export type ScanSafeInputProps = Pick<
  TextInputProps,
  | 'value'
  | 'onChangeText'
  | 'onSubmitEditing'
  | 'submitBehavior'
  | 'blurOnSubmit'
>;
