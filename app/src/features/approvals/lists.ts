import {
  type Discrepancy,
  groupBy,
  hasConflict,
  isPushOwed,
  REASON_LABELS,
  reasonSchema,
  sortPackages,
} from '@dispensary/domain';

import type { Decision } from './decisions';

type Test = (discrepancy: Discrepancy) => boolean;

export const LIST_NAMES = ['pending', 'toPush', 'failed', 'history'] as const;
export type ListName = (typeof LIST_NAMES)[number];

interface List {
  label: string;
  holds: Test;
  /** What can be done to many rows at once. */
  decisions: Decision[];
  empty: { title: string; message: string };
}

export const LISTS: Record<ListName, List> = {
  pending: {
    label: 'Pending',
    holds: ({ status }) => status === 'pending',
    decisions: ['approve', 'approveAndPush', 'reject', 'recount'],
    empty: {
      title: 'Nothing to approve',
      message: 'Differences from audits and transfers wait here.',
    },
  },
  toPush: {
    label: 'To push',
    holds: row => isPushOwed(row) && row.pushStatus !== 'failed',
    decisions: ['push'],
    empty: {
      title: 'Nothing to push',
      message: 'Approved adjustments wait here until the regulator has them.',
    },
  },
  failed: {
    label: 'Failed',
    holds: row => isPushOwed(row) && row.pushStatus === 'failed',
    decisions: ['push'],
    empty: {
      title: 'No failed pushes',
      message: 'A push that fails or is stopped shows here with its cause.',
    },
  },
  history: {
    label: 'History',
    holds: ({ status }) => status !== 'pending',
    decisions: [],
    empty: {
      title: 'No decisions yet',
      message: 'Every approval and rejection stays on record here.',
    },
  },
};

export const FILTERS: { value: string; label: string; holds: Test }[] = [
  { value: 'all', label: 'All', holds: () => true },
  { value: 'losses', label: 'Losses', holds: ({ delta }) => delta < 0 },
  { value: 'gains', label: 'Gains', holds: ({ delta }) => delta > 0 },
  { value: 'conflicts', label: 'Counts disagree', holds: hasConflict },
  {
    value: 'rejected',
    label: 'Rejected',
    holds: ({ status }) => status === 'rejected',
  },
  ...reasonSchema.options.map(reason => ({
    value: reason,
    label: REASON_LABELS[reason],
    holds: (row: Discrepancy) => row.reason === reason,
  })),
];

/** The highest rank comes first. */
export const SORTS = [
  { label: 'Newest first', rank: row => Date.parse(row.createdAt) },
  { label: 'Largest first', rank: row => Math.abs(row.delta) },
  {
    label: 'Costliest first',
    rank: row => Math.abs(row.delta * (row.unitCost ?? 0)),
  },
] as const satisfies readonly Sort[];

export interface Sort {
  label: string;
  rank: (discrepancy: Discrepancy) => number;
}

/** By audit or transfer. A group stands where its first row would. */
export function arrange(rows: readonly Discrepancy[], { rank }: Sort) {
  const sorted = sortPackages(rows)
    .map(row => ({ row, rank: rank(row) }))
    .sort((a, b) => b.rank - a.rank)
    .map(({ row }) => row);
  return Array.from(
    groupBy(sorted, row => row.auditId ?? row.transferId ?? row.id),
    ([key, data]) => ({ key, data }),
  );
}
