import { useState } from 'react';

import {
  type api,
  type ColumnMapping,
  FILE_TOO_LARGE,
  MAPPING_NEEDED,
  type MappingQuestion,
  mappingQuestionSchema,
  MAX_FILE_BYTES,
  type QueryOf,
  timeSchema,
} from '@dispensary/domain';

import { type Result, useLocation } from '@/data';
import { pickFile } from '@/modules/files';

export interface UploadRequest {
  query: QueryOf<typeof api.uploadImport>;
  body: Uint8Array;
}

type Step<Preview> =
  | { name: 'choose' }
  | {
      name: 'map';
      request: UploadRequest;
      question: MappingQuestion;
      message?: string;
    }
  | { name: 'preview'; request: UploadRequest; preview: Preview };

/** From choosing a file, through mapping its columns if need be, to its preview. */
export function useFileUpload<Preview>(
  upload: (request: UploadRequest) => Promise<Result<Preview>>,
) {
  const location = useLocation();
  const [step, setStep] = useState<Step<Preview>>({ name: 'choose' });
  const [error, setError] = useState<{ message: string }>();

  async function send(request: UploadRequest) {
    const result = await upload(request);
    if (!result.error)
      setStep({ name: 'preview', request, preview: result.data });
    return result;
  }

  async function pickAndSend() {
    const file = await pickFile();
    if (!file) return;
    if ((file.size ?? 0) > MAX_FILE_BYTES)
      return setError({ message: FILE_TOO_LARGE });
    const savedAt = timeSchema.safeParse(file.savedAt).data;
    const request = {
      query: { locationId: location.id, filename: file.filename, savedAt },
      body: await file.read(),
    };
    const { error: refusal } = await send(request);
    if (refusal?.code !== MAPPING_NEEDED) return setError(refusal);
    const question = mappingQuestionSchema.parse(refusal.details);
    setStep({ name: 'map', request, question, message: refusal.message });
  }

  return {
    step,
    setStep,
    error,
    choose() {
      setError(undefined);
      pickAndSend().catch((cause: Error) =>
        setError({ message: `The file could not be opened: ${cause.message}` }),
      );
    },
    sendMapped: ({ query, body }: UploadRequest, mapping: ColumnMapping) =>
      send({ query: { ...query, mapping: JSON.stringify(mapping) }, body }),
    restart: () => setStep({ name: 'choose' }),
  };
}
