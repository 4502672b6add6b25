import { useEffect, useState } from 'react';

/**
 * The value, a frame late. useDeferredValue would do, but FlashList changes its
 * layout while rendering and crashes when such a render is interrupted.
 */
export function useAfterPaint<Value>(value: Value, initial = value) {
  const [shown, setShown] = useState(initial);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setShown(value));
    return () => cancelAnimationFrame(frame);
  }, [value]);
  return shown;
}
