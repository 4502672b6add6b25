import type { Endpoint } from '@dispensary/domain';

import { toast } from '@/components';
import {
  type ArgsOf,
  type DownloadedFile,
  unwrap,
  useApiMutation,
} from '@/data';
import { saveFile } from '@/modules/files';

export type FileEndpoint = Endpoint & { response: 'file' };

/** Fetches a file, then shares it from a phone or downloads it at a desk. */
export function useFileDownload<E extends FileEndpoint>(endpoint: E) {
  const { run, isRunning } = useApiMutation(endpoint);
  const download = (args: ArgsOf<E>) =>
    run(args)
      .then(result => saveFile(unwrap(result) as DownloadedFile))
      .catch((error: Error) => toast(error.message, { tone: 'danger' }));
  return { download, isRunning };
}
