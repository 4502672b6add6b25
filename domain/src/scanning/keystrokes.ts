export interface Keystroke {
  character: string;
  /** Milliseconds on any steady clock. */
  at: number;
}

// USB scanners send a key every few milliseconds and Bluetooth ones every 10
// to 40. People need about 100.
const SCANNER_GAP_MS = 50;
const PAUSE_MS = 150;
const LOOKS_TYPED = /^(\d{1,3}|\d*[.,]\d*|.)$/;

const median = (values: number[]) =>
  [...values].sort((a, b) => a - b)[values.length >> 1] ?? Infinity;

/**
 * Bluetooth and USB scanners are keyboards. Of the keys that a field received
 * before Enter, finds the tail that a scanner sent; what precedes it was typed.
 */
export function scannedTail(
  keys: readonly Keystroke[],
  enterAt: number,
  isKnown: (code: string) => boolean,
) {
  const text = keys.map(key => key.character).join('');
  const gaps = keys.map((key, i) => (keys[i + 1]?.at ?? enterAt) - key.at);
  const pausesAfter = (i: number) => (gaps[i] ?? Infinity) > PAUSE_MS;
  const starts = [...keys.keys()].filter(
    i => pausesAfter(i - 1) && median(gaps.slice(i)) <= SCANNER_GAP_MS,
  );

  // A radio link can stall inside a code, so a known code outranks the timing.
  const start =
    starts.find(i => i < keys.length - 1 && isKnown(text.slice(i))) ??
    starts.find(
      i =>
        ![i, i + 1, keys.length - 1].some(pausesAfter) &&
        !LOOKS_TYPED.test(text.slice(i)),
    );
  return start === undefined ? undefined : text.slice(start);
}
