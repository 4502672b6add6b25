import {
  type AuditLine,
  formatDelta,
  formatQuantity,
  type Package,
  type UnitOfMeasure,
} from '@dispensary/domain';

import type { IconName } from '@/components';
import type { Tone } from '@/theme';

export interface LineStatus {
  label: string;
  icon: IconName;
  tone: Tone;
}

const flagged = (label: string): LineStatus => ({
  label,
  icon: 'warning',
  tone: 'warning',
});
const COUNTED: LineStatus = { label: 'Counted', icon: 'done', tone: 'accent' };

/** Undefined for a line that nobody has touched. A blind status gives nothing away. */
export function statusOfLine(
  line: AuditLine,
  unit: UnitOfMeasure,
  blind: boolean,
): LineStatus | undefined {
  switch (line.state) {
    case 'matches':
      return blind
        ? COUNTED
        : { label: 'Matched', icon: 'done', tone: 'success' };
    case 'differs':
      if (line.missing) return flagged('Missing');
      return blind ? COUNTED : flagged(formatDelta(line.delta ?? 0, unit));
    case 'countByTag':
      return blind
        ? COUNTED
        : { label: 'By SKU', icon: 'pending', tone: 'accent' };
    case 'uncounted':
      return line.lastEntryAt
        ? { label: 'Needs count', icon: 'pending', tone: 'accent' }
        : undefined;
    case 'skipped':
      return { label: 'Skipped', icon: 'pending', tone: 'secondary' };
    case 'partial':
      return flagged('Partial');
    case 'conflict':
      return flagged('Conflict');
    case 'unconfirmed':
      return flagged('To confirm');
    case 'oversold':
      return flagged('Recount');
    case 'away':
      return flagged('In transit');
    case 'unmatched':
      return { label: 'Unmatched', icon: 'unknown', tone: 'danger' };
  }
}

export function identityOfLine(line: AuditLine, pkg: Package | undefined) {
  return {
    name:
      pkg?.productName ??
      (line.unmatched ? 'Unknown code' : 'No longer at this location'),
    code: line.packageId && pkg ? pkg.tag : line.scannedCode,
    unit: pkg?.unitOfMeasure ?? 'each',
  };
}

/** "Demo Manager counted 30 · You counted 20". Undefined when the user counted alone. */
export function whoCounted(
  line: AuditLine,
  unit: UnitOfMeasure,
  userId: string,
) {
  if (line.parts.every(part => part.counters.every(({ id }) => id === userId)))
    return undefined;
  return line.parts
    .map(({ counters, quantity }) => {
      const names = counters.map(({ id, name }) =>
        id === userId ? 'You' : name,
      );
      return `${names.join(' and ')} counted ${formatQuantity(quantity, unit)}`;
    })
    .join(' · ');
}
