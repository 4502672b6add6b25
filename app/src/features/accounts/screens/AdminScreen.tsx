import { api } from '@dispensary/domain';

import { Group, Row, Screen } from '@/components';
import { useLocation, useOrganization, useReadAhead } from '@/data';
import { navigate } from '@/navigation';

export function AdminScreen() {
  const organization = useOrganization();
  const location = useLocation();
  useReadAhead(api.listProducts);
  return (
    <Screen title="Admin">
      <Group caption={organization.name}>
        <Row
          icon="organization"
          label="Organization"
          onPress={() => navigate('Organization')}
        />
        <Row
          icon="location"
          label="Locations"
          onPress={() => navigate('Locations')}
        />
        <Row
          icon="product"
          label="Products"
          onPress={() => navigate('Products')}
        />
      </Group>
      <Group caption="People and approval">
        <Row
          icon="users"
          iconTone="warning"
          label="Users"
          detail="Roles, locations and who may approve"
          onPress={() => navigate('Users')}
        />
        <Row
          icon="history"
          iconTone="warning"
          label="Access record"
          onPress={() => navigate('AccessChanges')}
        />
        <Row
          icon="rules"
          iconTone="warning"
          label="Approval rules"
          onPress={() => navigate('ApprovalRules')}
        />
      </Group>
      <Group caption={`Stock at ${location.name}`}>
        <Row
          icon="room"
          iconTone="success"
          label="Rooms"
          onPress={() => navigate('ManageRooms')}
        />
        <Row
          icon="package"
          iconTone="success"
          label="Packages"
          onPress={() => navigate('ManagePackages')}
        />
        <Row
          icon="import"
          iconTone="success"
          label="Import"
          onPress={() => navigate('Import')}
        />
      </Group>
      <Group caption="Connections">
        <Row
          icon="regulator"
          iconTone="secondary"
          label="Metrc"
          detail="Where approved adjustments are pushed"
          onPress={() => navigate('RegulatorSettings')}
        />
        <Row
          icon="key"
          iconTone="secondary"
          label="Feed keys"
          detail="For sales from your point of sale"
          onPress={() => navigate('FeedKeys')}
        />
      </Group>
    </Screen>
  );
}
