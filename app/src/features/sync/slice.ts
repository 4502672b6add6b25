import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SyncState {
  online: boolean;
  /** Set while the device refuses to save queued operations. */
  storageFull: boolean;
  /** Rises whenever answers read from the server may have gone stale. */
  revision: number;
}

// Online until a check says otherwise, so that no banner flashes at start.
const initialState: SyncState = {
  online: true,
  storageFull: false,
  revision: 0,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncChanged(state, { payload }: PayloadAction<Partial<SyncState>>) {
      Object.assign(state, payload);
    },
    answersOutdated(state) {
      state.revision += 1;
    },
  },
});

export const { answersOutdated, syncChanged } = syncSlice.actions;
