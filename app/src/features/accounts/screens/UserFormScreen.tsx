import { useState } from 'react';
import { useFormikContext } from 'formik';

import {
  api,
  type BodyOf,
  type OneTimeCode,
  type ResponseOf,
  type User,
  userFieldsSchema,
} from '@dispensary/domain';

import { confirm, Group, Row } from '@/components';
import { useApiMutation, useApiQuery, useLocation, useUser } from '@/data';
import { ActivationGroup } from '@/features/catalog/components/ActivationGroup';
import {
  AddForm,
  EditForm,
  LoadingForm,
} from '@/features/catalog/components/RecordForms';
import { goBack, type RouteParams } from '@/navigation';

import { CodeModal } from '../components/CodeModal';
import { UserFields } from '../components/UserFields';

function InviteUser() {
  const location = useLocation();
  const create = useApiMutation(api.createUser);
  const [invited, setInvited] = useState<ResponseOf<typeof api.createUser>>();
  if (invited?.invitation)
    return (
      <CodeModal
        {...invited.invitation}
        name={invited.displayName}
        onClose={goBack}
      />
    );
  return (
    <AddForm
      title="Invite user"
      submitLabel="Invite"
      schema={userFieldsSchema}
      save={create.run}
      onSaved={user => setInvited(user)}
      initialValues={{
        displayName: '',
        email: '',
        role: 'associate',
        canApproveDiscrepancies: false,
        locationIds: [location.id],
      }}
    >
      <UserFields />
    </AddForm>
  );
}

function ResetGroup({ user }: { user: User }) {
  const { setStatus } = useFormikContext();
  const reset = useApiMutation(api.resetPassword);
  const [issued, setIssued] = useState<OneTimeCode>();

  async function issue() {
    const agreed =
      !user.hasPassword ||
      (await confirm({
        title: `Reset ${user.displayName}’s password?`,
        message:
          'They are signed out everywhere, and need the new code to sign in again. Scans waiting on their devices are kept.',
        confirmLabel: 'Reset',
        destructive: true,
      }));
    if (!agreed) return;
    const { data, error } = await reset.run({ params: { id: user.id } });
    setStatus(error?.message);
    setIssued(data);
  }

  return (
    <Group>
      <Row
        label={user.hasPassword ? 'Reset password' : 'Issue a new code'}
        kind="action"
        disabled={reset.isRunning}
        onPress={issue}
      />
      {issued && (
        <CodeModal
          {...issued}
          name={user.displayName}
          onClose={() => setIssued(undefined)}
        />
      )}
    </Group>
  );
}

function EditUser(params: { id: string }) {
  const isSelf = useUser().id === params.id;
  const query = useApiQuery(api.getUser, { params });
  const update = useApiMutation(api.updateUser);
  const save = (body: BodyOf<typeof api.updateUser>) =>
    update.run({ params, body });
  const user = query.data;
  if (!user) return <LoadingForm title="Edit user" query={query} />;
  return (
    <EditForm
      title="Edit user"
      schema={userFieldsSchema}
      initialValues={user}
      save={save}
    >
      <UserFields />
      {user.active && !isSelf && <ResetGroup user={user} />}
      <ActivationGroup
        name={user.displayName}
        active={user.active}
        save={save}
        consequence="They are signed out at once and cannot sign in. Their counts and approvals stay on record."
      />
    </EditForm>
  );
}

export function UserFormScreen({ userId }: RouteParams['UserForm']) {
  return userId ? <EditUser id={userId} /> : <InviteUser />;
}
