import { and, arrayOverlaps, eq, or, sql } from 'drizzle-orm';

import {
  type Audit,
  cleanCode,
  countProblem,
  indexBy,
  indexById,
  looksLikeTag,
  needsMatching,
  type NewCount,
  parseRetailId,
  resolveCount,
  scopeFilter,
  spellingsOfProductCode,
  StockIndex,
  unique,
} from '@dispensary/domain';

import { roomRecords } from '../catalog/rooms';
import { anyOf } from '../db/bulk';
import { packages, products, rooms } from '../db/schema';
import { invalid } from '../http/errors';
import {
  everHeldAt,
  readPackages,
  readPackagesById,
  readPackagesByTag,
} from '../ledger/readPackages';
import type { Work } from '../work';

/** Every package that one of the codes could mean. Tags come first, as they are indexed. */
async function readCandidates(work: Work, locationId: string, codes: string[]) {
  const isHere = eq(packages.locationId, locationId);
  const tags = codes.filter(looksLikeTag).map(code => code.toUpperCase());
  const byTag = indexBy(
    await readPackagesByTag(work, locationId, tags),
    pkg => pkg.tag,
  );
  const others = codes.filter(code => !byTag.has(code.toUpperCase()));
  if (others.length === 0) return [...byTag.values()];

  const spellings = others.flatMap(spellingsOfProductCode);
  const sourceTags = others.map(
    code => parseRetailId(code)?.tag ?? code.toUpperCase(),
  );
  const answersToCode = or(
    anyOf(packages.tag, sourceTags),
    arrayOverlaps(packages.sourceTags, sourceTags),
    sql`exists (select from unnest(${products.barcodes} || ${products.sku}) as code
      where upper(code) = any(${sql.param(spellings)}::text[]))`,
  );
  for (const pkg of await readPackages(work, and(isHere, answersToCode)))
    byTag.set(pkg.tag, pkg);
  return [...byTag.values()];
}

/** A count made offline may name a package that has since been sent away. */
async function readNamed(
  work: Work,
  locationId: string,
  counts: NewCount[],
  field: 'packageId' | 'productId',
) {
  const ids = unique(counts.flatMap(count => count[field] ?? []));
  const column = field === 'packageId' ? packages.id : packages.productId;
  const here =
    field === 'packageId' ? await readPackagesById(work, locationId, ids) : [];
  return here.length === ids.length
    ? here
    : readPackages(work, everHeldAt(locationId, anyOf(column, ids)));
}

async function checkRooms(work: Work, audit: Audit, counts: NewCount[]) {
  if (counts.every(({ roomId }) => !roomId || roomId === audit.roomId)) return;
  const known = indexById(
    await roomRecords.where(work, eq(rooms.locationId, audit.locationId)),
  );
  const stranger = counts.findIndex(
    ({ roomId }) => roomId && !known.has(roomId),
  );
  if (stranger >= 0)
    throw invalid(
      `counts[${stranger}].roomId`,
      'is not a room at this location',
    );
}

/** Finds each count's line, and refuses them all if one cannot be used. */
export async function resolveCounts(
  work: Work,
  audit: Audit,
  counts: NewCount[],
) {
  const { locationId } = audit;
  await checkRooms(work, audit, counts);
  const codes = unique(
    counts.filter(needsMatching).map(({ code }) => cleanCode(code)),
  );
  const stock = new StockIndex(
    await readCandidates(work, locationId, codes.filter(Boolean)),
  );
  const namedPackages = indexById(
    await readNamed(work, locationId, counts, 'packageId'),
  );
  const namedProducts = indexBy(
    await readNamed(work, locationId, counts, 'productId'),
    pkg => pkg.productId,
  );
  const covers = scopeFilter(audit);

  function packageOf({ packageId, productId }: NewCount) {
    if (packageId) return stock.get(packageId) ?? namedPackages.get(packageId);
    return productId
      ? (stock.ofProduct(productId)[0] ?? namedProducts.get(productId))
      : undefined;
  }

  return counts.map((count, index) => {
    const resolved = resolveCount(count, stock, covers);
    const problem = countProblem(resolved, packageOf(resolved));
    if (problem)
      throw invalid(`counts[${index}].${problem.field}`, problem.message);
    return resolved;
  });
}
