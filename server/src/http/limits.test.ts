import { expect, vi } from 'vitest';

import { apiClient } from '../../../scripts/apiClient.js';
import { test } from '../../test/apiTest';
import { startTestServer } from '../../test/testServer';
import { createTestStore, PASSWORD } from '../../test/testStore';

const signIn = (server, person, password) =>
  apiClient(server.url).request('POST', '/sessions', {
    email: person.user.email,
    password,
  });

const times = (count, call) => Promise.all(Array.from({ length: count }, call));
const withStatus = (answers, status) =>
  answers.filter(answer => answer.status === status);

test('wrong passwords lock one account for a while, not the store', async ({
  server,
  store,
}) => {
  const guesses = await times(25, () => signIn(server, store.manager, 'guess'));
  expect(withStatus(guesses, 401)).toHaveLength(10);
  expect(withStatus(guesses, 429)).toHaveLength(15);

  const locked = await signIn(server, store.manager, PASSWORD);
  expect(locked.body.message).toBe(
    'Too many wrong passwords. Try again in 15 minutes',
  );
  expect(Number(locked.headers['retry-after'])).toBeGreaterThan(800);
  expect((await signIn(server, store.associate, PASSWORD)).status).toBe(200);
  expect((await store.manager.request('GET', '/me')).status).toBe(200);

  const later = vi.spyOn(Date, 'now').mockReturnValue(Date.now() + 901_000);
  const { status } = await signIn(server, store.manager, PASSWORD);
  later.mockRestore();
  expect(status).toBe(200);
});

test('right passwords are not throttled', async ({ server, store }) => {
  const answers = await times(15, () =>
    signIn(server, store.manager, PASSWORD),
  );
  expect(withStatus(answers, 200)).toHaveLength(15);
});

test('a device past its rate is refused, and no other', async () => {
  const server = await startTestServer({ requestsPerMinute: 20 });
  try {
    const { manager, associate } = await createTestStore(server);
    const answers = await times(25, () => associate.request('GET', '/me'));
    expect(withStatus(answers, 429)).toHaveLength(5);
    expect((await manager.request('GET', '/me')).status).toBe(200);
  } finally {
    await server.close();
  }
});

test('a body past its limit is refused by naming the limit', async ({
  server,
  store,
}) => {
  expect(await signIn(server, store.admin, 'x'.repeat(17_000))).toMatchObject({
    status: 413,
    body: { message: 'The request can be at most 16 KB' },
  });
  await expect(
    store.admin.post('/rooms', { name: 'x'.repeat(17_000_000) }),
  ).rejects.toThrow('at most 16 MB');
});

test('deep nesting is refused, but brackets in text are text', async ({
  store,
}) => {
  expect(
    await store.admin.request('POST', '/rooms', '['.repeat(1_000_000)),
  ).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining('deeper than 20 levels') },
  });
  const name = `\\"${'['.repeat(50)}`;
  expect(
    await store.admin.post('/rooms', { locationId: store.locationId, name }),
  ).toMatchObject({ name });
});

test('answers carry security headers that allow plain HTTP', async ({
  server,
}) => {
  const { headers } = await apiClient(server.url).request('GET', '/health');
  expect(headers['x-content-type-options']).toBe('nosniff');
  expect(headers['x-powered-by']).toBeUndefined();
  const policy = headers['content-security-policy'];
  expect(policy).toContain("default-src 'self'");
  expect(policy).not.toContain('upgrade-insecure-requests');
});
