import { api, type BodyOf, locationFieldsSchema } from '@dispensary/domain';

import { useApiMutation, useApiQuery } from '@/data';
import type { RouteParams } from '@/navigation';

import { ActivationGroup } from '../components/ActivationGroup';
import { blankLocation, LocationFields } from '../components/LocationFields';
import { AddForm, EditForm, LoadingForm } from '../components/RecordForms';

function AddLocation() {
  const create = useApiMutation(api.createLocation);
  return (
    <AddForm
      title="Add location"
      schema={locationFieldsSchema}
      initialValues={blankLocation()}
      save={create.run}
    >
      <LocationFields />
    </AddForm>
  );
}

function EditLocation(params: { id: string }) {
  const query = useApiQuery(api.getLocation, { params });
  const update = useApiMutation(api.updateLocation);
  const save = (body: BodyOf<typeof api.updateLocation>) =>
    update.run({ params, body });
  const location = query.data;
  if (!location) return <LoadingForm title="Edit location" query={query} />;
  return (
    <EditForm
      title="Edit location"
      schema={locationFieldsSchema}
      initialValues={location}
      save={save}
    >
      <LocationFields />
      <ActivationGroup
        name={location.name}
        active={location.active}
        save={save}
        consequence="Nobody will be able to open it or send stock to it. Its records are kept."
      />
    </EditForm>
  );
}

export function LocationFormScreen({
  locationId,
}: RouteParams['LocationForm']) {
  return locationId ? <EditLocation id={locationId} /> : <AddLocation />;
}
