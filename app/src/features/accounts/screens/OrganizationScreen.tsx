import { api } from '@dispensary/domain';

import { Group, TextField } from '@/components';
import { useApiMutation, useOrganization } from '@/data';
import { EditForm } from '@/features/catalog/components/RecordForms';

export function OrganizationScreen() {
  const { name, regulatorLicense } = useOrganization();
  const update = useApiMutation(api.updateOrganization);
  return (
    <EditForm
      title="Organization"
      schema={api.updateOrganization.body}
      initialValues={{ name, regulatorLicense }}
      save={body => update.run({ body })}
    >
      <Group footer="Each location has its own licence number too, under Locations.">
        <TextField name="name" label="Name" />
        <TextField
          name="regulatorLicense"
          label="Regulator licence"
          kind="code"
          placeholder="Optional"
        />
      </Group>
    </EditForm>
  );
}
