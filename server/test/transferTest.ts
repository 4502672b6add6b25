import { test as apiTest } from './apiTest';
import { addTestStore } from './testStore';

/** Adds a second store, and a package of 10 to send there. */
export const test = apiTest.extend({
  north: async ({ store }, use) => use(await addTestStore(store, 'North')),
  item: async ({ store }, use) =>
    use(await store.addPackage({ name: 'Mints' })),
  send: ({ store, north, item }, use) =>
    use((line, fields = {}) =>
      store.manager.post('/transfers', {
        fromLocationId: store.locationId,
        toLocationId: north.locationId,
        lines: [{ packageId: item.id, ...line }],
        ...fields,
      }),
    ),
  receive: ({ north }, use) =>
    use(({ id, lines }, receivedQty) =>
      north.associate.post(`/transfers/${id}/receive`, {
        roomId: north.vault.id,
        lines: [{ packageId: lines[0].packageId, receivedQty }],
      }),
    ),
  cancel: ({ store }, use) =>
    use(({ id }) => store.manager.post(`/transfers/${id}/cancel`)),
  sentPackage: ({ store }, use) =>
    use(({ lines }) => store.admin.get(`/packages/${lines[0].packageId}`)),
});

export const discrepanciesAt = async store =>
  (await store.manager.get(`/discrepancies?locationId=${store.locationId}`))
    .items;
