import type { ReactNode } from 'react';

import type { FileColumns, FileKind } from '@dispensary/domain';

import type { Result } from '@/data';

import { type UploadRequest, useFileUpload } from '../hooks/useFileUpload';
import { ChooseFileStep } from './ChooseFileStep';
import { MappingStep } from './MappingStep';

export interface PreviewStepProps<Preview> {
  request: UploadRequest;
  preview: Preview;
  onPreview: (preview: Preview) => void;
  onChangeColumns: () => void;
  onCancel: () => void;
}

interface Props<Preview> {
  kind: FileKind;
  upload: {
    run: (request: UploadRequest) => Promise<Result<Preview>>;
    isRunning: boolean;
    progress: number;
  };
  PreviewStep: (props: PreviewStepProps<Preview>) => ReactNode;
  /** Shown under the choice of a file. */
  children?: ReactNode;
}

export function UploadSteps<Preview extends { columns: FileColumns }>({
  kind,
  upload,
  PreviewStep,
  children,
}: Props<Preview>) {
  const { step, setStep, error, choose, sendMapped, restart } = useFileUpload(
    upload.run,
  );

  switch (step.name) {
    case 'choose':
      return (
        <ChooseFileStep
          kind={kind}
          upload={upload}
          error={error}
          onChoose={choose}
        >
          {children}
        </ChooseFileStep>
      );
    case 'map':
      return (
        <MappingStep
          kind={kind}
          filename={step.request.query.filename}
          question={step.question}
          message={step.message}
          onSubmit={mapping => sendMapped(step.request, mapping)}
          onCancel={restart}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          request={step.request}
          preview={step.preview}
          onPreview={preview => setStep({ ...step, preview })}
          onChangeColumns={() =>
            setStep({ ...step, name: 'map', question: step.preview.columns })
          }
          onCancel={restart}
        />
      );
  }
}
