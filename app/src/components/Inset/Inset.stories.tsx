import { type Story } from '../storyParts';
import { Text } from '../Text';
import { Inset } from '.';

export default { component: Inset };

export const Default: Story<typeof Inset> = {
  args: { children: <Text>Lines up with the groups around it</Text> },
};
