import { useEffect } from 'react';

import { toast } from '@/components';
import { useUserSession } from '@/data/hooks/context';
import { navigate } from '@/navigation';

import { useNotifications } from '../notifications/useNotifications';

/** Tells the user what happens in the background. Mounted once for each location. */
export function SyncEffects() {
  const { outbox } = useUserSession();
  useNotifications();

  useEffect(() => {
    let known = outbox.count('refused');
    return outbox.changed.subscribe(() => {
      if (outbox.count('refused') > known) {
        toast('The server refused a change', {
          tone: 'danger',
          action: { label: 'See why', onPress: () => navigate('SyncStatus') },
        });
      }
      known = outbox.count('refused');
    });
  }, [outbox]);

  return null;
}
