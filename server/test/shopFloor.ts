import { storeDay } from './storeDay';

/** A store's day, told in whole counts and decisions. Each step happens a minute after the last, unless it is given a time. */
export function shopFloor(store) {
  const { locationId, manager } = store;
  const day = storeDay(store, { hours: 12, stepMs: 60_000 });
  const { tick } = day;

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
    {
      by = store.associate,
      reason = 'miscount',
      note,
      at = tick(),
      scope,
    } = {},
  ) {
    const packageIds = pairs.map(([pkg]) => pkg.id);
    const audit = await day.startAudit(
      { roomId: null, startedAt: at, ...(scope ?? { packageIds }) },
      by,
    );
    await audit.send(
      pairs.map(([pkg, quantity]) =>
        day.entry({ code: pkg.tag, quantity, countedAt: at }),
      ),
      by,
    );
    return async () => {
      await audit.submit(
        {
          reasons: packageIds.map(packageId => ({ packageId, reason, note })),
          uncounted: 'skip',
        },
        by,
      );
      const made = new Map(
        (await discrepancies({ auditId: audit.id })).map(item => [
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
    day.report(movements.map(movement => day.movement(...movement)));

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
