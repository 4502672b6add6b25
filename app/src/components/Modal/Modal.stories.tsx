import { onPress, type Story } from '../storyParts';
import { Modal } from '.';

export default { component: Modal };

export const AsksBeforeClosing: Story<typeof Modal> = {
  args: {
    title: 'Edit room',
    dirty: true,
    confirm: { label: 'Save', onPress },
    onClose: onPress,
  },
};
