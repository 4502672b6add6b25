import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import {
  addQuantity,
  formatQuantity,
  type UnitOfMeasure,
} from '@dispensary/domain';

import { Text } from '@/components';
import { playHaptic } from '@/modules/haptics';
import { space, useIsDesk } from '@/theme';

import {
  type DraftField,
  type SaveCount,
  useQuantityDraft,
} from '../hooks/useQuantityDraft';
import { Key, Keypad } from './Keypad';
import { NumberField } from './NumberField';
import { useScannerInputs } from './ScannerContext';

interface Props {
  /** Names the item. Use it in place of `key`: a remount would drop a scanner's keys. */
  itemKey: string;
  label: string;
  unit: UnitOfMeasure;
  value: number | null;
  /** Shows a tare field, null for an empty one. `value` is net of it. */
  tare?: number | null;
  /** Throw an Error to refuse: its message shows under the field. */
  onSave: SaveCount;
  onDropped?: () => void;
  /** Shows the − and + buttons. */
  onStep?: (by: 1 | -1) => unknown;
  /** The usual answer, offered as one tap while there is no value. */
  shortcut?: { label: string; quantity: number };
  /** Shown beside the value once there is one. */
  verdict?: ReactNode;
  /** What a new item does: take the focus at a desk, or also open the keypad on a phone. */
  prompt?: 'focus' | 'keypad';
}

/** The quantity of the item in hand. Use it in a ScanPanel's `current`. */
export function QuantityEntry({
  itemKey,
  label,
  unit,
  value,
  tare,
  onSave,
  onDropped,
  onStep,
  shortcut,
  verdict,
  prompt,
}: Props) {
  const isDesk = useIsDesk();
  const { inTurn, setTyping } = useScannerInputs();
  const quantityInput = useRef<TextInput>(null);
  const [keypadField, setKeypadField] = useState<DraftField>();
  const saved = {
    quantity: value === null ? null : addQuantity(value, tare ?? 0),
    tare: tare ?? null,
  };
  const { draft, isDirty, reading, problem, edit, discard, save } =
    useQuantityDraft({ itemKey, unit, saved, onSave, onDropped });

  useEffect(() => {
    setKeypadField(prompt === 'keypad' && !isDesk ? 'quantity' : undefined);
    if (prompt && isDesk) quantityInput.current?.focus();
  }, [itemKey, prompt, isDesk]);

  const isTyping = isDirty || keypadField !== undefined;
  useEffect(() => {
    setTyping(isTyping);
    return () => setTyping(false);
  }, [isTyping, setTyping]);

  function close() {
    setKeypadField(undefined);
    quantityInput.current?.blur();
  }

  async function submit() {
    if (await save()) close();
    else playHaptic('unknown');
  }

  function answer(quantity: number) {
    discard();
    close();
    inTurn(() => onSave({ quantity, tare: null }));
  }

  const field = (name: DraftField) => ({
    text: draft[name],
    saved: saved[name],
    active: keypadField === name,
    onChangeText: (text: string) => edit(name, () => text),
    onActivate: () => setKeypadField(isDesk ? undefined : name),
    onSubmit: submit,
  });

  function lastSlot() {
    if (isDirty) return <Key primary label="Save" onPress={submit} />;
    if (shortcut && value === null) {
      return (
        <Key
          primary
          icon="check"
          label={shortcut.label}
          onPress={() => answer(shortcut.quantity)}
        />
      );
    }
    return verdict ?? <Key label="Save" disabled />;
  }

  return (
    <View style={styles.entry}>
      <View style={styles.row}>
        {onStep && (
          <View style={styles.step}>
            <Key
              icon="minus"
              name="One fewer"
              disabled={isDirty || !value}
              onPress={() => inTurn(() => onStep(-1))}
            />
          </View>
        )}
        <NumberField ref={quantityInput} label={label} {...field('quantity')} />
        {tare !== undefined && <NumberField label="Tare" {...field('tare')} />}
        {onStep && (
          <View style={styles.step}>
            <Key
              icon="add"
              name="One more"
              disabled={isDirty}
              onPress={() => inTurn(() => onStep(1))}
            />
          </View>
        )}
        <View style={styles.lastSlot}>{lastSlot()}</View>
      </View>
      {problem && (
        <Text variant="footnote" tone="danger" role="alert">
          {problem}
        </Text>
      )}
      {'tare' in reading && reading.tare !== null && (
        <Text variant="label">
          Net {formatQuantity(reading.quantity, unit)}
        </Text>
      )}
      {keypadField && (
        <Keypad
          decimals={unit === 'gram'}
          onEdit={change => edit(keypadField, change)}
          onCancel={() => {
            discard();
            close();
          }}
          onDone={submit}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: space.sm },
  row: { flexDirection: 'row', gap: 6 },
  step: { width: 48 },
  lastSlot: { minWidth: '32%' },
});
