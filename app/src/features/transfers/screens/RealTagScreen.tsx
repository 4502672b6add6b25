import { api } from '@dispensary/domain';

import { FormModal, Group, TextField } from '@/components';
import { unwrap, useApiMutation } from '@/data';
import { goBack, type RouteParams } from '@/navigation';

export function RealTagScreen({ packageId }: RouteParams['RealTag']) {
  const { run } = useApiMutation(api.replaceProvisionalTag);
  return (
    <FormModal
      title="Enter the real tag"
      schema={api.replaceProvisionalTag.body}
      initialValues={{ tag: '' }}
      onSubmit={async body => {
        unwrap(await run({ params: { id: packageId }, body }));
        goBack();
      }}
    >
      <Group footer="Use the tag that this split was given in Metrc. Until then its adjustments cannot be pushed. A real tag cannot be changed again.">
        <TextField name="tag" label="Package tag" kind="code" autoFocus />
      </Group>
    </FormModal>
  );
}
