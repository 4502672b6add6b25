import { inGroup, onPress, type Story } from '../storyParts';
import { EmptyState } from '.';

export default { component: EmptyState, decorators: [inGroup] };

export const Default: Story<typeof EmptyState> = {
  args: {
    icon: 'room',
    title: 'No rooms yet',
    message: 'Every package is kept in a room.',
    action: { label: 'Add room', onPress },
  },
};
