import type { Screens } from '@/navigation';

declare module '@/navigation/types' {
  interface RouteParams {
    Onboarding: undefined;
    LocationForm: { locationId?: string };
    RoomForm: { roomId?: string };
    ProductForm: { productId?: string };
    PackageForm: { packageId?: string; roomId?: string; tag?: string };
  }
}

export const screens: Screens = {};
