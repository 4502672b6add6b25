import { useSyncExternalStore } from 'react';

import { hasAccess } from '@dispensary/domain';

import { Group } from '@/components';
import { useTable, useUser } from '@/data';
import { StockSources } from '@/features/catalog/components/StockSources';
import { navigate } from '@/navigation';

export function NoStockYet() {
  const user = useUser();
  const packages = useTable('packages');
  const isEmpty = useSyncExternalStore(
    packages.subscribe,
    () => packages.size === 0,
  );
  if (!isEmpty || !hasAccess(user, 'manager')) return null;
  return (
    <Group caption="No stock here yet">
      <StockSources onChoose={navigate} />
    </Group>
  );
}
