import { controlled, rooms, type Story } from '../storyParts';
import { Segmented } from '.';

export default { component: Segmented, decorators: [controlled] };

export const Default: Story<typeof Segmented> = {
  args: { label: 'Room', options: rooms, value: 'Vault' },
};
