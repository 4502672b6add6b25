import type { Screens } from '@/navigation';

import { AccessChangesScreen } from './screens/AccessChangesScreen';
import { AdminScreen } from './screens/AdminScreen';
import { FirstRunScreen } from './screens/FirstRunScreen';
import { OrganizationScreen } from './screens/OrganizationScreen';
import { RedeemCodeScreen } from './screens/RedeemCodeScreen';
import { UserFormScreen } from './screens/UserFormScreen';
import { UsersScreen } from './screens/UsersScreen';

declare module '@/navigation/types' {
  interface RouteParams {
    Admin: undefined;
    Organization: undefined;
    Users: undefined;
    UserForm: { userId?: string };
    AccessChanges: undefined;
    FirstRun: undefined;
    RedeemCode: undefined;
  }
}

export const screens: Screens = {
  FirstRun: { component: FirstRunScreen, path: 'setup', stage: 'signedOut' },
  RedeemCode: { component: RedeemCodeScreen, path: 'code', stage: 'signedOut' },
  Admin: { component: AdminScreen, path: 'admin', access: 'admin' },
  Users: { component: UsersScreen, path: 'admin/users', access: 'admin' },
  AccessChanges: {
    component: AccessChangesScreen,
    path: 'admin/access',
    access: 'admin',
  },
  UserForm: {
    component: UserFormScreen,
    path: 'admin/user/:userId?',
    access: 'admin',
    presentation: 'modal',
  },
  Organization: {
    component: OrganizationScreen,
    path: 'admin/organization',
    access: 'admin',
    presentation: 'modal',
  },
};
