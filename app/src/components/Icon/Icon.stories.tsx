import { inset, type Story } from '../storyParts';
import { Icon } from '.';

export default { component: Icon, decorators: [inset] };

export const Default: Story<typeof Icon> = {
  args: { name: 'scan', size: 32, tone: 'accent' },
};
