import {
  createContext,
  type PropsWithChildren,
  useContext,
  useEffect,
  useMemo,
  useReducer,
} from 'react';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ConfirmDialog, useIsAsking } from './ConfirmDialog';
import { OutOfReach } from './OutOfReach';
import { createSignal, useSignal } from './signal';
import { Toast } from './Toast';

const DepthContext = createContext(0);
const CountSheetContext = createContext((_change: 1 | -1) => {});
const layers = createSignal<{ depth: number }[]>([]);

/**
 * The app's window, or a modal's. A phone draws nothing of one window above
 * another, so toasts and dialogs belong to whichever is on top.
 */
export function Layer({ children }: PropsWithChildren) {
  const depth = useContext(DepthContext) + 1;
  const layer = useMemo(() => ({ depth }), [depth]);
  const [sheets, countSheet] = useReducer(
    (open, change: 1 | -1) => open + change,
    0,
  );
  const isOnTop = useSignal(layers).at(-1) === layer;
  useEffect(() => {
    layers.set([...layers.get(), layer].sort((a, b) => a.depth - b.depth));
    return () => layers.set(layers.get().filter(other => other !== layer));
  }, [layer]);

  return (
    <DepthContext value={depth}>
      <GestureHandlerRootView>
        <BottomSheetModalProvider>
          <CountSheetContext value={countSheet}>
            <OutOfReach when={sheets > 0}>{children}</OutOfReach>
          </CountSheetContext>
        </BottomSheetModalProvider>
        {isOnTop && <Toast />}
        {isOnTop && <ConfirmDialog />}
      </GestureHandlerRootView>
    </DepthContext>
  );
}

/** Tells the layer that a sheet lies over it, while this component is mounted. */
export function useCoverLayer() {
  const countSheet = useContext(CountSheetContext);
  useEffect(() => {
    countSheet(1);
    return () => countSheet(-1);
  }, [countSheet]);
}

/** Whether a question or another modal lies over the layer that this component opens. */
export function useIsCovered() {
  const depth = useContext(DepthContext) + 1;
  const hasLayerAbove = useSignal(layers).some(layer => layer.depth > depth);
  return useIsAsking() || hasLayerAbove;
}
