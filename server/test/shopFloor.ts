import { randomUUID } from 'node:crypto';

/** A store's day, told through the API. Each step happens a minute after the last, unless it is given a time. */
export function shopFloor(store) {
  const { locationId, manager } = store;
  let time = Date.now() - 12 * 3_600_000;
  const tick = () => new Date((time += 60_000)).toISOString();

  const discrepancies = async (filter = {}) => {
    const query = new URLSearchParams({
      locationId,
      limit: '10000',
      ...filter,
    });
    const { items } = await manager.get(`/discrepancies?${query}`);
    return items.sort(
      (a, b) =>
        a.createdAt.localeCompare(b.createdAt) ||
        a.status.localeCompare(b.status),
    );
  };

  /** Counts [package, quantity] pairs in an audit of their own, and gives the function that submits it. */
  async function startCount(
    pairs,
    { by = store.associate, reason = 'miscount', at = tick(), scope } = {},
  ) {
    const packageIds = pairs.map(([pkg]) => pkg.id);
    const { id } = await by.post('/audits', {
      locationId,
      startedAt: at,
      ...(scope ?? { packageIds }),
    });
    await by.post(`/audits/${id}/counts`, {
      counts: pairs.map(([pkg, quantity]) => ({
        id: randomUUID(),
        code: pkg.tag,
        quantity,
        countedAt: at,
      })),
    });
    return async () => {
      await by.post(`/audits/${id}/submit`, {
        reasons: packageIds.map(packageId => ({ packageId, reason })),
        uncounted: 'skip',
      });
      const made = new Map(
        (await discrepancies({ auditId: id })).map(item => [
          item.packageId,
          item,
        ]),
      );
      return packageIds.map(packageId => made.get(packageId));
    };
  }

  const countAll = async (pairs, options?) =>
    (await startCount(pairs, options))();

  const report = (...movements) =>
    manager.post('/movements', {
      locationId,
      movements: movements.map(([kind, { tag }, quantity, at = tick()]) => ({
        id: randomUUID(),
        tag,
        kind,
        quantity,
        at,
      })),
    });

  return {
    tick,
    discrepancies,
    startCount,
    countAll,
    report,
    /** Gives the discrepancy that the count made, if any. */
    count: async (pkg, quantity, options?) =>
      (await countAll([[pkg, quantity]], options))[0],
    sell: (pkg, quantity, at?) => report(['sale', pkg, quantity, at]),
    reread: ({ id }) => manager.get(`/discrepancies/${id}`),
    approve: ({ id }, body = {}, by = manager) =>
      by.post(`/discrepancies/${id}/approve`, body),
    reject: ({ id }, body = { comment: 'Count it again' }) =>
      manager.post(`/discrepancies/${id}/reject`, body),
    choose: ({ id }, { countId }) =>
      manager.post(`/discrepancies/${id}/choose`, { countId }),
    setRules: edit => store.admin.patch('/approval-rules', edit),
  };
}
