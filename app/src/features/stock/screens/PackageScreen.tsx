import { api } from '@dispensary/domain';

import { Screen } from '@/components';
import { useApiQuery, useRecord } from '@/data';
import { QueryState } from '@/features/sync';
import type { RouteParams } from '@/navigation';

import { PackageDetail } from '../components/PackageDetail';

export function PackageScreen({ packageId }: RouteParams['Package']) {
  const onDevice = useRecord('packages', packageId);
  // A package that went to another location is no longer on this device.
  const elsewhere = useApiQuery(
    api.getPackage,
    { params: { id: packageId } },
    { skip: Boolean(onDevice) },
  );
  return (
    <Screen title="Package" compact>
      {onDevice ? (
        <PackageDetail pkg={onDevice} />
      ) : (
        <QueryState query={elsewhere}>
          {pkg => <PackageDetail pkg={pkg} />}
        </QueryState>
      )}
    </Screen>
  );
}
