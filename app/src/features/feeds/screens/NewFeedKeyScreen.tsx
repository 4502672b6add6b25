import { useState } from 'react';

import { api } from '@dispensary/domain';

import {
  Banner,
  Cell,
  FormModal,
  Group,
  Modal,
  Text,
  TextField,
} from '@/components';
import { unwrap, useApiMutation, useLocation } from '@/data';
import { goBack } from '@/navigation';

function Copyable({
  caption,
  footer,
  text,
}: Record<'caption' | 'footer' | 'text', string>) {
  return (
    <Group caption={caption} footer={footer}>
      <Cell>
        <Text selectable variant="code">
          {text}
        </Text>
      </Cell>
    </Group>
  );
}

export function NewFeedKeyScreen() {
  const location = useLocation();
  const creation = useApiMutation(api.createFeedKey);
  const [key, setKey] = useState<string>();

  if (key) {
    return (
      <Modal title="Feed key" confirm={{ label: 'Done', onPress: goBack }}>
        <Banner
          tone="warning"
          title="Copy the key now"
          message="It is shown only this once."
        />
        <Copyable
          caption="Key"
          footer="Your platform sends it as the bearer token of POST /api/movements."
          text={key}
        />
        <Copyable
          caption="Location id"
          footer="Each request names it as locationId."
          text={location.id}
        />
      </Modal>
    );
  }
  return (
    <FormModal
      title="New feed key"
      submitLabel="Create"
      schema={api.createFeedKey.body}
      initialValues={{ locationId: location.id, name: '' }}
      onSubmit={async body => setKey(unwrap(await creation.run({ body })).key)}
    >
      <Group footer="A package’s history shows this name beside each sale.">
        <TextField
          name="name"
          label="Name"
          placeholder="Front registers"
          autoFocus
        />
      </Group>
    </FormModal>
  );
}
