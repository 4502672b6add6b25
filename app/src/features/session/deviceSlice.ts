import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signedIn } from './slice';

/** Settings of the device itself, which outlast a sign-out. */
export interface DeviceState {
  serverUrl: string;
  /** The server's clock less this device's. */
  clockOffsetMs: number;
  lastUserId: string | null;
  /** When each location was last known to be current, to the minute. */
  syncedAt: Record<string, string>;
  /** Each user's notification toggle, by id. */
  notify: Record<string, boolean>;
}

const initialState: DeviceState = {
  serverUrl: '',
  clockOffsetMs: 0,
  lastUserId: null,
  syncedAt: {},
  notify: {},
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    serverChosen(state, { payload }: PayloadAction<string>) {
      state.serverUrl = payload;
    },
    clockMeasured(state, { payload }: PayloadAction<number>) {
      state.clockOffsetMs = payload;
    },
    locationSynced(
      state,
      { payload }: PayloadAction<{ locationId: string; at: string }>,
    ) {
      state.syncedAt[payload.locationId] = `${payload.at.slice(0, 16)}Z`;
    },
    notificationsToggled(
      state,
      { payload }: PayloadAction<{ userId: string; enabled: boolean }>,
    ) {
      state.notify[payload.userId] = payload.enabled;
    },
  },
  extraReducers: builder =>
    builder.addCase(signedIn, (state, { payload }) => {
      state.lastUserId = payload.account.user.id;
    }),
});

export const {
  clockMeasured,
  locationSynced,
  notificationsToggled,
  serverChosen,
} = deviceSlice.actions;
