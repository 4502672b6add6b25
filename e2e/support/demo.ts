import { signIn } from '../../scripts/apiClient.js';
import { defaultConfig } from '../../server/src/config';
import { startDemo } from '../../server/src/demo';
import { button, signIn as signInOnScreen } from './fixtures';
import { tab } from './forms';
import { cameraTest } from './scanning';

/** Tests against the demo. `openDemo('manager')` is that account on Downtown's Home. */
export const test = cameraTest.extend({
  server: [
    async ({}, use) => {
      const demo = await startDemo({
        ...defaultConfig(),
        port: 0,
        logLevel: 'error',
      });
      await use(demo);
      await demo.close();
    },
    { scope: 'worker' },
  ],
  api: async ({ server }, use) =>
    use(await signIn(server.url, 'admin@demo.test')),
  openDemo: ({ newDevice, server }, use) =>
    use(async (account, options) => {
      const page = await newDevice(options);
      await signInOnScreen(page, `${account}@demo.test`, server.password);
      await button(page, /^Downtown/).click();
      await tab(page, 'Home').waitFor();
      await page.getByText('What to count today').waitFor();
      return page;
    }),
});
