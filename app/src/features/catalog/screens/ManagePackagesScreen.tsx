import { formatQuantity, type Package } from '@dispensary/domain';

import { useCopyState, useLocation } from '@/data';
import { useSortedStock } from '@/features/stock/hooks/useSortedStock';
import { navigate } from '@/navigation';

import { RecordList } from '../components/RecordList';

const nameOf = (item: Package) => item.productName;

const toRow = (item: Package) => ({
  code: item.tag,
  value: formatQuantity(item.quantity, item.unitOfMeasure),
  onPress: () => navigate('PackageForm', { packageId: item.id }),
});

export function ManagePackagesScreen() {
  return (
    <RecordList
      title="Packages"
      subtitle={useLocation().name}
      icon="package"
      query={useCopyState()}
      items={useSortedStock()}
      nameOf={nameOf}
      toRow={toRow}
      add={{ label: 'Add package', onPress: () => navigate('PackageForm') }}
      emptyMessage="Add one here, or import a whole store from Home."
    />
  );
}
