import type { Screens } from '@/navigation';

import { ImportResultScreen } from './screens/ImportResultScreen';
import { ImportScreen } from './screens/ImportScreen';
import { SalesFileScreen } from './screens/SalesFileScreen';

declare module '@/navigation/types' {
  interface RouteParams {
    Import: undefined;
    ImportResult: { importId: string };
    SalesFile: undefined;
  }
}

export const screens: Screens = {
  Import: { component: ImportScreen, path: 'import', access: 'manager' },
  ImportResult: {
    component: ImportResultScreen,
    path: 'imports/:importId',
    access: 'manager',
  },
  SalesFile: {
    component: SalesFileScreen,
    path: 'point-of-sale/sales-file',
    access: 'manager',
  },
};
