import { inset, onPress, type Story } from '../storyParts';
import { Text } from '../Text';
import { Touchable } from '.';

export default { component: Touchable, decorators: [inset] };

export const Default: Story<typeof Touchable> = {
  args: { onPress, children: <Text>Darkens while pressed</Text> },
};
