import { z } from 'zod';

import { TextField } from '../Form';
import { Group } from '../Group';
import { onPress, type Story } from '../storyParts';
import { FormModal } from '.';

export default { component: FormModal };

export const Default: Story<typeof FormModal> = {
  args: {
    title: 'New room',
    schema: z.object({ name: z.string().min(1, 'is required') }),
    initialValues: { name: '' },
    onSubmit: onPress,
    onClose: onPress,
    children: (
      <Group>
        <TextField name="name" label="Name" />
      </Group>
    ),
  },
};
