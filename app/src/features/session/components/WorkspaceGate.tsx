import { type ReactNode, useSyncExternalStore } from 'react';

import { useOptionalWorkspace } from '@/data/hooks/context';

import { StartupNotice } from './StartupNotice';

const neverChanges = () => () => undefined;

/** Holds screens back until the location's saved stock and outbox have been read. */
export function WorkspaceGate({ children }: { children: ReactNode }) {
  const workspace = useOptionalWorkspace();
  const status = useSyncExternalStore(
    workspace?.statusChanged.subscribe ?? neverChanges,
    () => workspace?.status,
  );
  if (!status || status.opened) return children;
  return (
    <StartupNotice
      failed={Boolean(status.error)}
      onRetry={() => workspace?.open()}
    />
  );
}
