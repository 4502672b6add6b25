import {
  type AuditLine,
  type CountPart,
  formatQuantity,
  unique,
  type UnitOfMeasure,
} from '@dispensary/domain';

export const counterNames = (parts: CountPart[]) =>
  unique(parts.flatMap(part => part.counters.map(({ name }) => name))).join(
    ', ',
  );

type Figures = Pick<AuditLine, 'countedQty' | 'missing'> & {
  expectedQty: number | null;
};

/** "Counted 8, expected 10". */
export function describeFigures(
  { countedQty, expectedQty, missing }: Figures,
  unit: UnitOfMeasure,
) {
  const expected = formatQuantity(expectedQty ?? 0, unit);
  if (countedQty === null) return `Expected ${expected}`;
  return `${missing ? 'Missing' : `Counted ${formatQuantity(countedQty, unit)}`}, expected ${expected}`;
}

/** The one thing that a reader should know before trusting the line. */
export function lineBadge(
  line: Pick<AuditLine, 'outdated' | 'editedAfterFinish' | 'bySku'>,
) {
  if (line.outdated) return { label: 'Outdated', tone: 'warning' } as const;
  if (line.editedAfterFinish)
    return { label: 'Edited after finish', tone: 'warning' } as const;
  return line.bySku
    ? ({ label: 'By SKU', tone: 'secondary' } as const)
    : undefined;
}

export const deltaTone = (delta: number) => (delta < 0 ? 'danger' : 'warning');
