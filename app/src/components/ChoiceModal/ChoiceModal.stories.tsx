import { controlled, rooms, type Story } from '../storyParts';
import { ChoiceModal } from '.';

export default { component: ChoiceModal, decorators: [controlled] };

export const Open: Story<typeof ChoiceModal> = {
  args: { label: 'Room', options: rooms, value: 'Vault', open: true },
};
