import { Button } from '../Button';
import { inset, onPress, rooms } from '../storyParts';
import { showActionSheet } from '.';

export default { decorators: [inset] };

const show = () =>
  showActionSheet({
    title: 'Move to',
    actions: rooms.map(({ label }) => ({ label, onPress })),
  });

export const Default = () => <Button label="Show" onPress={show} />;
