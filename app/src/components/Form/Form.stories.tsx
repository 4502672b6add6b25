import { z } from 'zod';

import { Group } from '../Group';
import { Inset } from '../Inset';
import { onPress, type Story } from '../storyParts';
import { Form, SubmitButton, TextField } from '.';

export default { component: Form };

export const Default: Story<typeof Form> = {
  args: {
    schema: z.object({ name: z.string().min(1, 'is required') }),
    initialValues: { name: '' },
    onSubmit: onPress,
    children: (
      <>
        <Group>
          <TextField name="name" label="Name" />
        </Group>
        <Inset>
          <SubmitButton label="Save" />
        </Inset>
      </>
    ),
  },
};
