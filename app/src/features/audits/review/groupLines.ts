import {
  type AuditLine,
  isOutstanding,
  isQuestioned,
  type Package,
  searchPackages,
  type Tally,
} from '@dispensary/domain';

/** Review's groups, each in the order of product names. A misplaced line is also in one of the others. */
export function groupLines(
  tally: Tally,
  sortedStock: readonly Package[],
  search = '',
) {
  const lines: AuditLine[] = [];
  for (const { id } of searchPackages(sortedStock, search)) {
    const line = tally.line(id);
    if (line) lines.push(line);
  }
  const others = tally.lines
    .filter(
      line =>
        !line.packageId || (line.state === 'away' && !tally.packageOf(line)),
    )
    .map(line => ({
      line,
      productName: tally.packageOf(line)?.productName ?? '',
      tag: line.scannedCode,
    }));
  for (const { line } of searchPackages(others, search)) lines.push(line);

  const inState = (state: AuditLine['state']) =>
    lines.filter(line => line.state === state && !line.productId);
  const matching = inState('matches');
  return {
    questions: lines.filter(isQuestioned),
    differences: inState('differs'),
    changed: matching.filter(line => line.changed),
    outstanding: lines.filter(isOutstanding),
    misplaced: lines.filter(
      line => line.foundInRoomId || line.state === 'away',
    ),
    unmatched: inState('unmatched'),
    skipped: inState('skipped'),
    matching: matching.filter(line => !line.changed),
  };
}
