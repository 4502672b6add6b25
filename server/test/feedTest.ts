import { test as base } from './apiTest';
import { deskOf } from './testDesk';

export { hoursAgo, stockFile } from './testDesk';

export const test = base.extend({
  desk: ({ store }, use) => use(deskOf(store)),
});
