import notifee, { AuthorizationStatus } from '@notifee/react-native';

import { LOCAL_TOKEN, type NotificationGateway } from './NotificationGateway';

const GROUP = 'inventory';

export const notificationGateway: NotificationGateway = {
  async register() {
    const { authorizationStatus } = await notifee.requestPermission();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED
      ? LOCAL_TOKEN
      : null;
  },

  async show(title, body) {
    await notifee.createChannel({ id: GROUP, name: 'Inventory' });
    await notifee.displayNotification({
      id: title,
      title,
      body,
      android: { channelId: GROUP, pressAction: { id: 'default' } },
      ios: { threadId: GROUP },
    });
  },
};
