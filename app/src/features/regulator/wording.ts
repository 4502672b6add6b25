import {
  addQuantity,
  type Discrepancy,
  formatDelta,
  formatQuantity,
  type PushAttempt,
  type PushResolution,
  regulatorName,
  type UnitOfMeasure,
} from '@dispensary/domain';

/** An approved discrepancy's push status, for a row's badge. */
export function pushBadge({
  pushStatus,
  pushDelta,
  pushClosedAt,
  pushedToStandIn,
}: Discrepancy) {
  if (pushDelta === 0)
    return {
      label: pushClosedAt ? 'Closed, not sent' : 'Nothing to push',
      tone: 'secondary',
    } as const;
  const where = pushedToStandIn ? ' (stand-in)' : '';
  switch (pushStatus) {
    case 'none':
      return { label: 'To push', tone: 'warning' } as const;
    case 'queued':
      return { label: 'Queued', tone: 'accent' } as const;
    case 'pushed':
      return { label: `Pushed${where}`, tone: 'success' } as const;
    case 'failed':
      return { label: `Failed${where}`, tone: 'danger' } as const;
  }
}

/** A choice's name, what it does, and what to be sure of before making it. */
export function describeResolution(
  resolution: PushResolution,
  attempt: PushAttempt,
  unit: UnitOfMeasure,
) {
  const name = regulatorName(attempt.standIn);
  const sending = (change: number | null) => {
    const result = addQuantity(attempt.regulatorBefore ?? 0, change ?? 0);
    return `Sends ${formatDelta(change ?? 0, unit)}. ${name} ends at ${formatQuantity(result, unit)}.`;
  };
  switch (resolution) {
    case 'close':
      return {
        label: 'Close without sending',
        effect: `${name} stays as it is.`,
        caution:
          'The adjustment stays in the book and can no longer be pushed.',
      };
    case 'sendDifference':
      return {
        label: 'Send the difference',
        effect: sending(attempt.difference),
        caution:
          'A sale that the till has not reported there yet would be taken off twice.',
      };
    case 'sendAnyway':
      return {
        label: 'Send anyway',
        effect: sending(attempt.change),
        caution: 'It will still differ from the book.',
      };
    case 'markSent':
      return {
        label: 'It was applied',
        effect: 'Marks it as pushed and sends nothing.',
        caution:
          'Choose this if you found the reference in the package’s history.',
      };
    case 'sendAgain':
      return {
        label: 'It was not applied',
        effect: 'Compares the quantities, then sends it again.',
        caution:
          'Choose this only if the package’s history does not have the reference.',
      };
  }
}
