import { controlled, inGroup, type Story } from '../storyParts';
import { QuantityRow } from '.';

export default { component: QuantityRow, decorators: [controlled, inGroup] };

export const Units: Story<typeof QuantityRow> = {
  args: { label: 'Counted', value: 8, unit: 'each' },
};

export const Grams: Story<typeof QuantityRow> = {
  args: { label: 'Gross', value: 612.4, unit: 'gram' },
};
