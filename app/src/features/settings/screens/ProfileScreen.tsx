import { api, describeRole, userFieldsSchema } from '@dispensary/domain';

import { FormModal, Group, Row, TextField } from '@/components';
import { unwrap, useApiMutation, useUser } from '@/data';
import { goBack } from '@/navigation';

const schema = userFieldsSchema.pick({ displayName: true });

export function ProfileScreen() {
  const user = useUser();
  const update = useApiMutation(api.updateProfile);
  return (
    <FormModal
      title="Profile"
      schema={schema}
      initialValues={{ displayName: user.displayName }}
      onSubmit={async body => {
        unwrap(await update.run({ body }));
        goBack();
      }}
    >
      <Group footer="Shown beside your counts and approvals.">
        <TextField name="displayName" label="Name" autoComplete="name" />
      </Group>
      <Group footer="An admin can change these.">
        <Row label="Email" detail={user.email} />
        <Row label="Role" detail={describeRole(user)} />
      </Group>
    </FormModal>
  );
}
