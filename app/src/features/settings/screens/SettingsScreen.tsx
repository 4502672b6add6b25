import { describeRole, hasAccess } from '@dispensary/domain';

import { Group, Row, Screen, SwitchRow } from '@/components';
import { useLocation, useUser } from '@/data';
import { RegulatorSettingsGroup } from '@/features/regulator';
import { useSignOut } from '@/features/session/useSignOut';
import { useNotificationSetting, useSyncSummary } from '@/features/sync';
import { navigate } from '@/navigation';

export function SettingsScreen() {
  const user = useUser();
  const location = useLocation();
  const [notifies, setNotifies] = useNotificationSetting();
  const sync = useSyncSummary();
  const signOut = useSignOut();
  return (
    <Screen title="Settings">
      <Group caption="Account" footer={`${user.email} · ${describeRole(user)}`}>
        <Row
          icon="user"
          label="Profile"
          value={user.displayName}
          onPress={() => navigate('Profile')}
        />
        <Row
          icon="password"
          label="Change password"
          onPress={() => navigate('Password')}
        />
      </Group>
      <Group caption="This device">
        <Row
          icon="location"
          label="Location"
          value={location.name}
          onPress={() => navigate('LocationPicker')}
        />
        <SwitchRow
          icon="notification"
          label="Notifications"
          value={notifies}
          onChange={setNotifies}
        />
        <Row
          icon="sync"
          label="Sync"
          value={sync.label}
          onPress={() => navigate('SyncStatus')}
        />
        <Row icon="log" label="Log" onPress={() => navigate('Log')} />
      </Group>
      {hasAccess(user, 'manager') && (
        <Group caption="Organization">
          {hasAccess(user, 'admin') && (
            <Row icon="admin" label="Admin" onPress={() => navigate('Admin')} />
          )}
          <Row
            icon="product"
            label="Products"
            onPress={() => navigate('Products')}
          />
          <Row
            icon="package"
            label="Packages"
            onPress={() => navigate('ManagePackages')}
          />
        </Group>
      )}
      <RegulatorSettingsGroup />
      <Group>
        <Row
          icon="signOut"
          label="Sign out"
          kind="destructive"
          onPress={signOut}
        />
      </Group>
    </Screen>
  );
}
