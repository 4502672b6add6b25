import { Group } from '../Group';
import { Row } from '../Row';
import { controlled, type Story } from '../storyParts';
import { Sheet } from '.';

export default { component: Sheet, decorators: [controlled] };

export const Open: Story<typeof Sheet> = {
  args: {
    title: 'Look up',
    open: true,
    children: (
      <Group>
        <Row label="Room" value="Vault" />
      </Group>
    ),
  },
};
