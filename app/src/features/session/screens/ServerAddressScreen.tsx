import { z } from 'zod';

import { FormModal, Group, TextField } from '@/components';
import { useSessionActions } from '@/data';
import { goBack } from '@/navigation';
import { useAppSelector } from '@/redux/useAppSelector';

import { serverAddressSchema } from '../serverAddress';

const schema = z.object({ serverUrl: serverAddressSchema(__DEV__) });

export function ServerAddressScreen() {
  const { setServerUrl } = useSessionActions();
  const serverUrl = useAppSelector(state => state.device.serverUrl);
  return (
    <FormModal
      title="Server"
      submitLabel="Connect"
      schema={schema}
      initialValues={{ serverUrl }}
      onSubmit={async values => {
        await setServerUrl(values.serverUrl);
        goBack();
      }}
    >
      <Group footer="The address at which your store opens Dispensary Inventory in a browser. Your admin has it.">
        <TextField
          name="serverUrl"
          label="Server address"
          kind="url"
          placeholder="inventory.example.com"
          autoFocus
        />
      </Group>
    </FormModal>
  );
}
