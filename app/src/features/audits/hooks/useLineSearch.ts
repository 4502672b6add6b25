import { useState } from 'react';

/** Fewer lines than this are quicker to read than to search. */
const WORTH_SEARCHING = 12;

export function useLineSearch(lineCount: number) {
  const [text, setText] = useState('');
  const clear = { label: 'Clear search', onPress: () => setText('') };
  return {
    text,
    field:
      text || lineCount >= WORTH_SEARCHING
        ? { label: 'Search lines', value: text, onChange: setText }
        : undefined,
    empty: text
      ? ({ icon: 'search', title: 'No matches', action: clear } as const)
      : undefined,
  };
}
