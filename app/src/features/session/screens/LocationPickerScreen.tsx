import { useEffect, useState } from 'react';

import { compareNames, hasAccess } from '@dispensary/domain';

import { Group, matchesSearch, Row, Screen } from '@/components';
import {
  useLocations,
  useOptionalLocation,
  useOrganization,
  useSessionActions,
  useUser,
} from '@/data';
import { useUserSession } from '@/data/hooks/context';
import { goBack, navigate } from '@/navigation';

import { useSignOut } from '../useSignOut';

const SEARCH_FROM = 9;

export function LocationPickerScreen() {
  const user = useUser();
  const organization = useOrganization();
  const locations = useLocations();
  const active = useOptionalLocation();
  const { pickLocation } = useSessionActions();
  const { refreshAccount } = useUserSession();
  const signOut = useSignOut();
  const [search, setSearch] = useState('');

  useEffect(() => void refreshAccount(), [refreshAccount]);

  const shown = locations
    .filter(({ name, licenseNumber }) =>
      matchesSearch(search, name, licenseNumber),
    )
    .sort((a, b) => compareNames(a.name, b.name));

  const noLocations = hasAccess(user, 'admin')
    ? {
        title: 'No locations yet',
        message: 'Add your first store to start counting.',
        action: {
          label: 'Create location',
          onPress: () => navigate('Onboarding'),
        },
      }
    : {
        title: 'No locations yet',
        message: 'Ask your admin to add you to a location.',
        action: { label: 'Check again', onPress: refreshAccount },
      };
  const noMatches = {
    title: 'No location matches',
    action: { label: 'Clear search', onPress: () => setSearch('') },
  };

  return (
    <Screen
      width="narrow"
      title="Choose a location"
      subtitle={organization.name}
      search={
        locations.length >= SEARCH_FROM
          ? { value: search, onChange: setSearch, label: 'Search locations' }
          : undefined
      }
    >
      <Group empty={search ? noMatches : noLocations}>
        {shown.map(({ id, name, licenseNumber }) => (
          <Row
            key={id}
            label={name}
            code={licenseNumber}
            icon="location"
            badge={
              id === active?.id
                ? { label: 'Current', tone: 'accent' }
                : undefined
            }
            onPress={() => (id === active?.id ? goBack() : pickLocation(id))}
          />
        ))}
      </Group>
      <Group footer={`Signed in as ${user.displayName} (${user.email}).`}>
        <Row label="Sign out" kind="destructive" onPress={signOut} />
      </Group>
    </Screen>
  );
}
