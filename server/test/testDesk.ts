import { randomUUID } from 'node:crypto';

export const hoursAgo = hours =>
  new Date(Date.now() - hours * 3_600_000).toISOString();

/** A small Metrc export. Each row is a tag, a number of units, and perhaps an item. */
export const stockFile = (...rows) =>
  [
    'Tag,Item,Location,Quantity,Unit Of Measure',
    ...rows.map(
      ([tag, quantity, item = 'Gummies']) =>
        `${tag},${item},Vault,${quantity},ea`,
    ),
  ].join('\n');

/** What a manager does with files and feeds, through the API. */
export function deskOf({ manager, locationId }) {
  const here = (query?) => new URLSearchParams({ locationId, ...query });
  const list = async (path, query?) =>
    (await manager.get(`${path}?${here(query)}`)).items;
  const upload = (file, query?) =>
    manager.post(`/imports?${here(query)}`, file);
  const apply = ({ id }, consent = {}) =>
    manager.post(`/imports/${id}/apply`, consent);
  return {
    here,
    upload,
    apply,
    load: async (file, consent?) => apply(await upload(file), consent),
    loadSales: (file, query?) =>
      manager.post(`/sales-files?${here(query)}`, file),
    report: (...movements) =>
      manager.post('/movements', {
        locationId,
        movements: movements.map(movement => ({
          id: randomUUID(),
          kind: 'sale',
          at: hoursAgo(0),
          ...movement,
        })),
      }),
    stock: async () =>
      (await list('/packages')).sort((a, b) => (a.tag < b.tag ? -1 : 1)),
    kept: () => list('/movements', { status: 'needsAttention' }),
    /** Audits one package, and gives its discrepancy. */
    async count(item, quantity) {
      const { id } = await manager.post('/audits', {
        locationId,
        roomId: item.roomId,
      });
      await manager.post(`/audits/${id}/counts`, {
        counts: [
          {
            id: randomUUID(),
            code: item.tag,
            quantity,
            countedAt: hoursAgo(0),
          },
        ],
      });
      await manager.post(`/audits/${id}/submit`, {
        reasons: [{ packageId: item.id, reason: 'damaged' }],
        uncounted: 'skip',
      });
      return (await list('/discrepancies')).find(
        ({ auditId }) => auditId === id,
      );
    },
    approve: ({ id }) => manager.post(`/discrepancies/${id}/approve`, {}),
  };
}
