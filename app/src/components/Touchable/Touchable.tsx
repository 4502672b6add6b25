import { type ReactNode, useState } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { useColors } from '@/theme';

export interface TouchableProps extends Omit<
  PressableProps,
  'children' | 'style' | 'onPress'
> {
  children: ReactNode;
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be pressed: it shades under a finger or pointer. */
export function Touchable({
  children,
  onPress,
  style,
  ...props
}: TouchableProps) {
  const colors = useColors();
  const [isHovered, setIsHovered] = useState(false);
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => onPress()}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={[styles.clip, style, props.disabled && styles.disabled]}
    >
      {({ pressed }) => (
        <>
          {(pressed || isHovered) && !props.disabled && (
            <View
              style={[
                StyleSheet.absoluteFill,
                styles.shade,
                {
                  backgroundColor: colors.pressed,
                  opacity: pressed ? 1 : 0.35,
                },
              ]}
            />
          )}
          {children}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  disabled: { opacity: 0.4 },
  shade: { pointerEvents: 'none' },
});
