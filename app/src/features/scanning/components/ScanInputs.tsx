import { StyleSheet, View } from 'react-native';

import type { Searchable } from '@dispensary/domain';

import { KeyboardScanner } from '@/modules/keyboardScanner';
import { useIsDesk } from '@/theme';

import type { Scanner } from '../hooks/useScanner';
import { useSoftKeyboard } from '../hooks/useSoftKeyboard';
import { CodeField } from './CodeField';
import { Viewfinder } from './Viewfinder';

interface Props {
  scanner: Scanner;
  candidates: readonly Searchable[];
}

/** The three ways in: camera, handheld scanner and typing. */
export function ScanInputs({ scanner, candidates }: Props) {
  const keyboardIsOpen = useSoftKeyboard();
  const keypadIsOpen = !useIsDesk() && scanner.typing;
  return (
    <View style={styles.inputs}>
      {scanner.listening && <KeyboardScanner {...scanner.inputs.listener} />}
      <Viewfinder
        scanner={scanner}
        collapsed={keypadIsOpen || keyboardIsOpen}
      />
      <CodeField inputs={scanner.inputs} candidates={candidates} />
    </View>
  );
}

// Suggestions drop down over whatever follows.
const styles = StyleSheet.create({ inputs: { zIndex: 1 } });
