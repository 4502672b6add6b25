import type { UnitOfMeasure } from '@dispensary/domain';

import { QuantityField } from '@/components';

export function CostField({ unit }: { unit: UnitOfMeasure }) {
  return (
    <QuantityField
      name="unitCost"
      label="Cost"
      suffix={unit === 'gram' ? 'dollars a gram' : 'dollars each'}
    />
  );
}
