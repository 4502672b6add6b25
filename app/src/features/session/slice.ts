import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { api, ResponseOf } from '@dispensary/domain';

export type Account = ResponseOf<typeof api.getAccount>;

export interface SessionState {
  token: string | null;
  account: Account | null;
  locationId: string | null;
  /** Whose session the server ended, so that Sign in can say so. */
  expiredEmail: string | null;
}

const initialState: SessionState = {
  token: null,
  account: null,
  locationId: null,
  expiredEmail: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (
      _,
      { payload }: PayloadAction<{ token: string; account: Account }>,
    ) => ({
      ...initialState,
      ...payload,
    }),
    signedOut: () => initialState,
    sessionExpired: state => ({
      ...initialState,
      expiredEmail: state.account?.user.email ?? null,
    }),
    accountRead(state, { payload }: PayloadAction<Account>) {
      state.account = payload;
      if (!payload.locations.some(({ id }) => id === state.locationId)) {
        state.locationId = null;
      }
    },
    locationPicked(state, { payload }: PayloadAction<string | null>) {
      state.locationId = payload;
    },
  },
});

export const {
  accountRead,
  locationPicked,
  sessionExpired,
  signedIn,
  signedOut,
} = sessionSlice.actions;
