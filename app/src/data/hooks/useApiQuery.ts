import { useCallback, useContext, useEffect, useMemo } from 'react';
import { NavigationContext } from '@react-navigation/native';

import type { Endpoint } from '@dispensary/domain';

import { useAfterPaint } from '@/hooks/useAfterPaint';

import type { ApiFailure } from '../server/ApiFailure';
import type { AnswerOf, ArgsOf } from '../server/http';
import { queries, type Read } from '../server/queries';
import { useClient } from './context';

export interface Query<Data> {
  /** Kept while refreshing, and when a refresh fails. */
  data: Data | undefined;
  error: ApiFailure | undefined;
  /** There is nothing to show yet. */
  isLoading: boolean;
  refetch(): unknown;
}

function useRead<E extends Endpoint>(endpoint: E, args?: ArgsOf<E>): Read {
  const { call } = useClient();
  const argsText = JSON.stringify(args ?? {});
  return useMemo(
    () => ({
      key: `${endpoint.method} ${endpoint.path} ${argsText}`,
      fetch: () => call(endpoint, JSON.parse(argsText)),
    }),
    [call, endpoint, argsText],
  );
}

/** Reads again when a showing screen's answer may be stale, and when the screen returns. */
function useKeptFresh(read: Read | undefined) {
  const { store } = useClient().device;
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (!read) return;
    const refresh = async () => {
      // An answer that is on its way may be older than the change.
      await store.dispatch(queries.util.getRunningQueryThunk('read', read));
      store.dispatch(queries.util.prefetch('read', read, { force: true }));
    };
    let isCovered = navigation?.isFocused() === false;
    let seen = store.getState().sync.revision;
    const stops = [
      store.subscribe(() => {
        const isStale = store.getState().sync.revision !== seen;
        seen = store.getState().sync.revision;
        if (isStale && !isCovered) void refresh();
      }),
      navigation?.addListener('blur', () => (isCovered = true)),
      navigation?.addListener('focus', () => {
        if (isCovered) void refresh();
        isCovered = false;
      }),
    ];
    return () => stops.forEach(stop => stop?.());
  }, [read, navigation, store]);
}

/** Reads from the server, and again on focus, on reconnecting and after changes, unless the answer is final. */
export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  args?: ArgsOf<E>,
  { skip = false, isFinal = false } = {},
): Query<AnswerOf<E>> {
  const read = useRead(endpoint, args);
  const { data, error, isLoading, refetch } = queries.useReadQuery(read, {
    skip,
    refetchOnMountOrArgChange: !isFinal,
    // A refresh that brings the same answer renders nothing.
    selectFromResult: ({ currentData, error, isError }) => ({
      data: currentData as AnswerOf<E> | undefined,
      error: isError ? (error as ApiFailure) : undefined,
      isLoading: !skip && !isError && currentData === undefined,
    }),
  });
  useKeptFresh(skip || (isFinal && data) ? undefined : read);
  return {
    data,
    error,
    isLoading,
    refetch: useCallback(() => skip || refetch(), [skip, refetch]),
  };
}

/** Reads ahead what the next screen will ask for. */
export function useReadAhead<E extends Endpoint>(
  endpoint: E,
  args?: ArgsOf<E>,
) {
  const read =
    useAfterPaint<Read | null>(useRead(endpoint, args), null) ?? undefined;
  const prefetch = queries.usePrefetch('read');
  useEffect(() => {
    if (read) prefetch(read, { force: true });
  }, [prefetch, read]);
  useKeptFresh(read);
}
