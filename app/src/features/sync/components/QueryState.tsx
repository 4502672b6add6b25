import { type ReactNode, useEffect, useState } from 'react';

import { Banner, EmptyState, Spinner } from '@/components';
import type { Query } from '@/data';
import { TIMED_OUT } from '@/data/server/ApiFailure';
import { SLOW_CALL_MS } from '@/data/server/http';

interface Props<Data> {
  query: Query<Data>;
  children: ReactNode | ((data: Data) => ReactNode);
}

function Waiting({ onRetry }: { onRetry(): unknown }) {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    if (slow) return;
    const timeout = setTimeout(() => setSlow(true), SLOW_CALL_MS);
    return () => clearTimeout(timeout);
  }, [slow]);

  if (!slow) return <Spinner />;
  const retry = () => {
    setSlow(false);
    onRetry();
  };
  return (
    <EmptyState
      icon="syncProblem"
      title="Still loading"
      message={TIMED_OUT.message}
      action={{ label: 'Retry', onPress: retry }}
    />
  );
}

/** Shows its children once there is data, and until then why there is none. */
export function QueryState<Data>({ query, children }: Props<Data>) {
  const { data, error, refetch } = query;
  const retry = { label: 'Retry', onPress: () => void refetch() };

  if (data !== undefined) {
    return (
      <>
        {error && error.kind !== 'offline' && (
          <Banner
            tone="warning"
            title="This may be out of date"
            message={error.message}
            action={retry}
          />
        )}
        {typeof children === 'function' ? children(data) : children}
      </>
    );
  }
  if (!error) return <Waiting onRetry={refetch} />;
  return error.kind === 'offline' ? (
    <EmptyState
      icon="offline"
      title={error.message}
      message="This will load as soon as the server can be reached."
      action={retry}
    />
  ) : (
    <EmptyState
      icon="syncProblem"
      title="Could not load"
      message={error.message}
      action={retry}
    />
  );
}
