import { test as base } from './apiTest';
import { shopFloor } from './shopFloor';

/** Adds a shop floor, and a package of 10 on it. */
export const test = base.extend({
  shop: ({ store }, use) => use(shopFloor(store)),
  pkg: async ({ store }, use) => use(await store.addPackage()),
});
