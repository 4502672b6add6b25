import {
  api,
  REASON_LABELS,
  reasonMappingSchema,
  reasonSchema,
  regulatorName,
} from '@dispensary/domain';

import { FormModal, Group, Modal, PickerField, toast } from '@/components';
import { unwrap, useApiMutation, useApiQuery } from '@/data';
import { QueryState } from '@/features/sync';
import { goBack, type RouteParams } from '@/navigation';

const TITLE = 'Adjustment reasons';

export function RegulatorReasonsScreen({
  locationId,
}: RouteParams['RegulatorReasons']) {
  const params = { id: locationId };
  const reasons = useApiQuery(api.getRegulatorReasons, { params });
  const save = useApiMutation(api.setRegulatorReasons);
  if (!reasons.data) {
    return (
      <Modal title={TITLE}>
        <QueryState query={reasons}>{() => null}</QueryState>
      </Modal>
    );
  }

  const { available, mapping, standIn } = reasons.data;
  const options = available.map(name => ({ value: name, label: name }));
  return (
    <FormModal
      title={TITLE}
      submitLabel="Save"
      schema={reasonMappingSchema}
      initialValues={mapping}
      onSubmit={async chosen => {
        unwrap(await save.run({ params, body: { mapping: chosen } }));
        toast('Reasons saved');
        goBack();
      }}
    >
      <Group
        caption={`Sent to ${regulatorName(standIn)} as`}
        footer="The choices are this licence’s own list. A push whose reason has no match fails and says so."
      >
        {reasonSchema.options.map(reason => (
          <PickerField
            key={reason}
            name={reason}
            label={REASON_LABELS[reason]}
            options={options}
          />
        ))}
      </Group>
    </FormModal>
  );
}
