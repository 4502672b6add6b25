import {
  createContext,
  type PropsWithChildren,
  useContext,
  useEffect,
  useMemo,
} from 'react';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ConfirmDialog, useIsAsking } from './ConfirmDialog';
import { createSignal, useSignal } from './signal';
import { Toast } from './Toast';

const DepthContext = createContext(0);
const layers = createSignal<{ depth: number }[]>([]);

/**
 * The app's window, or a modal's. A phone draws nothing of one window above
 * another, so toasts and dialogs belong to whichever is on top.
 */
export function Layer({ children }: PropsWithChildren) {
  const depth = useContext(DepthContext) + 1;
  const layer = useMemo(() => ({ depth }), [depth]);
  const isOnTop = useSignal(layers).at(-1) === layer;
  useEffect(() => {
    layers.set([...layers.get(), layer].sort((a, b) => a.depth - b.depth));
    return () => layers.set(layers.get().filter(other => other !== layer));
  }, [layer]);

  return (
    <DepthContext value={depth}>
      <GestureHandlerRootView>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
        {isOnTop && <Toast />}
        {isOnTop && <ConfirmDialog />}
      </GestureHandlerRootView>
    </DepthContext>
  );
}

/** Whether a question or another modal lies over the layer that this component opens. */
export function useIsCovered() {
  const depth = useContext(DepthContext) + 1;
  const hasLayerAbove = useSignal(layers).some(layer => layer.depth > depth);
  return useIsAsking() || hasLayerAbove;
}
