import { Workbox } from 'workbox-window';

import { toast } from '@/components';

/** Keeps the app's files and data in the browser. It needs HTTPS or localhost. */
export function keepForOffline() {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // Otherwise a browser short of space may evict counts that are not yet sent.
  void navigator.storage.persist();

  const worker = new Workbox('/sw.js');
  worker.addEventListener('waiting', () =>
    toast('A new version is ready', {
      action: { label: 'Reload', onPress: () => worker.messageSkipWaiting() },
    }),
  );
  worker.addEventListener('controlling', ({ isUpdate }) => {
    if (isUpdate) window.location.reload();
  });
  // Where service workers are turned off, the app still runs while its tab is open.
  worker.register().catch(() => undefined);
}
