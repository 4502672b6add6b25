import type { Screens } from '@/navigation';

import { IncomingTransferScreen } from './screens/IncomingTransferScreen';
import { NewTransferScreen } from './screens/NewTransferScreen';
import { RealTagScreen } from './screens/RealTagScreen';
import { TransferScreen } from './screens/TransferScreen';
import { TransfersScreen } from './screens/TransfersScreen';

declare module '@/navigation/types' {
  interface RouteParams {
    Transfers: undefined;
    NewTransfer: { draftId?: string };
    Transfer: { transferId: string };
    IncomingTransfer: { transferId: string };
    RealTag: { packageId: string };
  }
}

export const screens: Screens = {
  Transfers: { component: TransfersScreen, path: 'transfers' },
  NewTransfer: {
    component: NewTransferScreen,
    path: 'transfers/new',
    access: 'manager',
    presentation: 'fullScreen',
  },
  Transfer: { component: TransferScreen, path: 'transfers/:transferId' },
  IncomingTransfer: {
    component: IncomingTransferScreen,
    path: 'transfers/:transferId/receive',
    presentation: 'fullScreen',
  },
  RealTag: {
    component: RealTagScreen,
    path: 'stock/:packageId/tag',
    access: 'manager',
    presentation: 'modal',
  },
};
