import { useState } from 'react';
import { TextInput } from 'react-native';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { KeyboardScanner, useScanSafeInput } from '.';

const TAG = '1A4060300020081000006609';
const listener = { onScan: jest.fn(), isKnown: code => code === TAG };
const onSubmit = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

/** Sends keys as a native field reports them: its whole text after each. */
function type(field, nativeText, keys, gapMs) {
  for (const key of keys) {
    jest.advanceTimersByTime(gapMs);
    if (key === '\n')
      fireEvent(field, 'submitEditing', { nativeEvent: { text: nativeText } });
    else fireEvent.changeText(field, (nativeText += key));
  }
}

function unseenField() {
  render(<KeyboardScanner {...listener} />);
  return screen.getByTestId('keyboard-scanner', {
    includeHiddenElements: true,
  });
}

function QuantityField() {
  const [value, onChangeText] = useState('');
  const props = useScanSafeInput({ value, onChangeText, onSubmit }, listener);
  return <TextInput {...props} testID="quantity" />;
}

test('the same code scanned three times is three scans', () => {
  const field = unseenField();
  for (let i = 0; i < 3; i++) type(field, '', 'SKU-1\n', 2);
  expect(listener.onScan.mock.calls.flat()).toEqual([
    'SKU-1',
    'SKU-1',
    'SKU-1',
  ]);
});

test('codes that arrive faster than the field can be cleared stay apart', () => {
  const codes = Array.from({ length: 40 }, (_, i) => `SKU-${i % 15}`);
  type(unseenField(), '', codes.join('\n') + '\n', 2);
  expect(listener.onScan.mock.calls.flat()).toEqual(codes);
});

test('a scanner as slow as a typist is still heard', () => {
  type(unseenField(), '', `${TAG}\n`, 120);
  expect(listener.onScan.mock.calls).toEqual([[TAG]]);
});

test('a scan into a quantity field is handed on, and the typed count stays', () => {
  render(<QuantityField />);
  const field = screen.getByTestId('quantity');
  type(field, '', '12', 200);
  jest.advanceTimersByTime(500);
  type(field, '12', `${TAG}\n`, 10);
  expect(listener.onScan.mock.calls).toEqual([[TAG]]);
  expect(field.props.value).toBe('12');
  expect(onSubmit).not.toHaveBeenCalled();
});

test('a typed count is submitted, not scanned', () => {
  render(<QuantityField />);
  type(screen.getByTestId('quantity'), '', '1250\n', 180);
  expect(onSubmit.mock.calls).toEqual([['1250']]);
  expect(listener.onScan).not.toHaveBeenCalled();
});
