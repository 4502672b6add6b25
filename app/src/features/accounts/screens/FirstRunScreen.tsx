import { api } from '@dispensary/domain';

import {
  Form,
  FormError,
  Group,
  Inset,
  PasswordField,
  Screen,
  SubmitButton,
  TextField,
} from '@/components';
import { unwrap, useApiMutation, useSessionActions } from '@/data';
import { continueAt } from '@/navigation';

import { CodeField } from '../components/CodeField';

export function FirstRunScreen() {
  const setUp = useApiMutation(api.setUp);
  const { adoptSession } = useSessionActions();
  return (
    <Screen title="Set up this server" width="narrow">
      <Form
        schema={api.setUp.body}
        initialValues={{
          code: '',
          organizationName: '',
          displayName: '',
          email: '',
          password: '',
        }}
        onSubmit={async body => {
          const session = unwrap(await setUp.run({ body }));
          continueAt('Onboarding');
          await adoptSession(session);
        }}
      >
        <Group footer="The server prints this code when it starts with no organization.">
          <CodeField />
        </Group>
        <Group footer="You become the organization’s admin, with permission to approve discrepancies.">
          <TextField
            name="organizationName"
            label="Organization"
            autoComplete="organization"
          />
          <TextField name="displayName" label="Your name" autoComplete="name" />
          <TextField name="email" label="Email" kind="email" />
          <PasswordField name="password" label="Password" isNew />
        </Group>
        <FormError />
        <Inset>
          <SubmitButton label="Create organization" />
        </Inset>
      </Form>
    </Screen>
  );
}
