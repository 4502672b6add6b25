import type { Screens } from '@/navigation';

import { FeedKeysScreen } from './screens/FeedKeysScreen';
import { NeedsAttentionScreen } from './screens/NeedsAttentionScreen';
import { NewFeedKeyScreen } from './screens/NewFeedKeyScreen';
import { PointOfSaleScreen } from './screens/PointOfSaleScreen';

declare module '@/navigation/types' {
  interface RouteParams {
    PointOfSale: undefined;
    NeedsAttention: undefined;
    FeedKeys: undefined;
    NewFeedKey: undefined;
  }
}

export const screens: Screens = {
  PointOfSale: {
    component: PointOfSaleScreen,
    path: 'point-of-sale',
    access: 'manager',
  },
  NeedsAttention: {
    component: NeedsAttentionScreen,
    path: 'point-of-sale/needs-attention',
    access: 'manager',
  },
  FeedKeys: {
    component: FeedKeysScreen,
    path: 'point-of-sale/keys',
    access: 'manager',
  },
  NewFeedKey: {
    component: NewFeedKeyScreen,
    path: 'point-of-sale/keys/new',
    access: 'manager',
    presentation: 'modal',
  },
};
