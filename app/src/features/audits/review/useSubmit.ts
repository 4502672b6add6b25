import { useState } from 'react';

import { api, type BodyOf } from '@dispensary/domain';

import { confirm, showActionSheet } from '@/components';
import { type ApiFailure, useApiMutation, useOutbox } from '@/data';

import { showClosedAudit } from '../openAudit';
import type { LineProps } from './reviewActions';

/** Submits once the device's entries have arrived, and asks for any choice that the server says is owed. */
export function useSubmit(review: LineProps['review']) {
  const auditId = review.tally.audit.id;
  const outbox = useOutbox();
  const { run } = useApiMutation(api.submitAudit, { bulk: true });
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<ApiFailure>();

  async function submit(body: BodyOf<typeof api.submitAudit> = {}) {
    setError(undefined);
    setIsRunning(true);
    const refusal =
      (await outbox.drained(auditId)).error ??
      (await run({ params: { id: auditId }, body })).error;
    setIsRunning(false);

    if (!refusal) showClosedAudit(auditId);
    else if (refusal.code === 'choice_owed') {
      showActionSheet({
        title: 'Some packages are not counted',
        message: 'Skipped packages stay due, and the audit shows as partial.',
        actions: [
          {
            label: 'Skip them and submit',
            onPress: () => submit({ ...body, uncounted: 'skip' }),
          },
          { label: 'Keep counting', onPress: () => review.count() },
        ],
      });
    } else if (refusal.code === 'still_counting') {
      const agreed = await confirm({
        title: 'Submit now?',
        message: `${refusal.message} Counts that arrive later go into a follow-up audit.`,
        confirmLabel: 'Submit anyway',
      });
      if (agreed) await submit({ ...body, despiteUnfinished: true });
    } else setError(refusal);
  }

  return { submit: () => submit(), isRunning, error };
}
