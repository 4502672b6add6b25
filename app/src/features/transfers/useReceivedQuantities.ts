import { useStore } from 'react-redux';

import { useRecords, useUser } from '@/data';
import type { AppStore } from '@/redux/store';
import { useAppSelector } from '@/redux/useAppSelector';

import { packageReceived, transfersClosed } from './slice';

/** The user's count of an arriving transfer, which outlasts a restart. */
export function useReceivedQuantities(transferId: string) {
  const store = useStore() as AppStore;
  const userId = useUser().id;
  const closedIds = useRecords('transfers')
    .filter(({ status }) => status !== 'inTransit')
    .map(({ id }) => id);

  return {
    received:
      useAppSelector(({ receipts }) => receipts[transferId]?.[userId]) ?? {},
    async receive(packageId: string, quantity: number) {
      store.dispatch(transfersClosed(closedIds));
      store.dispatch(
        packageReceived({ transferId, userId, packageId, quantity }),
      );
      await store.flush();
    },
  };
}
