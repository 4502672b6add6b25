import { test as apiTest } from './apiTest';
import { storeDay } from './storeDay';

export const test = apiTest.extend({
  day: ({ store }, use) => use(storeDay(store)),
});
