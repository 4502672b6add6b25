import { type Story } from '../storyParts';
import { Spinner } from '.';

export default { component: Spinner };

export const Default: Story<typeof Spinner> = { args: { label: 'Loading' } };
