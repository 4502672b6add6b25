import AxeBuilder from '@axe-core/playwright';
import { expect, test as base } from '@playwright/test';

import { regulatorFixture } from '../../server/test/testRegulator';
import { startTestServer } from '../../server/test/testServer';
import { createTestStore, PASSWORD } from '../../server/test/testStore';

export { expect };

export const PHONE = { width: 390, height: 844 };
export const DESK = { width: 1280, height: 844 };

export const button = (page, name) => page.getByRole('button', { name });

export async function signIn(page, email, password = PASSWORD) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button(page, /^Sign in$/).click();
}

export const test = base.extend({
  server: [
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  store: async ({ server }, use) => use(await createTestStore(server)),
  regulator: regulatorFixture,

  /** Opens the app on a new device. A crash, or a call to any other host, fails the test. */
  newDevice: async ({ browser, server }, use) => {
    const contexts = [];
    const faults = [];
    await use(async (options = {}) => {
      const baseURL = options.baseURL ?? server.url;
      const context = await browser.newContext({
        viewport: PHONE,
        serviceWorkers: 'block',
        ...options,
        baseURL,
      });
      contexts.push(context);
      context.on('weberror', fault => faults.push(fault.error().stack));
      // React logs what a crash boundary catches.
      context.on('console', message => {
        if (/^\w*Error: /.test(message.text())) faults.push(message.text());
      });
      context.on('request', request => {
        if (
          request.url().startsWith('http') &&
          !request.url().startsWith(baseURL)
        )
          faults.push(`Called ${request.url()}`);
      });
      const page = await context.newPage();
      await page.goto('/');
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(faults).toEqual([]);
  },

  /** A new device with that person signed in, on Home. */
  openAs: async ({ newDevice }, use) =>
    use(async (person, { location = 'Main', ...options } = {}) => {
      const page = await newDevice(options);
      await signIn(page, person.user.email);
      await button(page, new RegExp(`^${location}`)).click();
      await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
      return page;
    }),
});

const MIN_TARGET = 44;

/** A switch is left out, since its whole row is the target. */
const smallTargets = page =>
  page
    .locator(
      '[role=button], [role=tab], [role=radio], [role=checkbox], input:not([role=switch]), select, textarea',
    )
    .filter({ visible: true })
    .evaluateAll(
      (targets, min) =>
        targets
          .filter(
            target =>
              !target.closest('[aria-hidden=true]') &&
              Math.min(target.offsetWidth, target.offsetHeight) < min,
          )
          .map(
            target =>
              `${target.offsetWidth} by ${target.offsetHeight}: ${target.ariaLabel ?? target.textContent}`,
          ),
      MIN_TARGET,
    );

/**
 * Checks the size of targets, and runs axe, on the screen as a light phone and a dark desk. With SCREENSHOTS
 * set to a folder, it also saves both widths in both themes there.
 */
export async function checkScreen(page, name) {
  const folder = process.env.SCREENSHOTS;
  const viewport = page.viewportSize();
  const looks = [
    { width: 'phone', colorScheme: 'light', axe: true },
    { width: 'phone', colorScheme: 'dark' },
    { width: 'desk', colorScheme: 'dark', axe: true },
    { width: 'desk', colorScheme: 'light' },
  ];
  await page.mouse.move(0, 0);
  for (const { width, colorScheme, axe } of looks.filter(
    look => folder || look.axe,
  )) {
    await page.setViewportSize(width === 'phone' ? PHONE : DESK);
    await page.emulateMedia({ colorScheme });
    // Fades are driven from JavaScript, so there is no event to wait for.
    await page.waitForTimeout(400);
    if (folder)
      await page.screenshot({
        path: `${folder}/${name}-${colorScheme}-${width}.png`,
      });
    if (!axe) continue;
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
      .analyze();
    const found = violations.flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
    );
    found.push(...(await smallTargets(page)));
    expect.soft(found, `${name}, ${colorScheme} ${width}`).toEqual([]);
  }
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme: 'light' });
}
