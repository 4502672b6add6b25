import { useCallback, useState } from 'react';

import type { Endpoint } from '@dispensary/domain';

import { type ApiFailure, toResult } from '../server/ApiFailure';
import {
  type ArgsOf,
  BULK_CALL_MS,
  type CallOptions,
  SLOW_CALL_MS,
} from '../server/http';
import { useClient } from './context';

/**
 * A call made on request and never queued; it may send or fetch a file. `run`
 * does not throw, and once it resolves the device copy shows what it changed.
 */
export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  { bulk = endpoint.body === 'file' || endpoint.response === 'file' } = {},
) {
  const client = useClient();
  const [running, setRunning] = useState(0);
  const [progress, setProgress] = useState(0);
  const [error, setError] = useState<ApiFailure>();

  const run = useCallback(
    async (args: ArgsOf<E>) => {
      const options: CallOptions = {
        timeout: bulk ? BULK_CALL_MS : SLOW_CALL_MS,
      };
      if (endpoint.body === 'file') {
        options.onUploadProgress = event => setProgress(event.progress ?? 0);
      }
      setError(undefined);
      setProgress(0);
      setRunning(count => count + 1);
      const result = await toResult(client.call(endpoint, args, options));
      // A refusal often means that what is shown has gone out of date.
      const answered = !result.error || result.error.kind === 'refused';
      if (answered && endpoint.method !== 'GET')
        await client.session?.refresh();
      setError(result.error);
      setRunning(count => count - 1);
      return result;
    },
    [client, endpoint, bulk],
  );

  const reset = useCallback(() => setError(undefined), []);
  return { run, isRunning: running > 0, progress, error, reset };
}
