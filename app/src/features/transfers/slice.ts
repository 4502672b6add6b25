import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** By package id. */
export type ReceivedQuantities = Record<string, number>;

/** Counts of transfers that are not accepted yet, by transfer and then by user. */
type ReceiptsState = Record<string, Record<string, ReceivedQuantities>>;

interface Count {
  transferId: string;
  userId: string;
  packageId: string;
  quantity: number;
}

export const receiptsSlice = createSlice({
  name: 'receipts',
  initialState: {} as ReceiptsState,
  reducers: {
    packageReceived(state, { payload }: PayloadAction<Count>) {
      const byUser = (state[payload.transferId] ??= {});
      (byUser[payload.userId] ??= {})[payload.packageId] = payload.quantity;
    },
    transfersClosed(state, { payload }: PayloadAction<string[]>) {
      for (const transferId of payload) delete state[transferId];
    },
  },
});

export const { packageReceived, transfersClosed } = receiptsSlice.actions;
