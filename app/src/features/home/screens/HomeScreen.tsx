import { Screen } from '@/components';
import {
  useCopyState,
  useLocation,
  useLocations,
  useOrganization,
} from '@/data';
import { QueryState } from '@/features/sync';
import { navigate } from '@/navigation';

import { HomeTiles } from '../components/HomeTiles';
import { NoStockYet } from '../components/NoStockYet';
import { RecentAudits } from '../components/RecentAudits';
import { Shortcuts } from '../components/Shortcuts';
import { alerts, sections } from '../sections';

export function HomeScreen() {
  const location = useLocation();
  const organization = useOrganization();
  const canSwitch = useLocations().length > 1;
  const copy = useCopyState();
  return (
    <Screen
      title={location.name}
      subtitle={organization.name}
      actions={
        canSwitch
          ? [
              {
                icon: 'location',
                label: 'Switch location',
                onPress: () => navigate('LocationPicker'),
              },
            ]
          : []
      }
    >
      <QueryState query={copy}>
        {alerts.map((Alert, index) => (
          <Alert key={index} />
        ))}
        <NoStockYet />
        <HomeTiles />
        <Shortcuts />
        {sections.map((Section, index) => (
          <Section key={index} />
        ))}
        <RecentAudits />
      </QueryState>
    </Screen>
  );
}
