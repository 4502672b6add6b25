import { useMemo, useState } from 'react';
import { useFormikContext } from 'formik';
import { z } from 'zod';

import {
  type AuditScope,
  countOf,
  packagesInScope,
  unique,
} from '@dispensary/domain';

import { FormModal, Group, PickerField, Row, SwitchField } from '@/components';
import { useRecords } from '@/data';
import { useRoomOptions } from '@/features/stock/hooks/useRoomOptions';
import { replace } from '@/navigation';

import { AuditRow } from '../components/AuditRow';
import { PackageChecklist } from '../components/PackageChecklist';
import { useStartAudit } from '../hooks/useStartAudit';

/** A picker's value for no limit. Names are trimmed, so no category can be called this. */
const ALL = ' all';

const formSchema = z.object({
  roomId: z.string(),
  category: z.string(),
  packageIds: z.array(z.string()),
  blind: z.boolean(),
});
type Values = z.infer<typeof formSchema>;

const initialValues: Values = {
  roomId: ALL,
  category: ALL,
  packageIds: [],
  blind: false,
};

const scopeOf = ({ roomId, category, packageIds }: Values): AuditScope => ({
  roomId: roomId === ALL ? null : roomId,
  category: category === ALL ? null : category,
  packageIds: packageIds.length > 0 ? packageIds : null,
});

function ScopeFields() {
  const { values, setFieldValue } = useFormikContext<Values>();
  const [isChoosing, setIsChoosing] = useState(false);
  const packages = useRecords('packages');
  const rooms = useRoomOptions();
  const categories = useMemo(
    () =>
      unique(
        packages
          .filter(pkg => pkg.status === 'active' && pkg.category)
          .map(pkg => pkg.category),
      )
        .sort()
        .map(name => ({ value: name, label: name })),
    [packages],
  );

  const scope = scopeOf(values);
  const alreadyOpen = useRecords('audits').filter(
    audit =>
      audit.status === 'open' &&
      audit.roomId === scope.roomId &&
      audit.category === scope.category &&
      !audit.packageIds &&
      !scope.packageIds,
  );

  return (
    <>
      <Group
        caption="What to count"
        footer={`${countOf(packagesInScope(scope, packages).length, 'package')} to count.`}
      >
        <PickerField
          name="roomId"
          label="Room"
          options={[{ value: ALL, label: 'Whole location' }, ...rooms]}
        />
        <PickerField
          name="category"
          label="Category"
          options={[{ value: ALL, label: 'All categories' }, ...categories]}
        />
        <Row
          label="Packages"
          value={scope.packageIds ? `${scope.packageIds.length} chosen` : 'All'}
          valueTone="accent"
          onPress={() => setIsChoosing(true)}
        />
      </Group>
      {alreadyOpen.length > 0 && (
        <Group
          caption="Already being counted"
          footer="Open it to count as a team."
        >
          {alreadyOpen.map(audit => (
            <AuditRow key={audit.id} audit={audit} />
          ))}
        </Group>
      )}
      {isChoosing && (
        <PackageChecklist
          packages={packagesInScope({ ...scope, packageIds: null }, packages)}
          chosenIds={values.packageIds}
          onChange={ids => void setFieldValue('packageIds', ids)}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

export function NewAuditScreen() {
  const startAudit = useStartAudit();
  async function start(values: Values) {
    replace('ScanAudit', {
      auditId: await startAudit({ ...scopeOf(values), blind: values.blind }),
    });
  }

  return (
    <FormModal
      title="New audit"
      submitLabel="Start"
      schema={formSchema}
      initialValues={initialValues}
      onSubmit={start}
    >
      <ScopeFields />
      <Group footer="Counters see no expected quantities until they finish. What they change after that is marked.">
        <SwitchField name="blind" label="Blind count" />
      </Group>
    </FormModal>
  );
}
