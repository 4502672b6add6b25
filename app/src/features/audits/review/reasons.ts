import { REASON_LABELS, reasonSchema } from '@dispensary/domain';

export const REASON_OPTIONS = reasonSchema.options.map(value => ({
  value,
  label: REASON_LABELS[value],
}));
