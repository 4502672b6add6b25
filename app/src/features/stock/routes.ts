import type { Screens } from '@/navigation';

import { PackageScreen } from './screens/PackageScreen';
import { StockScreen } from './screens/StockScreen';

declare module '@/navigation/types' {
  interface RouteParams {
    Stock: undefined;
    Package: { packageId: string };
  }
}

export const screens: Screens = {
  Stock: { component: StockScreen, path: 'stock' },
  Package: { component: PackageScreen, path: 'stock/:packageId', tab: 'Stock' },
};
