import { useEffect } from 'react';

import { api } from '@dispensary/domain';

import { toast } from '@/components';
import { useApiMutation, useConnection, useCopyState, useUser } from '@/data';
import { useClient, useWorkspace } from '@/data/hooks/context';
import { messageOf } from '@/data/tasks';
import { notificationsToggled } from '@/features/session/deviceSlice';
import { notificationGateway } from '@/modules/notifications';
import { useAppSelector } from '@/redux/useAppSelector';

import { watchForNews } from './watchForNews';

/** The toggle, kept for each user on each device. Turning it on asks for permission. */
export function useNotificationSetting() {
  const { store } = useClient().device;
  const userId = useUser().id;
  const enabled = useAppSelector(state => state.device.notify[userId] ?? false);
  const updateProfile = useApiMutation(api.updateProfile);

  async function setEnabled(wanted: boolean) {
    if (wanted && !(await notificationGateway.register())) {
      toast(
        'Notifications are blocked. Allow them in this device’s settings.',
        { tone: 'warning' },
      );
      return;
    }
    store.dispatch(notificationsToggled({ userId, enabled: wanted }));
    if (!wanted) await updateProfile.run({ body: { pushToken: null } });
  }

  return [enabled, setEnabled] as const;
}

export function useNotifications() {
  const { log } = useClient().device;
  const { copy } = useWorkspace();
  const user = useUser();
  const { online } = useConnection();
  const [enabled] = useNotificationSetting();
  const { run: updateProfile } = useApiMutation(api.updateProfile);
  // The first download is history, not news.
  const downloaded = useCopyState().data;

  useEffect(() => {
    if (!enabled || !downloaded) return;
    return watchForNews(copy, user, (title, body) =>
      notificationGateway
        .show(title, body)
        .catch(error => log.scoped('notifications').error(messageOf(error))),
    );
  }, [enabled, downloaded, copy, user, log]);

  const owesToken = enabled && online && !user.pushToken;
  useEffect(() => {
    if (!owesToken) return;
    void notificationGateway
      .register()
      .then(pushToken => updateProfile({ body: { pushToken } }));
  }, [owesToken, updateProfile]);
}
