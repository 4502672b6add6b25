import { api } from '@dispensary/domain';

import {
  Form,
  FormError,
  Group,
  Inset,
  PasswordField,
  Screen,
  SubmitButton,
} from '@/components';
import { unwrap, useApiMutation, useSessionActions } from '@/data';

import { CodeField } from '../components/CodeField';

export function RedeemCodeScreen() {
  const redeem = useApiMutation(api.redeemCode);
  const { adoptSession } = useSessionActions();
  return (
    <Screen title="Use a one-time code" width="narrow">
      <Form
        schema={api.redeemCode.body}
        initialValues={{ code: '', password: '' }}
        onSubmit={async body =>
          adoptSession(unwrap(await redeem.run({ body })))
        }
      >
        <Group footer="Your admin gives you a code when they invite you or reset your password.">
          <CodeField />
          <PasswordField name="password" label="New password" isNew />
        </Group>
        <FormError />
        <Inset>
          <SubmitButton label="Set password and sign in" />
        </Inset>
      </Form>
    </Screen>
  );
}
