import { useAppSelector } from '@/redux/useAppSelector';

import type { Client } from '../Client';
import { required, useClient } from './context';

export const useSessionStage = () =>
  useAppSelector(({ session }) =>
    !session.token
      ? 'signedOut'
      : session.locationId
        ? 'inLocation'
        : 'signedIn',
  );

/** Changes when the screens must start afresh: for another user or location. */
export const useSessionKey = () =>
  useAppSelector(
    ({ session }) => `${session.account?.user.id}/${session.locationId}`,
  );

const useAccount = () =>
  required(
    useAppSelector(state => state.session.account),
    'a signed-in user',
  );

export const useUser = () => useAccount().user;
export const useOrganization = () => useAccount().organization;
export const useLocations = () => useAccount().locations;

/** For screens that can also open before a location is picked. */
export const useOptionalLocation = () =>
  useAppSelector(({ session }) =>
    session.account?.locations.find(({ id }) => id === session.locationId),
  );

export const useLocation = () => required(useOptionalLocation(), 'a location');

export const useSessionActions = (): Pick<
  Client,
  'signIn' | 'adoptSession' | 'signOut' | 'pickLocation' | 'setServerUrl'
> => useClient();

export function useConnection() {
  const online = useAppSelector(state => state.sync.online);
  const offlineReason = online
    ? undefined
    : 'You are offline. This needs a connection.';
  return { online, offlineReason };
}

export const useServerNow = () => useClient().device.clock.now;
