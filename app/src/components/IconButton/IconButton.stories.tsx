import { inset, onPress, type Story } from '../storyParts';
import { IconButton } from '.';

export default { component: IconButton, decorators: [inset] };

export const Default: Story<typeof IconButton> = {
  args: { icon: 'add', label: 'New audit', onPress },
};
