import { inset, type Story } from '../storyParts';
import { Input } from '.';

export default { component: Input, decorators: [inset] };

export const Default: Story<typeof Input> = {
  args: { label: 'Note', placeholder: 'What you saw' },
};
