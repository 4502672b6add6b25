import { Group } from '../Group';
import { onPress, type Story } from '../storyParts';
import { Screen } from '.';

export default { component: Screen };

export const Default: Story<typeof Screen> = {
  args: {
    title: 'Audits',
    subtitle: 'Downtown',
    actions: [{ icon: 'add', label: 'New audit', onPress }],
    children: <Group empty={{ title: 'No audits yet' }} />,
  },
};
