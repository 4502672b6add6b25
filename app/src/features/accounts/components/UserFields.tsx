import { useFormikContext } from 'formik';

import {
  type Role,
  ROLE_LABELS,
  roleSchema,
  type User,
} from '@dispensary/domain';

import {
  CheckListField,
  Group,
  PickerField,
  SwitchField,
  TextField,
} from '@/components';
import { useLocations } from '@/data';
import { optionsByName } from '@/format';

const roles = roleSchema.options.map(role => ({
  value: role,
  label: ROLE_LABELS[role],
}));

const duties: Record<Role, string> = {
  associate: 'Counts stock and moves it between rooms.',
  manager:
    'Counts and moves stock, imports it, sends transfers and reads reports.',
  admin:
    'Does all that a manager does, at every location, and manages users and rules.',
};

export function UserFields() {
  const { values, initialValues } = useFormikContext<User>();
  const locations = optionsByName(useLocations());
  return (
    <>
      <Group>
        <TextField
          name="displayName"
          label="Name"
          autoFocus={!initialValues.displayName}
        />
        <TextField name="email" label="Email" kind="email" autoComplete="off" />
      </Group>
      <Group footer={duties[values.role]}>
        <PickerField name="role" label="Role" options={roles} />
      </Group>
      <Group footer="Only people with this permission approve differences and push them to the regulator, whatever their role.">
        <SwitchField
          name="canApproveDiscrepancies"
          label="Can approve discrepancies"
        />
      </Group>
      {values.role !== 'admin' && (
        <Group
          caption="Locations"
          footer={
            values.locationIds.length === 0
              ? 'Without a location they can sign in, but see no stock.'
              : undefined
          }
        >
          <CheckListField
            name="locationIds"
            label="Locations"
            options={locations}
          />
        </Group>
      )}
    </>
  );
}
