import { controlled, rooms, type Story } from '../storyParts';
import { FilterChips } from '.';

export default { component: FilterChips, decorators: [controlled] };

export const Default: Story<typeof FilterChips> = {
  args: { label: 'Room', options: rooms, value: 'Vault' },
};
