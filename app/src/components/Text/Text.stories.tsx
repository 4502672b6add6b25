import { inset, type Story } from '../storyParts';
import { Text } from '.';

export default { component: Text, decorators: [inset] };

export const Title: Story<typeof Text> = {
  args: { variant: 'title', children: 'Vault' },
};

export const Footnote: Story<typeof Text> = {
  args: { variant: 'footnote', tone: 'secondary', children: '143 of 210' },
};

export const Code: Story<typeof Text> = {
  args: { variant: 'code', children: '1A4FF0100000022000000201' },
};
