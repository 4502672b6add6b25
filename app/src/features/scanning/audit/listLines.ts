import {
  type AuditLine,
  isCounted,
  isOutstanding,
  searchPackages,
  type Tally,
} from '@dispensary/domain';

export type LineFilter = 'all' | 'remaining' | 'counted' | 'flagged';

export interface LineView {
  filter: LineFilter;
  query: string;
  blind: boolean;
  limit: number;
}

function isFlagged(line: AuditLine, blind: boolean) {
  if (line.foundInRoomId) return true;
  if (line.state === 'differs' || line.state === 'countByTag') return !blind;
  return line.state !== 'matches' && line.state !== 'uncounted';
}

const FILTERS: Record<
  LineFilter,
  (line: AuditLine, blind: boolean) => boolean
> = {
  all: () => true,
  remaining: isOutstanding,
  counted: isCounted,
  flagged: isFlagged,
};

function latestFirst(
  { lastEntryAt: a }: AuditLine,
  { lastEntryAt: b }: AuditLine,
) {
  if (a === b) return 0;
  return (a ?? '') < (b ?? '') ? 1 : -1;
}

/** Drops older lines as it goes, so that a scan need not sort thousands. */
function latest(
  lines: AuditLine[],
  limit: number,
  isWanted: (line: AuditLine) => boolean,
) {
  let kept: AuditLine[] = [];
  let oldest = '';
  for (const line of lines) {
    if (!line.lastEntryAt || line.lastEntryAt <= oldest || !isWanted(line))
      continue;
    if (kept.push(line) < 2 * limit) continue;
    kept = kept.sort(latestFirst).slice(0, limit);
    oldest = kept.at(-1)?.lastEntryAt ?? '';
  }
  return kept.sort(latestFirst).slice(0, limit);
}

/** Lines that someone touched, latest first, then the rest by name. */
export function listLines(
  tally: Tally,
  { filter, query, blind, limit }: LineView,
) {
  const code = query.trim().toUpperCase();
  const found = searchPackages(tally.stock.packages, query);
  const foundIds = code
    ? new Set(found.flatMap(pkg => [pkg.id, pkg.productId]))
    : undefined;
  const passes = (line: AuditLine) => FILTERS[filter](line, blind);
  const isFound = (line: AuditLine) =>
    !foundIds ||
    foundIds.has(line.id) ||
    (line.unmatched && line.scannedCode.toUpperCase().includes(code));

  const lines = latest(
    tally.lines,
    limit,
    line => passes(line) && isFound(line),
  );
  for (const pkg of found) {
    if (lines.length >= limit) break;
    const line = tally.line(pkg.id);
    if (line && !line.lastEntryAt && passes(line)) lines.push(line);
  }
  return lines;
}
