import { controlled, inGroup, rooms, type Story } from '../storyParts';
import { PickerRow } from '.';

export default { component: PickerRow, decorators: [controlled, inGroup] };

export const Chosen: Story<typeof PickerRow> = {
  args: { label: 'Room', options: rooms, value: 'Vault' },
};

export const Missing: Story<typeof PickerRow> = {
  args: { label: 'Room', options: rooms, value: null, error: 'is required' },
};
