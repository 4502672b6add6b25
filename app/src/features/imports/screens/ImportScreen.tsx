import { api, countOf } from '@dispensary/domain';

import { Group, Row } from '@/components';
import { useApiMutation, useApiQuery, useLocation } from '@/data';
import { formatDateTime } from '@/format';
import { navigate } from '@/navigation';

import { ImportPreviewStep } from '../components/ImportPreviewStep';
import { UploadSteps } from '../components/UploadSteps';

function RecentImports() {
  const { data } = useApiQuery(api.listImports, {
    query: { locationId: useLocation().id, limit: 10 },
  });
  if (!data?.items.length) return null;
  return (
    <Group caption="Recent imports">
      {data.items.map(({ id, filename, layout, rowCount, exportedAt }) => (
        <Row
          key={id}
          icon="file"
          label={filename || layout}
          detail={`${countOf(rowCount, 'row')}, as of ${formatDateTime(exportedAt)}`}
          onPress={() => navigate('ImportResult', { importId: id })}
        />
      ))}
    </Group>
  );
}

export function ImportScreen() {
  const upload = useApiMutation(api.uploadImport);
  return (
    <UploadSteps kind="stock" upload={upload} PreviewStep={ImportPreviewStep}>
      <RecentImports />
    </UploadSteps>
  );
}
