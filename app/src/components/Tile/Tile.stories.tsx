import { inset, onPress, type Story } from '../storyParts';
import { Tile } from '.';

export default { component: Tile, decorators: [inset] };

export const Default: Story<typeof Tile> = {
  args: {
    icon: 'approval',
    label: 'Approvals',
    count: 7,
    tone: 'warning',
    onPress,
  },
};
