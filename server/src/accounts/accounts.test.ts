import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { expect } from 'vitest';

import { apiClient } from '../../../scripts/apiClient.js';
import { test } from '../../test/apiTest';
import { PASSWORD } from '../../test/testStore';
import { sessions, users } from '../db/schema';

const YESTERDAY = new Date(Date.now() - 86_400_000).toISOString();
const isSignedIn = async client =>
  (await client.request('GET', '/me')).status === 200;
const invite = ({ admin }) =>
  admin.post('/users', {
    displayName: 'Invited',
    email: `${randomUUID()}@store.test`,
    role: 'associate',
  });

test('sign-in takes an email in any case, and refuses a wrong one as it does a wrong password', async ({
  server,
  store,
}) => {
  const { email, id } = store.manager.user;
  const signIn = body =>
    apiClient(server.url).request('POST', '/sessions', body);
  const { body } = await signIn({
    email: ` ${email.toUpperCase()}`,
    password: PASSWORD,
  });
  expect(body.user).toMatchObject({
    id,
    role: 'manager',
    canApproveDiscrepancies: true,
    locationIds: [store.locationId],
  });
  expect(JSON.stringify(body)).not.toMatch(/hash/i);

  for (const wrong of [
    { email, password: 'not-the-password' },
    { email: `x${email}`, password: PASSWORD },
  ])
    expect(await signIn(wrong)).toMatchObject({
      status: 401,
      body: { message: 'Wrong email or password' },
    });
});

test('passwords, tokens and codes are stored only as hashes', async ({
  server,
  store,
}) => {
  const { db } = server.services.database;
  const { invitation } = await invite(store);
  const stored = JSON.stringify([
    await db.select().from(users),
    await db.select().from(sessions),
  ]);
  expect(stored).toContain('$argon2id$');
  for (const secret of [PASSWORD, store.admin.token, invitation.code])
    expect(stored).not.toContain(secret);
});

test.for([
  ['signing out', ({ associate }) => associate.delete('/sessions/current')],
  [
    'deactivation',
    ({ admin }, id) => admin.patch(`/users/${id}`, { active: false }),
  ],
  ['a password reset', ({ admin }, id) => admin.post(`/users/${id}/reset`)],
  [
    'expiry',
    (_store, id, db) =>
      db
        .update(sessions)
        .set({ expiresAt: YESTERDAY })
        .where(eq(sessions.userId, id)),
  ],
])('a token ends with %s', async ([, end], { server, store }) => {
  await end(store, store.associate.user.id, server.services.database.db);
  expect([
    await isSignedIn(store.associate),
    await isSignedIn(store.manager),
  ]).toEqual([false, true]);
});

test('a new password needs the old one, and signs the other devices out', async ({
  server,
  store: { associate },
}) => {
  const { token } = await apiClient(server.url).post('/sessions', {
    email: associate.user.email,
    password: PASSWORD,
  });
  const change = currentPassword =>
    associate.put('/me/password', {
      currentPassword,
      password: 'another-password',
    });
  await expect(change('a-wrong-guess')).rejects.toMatchObject({
    field: 'currentPassword',
  });
  await change(PASSWORD);
  expect([
    await isSignedIn(associate),
    await isSignedIn(apiClient(server.url, token)),
  ]).toEqual([true, false]);
});

test('an invitation works once, and not after it has expired', async ({
  server,
  store,
}) => {
  const redeem = async ({ invitation: { code } }) =>
    (
      await apiClient(server.url).request('POST', '/sessions/code', {
        code: code.toLowerCase(),
        password: PASSWORD,
      })
    ).status;
  const [fresh, stale] = [await invite(store), await invite(store)];
  await server.services.database.db
    .update(users)
    .set({ codeExpiresAt: YESTERDAY })
    .where(eq(users.id, stale.id));
  expect((await Promise.all([redeem(fresh), redeem(fresh)])).sort()).toEqual([
    200, 400,
  ]);
  expect(await redeem(stale)).toBe(400);
});

test('a change of access applies to the next call, and is on record', async ({
  store: { admin, manager, locationId },
}) => {
  await admin.patch(`/users/${manager.user.id}`, { locationIds: [] });
  await expect(
    manager.get(`/packages?locationId=${locationId}`),
  ).rejects.toMatchObject({ status: 403 });
  const { items } = await admin.get(
    `/access-changes?userId=${manager.user.id}`,
  );
  expect(JSON.stringify(items)).toContain('Main');
});

test('two admins cannot remove one another', async ({
  store: { admin, addUser },
}) => {
  const other = await addUser({ role: 'admin' });
  const remove = (by, { user }) =>
    by.request('PATCH', `/users/${user.id}`, { active: false });
  const answers = await Promise.all([
    remove(admin, other),
    remove(other, admin),
  ]);
  expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
});
