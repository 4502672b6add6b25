import { api, ownRegulatorKeyInputSchema } from '@dispensary/domain';

import {
  confirm,
  Form,
  FormError,
  Group,
  Inset,
  PasswordField,
  Row,
  Screen,
  SubmitButton,
} from '@/components';
import { unwrap, useApiMutation, useApiQuery, useConnection } from '@/data';
import { QueryState, RefusalText } from '@/features/sync';

import { ConnectionTestGroup } from '../components/ConnectionTestGroup';

export function OwnRegulatorKeyScreen() {
  const settings = useApiQuery(api.getRegulator, {});
  return (
    <Screen title="My Metrc key">
      <QueryState query={settings}>
        {({ address, hasOwnKey }) => {
          if (hasOwnKey) return <SavedKey />;
          return address ? (
            <KeyForm />
          ) : (
            <Group
              empty={{
                title: 'Metrc is not connected',
                message:
                  'An admin connects it under Admin. Then add your key here.',
              }}
            />
          );
        }}
      </QueryState>
    </Screen>
  );
}

function KeyForm() {
  const save = useApiMutation(api.setOwnRegulatorKey);
  return (
    <Form
      schema={ownRegulatorKeyInputSchema}
      initialValues={{ userKey: '' }}
      onSubmit={async body => {
        unwrap(await save.run({ body }));
      }}
    >
      <Group footer="With your own user key, Metrc records your pushes under your name. Without it, they use the organization’s key.">
        <PasswordField name="userKey" label="User key" />
      </Group>
      <FormError />
      <Inset>
        <SubmitButton label="Save key" />
      </Inset>
    </Form>
  );
}

function SavedKey() {
  const { online } = useConnection();
  const remove = useApiMutation(api.removeOwnRegulatorKey);

  async function askToRemove() {
    const agreed = await confirm({
      title: 'Remove your key?',
      message:
        'Your pushes will use the organization’s key until you add another.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (agreed) await remove.run({});
  }

  return (
    <>
      <Group footer="Your pushes are sent with this key. It is stored encrypted and never shown again.">
        <Row label="User key" value="Saved" valueTone="success" />
        <Row
          kind="destructive"
          label="Remove key"
          disabled={!online || remove.isRunning}
          onPress={askToRemove}
        />
      </Group>
      <RefusalText error={remove.error} />
      <ConnectionTestGroup endpoint={api.testOwnRegulatorKey} />
    </>
  );
}
