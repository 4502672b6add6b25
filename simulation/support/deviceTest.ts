import { test as apiTest } from '../../server/test/apiTest';
import { TestDevice } from './TestDevice';

export const test = apiTest.extend({
  pkg: ({ store }, use) => store.addPackage({ name: 'Mint Gummies' }).then(use),

  newDevice: async ({ server }, use) => {
    const devices = [];
    await use(options => {
      devices.push(new TestDevice(server.url, options));
      return devices.at(-1);
    });
    await Promise.all(devices.map(device => device.client?.close()));
  },

  /** The associate's phone, signed in and holding `pkg`. */
  phone: async ({ newDevice, store, pkg: _pkg }, use) => {
    const phone = newDevice();
    await phone.signIn(store.associate, store.locationId);
    await use(phone);
  },
});

export const countsOnServer = async ({ admin }, auditId) =>
  (await admin.get(`/audits/${auditId}/counts?limit=10000`)).items;

export const idsOf = rows => rows.map(row => row.id).sort();

/** Fails each disk access that matches, until the intercept is replaced. */
export const failing = (name, kind) => access => {
  if (access.name === name && access.kind === kind)
    throw new Error('Disk error');
};
