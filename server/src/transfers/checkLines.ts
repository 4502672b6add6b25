import {
  type api,
  groupBy,
  indexById,
  type Package,
  packageLabel,
  type ParsedBodyOf,
  sendingProblem,
  sentQuantityProblem,
  type TransferLine,
} from '@dispensary/domain';

import { discrepancyRecords } from '../approvals/discrepancyRecords';
import { anyOf } from '../db/bulk';
import { discrepancies } from '../db/schema';
import { invalid, refuseProblems } from '../http/errors';
import { readPackagesById } from '../ledger/readPackages';
import { hasRegulator } from '../regulator/connection';
import type { Work } from '../work';

export type RequestedLines = ParsedBodyOf<typeof api.createTransfer>['lines'];

export interface CheckedLine {
  line: TransferLine;
  source: Package;
}

/** The tag that is physically on the package. */
const wornTag = (item: Package) =>
  (item.provisionalTag && item.sourceTags[0]) || item.tag;

/** Refuses what cannot be sent (T2), and gives each line with its package. */
export async function checkLines(
  work: Work,
  locationId: string,
  requested: RequestedLines,
): Promise<CheckedLine[]> {
  const ids = requested.map(line => line.packageId);
  const stock = indexById(await readPackagesById(work, locationId, ids));
  const checked = requested.map(
    ({ packageId, sentQty, newTag = null }, index) => {
      const source = stock.get(packageId);
      if (!source)
        throw invalid(
          `lines[${index}].packageId`,
          'is not a package at the sending location',
        );
      const { tag, productName, unitOfMeasure, roomId: fromRoomId } = source;
      const line = {
        packageId,
        tag,
        sentQty,
        receivedQty: null,
        sourcePackageId: packageId,
        sourceTag: wornTag(source),
        fromRoomId,
        newTag,
        productName,
        unitOfMeasure,
      };
      return { line, source };
    },
  );

  const discrepanciesOf = groupBy(
    await discrepancyRecords.where(work, anyOf(discrepancies.packageId, ids)),
    item => item.packageId,
  );
  const configured = await hasRegulator(work);
  refuseProblems(
    'cannot_send',
    'Nothing was sent',
    checked.map(({ source }) =>
      sendingProblem(source, discrepanciesOf.get(source.id) ?? [], configured),
    ),
  );

  checked.forEach(({ line, source }, index) => {
    const problem = sentQuantityProblem(source, line.sentQty);
    if (problem)
      throw invalid(
        `lines[${index}].sentQty`,
        `of ${packageLabel(source)} ${problem}`,
      );
    if (line.newTag && line.sentQty === source.quantity) {
      throw invalid(
        `lines[${index}].newTag`,
        `is not needed: all of ${packageLabel(source)} is sent under its own tag`,
      );
    }
  });
  return checked;
}
