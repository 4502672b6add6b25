import { controlled, inset, type Story } from '../storyParts';
import { SearchField } from '.';

export default { component: SearchField, decorators: [controlled, inset] };

export const Default: Story<typeof SearchField> = {
  args: { label: 'Search stock', placeholder: 'Name, SKU or tag', value: '' },
};
