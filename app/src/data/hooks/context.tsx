import {
  createContext,
  type ReactNode,
  useContext,
  useSyncExternalStore,
} from 'react';
import { Provider } from 'react-redux';

import type { Client } from '../Client';

const ClientContext = createContext<Client | null>(null);

export function ClientProvider({
  client,
  children,
}: {
  client: Client;
  children: ReactNode;
}) {
  return (
    <ClientContext value={client}>
      <Provider store={client.device.store}>{children}</Provider>
    </ClientContext>
  );
}

export function required<Value>(value: Value | null | undefined, what: string) {
  if (value == null) throw new Error(`This screen needs ${what}`);
  return value;
}

export const useClient = () =>
  required(useContext(ClientContext), 'a DataProvider');

export function useUserSession() {
  const client = useClient();
  const session = useSyncExternalStore(
    client.sessionChanged.subscribe,
    () => client.session,
  );
  return required(session, 'a signed-in user');
}

export function useOptionalWorkspace() {
  const client = useClient();
  return useSyncExternalStore(
    client.sessionChanged.subscribe,
    () => client.session?.workspace,
  );
}

export const useWorkspace = () =>
  required(useOptionalWorkspace(), 'a location');
