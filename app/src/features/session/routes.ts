import type { Screens } from '@/navigation';

import { LocationPickerScreen } from './screens/LocationPickerScreen';
import { ServerAddressScreen } from './screens/ServerAddressScreen';
import { SignInScreen } from './screens/SignInScreen';

declare module '@/navigation/types' {
  interface RouteParams {
    SignIn: undefined;
    ServerAddress: undefined;
    LocationPicker: undefined;
  }
}

export const screens: Screens = {
  SignIn: { component: SignInScreen, path: 'sign-in', stage: 'signedOut' },
  ServerAddress: {
    component: ServerAddressScreen,
    path: 'server',
    stage: 'signedOut',
    presentation: 'modal',
  },
  LocationPicker: {
    component: LocationPickerScreen,
    path: 'choose-location',
    stage: 'signedIn',
  },
};
