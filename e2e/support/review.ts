import { storeDay } from '../../server/test/storeDay';
import { expect, test as base } from './fixtures';
import { heading } from './forms';

/** `day` makes sales and counts through the API; `review` opens an audit's Review. */
export const test = base.extend({
  day: ({ store }, use) => use(storeDay(store)),
  review: ({ store, openAs }, use) =>
    use(async (audit, person = store.manager) => {
      const page = await openAs(person);
      await page.goto(`${audit.path}/review`);
      await expect(heading(page, 'Review')).toBeVisible();
      return page;
    }),
});

/** Waits for text on the screen in front. */
export const sees = (page, text) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
