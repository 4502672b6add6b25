import { api, regulatorConnectionInputSchema } from '@dispensary/domain';

import {
  FormModal,
  Group,
  Modal,
  PasswordField,
  TextField,
  toast,
} from '@/components';
import { unwrap, useApiMutation, useApiQuery } from '@/data';
import { QueryState } from '@/features/sync';
import { goBack } from '@/navigation';

const TITLE = 'Metrc connection';

export function RegulatorConnectionScreen() {
  const settings = useApiQuery(api.getRegulator, {});
  const connect = useApiMutation(api.connectRegulator);
  if (!settings.data) {
    return (
      <Modal title={TITLE}>
        <QueryState query={settings}>{() => null}</QueryState>
      </Modal>
    );
  }

  const { address } = settings.data;
  return (
    <FormModal
      title={TITLE}
      submitLabel="Save"
      schema={regulatorConnectionInputSchema}
      initialValues={{ address: address ?? '', vendorKey: '', userKey: '' }}
      onSubmit={async body => {
        unwrap(await connect.run({ body }));
        toast('Connection saved');
        goBack();
      }}
    >
      <Group footer="Your state’s address, such as https://api-ca.metrc.com. Metrc must approve production access first.">
        <TextField name="address" label="Address" kind="url" />
      </Group>
      <Group
        footer={
          address
            ? 'Leave a key empty to keep it. A new address needs both keys again, and removes approvers’ own keys.'
            : 'The user key is used for reads, and for pushes by approvers with no key of their own.'
        }
      >
        <PasswordField name="vendorKey" label="Vendor key" />
        <PasswordField name="userKey" label="User key" />
      </Group>
    </FormModal>
  );
}
