import { inset, onPress, type Story } from '../storyParts';
import { Button } from '.';

export default { component: Button, decorators: [inset] };

export const Primary: Story<typeof Button> = {
  args: { label: 'Approve', onPress },
};

export const Secondary: Story<typeof Button> = {
  args: { label: 'Recount', kind: 'secondary', onPress },
};

export const Destructive: Story<typeof Button> = {
  args: { label: 'Reject', kind: 'destructive', onPress },
};

export const Loading: Story<typeof Button> = {
  args: { label: 'Submit', loading: true },
};

export const Disabled: Story<typeof Button> = {
  args: { label: 'Submit', disabled: true },
};
