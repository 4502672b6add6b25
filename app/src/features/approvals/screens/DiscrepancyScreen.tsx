import { api } from '@dispensary/domain';

import { Screen } from '@/components';
import { useApiQuery, useRecord } from '@/data';
import { QueryState } from '@/features/sync';
import type { RouteParams } from '@/navigation';

import { DiscrepancyDetail } from '../components/DiscrepancyDetail';
import { ReviewModal } from '../components/ReviewModal';
import { useDecider } from '../hooks/useDecider';

export function DiscrepancyScreen({
  discrepancyId,
}: RouteParams['Discrepancy']) {
  const onDevice = useRecord('discrepancies', discrepancyId);
  const fetched = useApiQuery(
    api.getDiscrepancy,
    { params: { id: discrepancyId } },
    { skip: !!onDevice },
  );
  const decider = useDecider();
  const closeReview = () => decider.setReview(undefined);
  return (
    <Screen title="Discrepancy">
      {onDevice ? (
        <DiscrepancyDetail discrepancy={onDevice} decider={decider} />
      ) : (
        <QueryState query={fetched}>
          {discrepancy => (
            <DiscrepancyDetail discrepancy={discrepancy} decider={decider} />
          )}
        </QueryState>
      )}
      {decider.review && (
        <ReviewModal
          {...decider.review}
          onCancel={closeReview}
          onDone={closeReview}
        />
      )}
    </Screen>
  );
}
