import { useRef } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { confirm } from '@/components';

/** Asks before a screen with unsaved scans closes. Call the result once they are saved. */
export function useGuardScans(hasScans: boolean) {
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(hasScans, async ({ data }) => {
    const mayLeave =
      saved.current ||
      (await confirm({
        title: 'Discard these scans?',
        message: 'Nothing has been saved yet.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep scanning',
        destructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return () => {
    saved.current = true;
  };
}
