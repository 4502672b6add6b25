// Part of the service worker: tapping a notification brings the app forward.
globalThis.addEventListener('notificationclick', event => {
  const { clients } = globalThis;
  event.notification.close();
  event.waitUntil(
    clients
      .matchAll({ type: 'window' })
      .then(([tab]) => (tab ? tab.focus() : clients.openWindow('/'))),
  );
});
