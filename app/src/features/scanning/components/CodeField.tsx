import { memo, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { Searchable } from '@dispensary/domain';

import { IconButton } from '@/components';
import { space, useIsDesk } from '@/theme';

import type { Scanner } from '../hooks/useScanner';
import type { ScanSource } from '../types';
import { LineField } from './LineField';
import { Suggestions } from './Suggestions';

// Longer than a handheld scanner's gaps, so that its keys start no search.
const SEARCH_AFTER_MS = 120;

interface Props {
  inputs: Scanner['inputs'];
  candidates: readonly Searchable[];
}

/** Manual entry: a whole code, or enough of a damaged label to pick from. */
export const CodeField = memo(function CodeField({
  inputs,
  candidates,
}: Props) {
  const isDesk = useIsDesk();
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQuery(text.trim()), SEARCH_AFTER_MS);
    return () => clearTimeout(timer);
  }, [text]);

  function enter(code: string, source: ScanSource) {
    setText('');
    setQuery('');
    if (code.trim()) inputs.scan(code.trim(), source);
    // The on-screen keyboard would cover the result.
    if (!isDesk && Keyboard.isVisible()) Keyboard.dismiss();
  }

  return (
    <View style={styles.anchor}>
      <LineField
        listener={inputs.listener}
        icon="keyboard"
        label="Enter a code"
        placeholder="Type a tag, SKU or name"
        value={text}
        onChangeText={setText}
        onSubmit={code => enter(code, 'typed')}
      >
        {text !== '' && (
          <>
            <IconButton
              icon="close"
              label="Clear the code"
              onPress={() => setText('')}
            />
            <IconButton
              icon="enter"
              label="Use this code"
              onPress={() => enter(text, 'typed')}
            />
          </>
        )}
      </LineField>
      {text !== '' && query.length > 1 && (
        <Suggestions
          candidates={candidates}
          query={query}
          onPick={tag => enter(tag, 'picked')}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  anchor: { marginHorizontal: space.lg, zIndex: 1 },
});
