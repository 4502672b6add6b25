import type { IconName } from './Icon';

export interface Action {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
  disabled?: boolean;
  loading?: boolean;
}

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  detail?: string;
}

export interface ChoiceProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}
