import { randomUUID } from 'node:crypto';

import {
  changesSince,
  countingSince,
  StockIndex,
  Tally,
} from '@dispensary/domain';

/** A store's past few hours, in which each event takes a second unless told. */
export function storeDay(store, { hours = 6, stepMs = 1000 } = {}) {
  const { locationId, manager, associate } = store;
  let time = Date.now() - hours * 3_600_000;
  const tick = () => new Date((time += stepMs)).toISOString();

  const movement = (kind, { tag }, quantity, at = tick()) => ({
    id: randomUUID(),
    tag,
    kind,
    quantity,
    at,
  });
  const report = movements =>
    manager.post('/movements', { locationId, movements });
  const entry = ({ countedAt = tick(), ...fields }) => ({
    id: randomUUID(),
    countedAt,
    ...fields,
  });

  function onAudit({ id }) {
    const path = `/audits/${id}`;
    const send = (counts, by = associate) =>
      by.post(`${path}/counts`, { counts });
    const lines = async (by = manager) =>
      (await by.get(`${path}/lines?include=uncounted&limit=10000`)).items;

    /** The audit as a device would work it out. */
    async function tally() {
      const copy = await manager.get(`/sync?locationId=${locationId}&since=0`);
      const audit = copy.audits.find(audit => audit.id === id);
      const entries = copy.counts.filter(count => count.auditId === id);
      return new Tally({
        audit,
        stock: new StockIndex(copy.packages),
        entries,
        changes: changesSince(copy.stockChanges, countingSince(audit, entries)),
      });
    }

    return {
      id,
      path,
      send,
      lines,
      tally,
      line: pkg => manager.get(`${path}/lines/${pkg.id}`),
      count: ({ tag }, quantity, { by, ...fields } = {}) =>
        send([entry({ code: tag, quantity, ...fields })], by),
      scan: (code, { times = 1, by } = {}) =>
        send(
          Array.from({ length: times }, () => entry({ code })),
          by,
        ),
      /** Sends the entry that `draftOf(line, tally)` makes. */
      async decide(lineId, draftOf) {
        const current = await tally();
        return send([entry(draftOf(current.line(lineId), current))]);
      },
      submit: (body = {}, by = associate) => by.post(`${path}/submit`, body),
      /** Submits with "miscount" for every difference. */
      async submitExplained(body = {}) {
        const reasons = (await lines()).flatMap(({ packageId }) =>
          packageId ? { packageId, reason: 'miscount' } : [],
        );
        return associate.post(`${path}/submit`, { reasons, ...body });
      },
      /** The deltas of its discrepancies, by package id. */
      async deltas() {
        const { items } = await manager.get(
          `/discrepancies?locationId=${locationId}&limit=10000`,
        );
        return Object.fromEntries(
          items
            .filter(item => item.auditId === id)
            .map(item => [item.packageId, item.delta]),
        );
      },
    };
  }

  return {
    tick,
    entry,
    movement,
    report,
    onAudit,
    sell: (pkg, quantity) => report([movement('sale', pkg, quantity)]),
    move: (pkg, from, to) =>
      manager.post('/room-moves', {
        packageIds: [pkg.id],
        fromRoomId: from.id,
        toRoomId: to.id,
        at: tick(),
      }),
    /** Of the Vault, unless the fields say otherwise. */
    startAudit: async (fields = {}, by = associate) =>
      onAudit(
        await by.post('/audits', {
          locationId,
          roomId: store.vault.id,
          startedAt: fields.startedAt ?? tick(),
          ...fields,
        }),
      ),
  };
}
