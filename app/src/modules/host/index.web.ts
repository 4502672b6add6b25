import type { Host } from './Host';

export const host: Host = {
  origin: window.location.origin,

  showTitle(title) {
    document.title = `${title} · Dispensary Inventory`;
  },

  attach(client) {
    const tabs = new BroadcastChannel('dispensary-inventory');
    tabs.onmessage = ({ data }) => client.hearOtherTab(data);
    const stop = client.toOtherTabs.subscribe(message =>
      tabs.postMessage(message),
    );
    return () => {
      stop();
      tabs.close();
    };
  },
};
