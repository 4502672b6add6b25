import type { Screens } from '@/navigation';

import { LocationFormScreen } from './screens/LocationFormScreen';
import { LocationsScreen } from './screens/LocationsScreen';
import { ManagePackagesScreen } from './screens/ManagePackagesScreen';
import { ManageRoomsScreen } from './screens/ManageRoomsScreen';
import { OnboardingScreen } from './screens/OnboardingScreen';
import { PackageFormScreen } from './screens/PackageFormScreen';
import { ProductFormScreen } from './screens/ProductFormScreen';
import { ProductsScreen } from './screens/ProductsScreen';
import { RoomFormScreen } from './screens/RoomFormScreen';

declare module '@/navigation/types' {
  interface RouteParams {
    Onboarding: undefined;
    Locations: undefined;
    ManageRooms: undefined;
    Products: undefined;
    ManagePackages: undefined;
    LocationForm: { locationId?: string };
    RoomForm: { roomId?: string };
    ProductForm: { productId?: string };
    PackageForm: { packageId?: string; roomId?: string; tag?: string };
  }
}

const modal = { presentation: 'modal' } as const;

export const screens: Screens = {
  Onboarding: {
    component: OnboardingScreen,
    path: 'welcome',
    access: 'admin',
    stage: 'signedIn',
  },
  Locations: {
    component: LocationsScreen,
    path: 'admin/locations',
    access: 'admin',
  },
  ManageRooms: {
    component: ManageRoomsScreen,
    path: 'admin/rooms',
    access: 'admin',
  },
  Products: {
    component: ProductsScreen,
    path: 'admin/products',
    access: 'manager',
  },
  ManagePackages: {
    component: ManagePackagesScreen,
    path: 'admin/packages',
    access: 'manager',
  },
  LocationForm: {
    component: LocationFormScreen,
    path: 'admin/location/:locationId?',
    access: 'admin',
    ...modal,
  },
  RoomForm: {
    component: RoomFormScreen,
    path: 'admin/room/:roomId?',
    access: 'admin',
    ...modal,
  },
  ProductForm: {
    component: ProductFormScreen,
    path: 'admin/product/:productId?',
    access: 'manager',
    ...modal,
  },
  PackageForm: {
    component: PackageFormScreen,
    path: 'admin/package/:packageId?',
    access: 'manager',
    ...modal,
  },
};
