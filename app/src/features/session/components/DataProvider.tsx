import { type ReactNode, useEffect, useState } from 'react';

import type { Client } from '@/data/Client';
import { ClientProvider } from '@/data/hooks/context';
import { toResult } from '@/data/server/ApiFailure';
import { startClient } from '@/data/startClient';

import { StartupNotice } from './StartupNotice';

export function DataProvider({ children }: { children: ReactNode }) {
  const [client, setClient] = useState<Client>();
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    if (failed) return;
    const starting = toResult(startClient());
    void starting.then(({ data }) =>
      data ? setClient(data.client) : setFailed(true),
    );
    return () => void starting.then(({ data }) => data?.stop());
  }, [failed]);

  if (!client)
    return <StartupNotice failed={failed} onRetry={() => setFailed(false)} />;
  return <ClientProvider client={client}>{children}</ClientProvider>;
}
