import { sql } from 'drizzle-orm';

import type { Db } from '../db/connect';
import { packages } from '../db/schema';

/** L2: names each package that its entries do not account for. */
export async function verifyLedger(db: Db) {
  const { rows: faults } = await db.execute<{
    tag: string;
    problem: string;
  }>(sql`
    with entries as (
      select id, package_id, location_id, room_id, balance,
        sum(change) over history as total, lead(id) over history is null as is_latest
      from ledger_entries window history as (partition by package_id order by id)
    ), findings as (
      select coalesce(p.tag, e.package_id::text) as tag, e.id, case
        when p.id is null then 'has entries but no package'
        when e.id is null then 'has no entries'
        when e.balance <> e.total
          then format('has a balance of %s at entry %s, but the entries up to it sum to %s', e.balance, e.id, e.total)
        when p.quantity <> e.total then format('holds %s, but its entries sum to %s', p.quantity, e.total)
        when (p.location_id, p.room_id) is distinct from (e.location_id, e.room_id)
          then 'is not where its latest entry put it'
        end as problem
      from packages p
      full join (select * from entries where is_latest or balance <> total) e on e.package_id = p.id
    )
    select distinct on (tag) tag, problem from findings where problem is not null order by tag, id`);
  return { checked: await db.$count(packages), faults };
}
