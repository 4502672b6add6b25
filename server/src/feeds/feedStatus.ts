import { and, eq, max } from 'drizzle-orm';

import type { FeedStatus } from '@dispensary/domain';

import { imports, movements } from '../db/schema';
import type { Work } from '../work';
import { needingAttention } from './keptMovements';

export async function getFeedStatus(
  work: Work,
  locationId: string,
): Promise<FeedStatus> {
  work.requireLocation(locationId);
  const [imported] = await work.tx
    .select({ at: max(imports.exportedAt) })
    .from(imports)
    // An import whose differences were left aside did not bring the book up to date.
    .where(
      and(
        eq(imports.locationId, locationId),
        eq(imports.acceptedChanges, true),
      ),
    );
  const [moved] = await work.tx
    .select({ at: max(movements.at) })
    .from(movements)
    .where(eq(movements.locationId, locationId));
  return {
    importedAsOf: imported?.at ?? null,
    lastMovementAt: moved?.at ?? null,
    needsAttention: await work.tx.$count(
      movements,
      needingAttention(locationId),
    ),
  };
}
