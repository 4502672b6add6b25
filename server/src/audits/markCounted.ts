import { afterCount, type CountedLine, type Tally } from '@dispensary/domain';

import { updateMany } from '../db/bulk';
import { packages } from '../db/schema';
import type { Work } from '../work';

/** C3, C10: notes on each counted package when that was, and its tare. */
export async function markCounted(
  work: Work,
  tally: Tally,
  counted: CountedLine[],
) {
  const { locationId } = tally.audit;
  const version = await work.lock(locationId);
  const marked = counted.flatMap(line => {
    const pkg = tally.packageOf(line);
    return pkg ? { ...pkg, ...afterCount(pkg, line), version } : [];
  });
  await updateMany(
    work.tx,
    packages,
    marked.map(({ id, lastCountedAt, tare }) => ({
      id,
      lastCountedAt,
      tare,
      version,
    })),
  );
  work.publish(locationId, { packages: marked });
}
