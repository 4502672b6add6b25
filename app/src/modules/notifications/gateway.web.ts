import { LOCAL_TOKEN, type NotificationGateway } from './NotificationGateway';

// Browsers offer both only over HTTPS or on localhost.
const isSupported = () =>
  'Notification' in window && 'serviceWorker' in navigator;

export const notificationGateway: NotificationGateway = {
  async register() {
    if (!isSupported()) return null;
    const permission = await Notification.requestPermission();
    return permission === 'granted' ? LOCAL_TOKEN : null;
  },

  async show(title, body) {
    if (!isSupported() || Notification.permission !== 'granted') return;
    // Mobile browsers show notifications only through a service worker.
    const registration = await navigator.serviceWorker.ready;
    await registration.showNotification(title, { body, tag: title });
  },
};
