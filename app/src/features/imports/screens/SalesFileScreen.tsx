import { api } from '@dispensary/domain';

import { useApiMutation } from '@/data';

import { SalesPreviewStep } from '../components/SalesPreviewStep';
import { UploadSteps } from '../components/UploadSteps';

export function SalesFileScreen() {
  const upload = useApiMutation(api.uploadSalesFile);
  return (
    <UploadSteps kind="sales" upload={upload} PreviewStep={SalesPreviewStep} />
  );
}
