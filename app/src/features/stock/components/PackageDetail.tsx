import {
  api,
  formatCost,
  formatQuantity,
  hasAccess,
  type Package,
} from '@dispensary/domain';

import { Group, Row } from '@/components';
import { useUser } from '@/data';
import { DownloadRow } from '@/features/reports/components/DownloadRow';
import { navigate } from '@/navigation';

import { useBookQuantity } from '../hooks/useBookQuantity';
import { CountNowRow } from './CountNowRow';
import { PackageHistory } from './PackageHistory';
import { PackageSummary } from './PackageSummary';

export function PackageDetail({ pkg }: { pkg: Package }) {
  const isManager = hasAccess(useUser(), 'manager');
  const isBlind = !useBookQuantity()(pkg);
  const facts = {
    SKU: pkg.sku,
    Barcodes: pkg.barcodes.join(', '),
    Category: pkg.category,
    Cost:
      pkg.unitCost !== null &&
      `${formatCost(pkg.unitCost)} ${pkg.unitOfMeasure === 'gram' ? 'a gram' : 'each'}`,
    Tare: pkg.tare !== null && formatQuantity(pkg.tare, 'gram'),
  };
  return (
    <>
      <PackageSummary pkg={pkg} />
      <Group>
        {Object.entries(facts).map(([label, value]) =>
          value ? <Row key={label} label={label} value={value} /> : null,
        )}
        <CountNowRow pkg={pkg} />
        {isManager && (
          <Row
            kind="action"
            label="Edit package"
            onPress={() => navigate('PackageForm', { packageId: pkg.id })}
          />
        )}
        {isManager && pkg.provisionalTag && (
          <Row
            kind="action"
            label="Enter the real tag"
            onPress={() => navigate('RealTag', { packageId: pkg.id })}
          />
        )}
        {isManager && !isBlind && (
          <DownloadRow
            label="Package history"
            endpoint={api.getPackageReport}
            args={format => ({ params: { id: pkg.id }, query: { format } })}
          />
        )}
      </Group>
      {!isBlind && <PackageHistory key={pkg.id} pkg={pkg} />}
    </>
  );
}
