import { packageLabel } from '@dispensary/domain';

import { found } from '../db/records';
import { conflict } from '../http/errors';
import { describePackages } from '../ledger/describePackages';
import { postEntries } from '../ledger/postEntries';
import { getPackage } from '../ledger/readPackages';
import type { Work } from '../work';

export async function replaceProvisionalTag(
  work: Work,
  id: string,
  tag: string,
) {
  const { locationId } = await getPackage(work, id);
  await work.lock(locationId);
  const item = await getPackage(work, id);
  if (item.tag === tag) return item;
  if (!item.provisionalTag)
    throw conflict(
      'tag_is_real',
      `${packageLabel(item)} already has its real tag`,
    );

  await describePackages(work, locationId, [
    { id, tag, provisionalTag: false },
  ]);
  return found(
    await postEntries(work, locationId, [
      { packageId: id, kind: 'retag', note: `${item.tag} became ${tag}` },
    ]),
    'Package',
  );
}
