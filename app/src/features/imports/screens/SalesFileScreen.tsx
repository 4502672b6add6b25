import { api } from '@dispensary/domain';

import { useApiMutation } from '@/data';

import { ChooseFileStep } from '../components/ChooseFileStep';
import { MappingStep } from '../components/MappingStep';
import { SalesPreviewStep } from '../components/SalesPreviewStep';
import { useFileUpload } from '../hooks/useFileUpload';

export function SalesFileScreen() {
  const upload = useApiMutation(api.uploadSalesFile);
  const { step, setStep, error, choose, sendMapped, restart } = useFileUpload(
    upload.run,
  );

  switch (step.name) {
    case 'choose':
      return (
        <ChooseFileStep
          kind="sales"
          upload={upload}
          error={error}
          onChoose={choose}
        />
      );
    case 'map':
      return (
        <MappingStep
          kind="sales"
          filename={step.request.query.filename}
          question={step.question}
          message={step.message}
          onSubmit={mapping => sendMapped(step.request, mapping)}
          onCancel={restart}
        />
      );
    case 'preview':
      return (
        <SalesPreviewStep
          request={step.request}
          file={step.preview}
          onRecorded={preview => setStep({ ...step, preview })}
          onChangeColumns={() =>
            setStep({ ...step, name: 'map', question: step.preview.columns })
          }
          onCancel={restart}
        />
      );
  }
}
