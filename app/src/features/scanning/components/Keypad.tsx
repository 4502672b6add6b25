import { StyleSheet, View } from 'react-native';

import {
  Icon,
  type IconName,
  memoPressable,
  Text,
  Touchable,
} from '@/components';
import { playHaptic } from '@/modules/haptics';
import { ground, ink, radius, size, space, useColors } from '@/theme';

interface KeyProps {
  label?: string;
  icon?: IconName;
  /** For screen readers, if not the label. */
  name?: string;
  primary?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

/** A button that fills its cell. */
export const Key = memoPressable(function Key({
  label = '',
  icon,
  name = label,
  primary,
  disabled,
  onPress,
}: KeyProps) {
  const colors = useColors();
  const color = primary ? colors.onAccent : colors.text;
  return (
    <Touchable
      accessibilityLabel={name}
      disabled={disabled}
      onPress={() => {
        playHaptic('press');
        onPress?.();
      }}
      style={[styles.key, ground(primary ? colors.accentFill : colors.fill)]}
    >
      {icon && <Icon name={icon} size={20} color={color} />}
      {label !== '' && (
        <Text
          variant={label.length === 1 ? 'heading' : 'button'}
          style={ink(color)}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
});

const COLUMNS = ['147.', '2580', '369'];

interface KeypadProps {
  decimals: boolean;
  onEdit: (change: (text: string) => string) => void;
  onCancel: () => void;
  onDone: () => void;
}

/** Phones hide their own keyboard while a Bluetooth scanner is paired. */
export function Keypad({ decimals, onEdit, onCancel, onDone }: KeypadProps) {
  return (
    <View role="group" aria-label="Keypad" style={styles.keypad}>
      {COLUMNS.map(characters => (
        <View key={characters} style={styles.column}>
          {[...characters].map(character => (
            <Key
              key={character}
              label={character}
              name={character === '.' ? 'Decimal point' : character}
              disabled={character === '.' && !decimals}
              onPress={() => onEdit(text => text + character)}
            />
          ))}
          {characters === COLUMNS.at(-1) && (
            <Key
              icon="backspace"
              name="Delete"
              onPress={() => onEdit(text => text.slice(0, -1))}
            />
          )}
        </View>
      ))}
      <View style={styles.column}>
        <View>
          <Key label="Cancel" onPress={onCancel} />
        </View>
        <Key primary icon="enter" name="Enter" onPress={onDone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { flexDirection: 'row', gap: 6 },
  column: { flex: 1, gap: 6 },
  key: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: space.xs,
    minHeight: size.touch + 2,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
