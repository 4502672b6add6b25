import { useState } from 'react';
import { useFormikContext } from 'formik';

import {
  api,
  type ApprovalRules,
  countOf,
  editFor,
  formatCost,
  HOLD_LABELS,
  locationRulesSchema,
  ROLLING_DAYS,
} from '@dispensary/domain';

import { Banner } from '@/components';
import { useApiQuery } from '@/data';

const TITLE = `Over the last ${ROLLING_DAYS} days`;

/** What the rules in the surrounding form would have done. */
export function RulesPreview({
  saved,
  locationId,
}: {
  saved: ApprovalRules;
  locationId: string | null;
}) {
  const wanted = locationRulesSchema.safeParse(useFormikContext().values).data;
  const edit = wanted && editFor(saved, locationId, wanted);
  const { data, error } = useApiQuery(
    api.previewApprovalRules,
    { body: edit ?? {} },
    { skip: !edit },
  );
  // The last answer stays up while the next is on its way, so that typing moves nothing.
  const [shown, setShown] = useState(data);
  if (data && data !== shown) setShown(data);

  function message() {
    if (!edit) return 'Complete every rule to see what they would have done.';
    if (error) return error.message;
    if (!shown) return 'Working it out…';
    const { approved, approvedCost, held, holds, notices } = shown.proposed;
    if (approved + held === 0)
      return 'There were no discrepancies to try these rules on.';
    const worth = approvedCost > 0 ? `, worth ${formatCost(approvedCost)}` : '';
    return [
      `These rules would have approved ${approved} of ${approved + held}${worth} (saved rules: ${shown.current.approved}), and raised ${countOf(notices, 'alert')}.`,
      ...holds
        .slice(0, 2)
        .map(({ hold, count }) => `${HOLD_LABELS[hold]}: ${count}.`),
    ].join(' ');
  }

  return <Banner icon="history" title={TITLE} message={message()} />;
}
