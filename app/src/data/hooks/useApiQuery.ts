import {
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { NavigationContext } from '@react-navigation/native';

import type { Endpoint } from '@dispensary/domain';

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

/** Rises when a showing screen's answers may be stale, and when it returns. Being covered costs it no render. */
function useRevision(isFollowing: boolean) {
  const { store } = useClient().device;
  const navigation = useContext(NavigationContext);
  const [revision, setRevision] = useState(0);
  useEffect(() => {
    if (!isFollowing) return;
    const raise = () => setRevision(current => current + 1);
    let isCovered = navigation?.isFocused() === false;
    let seen = store.getState().sync.revision;
    const stops = [
      store.subscribe(() => {
        const latest = store.getState().sync.revision;
        if (latest !== seen && !isCovered) raise();
        seen = latest;
      }),
      navigation?.addListener('blur', () => (isCovered = true)),
      navigation?.addListener('focus', () => {
        if (isCovered) raise();
        isCovered = false;
      }),
    ];
    return () => stops.forEach(stop => stop?.());
  }, [isFollowing, navigation, store]);
  return revision;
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

  const revision = useRevision(!skip && !(isFinal && currentData));
  const fetchedRevision = useRef(revision);
  useEffect(() => {
    if (skip || isFetching || revision === fetchedRevision.current) return;
    fetchedRevision.current = revision;
    void refetch();
  }, [skip, revision, isFetching, refetch]);

  const data = currentData as AnswerOf<E> | undefined;
  return {
    data,
    error: isFetching ? undefined : (error as ApiFailure | undefined),
    isLoading: isFetching && data === undefined,
    isRefreshing: isFetching && data !== undefined,
    refetch: useCallback(() => skip || refetch(), [skip, refetch]),
  };
}
