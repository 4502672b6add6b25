import { shopFloor } from '../server/test/shopFloor';
import {
  button,
  checkScreen,
  DESK,
  expect,
  test as base,
} from './support/fixtures';
import { pick } from './support/forms';

const test = base.extend({
  shop: ({ store }, use) => use(shopFloor(store)),
  stock: async ({ store }, use) => {
    const [gummies, flower, vape] = await store.addPackages([
      { name: 'Mango Gummies', unitCost: 8 },
      {
        name: 'Blue Dream',
        unitOfMeasure: 'gram',
        category: 'Flower',
        quantity: 432.4,
        unitCost: 3,
      },
      { name: 'Citrus Vape', category: 'Vapes', unitCost: 30 },
    ]);
    await use({ gummies, flower, vape });
  },
  /** Three pending discrepancies from one audit of the Vault. */
  pending: async ({ store, shop, stock }, use) => {
    const counts = [
      [stock.gummies, 8],
      [stock.flower, 423.4],
      [stock.vape, 11],
    ];
    await use(
      await shop.countAll(counts, { scope: { roomId: store.vault.id } }),
    );
  },
  openApprovals: ({ store, openAs }, use) =>
    use(async options => {
      const page = await openAs(store.manager, options);
      await button(page, /^Approvals/).click();
      return page;
    }),
});

const shown = (page, text) => page.getByText(text).filter({ visible: true });
const list = (page, name) => page.getByRole('radio', { name });
const dialog = page => page.getByRole('dialog').last();
const PRODUCT = /^(Mango Gummies|Blue Dream|Citrus Vape)/;

