import assert from 'node:assert/strict';
import { once } from 'node:events';
import { join } from 'node:path';
import { test } from 'node:test';

import { chromium } from '@playwright/test';
import express from 'express';

import { launchOptions } from '../playwright.config.ts';
import { root } from './run.js';

test('every story in the built Storybook renders', async context => {
  const server = express()
    .use(express.static(join(root, 'app/storybook-static')))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const browser = await chromium.launch(launchOptions);
  context.after(() => browser.close().then(() => server.close()));

  const page = await browser.newPage({
    baseURL: `http://127.0.0.1:${server.address().port}`,
  });
  const { entries } = await (await page.request.get('/index.json')).json();
  assert.notDeepEqual(entries, {});
  const failures = {};
  for (const id of Object.keys(entries)) {
    await page.goto(`/iframe.html?id=${id}`);
    const error = page.locator('#error-message:visible');
    await page.locator('#storybook-root > *').or(error).waitFor();
    if (await error.count()) failures[id] = await error.textContent();
  }
  assert.deepEqual(failures, {});
});
