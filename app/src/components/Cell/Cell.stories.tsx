import { inGroup, type Story } from '../storyParts';
import { Text } from '../Text';
import { Cell } from '.';

export default { component: Cell, decorators: [inGroup] };

export const Default: Story<typeof Cell> = {
  args: { children: <Text>Anything that is not a row</Text> },
};
