import { inGroup, onPress, type Story } from '../storyParts';
import { Row } from '.';

export default { component: Row, decorators: [inGroup] };

export const Link: Story<typeof Row> = {
  args: { icon: 'room', label: 'Vault', value: '210', onPress },
};

export const Discrepancy: Story<typeof Row> = {
  args: {
    label: 'Lemon Gummies',
    code: '1A4FF0100000022000000201',
    value: '−2',
    valueTone: 'danger',
    valueDetail: '10 → 8',
    badge: { label: 'Pending', tone: 'warning' },
  },
};

export const Uncounted: Story<typeof Row> = {
  args: { label: 'Lemon Gummies', dimmed: true },
};

export const Destructive: Story<typeof Row> = {
  args: { label: 'Sign out', kind: 'destructive', onPress },
};
