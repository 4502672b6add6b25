import { useEffect, useState } from 'react';

/**
 * The value, a frame late. useDeferredValue would do, but FlashList changes its
 * layout while rendering and crashes when such a render is interrupted.
 */
export function useAfterPaint<Value>(value: Value, initial = value) {
  const [shown, setShown] = useState(initial);
  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    // A frame's callbacks run before its paint, so the timeout is what comes after.
    const frame = requestAnimationFrame(() => {
      timeout = setTimeout(() => setShown(value), 0);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timeout);
    };
  }, [value]);
  return shown;
}
