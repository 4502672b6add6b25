import { api, countOf, type Discrepancy, groupBy } from '@dispensary/domain';

import { Banner } from '@/components';
import { useApiQuery, useLocation } from '@/data';

/** What an approver would have seen row by row, before they approve many at once. */
export function Cautions({ rows }: { rows: readonly Discrepancy[] }) {
  const { data } = useApiQuery(api.listLikelyCauses, {
    query: { locationId: useLocation().id },
  });
  const cautions = rows.flatMap(({ id, reason }) =>
    reason === 'theft' ? 'Theft' : (data?.titles[id] ?? []),
  );
  if (cautions.length === 0) return null;
  return (
    <Banner
      tone="warning"
      title={`${countOf(cautions.length, 'deserves', 'deserve')} a closer look`}
      message={Array.from(
        groupBy(cautions, String),
        ([title, { length }]) => `${title}: ${length}`,
      ).join('\n')}
    />
  );
}
