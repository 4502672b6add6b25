import { api, countOf, type Location, MAX_BATCH } from '@dispensary/domain';

import { useApiQuery } from '@/data';
import { navigate } from '@/navigation';

import { zoneLabel } from '../components/LocationFields';
import { RecordList } from '../components/RecordList';

const nameOf = (location: Location) => location.name;

const toRow = (location: Location) => ({
  detail: `${zoneLabel(location.timeZone)} time · counted every ${countOf(location.countEveryDays, 'day')}`,
  code: location.licenseNumber,
  onPress: () => navigate('LocationForm', { locationId: location.id }),
});

export function LocationsScreen() {
  const query = useApiQuery(api.listLocations, { query: { limit: MAX_BATCH } });
  return (
    <RecordList
      title="Locations"
      icon="location"
      query={query}
      items={query.data?.items}
      nameOf={nameOf}
      toRow={toRow}
      add={{ label: 'Add location', onPress: () => navigate('LocationForm') }}
      emptyMessage="A location is one licensed store."
    />
  );
}
