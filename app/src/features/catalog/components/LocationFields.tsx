import { useFormikContext } from 'formik';

import { unique } from '@dispensary/domain';

import { Group, PickerField, QuantityField, TextField } from '@/components';

// Hermes cannot list the time zones that it knows.
const US_ZONES: Record<string, string> = {
  'America/Puerto_Rico': 'Atlantic',
  'America/New_York': 'Eastern',
  'America/Chicago': 'Central',
  'America/Denver': 'Mountain',
  'America/Phoenix': 'Arizona',
  'America/Los_Angeles': 'Pacific',
  'America/Anchorage': 'Alaska',
  'Pacific/Honolulu': 'Hawaii',
  'Pacific/Guam': 'Guam',
};

const deviceZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

export const zoneLabel = (zone: string) =>
  US_ZONES[zone] ?? zone.replace(/_/g, ' ');

export const blankLocation = () => ({
  name: '',
  licenseNumber: '',
  timeZone: deviceZone(),
  countEveryDays: 30,
});

export function LocationFields() {
  const { initialValues } =
    useFormikContext<ReturnType<typeof blankLocation>>();
  const zones = unique([
    ...Object.keys(US_ZONES),
    deviceZone(),
    initialValues.timeZone,
  ]);
  return (
    <>
      <Group footer="Adjustments are pushed to the regulator under this licence.">
        <TextField
          name="name"
          label="Name"
          placeholder="Downtown"
          autoFocus={!initialValues.name}
        />
        <TextField
          name="licenseNumber"
          label="Licence number"
          kind="code"
          placeholder="As the regulator writes it"
        />
      </Group>
      <Group footer="Records are dated in this time zone. A package is due when it has gone this long without a count.">
        <PickerField
          name="timeZone"
          label="Time zone"
          options={zones.map(zone => ({ value: zone, label: zoneLabel(zone) }))}
        />
        <QuantityField
          name="countEveryDays"
          label="Count frequency"
          unit="each"
          suffix="days"
        />
      </Group>
    </>
  );
}
