import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';

import { stockFile } from '../scripts/apiClient.js';
import { test } from './support/demo';
import { checkScreen, expect } from './support/fixtures';
import { sees } from './support/review';

const FEATURES = 'app/src/features';

/** Read from the app's source, so that a new screen is checked without being listed here. */
const SCREENS = readdirSync(FEATURES).flatMap(feature =>
  Array.from(
    readFileSync(`${FEATURES}/${feature}/routes.ts`, 'utf8').matchAll(
      /(\w+): {\s+component: \w+,\s+path: '([^']*)'([^}]*)/g,
    ),
    ([, name, path, rest]) => ({
      name,
      path,
      isSignedOut: rest.includes('signedOut'),
    }),
  ),
);

async function findIds(api) {
  const first = async (path, wanted = _item => true) =>
    (await api.get(path)).items.find(wanted).id;
  const locationId = await first(
    '/locations',
    ({ name }) => name === 'Downtown',
  );
  const here = `?locationId=${locationId}`;
  const preview = await api.post(`/imports${here}`, stockFile(3));
  return {
    locationId,
    importId: (await api.post(`/imports/${preview.id}/apply`)).id,
    userId: await first('/users'),
    productId: await first('/products'),
    roomId: await first(`/rooms${here}`),
    packageId: await first(`/packages${here}`),
    transferId: await first(`/transfers${here}`),
    auditId: await first(`/audits${here}`, ({ status }) => status === 'open'),
    discrepancyId: await first(
      `/discrepancies${here}`,
      ({ status }) => status === 'pending',
    ),
  };
}

async function visitEach(page, ids, check, { isSignedOut = false } = {}) {
  const period = `?from=${new Date(Date.now() - 90 * 86_400_000).toLocaleDateString('sv')}&to=${new Date().toLocaleDateString('sv')}`;
  for (const { name, path } of SCREENS.filter(
    screen => screen.isSignedOut === isSignedOut,
  )) {
    await test.step(name, async () => {
      const filled = path.replace(
        /:(\w+)\??/,
        (_, key) => ids[key] ?? randomUUID(),
      );
      await page.goto(
        `/${filled}${path.startsWith('insights/') ? period : ''}`,
      );
      await expect(page.getByRole('heading').first()).toBeVisible();
      await expect
        .soft(
          page.getByRole('progressbar', { name: 'Loading' }),
          `${name} is still loading`,
        )
        .toHaveCount(0);
      await expect
        .soft(page.getByText('Something went wrong'), `${name} crashed`)
        .toHaveCount(0);
      await check?.(name);
    });
  }
}

test.describe.configure({ timeout: 900_000, mode: 'parallel' });

test('every screen is accessible', async ({ api, openDemo, newDevice }) => {
  const [page, visitor] = [await openDemo('admin'), await newDevice()];
  await visitEach(page, await findIds(api), name => checkScreen(page, name));
  await visitEach(visitor, {}, name => checkScreen(visitor, name), {
    isSignedOut: true,
  });
});

test('every screen copes with too little access, and a record that does not exist', async ({
  openDemo,
}) => {
  await visitEach(await openDemo('associate'), {}, undefined);
});

test('every screen opens when the server is out of reach, and says so', async ({
  api,
  openDemo,
}) => {
  const page = await openDemo('admin');
  await page.route('**/api/**', route => route.abort());
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  await visitEach(page, await findIds(api), () => sees(page, 'Offline.'));
});
