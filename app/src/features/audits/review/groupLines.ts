import {
  type AuditLine,
  isOutstanding,
  isQuestioned,
  searchPackages,
  type Tally,
} from '@dispensary/domain';

function groupOf(line: AuditLine) {
  if (isOutstanding(line)) return 'outstanding';
  if (isQuestioned(line)) return 'questions';
  if (line.productId) return undefined;
  const { state } = line;
  if (state === 'matches') return line.changed ? 'changed' : 'matching';
  if (state === 'differs') return 'differences';
  return state === 'unmatched' || state === 'skipped' ? state : undefined;
}

export type LineGroups = Record<
  NonNullable<ReturnType<typeof groupOf>> | 'misplaced' | 'outdated',
  AuditLine[]
>;

function findLines(tally: Tally, search: string) {
  if (!search) return tally.lines;
  const others = tally.lines
    .filter(line => !line.packageId || !tally.packageOf(line))
    .map(line => ({
      line,
      productName: tally.packageOf(line)?.productName ?? '',
      tag: line.scannedCode,
    }));
  return [
    ...searchPackages(tally.stock.packages, search).flatMap(
      ({ id }) => tally.line(id) ?? [],
    ),
    ...searchPackages(others, search).map(({ line }) => line),
  ];
}

/** Review's groups, each in the order of product names. A misplaced or outdated line is also in one of the others. */
export function groupLines(tally: Tally, search = '') {
  const groups: LineGroups = {
    questions: [],
    differences: [],
    changed: [],
    outstanding: [],
    misplaced: [],
    outdated: [],
    unmatched: [],
    skipped: [],
    matching: [],
  };
  for (const line of findLines(tally, search)) {
    const group = groupOf(line);
    if (group) groups[group].push(line);
    if (line.foundInRoomId || line.state === 'away')
      groups.misplaced.push(line);
    if (line.outdated) groups.outdated.push(line);
  }
  return groups;
}
