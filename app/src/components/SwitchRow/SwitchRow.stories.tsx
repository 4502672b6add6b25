import { controlled, inGroup, type Story } from '../storyParts';
import { SwitchRow } from '.';

export default { component: SwitchRow, decorators: [controlled, inGroup] };

export const Default: Story<typeof SwitchRow> = {
  args: {
    label: 'Blind count',
    detail: 'Hides expected quantities',
    value: false,
  },
};