/** Rows are recycled, so their order on screen is not their order in the page. */
const order = page =>
  button(page, PRODUCT).evaluateAll(rows =>
    rows
      .sort(
        (a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top,
      )
      .map(row => row.innerText.split(' ')[0]),
  );

test('acceptance check 4: an associate has no Approvals', async ({
  store,
  openAs,
  pending,
}) => {
  const page = await openAs(store.associate);
  await expect(button(page, /^Rooms/)).toBeVisible();
  await expect(button(page, /^Approvals/)).toHaveCount(0);
  await page.goto('/approvals');
  await expect(shown(page, 'For approvers only')).toBeVisible();
  await page.goto(`/discrepancies/${pending[0].id}`);
  await expect(shown(page, 'Waiting for an approver')).toBeVisible();
  await expect(button(page, /^Approve/)).toHaveCount(0);
  expect(
    (
      await store.associate.request(
        'POST',
        `/discrepancies/${pending[0].id}/approve`,
        {},
      )
    ).status,
  ).toBe(403);
});

test('acceptance check 5: approve and push goes from queued to pushed, with its time', async ({
  shop,
  stock,
  regulator,
  pending,
  openApprovals,
}) => {
  const page = await openApprovals();
  await expect(shown(page, 'Two digits swapped')).toBeVisible();
  await checkScreen(page, 'approvals');

  let letRegulatorAnswer;
  const held = new Promise(resolve => (letRegulatorAnswer = resolve));
  regulator.onCall = () => held;
  await button(page, 'Approve and push to regulator: Mango Gummies').click();
  await list(page, 'To push 1').click();
  await button(page, /^Mango Gummies.*Queued/).click();
  letRegulatorAnswer();

  await expect(
    shown(page, 'Pushed −2 to Metrc stand-in').locator('..'),
  ).toContainText(/\d:\d\d [AP]M/, { timeout: 20_000 });
  await expect(
    page.getByRole('group', { name: 'Regulator: 8, Metrc stand-in' }),
  ).toBeVisible();
  expect((await shop.reread(pending[0])).pushStatus).toBe('pushed');
  expect(await regulator.quantityOf(stock.gummies)).toBe(8);
  await checkScreen(page, 'discrepancy-pushed');
});

test('search, filters, sorting and totals', async ({
  pending,
  openApprovals,
}) => {
  const page = await openApprovals();
  await expect(list(page, `Pending ${pending.length}`)).toBeChecked();
  await expect(
    page.getByRole('group', { name: '2 losses: −2 units · −9 g, −$43.00' }),
  ).toBeVisible();
  for (const [sort, names] of [
    ['Largest first', ['Blue', 'Mango', 'Citrus']],
    ['Costliest first', ['Citrus', 'Blue', 'Mango']],
  ]) {
    await button(page, /^Sort$/).click();
    await pick(page, sort);
    await expect.poll(() => order(page)).toEqual(names);
  }
  await list(page, 'Losses').click();
  await expect.poll(() => order(page)).toEqual(['Blue', 'Mango']);
  await page.getByLabel('Search product, tag or counter').fill('vape');
  await button(page, 'Show all').click();
  await expect(button(page, PRODUCT)).toHaveCount(3);
  await list(page, 'Failed').click();
  await expect(shown(page, 'No failed pushes')).toBeVisible();
  await checkScreen(page, 'approvals-empty');
});

test('bulk approval and push give a result for each row', async ({
  store,
  shop,
  stock,
  regulator,
  pending,
  openApprovals,
}) => {
  await shop.sell(stock.gummies, 9);
  const page = await openApprovals();
  await button(page, /^Select$/).click();
  await button(page, 'Select all').click();
  await checkScreen(page, 'approvals-selecting');
  await button(page, `Approve: ${pending.length} selected`).click();
  await checkScreen(page, 'approvals-confirm');
  await button(dialog(page), 'Approve').click();

  await expect(shown(page, 'Approved: 2 of 3')).toBeVisible();
  await expect(
    shown(page, 'would take it below zero. Ask for a recount.'),
  ).toBeVisible();
  await checkScreen(page, 'approvals-results');
  await button(page, 'Done').click();
  expect(await store.quantityOf(stock.flower)).toBe(423.4);

  await list(page, 'To push 2').click();
  await button(page, /^Select$/).click();
  await button(page, 'Select all').click();
  await button(page, 'Push: 2 selected').click();
  await button(dialog(page), 'Push').click();
  await expect(shown(dialog(page), /^Pushed/)).toHaveCount(2);
  expect(await regulator.quantityOf(stock.vape)).toBe(11);
  await button(page, 'Done').click();
  await list(page, 'History').click();
  await checkScreen(page, 'approvals-history');
});

test('a failed push is listed with its cause, and retried from its row', async ({
  store,
  shop,
  stock,
  regulator,
  pending,
  openAs,
}) => {
  regulator.setMode('error');
  const { pushError } = await regulator.outcomeOf(
    await shop.approve(pending[0], { push: true }),
  );
  const page = await openAs(store.manager);
  await button(page, '1 failed push').click();
  await expect(shown(page, pushError)).toBeVisible();
  regulator.setMode('ok');
  await button(page, 'Retry: Mango Gummies').click();
  await expect.poll(() => regulator.quantityOf(stock.gummies)).toBe(8);
});

test('rejecting needs a comment, and offers a recount', async ({
  store,
  shop,
  pending,
  openApprovals,
}) => {
  const page = await openApprovals();
  await button(page, 'Reject: Mango Gummies').click();
  await button(dialog(page), 'Reject').click();
  await expect(shown(page, 'Comment is required')).toBeVisible();
  await page.getByLabel('Comment').fill('Look behind the tray');
  await page.getByRole('switch', { name: 'Ask for a recount' }).click();
  await checkScreen(page, 'approvals-reject');
  await button(dialog(page), 'Reject').click();

  await list(page, 'History').click();
  await button(page, /^Mango Gummies/).click();
  await expect(shown(page, 'Look behind the tray')).toBeVisible();
  await button(page, 'Open the recount').click();
  await expect(page).toHaveURL(
    new RegExp((await shop.reread(pending[0])).recountAuditId),
  );
  expect(await store.quantityOf({ id: pending[0].packageId })).toBe(10);
});

test('at a desk the detail stands beside the list, and a double click decides one row', async ({
  shop,
  pending,
  openApprovals,
}) => {
  const page = await openApprovals({ viewport: DESK });
  await expect(
    shown(page, '423.4 g was entered where the book has 432.4 g.'),
  ).toBeVisible();
  await expect(
    page.getByRole('group', { name: 'Book: 432.4 g' }),
  ).toBeVisible();
  await button(page, 'Approve: Blue Dream').first().dblclick({ delay: 70 });

  await expect(page.getByRole('group', { name: 'Shelf: 11' })).toBeVisible();
  await button(page, 'Request a recount: Citrus Vape').click();
  await expect(button(page, 'Open the recount')).toBeVisible();
  expect(await shop.discrepancies({ status: 'pending' })).toHaveLength(
    pending.length - 1,
  );
});

test('counts that disagree need a choice before approval', async ({
  store,
  shop,
  stock,
  openApprovals,
}) => {
  await shop.count(stock.gummies, 8);
  await shop.sell(stock.gummies, 2);
  await shop.count(stock.gummies, 7, { by: store.admin });
  const page = await openApprovals();
  await button(page, 'Choose a count').click();
  await checkScreen(page, 'discrepancy-conflict');
  await expect(button(page, /^Approve/)).toHaveCount(0);
  await button(page, 'Keep 10 → 8').click();
  await button(page, 'Keep this count').click();
  await button(page, 'Approve: Mango Gummies').click();
  await expect.poll(() => store.quantityOf(stock.gummies)).toBe(6);
});

test('offline, decisions are disabled with the reason', async ({
  pending,
  openApprovals,
}) => {
  const page = await openApprovals();
  const approve = button(page, `Approve: ${pending[0].productName}`);
  await expect(approve).toBeEnabled();
  await page.context().setOffline(true);
  await expect(approve).toBeDisabled();
  await expect(shown(page, /needs a connection/i)).toBeVisible();
  await page.context().setOffline(false);
  await expect(approve).toBeEnabled();
});

test('theft and reversals stay on Home until someone closes them', async ({
  store,
  shop,
  stock,
  openAs,
}) => {
  const page = await openAs(store.manager);
  const soldAt = shop.tick();
  await shop.approve(await shop.count(stock.vape, 8));
  await shop.sell(stock.vape, 1, soldAt);
  const stolen = await shop.count(stock.gummies, 4, { reason: 'theft' });

  await expect(button(page, /Citrus Vape.*Adjustment reversed/)).toBeVisible();
  await checkScreen(page, 'home-alerts');
  await button(page, 'Mark as seen').click();
  await expect(button(page, /Adjustment reversed/)).toHaveCount(0);

  await button(page, /Mango Gummies.*Theft · Notice due by/).click();
  await button(page, 'Record notice').click();
  await page.getByLabel('Note', { exact: true }).fill('Case 17');
  await checkScreen(page, 'notice');
  await button(page, 'Save').click();
  await expect(shown(page, 'Notice given')).toBeVisible();
  expect((await shop.reread(stolen)).notice.outcome).toBe('given');
});
