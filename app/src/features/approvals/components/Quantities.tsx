import {
  addQuantity,
  api,
  type Discrepancy,
  formatQuantity,
  isInDoubt,
  type Package,
  regulatorName,
} from '@dispensary/domain';

import { Group } from '@/components';
import { useApiQuery, useRecords } from '@/data';

import { Figures } from './Figures';

/** What the counts say is on the shelf now; unknown while they are in doubt. */
function shelfQuantity(
  pkg: Package,
  shown: Discrepancy,
  pending: Discrepancy | undefined,
) {
  if (!pending)
    return shown.status === 'rejected' && shown.rule === 'person'
      ? undefined
      : pkg.quantity;
  const carried = addQuantity(pkg.quantity, pending.delta);
  return isInDoubt(pending) || carried < 0 ? undefined : carried;
}

export function Quantities({
  discrepancy,
  pkg,
}: {
  discrepancy: Discrepancy;
  pkg: Package;
}) {
  const pending = useRecords('discrepancies').find(
    ({ packageId, status }) => packageId === pkg.id && status === 'pending',
  );
  const regulator = useApiQuery(api.getRegulatorQuantity, {
    params: { id: pkg.id },
  });
  const reported = regulator.error ? undefined : regulator.data;
  const figure = (
    label: string,
    quantity: number | undefined,
    detail?: string,
  ) => ({
    label,
    detail,
    value:
      quantity === undefined
        ? '—'
        : formatQuantity(quantity, pkg.unitOfMeasure),
    tone:
      (quantity ?? pkg.quantity) === pkg.quantity
        ? undefined
        : ('warning' as const),
  });

  return (
    <Group caption="Quantities now" footer={regulator.error?.message}>
      <Figures
        variant="heading"
        figures={[
          figure(
            'Shelf',
            shelfQuantity(pkg, discrepancy, pending),
            'From the count',
          ),
          figure('Book', pkg.quantity),
          figure(
            'Regulator',
            reported?.quantity,
            regulator.isLoading
              ? 'Asking…'
              : reported && regulatorName(reported.standIn),
          ),
        ]}
      />
    </Group>
  );
}
