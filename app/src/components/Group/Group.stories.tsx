import { Row } from '../Row';
import { rooms, type Story } from '../storyParts';
import { Group } from '.';

export default { component: Group };

export const Default: Story<typeof Group> = {
  args: {
    caption: 'Rooms',
    footer: 'A footer explains the consequence.',
    children: rooms.map(({ label }) => <Row key={label} label={label} />),
  },
};

export const Loading: Story<typeof Group> = {
  args: { caption: 'Rooms', loading: true },
};

export const Empty: Story<typeof Group> = {
  args: { heading: 'Rooms', empty: { title: 'No rooms yet' } },
};
