import type { Screens } from '@/navigation';

import { HomeScreen } from './screens/HomeScreen';

export const screens: Screens = { Home: { component: HomeScreen, path: '' } };
