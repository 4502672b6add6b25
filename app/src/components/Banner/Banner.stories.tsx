import { onPress, type Story } from '../storyParts';
import { Banner } from '.';

export default { component: Banner };

export const Offline: Story<typeof Banner> = {
  args: {
    tone: 'warning',
    icon: 'offline',
    message: 'Scans are kept on this device.',
  },
};

export const WithAction: Story<typeof Banner> = {
  args: {
    tone: 'danger',
    title: 'A push failed',
    action: { label: 'Retry', onPress },
  },
};
