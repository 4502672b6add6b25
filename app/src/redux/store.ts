import { configureStore, type Reducer } from '@reduxjs/toolkit';
import {
  getStoredState,
  type PersistedState,
  type Persistor,
  persistReducer,
  persistStore,
} from 'redux-persist';

import { queries } from '@/data/server/queries';
import type { Storage } from '@/data/storage';
import { deviceSlice } from '@/features/session/deviceSlice';
import { sessionSlice } from '@/features/session/slice';
import { syncSlice } from '@/features/sync/slice';
import { receiptsSlice } from '@/features/transfers/slice';

const FORMAT = 1;

/**
 * Left to read for itself, redux-persist takes a slow or failed read for an
 * empty one and saves that over the real state. So the read comes first, and
 * when it fails there is no store that could write.
 */
async function persisted<State>(
  slice: { name: string; reducer: Reducer<State> },
  storage: Storage,
) {
  const config = { key: slice.name, version: FORMAT, storage, timeout: 0 };
  const saved = await getStoredState(config).catch(error => {
    // Damaged text will never read; starting afresh costs one sign-in.
    if (!(error instanceof SyntaxError)) throw error;
  });
  return persistReducer(
    { ...config, getStoredState: async () => saved as PersistedState },
    slice.reducer,
  );
}

export async function openStore(storage: Storage) {
  const store = configureStore({
    reducer: {
      session: await persisted(sessionSlice, storage),
      device: await persisted(deviceSlice, storage),
      receipts: await persisted(receiptsSlice, storage),
      sync: syncSlice.reducer,
      queries: queries.reducer,
    },
    // Both checks walk every cached list on every action.
    middleware: defaults =>
      defaults({ serializableCheck: false, immutableCheck: false }).concat(
        queries.middleware,
      ),
    // By default, screens hear of an answer a frame late.
    enhancers: defaults => defaults({ autoBatch: { type: 'tick' } }),
    devTools: false,
  });
  const persistor = await new Promise<Persistor>(resolve => {
    const started = persistStore(store, null, () => resolve(started));
  });
  return Object.assign(store, { flush: persistor.flush });
}

export type AppStore = Awaited<ReturnType<typeof openStore>>;
export type AppState = ReturnType<AppStore['getState']>;
