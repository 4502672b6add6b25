import { controlled, inset, type Story } from '../storyParts';
import { Stepper } from '.';

export default { component: Stepper, decorators: [controlled, inset] };

export const Default: Story<typeof Stepper> = {
  args: { label: 'Units', value: 3, min: 0 },
};
