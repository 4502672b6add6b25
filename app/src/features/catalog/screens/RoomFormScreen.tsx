import { api, type BodyOf, roomFieldsSchema } from '@dispensary/domain';

import { Group, TextField } from '@/components';
import { useApiMutation, useApiQuery, useLocation } from '@/data';
import type { RouteParams } from '@/navigation';

import { ActivationGroup } from '../components/ActivationGroup';
import { AddForm, EditForm, LoadingForm } from '../components/RecordForms';

function AddRoom() {
  const location = useLocation();
  const create = useApiMutation(api.createRoom);
  return (
    <AddForm
      title="Add room"
      schema={api.createRoom.body}
      initialValues={{ locationId: location.id, name: '' }}
      save={create.run}
    >
      <Group
        footer={`A place at ${location.name} where stock is kept and counted.`}
      >
        <TextField
          name="name"
          label="Name"
          placeholder="Sales floor"
          autoFocus
        />
      </Group>
    </AddForm>
  );
}

function EditRoom(params: { id: string }) {
  const query = useApiQuery(api.getRoom, { params });
  const update = useApiMutation(api.updateRoom);
  const save = (body: BodyOf<typeof api.updateRoom>) =>
    update.run({ params, body });
  const room = query.data;
  if (!room) return <LoadingForm title="Edit room" query={query} />;
  return (
    <EditForm
      title="Edit room"
      schema={roomFieldsSchema}
      initialValues={room}
      save={save}
    >
      <Group>
        <TextField name="name" label="Name" />
      </Group>
      <ActivationGroup
        name={room.name}
        active={room.active}
        save={save}
        consequence="It must be empty, and will take no more stock. Its records are kept."
      />
    </EditForm>
  );
}

export function RoomFormScreen({ roomId }: RouteParams['RoomForm']) {
  return roomId ? <EditRoom id={roomId} /> : <AddRoom />;
}
