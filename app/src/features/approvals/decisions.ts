export const DECISIONS = {
  approve: {
    label: 'Approve',
    done: 'Approved',
    effect: 'Each difference is applied to the book. This cannot be undone.',
  },
  approveAndPush: {
    label: 'Approve and push',
    done: 'Approved and queued',
    effect:
      'Each difference is applied to the book and sent to the regulator. This cannot be undone.',
  },
  reject: {
    label: 'Reject',
    done: 'Rejected',
    effect: 'The book stays as it is, and the counter sees your comment.',
  },
  recount: {
    label: 'Request a recount',
    done: 'Recount requested',
    effect:
      'One audit of these packages is opened. Their discrepancies stay pending.',
  },
  push: {
    label: 'Push',
    done: 'Queued',
    effect: 'Each adjustment is sent to the regulator, once.',
  },
};

export type Decision = keyof typeof DECISIONS;
