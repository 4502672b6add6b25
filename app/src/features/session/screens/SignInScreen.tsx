import { api } from '@dispensary/domain';

import {
  Banner,
  Form,
  FormError,
  Group,
  Inset,
  PasswordField,
  Row,
  Screen,
  SubmitButton,
  TextField,
} from '@/components';
import { useApiQuery, useSessionActions } from '@/data';
import { host } from '@/modules/host';
import { navigate } from '@/navigation';
import { useAppSelector } from '@/redux/useAppSelector';

export function SignInScreen() {
  const { signIn } = useSessionActions();
  const expiredEmail = useAppSelector(state => state.session.expiredEmail);
  const serverUrl = useAppSelector(state => state.device.serverUrl);
  const hasServer = Boolean(host.origin ?? serverUrl);
  const health = useApiQuery(api.health, {}, { skip: !hasServer }).data;

  return (
    <Screen width="narrow" title="Sign in" subtitle="Dispensary Inventory">
      {health?.needsSetup && (
        <Banner
          title="This server is new"
          message="Create its first admin with the code that it printed."
          action={{ label: 'Set up', onPress: () => navigate('FirstRun') }}
        />
      )}
      {expiredEmail && (
        <Banner
          tone="warning"
          title="Your session has ended"
          message="Sign in again. Anything you counted is saved on this device and will be sent then."
        />
      )}
      {!host.origin && (
        <Group
          footer={
            hasServer ? undefined : 'First, say where your store’s server is.'
          }
        >
          <Row
            label="Server address"
            detail={serverUrl || 'Not set'}
            icon="server"
            onPress={() => navigate('ServerAddress')}
          />
        </Group>
      )}
      {hasServer && (
        <>
          <Form
            schema={api.signIn.body}
            initialValues={{ email: expiredEmail ?? '', password: '' }}
            onSubmit={signIn}
          >
            <Group>
              <TextField name="email" label="Email" kind="email" />
              <PasswordField name="password" label="Password" />
            </Group>
            <FormError />
            <Inset>
              <SubmitButton label="Sign in" />
            </Inset>
          </Form>
          <Group footer="Invited, or forgot your password? Your admin can give you a one-time code.">
            <Row
              label="Use a one-time code"
              onPress={() => navigate('RedeemCode')}
            />
          </Group>
        </>
      )}
    </Screen>
  );
}
