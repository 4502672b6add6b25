import { controlled, inGroup, type Story } from '../storyParts';
import { InputRow } from '.';

export default { component: InputRow, decorators: [controlled, inGroup] };

export const Stacked: Story<typeof InputRow> = {
  args: { label: 'Name', value: 'Vault' },
};

export const Inline: Story<typeof InputRow> = {
  args: { label: 'Count every', value: '30', suffix: 'days', inline: true },
};

export const Refused: Story<typeof InputRow> = {
  args: { label: 'Name', value: '', error: 'is required' },
};
