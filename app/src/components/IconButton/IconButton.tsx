import { StyleSheet } from 'react-native';

import { radius, size, type Tone } from '@/theme';

import { Icon, type IconName } from '../Icon';
import { memoPressable } from '../memoPressable';
import { Touchable } from '../Touchable';
import type { Action } from '../types';

export interface IconButtonProps extends Action {
  icon: IconName;
  tone?: Tone;
}

export const IconButton = memoPressable(function IconButton({
  icon,
  label,
  onPress,
  disabled,
  loading,
  tone = 'accent',
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled || loading}
      style={styles.button}
    >
      <Icon name={icon} tone={tone} size={icon === 'back' ? 32 : 24} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
