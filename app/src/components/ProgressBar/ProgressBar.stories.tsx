import { inset, type Story } from '../storyParts';
import { ProgressBar } from '.';

export default { component: ProgressBar, decorators: [inset] };

export const Default: Story<typeof ProgressBar> = {
  args: { label: 'Counted', value: 143, total: 210 },
};
