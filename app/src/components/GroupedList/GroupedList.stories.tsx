import { Row } from '../Row';
import { onPress, type Story } from '../storyParts';
import { GroupedList } from '.';

export default { component: GroupedList };

export const TenThousandRows: Story<typeof GroupedList> = {
  args: {
    sections: [
      { key: 'vault', caption: 'Vault', data: [...Array(10_000).keys()] },
    ],
    keyOf: String,
    renderRow: number => <Row label={`Package ${number}`} onPress={onPress} />,
  },
};
