import { Pressable } from 'react-native';
import { Switch } from 'react-native-paper';

import { useColors } from '@/theme';

import { Row, type RowProps } from '../Row';

export interface SwitchRowProps extends Pick<
  RowProps,
  'label' | 'detail' | 'icon' | 'iconTone' | 'disabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  value,
  onChange,
  disabled,
  ...row
}: SwitchRowProps) {
  const colors = useColors();
  return (
    // The whole row is the target; the inner Pressable keeps a press on the switch from counting twice.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => disabled || onChange(!value)}
    >
      <Row
        {...row}
        trailing={
          <Pressable accessible={false} tabIndex={-1}>
            <Switch
              aria-label={row.label}
              value={value}
              onValueChange={onChange}
              disabled={disabled}
              color={colors.accent}
            />
          </Pressable>
        }
      />
    </Pressable>
  );
}
