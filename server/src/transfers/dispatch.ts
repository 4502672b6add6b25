import { randomBytes, randomUUID } from 'node:crypto';

import { indexBy, indexById, type Transfer, unique } from '@dispensary/domain';

import { anyOf } from '../db/bulk';
import { packages } from '../db/schema';
import { invalid } from '../http/errors';
import {
  type NewPackage,
  openPackages,
  postEntries,
  type Posting,
} from '../ledger/postEntries';
import { readPackages } from '../ledger/readPackages';
import type { Work } from '../work';
import type { CheckedLine } from './checkLines';

const provisionalTag = () =>
  `UNTAGGED${randomBytes(8).toString('hex').toUpperCase()}`;

/**
 * A fresh tag must be unused, unless it is on an emptied split of the same
 * package, as after a cancelled transfer. Answers with those splits, by tag.
 */
async function checkNewTags(work: Work, checked: CheckedLine[]) {
  const tags = checked.map(({ line }) => line.newTag);
  const holders = indexBy(
    await readPackages(
      work,
      anyOf(
        packages.tag,
        tags.filter(tag => tag !== null),
      ),
    ),
    item => item.tag,
  );
  checked.forEach(({ line: { newTag }, source }, index) => {
    if (!newTag) return;
    const holder = holders.get(newTag);
    const isFree =
      !holder ||
      (holder.parentId === source.id &&
        holder.locationId === source.locationId &&
        holder.status === 'depleted');
    if (!isFree || tags.indexOf(newTag) < index) {
      throw invalid(
        `lines[${index}].newTag`,
        `${newTag} is already used by another package`,
      );
    }
  });
  return holders;
}

const readRegulatorUnits = async ({ tx }: Work, checked: CheckedLine[]) =>
  indexById(
    await tx
      .select({ id: packages.id, regulatorUnit: packages.regulatorUnit })
      .from(packages)
      .where(
        anyOf(
          packages.id,
          checked.map(({ source }) => source.id),
        ),
      ),
  );

/** T2: takes the stock off the shelf, splitting each package of which only part goes. */
export async function dispatch(
  work: Work,
  transfer: Transfer,
  checked: CheckedLine[],
): Promise<Transfer> {
  const emptiedSplits = await checkNewTags(work, checked);
  const regulatorUnits = await readRegulatorUnits(work, checked);
  const cause = {
    causeId: transfer.id,
    note: `Sent to ${transfer.toLocationName}`,
  };
  const split = { ...cause, kind: 'split' } as const;
  const postings: Posting[] = [];
  const newSplits: NewPackage[] = [];

  const lines = checked.map(({ line, source }) => {
    const { sentQty, newTag } = line;
    if (sentQty === source.quantity) {
      postings.push({
        ...cause,
        kind: 'transfer',
        packageId: source.id,
        roomId: null,
      });
      return line;
    }
    postings.push({ ...split, packageId: source.id, change: -sentQty });

    const tag = newTag ?? provisionalTag();
    const reusedId = emptiedSplits.get(tag)?.id;
    const packageId = reusedId ?? randomUUID();
    if (reusedId) {
      postings.push({ ...split, packageId, change: sentQty, roomId: null });
    } else {
      newSplits.push({
        id: packageId,
        tag,
        provisionalTag: !newTag,
        quantity: sentQty,
        roomId: null,
        productId: source.productId,
        parentId: source.id,
        sourceTags: unique([line.sourceTag, ...source.sourceTags]),
        unitCost: source.unitCost,
        regulatorUnit: regulatorUnits.get(source.id)?.regulatorUnit,
      });
    }
    return { ...line, packageId, tag };
  });

  await postEntries(work, transfer.fromLocationId, postings);
  await openPackages(work, transfer.fromLocationId, newSplits, split);
  return { ...transfer, lines, status: 'inTransit', sentAt: work.now };
}
