import { api } from '@dispensary/domain';

import { FormModal, Group, PasswordField, toast } from '@/components';
import { unwrap, useApiMutation } from '@/data';
import { goBack } from '@/navigation';

export function PasswordScreen() {
  const change = useApiMutation(api.changePassword);
  return (
    <FormModal
      title="Change password"
      schema={api.changePassword.body}
      initialValues={{ currentPassword: '', password: '' }}
      onSubmit={async body => {
        unwrap(await change.run({ body }));
        toast('Password changed', { tone: 'success' });
        goBack();
      }}
    >
      <Group footer="Your other devices will be signed out.">
        <PasswordField
          name="currentPassword"
          label="Current password"
          autoFocus
        />
        <PasswordField name="password" label="New password" isNew />
      </Group>
    </FormModal>
  );
}
