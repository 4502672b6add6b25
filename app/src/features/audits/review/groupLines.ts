import {
  type AuditLine,
  isOutstanding,
  isQuestioned,
  searchPackages,
  sortPackages,
  type Tally,
} from '@dispensary/domain';

/** Review's groups, each in the order of product names. A misplaced line is also in one of the others. */
export function groupLines(tally: Tally, search = '') {
  const named = tally.lines.map(line => {
    const pkg = tally.packageOf(line);
    return {
      line,
      productName: pkg?.productName ?? '',
      tag: pkg?.tag ?? line.scannedCode,
      sku: pkg?.sku,
    };
  });
  const lines = sortPackages(searchPackages(named, search)).map(
    ({ line }) => line,
  );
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
