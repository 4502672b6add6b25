import { AppState } from 'react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';

import { host } from '@/modules/host';

import { Client } from './Client';
import { scheduleTimeout } from './Platform';
import { openSocketChannel } from './server/channel';

/** Opens the data layer on this phone or browser. */
export async function startClient() {
  const client = await Client.open({
    openStorage: name => createAsyncStorage(`dispensary-${name}`),
    openChannel: openSocketChannel,
    now: () => Date.now(),
    schedule: scheduleTimeout,
    origin: host.origin,
  });

  // NetInfo only prompts our own check. Its test would contact an outside host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const check = () => void client.device.reachability.check();
  const stopNetInfo = NetInfo.addEventListener(check);
  const appState = AppState.addEventListener('change', check);
  const detach = host.attach?.(client);

  const stop = () => {
    stopNetInfo();
    appState.remove();
    detach?.();
    void client.close();
  };
  return { client, stop };
}
