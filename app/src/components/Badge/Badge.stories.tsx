import { inset, type Story } from '../storyParts';
import { Badge } from '.';

export default { component: Badge, decorators: [inset] };

export const Pending: Story<typeof Badge> = {
  args: { label: 'Pending', tone: 'warning' },
};

export const Pushed: Story<typeof Badge> = {
  args: { label: 'Pushed', tone: 'success', icon: 'done' },
};
