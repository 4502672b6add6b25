import { type Transfer, TRANSFER_STATUS_LABELS } from '@dispensary/domain';

const TONES = {
  draft: 'secondary',
  inTransit: 'warning',
  received: 'success',
  cancelled: 'secondary',
} as const;

export const transferBadge = ({ status }: Transfer) => ({
  label: TRANSFER_STATUS_LABELS[status],
  tone: TONES[status],
});

/** As seen from one end: "To North" or "From Main". */
export const transferTitle = (transfer: Transfer, locationId: string) =>
  transfer.fromLocationId === locationId
    ? `To ${transfer.toLocationName}`
    : `From ${transfer.fromLocationName}`;

/** T4. */
export const MANIFEST_NOTE =
  'Metrc does not let an app register, accept or void a transfer. Do that on its website; this app only records the manifest number.';
