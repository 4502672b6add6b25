import { api, formatQuantity } from '@dispensary/domain';

import {
  CheckListField,
  Group,
  Modal,
  PickerField,
  Row,
  TextField,
  toast,
} from '@/components';
import {
  useApiMutation,
  useApiQuery,
  useCopyState,
  useLocation,
  useUser,
} from '@/data';
import { useRoomOptions } from '@/features/stock/hooks/useRoomOptions';
import { goBack, navigate, type RouteParams } from '@/navigation';

import { CostField } from '../components/CostField';
import { ProductAndQuantity } from '../components/ProductAndQuantity';
import { AddForm, EditForm, LoadingForm } from '../components/RecordForms';

const newPackageSchema = api.createPackage.body.transform(item => ({
  ...item,
  alsoInRoomIds: item.alsoInRoomIds?.filter(id => id !== item.roomId),
}));

function OtherRooms({ roomId }: { roomId: string | null }) {
  const others = useRoomOptions().filter(({ value }) => value !== roomId);
  if (!roomId || others.length === 0) return null;
  return (
    <Group
      caption="Also kept in"
      footer="For one tag split between rooms. An audit then asks for a count in each."
    >
      <CheckListField
        name="alsoInRoomIds"
        label="Also kept in"
        options={others}
      />
    </Group>
  );
}

function NoRooms() {
  const isAdmin = useUser().role === 'admin';
  return (
    <Modal title="Add package">
      <Group
        empty={{
          icon: 'room',
          title: 'No rooms yet',
          message:
            'A package is kept in a room. An admin can add one, and an import adds the rooms in its file.',
          action: isAdmin
            ? { label: 'Add room', onPress: () => navigate('RoomForm') }
            : { label: 'Import stock', onPress: () => navigate('Import') },
        }}
      />
    </Modal>
  );
}

function AddPackage({ roomId, tag = '' }: RouteParams['PackageForm']) {
  const location = useLocation();
  const copy = useCopyState();
  const rooms = useRoomOptions();
  const create = useApiMutation(api.createPackage);
  if (!copy.data) return <LoadingForm title="Add package" query={copy} />;
  if (rooms.length === 0) return <NoRooms />;

  const onlyRoomId = rooms.length === 1 ? rooms[0]?.value : undefined;
  return (
    <AddForm
      title="Add package"
      schema={newPackageSchema}
      save={create.run}
      initialValues={{
        locationId: location.id,
        tag,
        roomId: roomId ?? onlyRoomId ?? null,
        productId: null,
        quantity: null,
        alsoInRoomIds: [],
      }}
      onSaved={() => {
        toast('Package added', { tone: 'success' });
        goBack();
      }}
    >
      {({ values }) => (
        <>
          <Group>
            {/* A desk scanner ends the tag with Enter, which must not submit the form. */}
            <TextField
              name="tag"
              label="Tag"
              kind="code"
              placeholder="24 letters and digits"
              autoFocus={!tag}
              onSubmit={undefined}
            />
            <PickerField name="roomId" label="Room" options={rooms} />
          </Group>
          <ProductAndQuantity />
          <OtherRooms roomId={values.roomId} />
        </>
      )}
    </AddForm>
  );
}

function EditPackage(params: { id: string }) {
  const query = useApiQuery(api.getPackage, { params });
  const update = useApiMutation(api.updatePackage);
  const rooms = useRoomOptions();
  const item = query.data;
  if (!item) return <LoadingForm title="Edit package" query={query} />;

  const alsoInRoomIds = item.alsoInRoomIds.filter(
    id => id !== item.roomId && rooms.some(({ value }) => value === id),
  );
  return (
    <EditForm
      title="Edit package"
      schema={api.updatePackage.body}
      initialValues={{ alsoInRoomIds, unitCost: item.unitCost }}
      save={body => update.run({ params, body })}
    >
      <Group footer="To correct the quantity, count the package in an audit. To change its room, move it.">
        <Row icon="package" label={item.productName} code={item.tag} />
        <Row
          label="Quantity"
          value={formatQuantity(item.quantity, item.unitOfMeasure)}
        />
        <Row
          label="Room"
          value={
            rooms.find(({ value }) => value === item.roomId)?.label ?? 'None'
          }
        />
      </Group>
      <Group footer="Leave it empty to use the product's cost.">
        <CostField unit={item.unitOfMeasure} />
      </Group>
      <OtherRooms roomId={item.roomId} />
    </EditForm>
  );
}

export function PackageFormScreen({
  packageId,
  ...preset
}: RouteParams['PackageForm']) {
  return packageId ? (
    <EditPackage id={packageId} />
  ) : (
    <AddPackage {...preset} />
  );
}
