import { api, countOf } from '@dispensary/domain';

import { Group, Row } from '@/components';
import { useApiMutation, useApiQuery, useLocation } from '@/data';
import { formatDateTime } from '@/format';
import { navigate, replace } from '@/navigation';

import { ChooseFileStep } from '../components/ChooseFileStep';
import { ImportPreviewStep } from '../components/ImportPreviewStep';
import { MappingStep } from '../components/MappingStep';
import { useFileUpload } from '../hooks/useFileUpload';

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
  const { step, setStep, error, choose, sendMapped, restart } = useFileUpload(
    upload.run,
  );

  switch (step.name) {
    case 'choose':
      return (
        <ChooseFileStep
          kind="stock"
          upload={upload}
          error={error}
          onChoose={choose}
        >
          <RecentImports />
        </ChooseFileStep>
      );
    case 'map':
      return (
        <MappingStep
          kind="stock"
          filename={step.request.query.filename}
          question={step.question}
          message={step.message}
          onSubmit={mapping => sendMapped(step.request, mapping)}
          onCancel={restart}
        />
      );
    case 'preview':
      return (
        <ImportPreviewStep
          preview={step.preview}
          onPreview={preview => setStep({ ...step, preview })}
          onApplied={() =>
            replace('ImportResult', { importId: step.preview.id })
          }
          onChangeColumns={() =>
            setStep({ ...step, name: 'map', question: step.preview.columns })
          }
          onCancel={restart}
        />
      );
  }
}
