import { useCallback, useEffect, useMemo, useRef } from 'react';

import type { Endpoint } from '@dispensary/domain';

import { useFocused } from '@/hooks/useFocused';
import { useAppSelector } from '@/redux/useAppSelector';

import type { ApiFailure } from '../server/ApiFailure';
import type { AnswerOf, ArgsOf } from '../server/http';
import { queries } from '../server/queries';
import { useClient } from './context';

export interface Query<Data> {
  /** Kept while refreshing, and when a refresh fails. */
  data: Data | undefined;
  error: ApiFailure | undefined;
  /** There is nothing to show yet. */
  isLoading: boolean;
  isRefreshing: boolean;
  refetch(): unknown;
}

/** Reads from the server, and again on focus, on reconnecting and after changes, unless the answer is final. */
export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  args?: ArgsOf<E>,
  { skip = false, isFinal = false } = {},
): Query<AnswerOf<E>> {
  const { call } = useClient();
  const argsText = JSON.stringify(args ?? {});
  const read = useMemo(
    () => ({
      key: `${endpoint.method} ${endpoint.path} ${argsText}`,
      fetch: () => call(endpoint, JSON.parse(argsText)),
    }),
    [call, endpoint, argsText],
  );
  const { currentData, error, isFetching, refetch } = queries.useReadQuery(
    read,
    {
      skip,
      refetchOnMountOrArgChange: !isFinal,
    },
  );

  // A hidden screen has no revision, so it refetches once when it returns.
  const focused = useFocused();
  const revision = useAppSelector(({ sync }) =>
    focused && !skip && !(isFinal && currentData) ? sync.revision : null,
  );
  const fetchedRevision = useRef(revision);
  useEffect(() => {
    if (revision === null) fetchedRevision.current = null;
    else if (!isFetching && revision !== fetchedRevision.current) {
      fetchedRevision.current = revision;
      void refetch();
    }
  }, [revision, isFetching, refetch]);

  const data = currentData as AnswerOf<E> | undefined;
  return {
    data,
    error: isFetching ? undefined : (error as ApiFailure | undefined),
    isLoading: isFetching && data === undefined,
    isRefreshing: isFetching && data !== undefined,
    refetch: useCallback(() => skip || refetch(), [skip, refetch]),
  };
}
