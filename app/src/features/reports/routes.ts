import type { DateRange, LossDimension } from '@dispensary/domain';

import type { Screens } from '@/navigation';

import { AccuracyScreen } from './screens/AccuracyScreen';
import { InsightsScreen } from './screens/InsightsScreen';
import { LossesScreen } from './screens/LossesScreen';
import { RecordsScreen } from './screens/RecordsScreen';

declare module '@/navigation/types' {
  interface RouteParams {
    Records: undefined;
    Insights: undefined;
    Losses: DateRange & { by?: LossDimension; group?: string };
    Accuracy: DateRange;
  }
}

export const screens: Screens = {
  Records: { component: RecordsScreen, path: 'records', access: 'manager' },
  Insights: { component: InsightsScreen, path: 'insights', access: 'manager' },
  Losses: {
    component: LossesScreen,
    path: 'insights/losses',
    access: 'manager',
  },
  Accuracy: {
    component: AccuracyScreen,
    path: 'insights/accuracy',
    access: 'manager',
  },
};
