import type { Screens } from '@/navigation';

import { DemoToolsScreen } from './screens/DemoToolsScreen';
import { OwnRegulatorKeyScreen } from './screens/OwnRegulatorKeyScreen';
import { RegulatorConnectionScreen } from './screens/RegulatorConnectionScreen';
import { RegulatorReasonsScreen } from './screens/RegulatorReasonsScreen';
import { RegulatorSettingsScreen } from './screens/RegulatorSettingsScreen';

declare module '@/navigation/types' {
  interface RouteParams {
    RegulatorSettings: undefined;
    RegulatorConnection: undefined;
    RegulatorReasons: { locationId: string };
    OwnRegulatorKey: undefined;
    DemoTools: undefined;
  }
}

export const screens: Screens = {
  RegulatorSettings: {
    component: RegulatorSettingsScreen,
    path: 'admin/metrc',
    access: 'admin',
  },
  RegulatorConnection: {
    component: RegulatorConnectionScreen,
    path: 'admin/metrc/connection',
    access: 'admin',
    presentation: 'modal',
  },
  RegulatorReasons: {
    component: RegulatorReasonsScreen,
    path: 'admin/metrc/reasons/:locationId',
    access: 'admin',
    presentation: 'modal',
  },
  OwnRegulatorKey: {
    component: OwnRegulatorKeyScreen,
    path: 'settings/metrc-key',
    tab: 'Settings',
  },
  DemoTools: {
    component: DemoToolsScreen,
    path: 'settings/demo',
    tab: 'Settings',
  },
};
