import assert from 'node:assert/strict';

import { groupBy } from '@dispensary/domain';

import { storeOf } from './actions';
import { recordsOnServer } from './TestDevice';

// Far below the hour by which the devices' clocks are wrong.
const CLOCK_TOLERANCE_MS = 60_000;

export async function checkDevice(world, device) {
  assert.equal(
    device.outbox.count('waiting') + device.outbox.count('delivered'),
    0,
    'An outbox did not drain',
  );
  assert.deepEqual(
    device.records(),
    await recordsOnServer(storeOf(world, device)),
  );
}

/** Every audit, count and move in the database, in the order of arrival at each location. */
async function readArrivals({ server, stores }) {
  const { rows } = await server.services.database.pool.query(
    `select id, created_by as user_id, started_at as at, location_id, null as version, 0 as position
       from audits where org_id = $1
     union all
     select c.id, counted_by, counted_at, location_id, c.version, position
       from count_entries c join audits a on a.id = audit_id
       where a.org_id = $1 and c.kind = 'unit'
     union all
     select m.id, m.by, m.at, m.location_id, m.version, 0
       from room_moves m join ledger_entries e on e.package_id = m.package_ids[1] and e.cause_id::text = m.id::text
       where m.org_id = $1
     order by version, position`,
    [stores[0].organization.id],
  );
  return rows;
}

const isParked = ({ device, id }) =>
  [...device.disk.values.outbox.values()].some(
    text => text.includes(id) && /is not in|moved since/.test(text),
  );

export async function checkServer(world) {
  const arrivals = await readArrivals(world);
  const arrivalsById = groupBy(arrivals, row => row.id);

  for (const made of world.attempts) {
    const [arrival, ...repeats] = arrivalsById.get(made.id) ?? [];
    assert.deepEqual(repeats, [], `A ${made.kind} was applied twice`);
    if (!arrival) {
      // T1: a move may be refused, but must then still be there for its user to see.
      const isExcused =
        made.outcome !== 'confirmed' ||
        (made.kind === 'move' && isParked(made));
      assert(isExcused, `A confirmed ${made.kind} was lost`);
      continue;
    }
    assert.notEqual(
      made.outcome,
      'failed',
      `A ${made.kind} arrived though reported as not saved`,
    );
    assert.equal(
      arrival.user_id,
      made.userId,
      `A ${made.kind} has the wrong name`,
    );
    assert(
      Math.abs(new Date(arrival.at) - made.at) < CLOCK_TOLERANCE_MS,
      `A ${made.kind} has the wrong time`,
    );
  }

  const places = new Map(world.attempts.map((made, place) => [made.id, place]));
  const latest = new Map();
  for (const { id, location_id } of arrivals.filter(
    row => row.version !== null,
  )) {
    const place = places.get(id);
    assert(place !== undefined, 'Something arrived that nobody did');
    // A stray copy of a refused move can arrive once the move has become possible.
    if (isParked(world.attempts[place])) continue;
    const { device, userId } = world.attempts[place];
    const queue = [world.devices.indexOf(device), userId, location_id].join();
    assert(
      place > (latest.get(queue) ?? -1),
      'A queue was replayed out of order',
    );
    latest.set(queue, place);
  }
}
