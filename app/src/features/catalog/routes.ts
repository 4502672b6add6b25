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
    stage: 'signedIn',
  },
  Locations: { component: LocationsScreen, path: 'admin/locations' },
  ManageRooms: { component: ManageRoomsScreen, path: 'admin/rooms' },
  Products: { component: ProductsScreen, path: 'admin/products' },
  ManagePackages: { component: ManagePackagesScreen, path: 'admin/packages' },
  LocationForm: {
    component: LocationFormScreen,
    path: 'admin/location/:locationId?',
    ...modal,
  },
  RoomForm: {
    component: RoomFormScreen,
    path: 'admin/room/:roomId?',
    ...modal,
  },
  ProductForm: {
    component: ProductFormScreen,
    path: 'admin/product/:productId?',
    ...modal,
  },
  PackageForm: {
    component: PackageFormScreen,
    path: 'admin/package/:packageId?',
    ...modal,
  },
};
