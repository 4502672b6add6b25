import { formatQuantity, type Package } from '@dispensary/domain';

import { useCopyState, useLocation, useRecords } from '@/data';
import { navigate } from '@/navigation';

import { RecordList } from '../components/RecordList';

const toRow = (item: Package) => ({
  label: item.productName,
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
      items={useRecords('packages')}
      toRow={toRow}
      add={{ label: 'Add package', onPress: () => navigate('PackageForm') }}
      emptyMessage="Add one here, or import a whole store from Home."
    />
  );
}
