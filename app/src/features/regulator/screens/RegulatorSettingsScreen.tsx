import {
  api,
  countOf,
  demoApi,
  type RegulatorSettings,
} from '@dispensary/domain';

import { confirm, Group, Row, Screen } from '@/components';
import {
  useApiMutation,
  useApiQuery,
  useConnection,
  useLocations,
} from '@/data';
import { QueryState, RefusalText } from '@/features/sync';
import { formatDateTime } from '@/format';
import { navigate } from '@/navigation';

import { ConnectionTestGroup } from '../components/ConnectionTestGroup';

interface Props {
  settings: RegulatorSettings;
}

export function RegulatorSettingsScreen() {
  const query = useApiQuery(api.getRegulator, {});
  return (
    <Screen title="Metrc">
      <QueryState query={query}>
        {settings =>
          settings.address ? (
            <Connected settings={settings} />
          ) : (
            <NotConnected settings={settings} />
          )
        }
      </QueryState>
    </Screen>
  );
}

function NotConnected({ settings }: Props) {
  const connectStandIn = useApiMutation(demoApi.connectStandIn);
  return (
    <>
      <Group
        empty={{
          title: 'Not connected',
          message:
            'Approved adjustments wait in “To push” until Metrc’s address and keys are set.',
          action: settings.demo
            ? {
                label: 'Connect the stand-in',
                onPress: () => connectStandIn.run({}),
              }
            : {
                label: 'Connect to Metrc',
                onPress: () => navigate('RegulatorConnection'),
              },
        }}
      />
      <RefusalText error={connectStandIn.error} />
    </>
  );
}

function Connected({ settings }: Props) {
  const { address, standIn, demo, updatedAt, updatedByName, settleSeconds } =
    settings;
  const locations = useLocations();
  const { online, offlineReason } = useConnection();
  const disconnect = useApiMutation(api.disconnectRegulator);

  async function askToDisconnect() {
    const agreed = await confirm({
      title: 'Disconnect from Metrc?',
      message:
        'Every key is deleted, approvers’ own keys too. Pushes fail until you connect again.',
      confirmLabel: 'Disconnect',
      destructive: true,
    });
    if (agreed) await disconnect.run({});
  }

  return (
    <>
      <Group
        caption="Connection"
        footer={`Keys are stored encrypted and never shown again. When an answer is lost, Metrc’s history is searched for ${countOf(settleSeconds, 'second')} before anything is sent again.`}
      >
        <Row
          label="Address"
          detail={demo ? 'Runs inside this demo' : (address ?? undefined)}
          badge={standIn ? { label: 'Stand-in', tone: 'warning' } : undefined}
        />
        {updatedAt && (
          <Row
            label="Keys saved"
            value={formatDateTime(updatedAt)}
            valueDetail={updatedByName ?? undefined}
          />
        )}
        <Row
          kind="action"
          label="Change address or keys"
          onPress={() => navigate('RegulatorConnection')}
        />
      </Group>
      <ConnectionTestGroup key={updatedAt} endpoint={api.testRegulator} />
      <Group
        caption="Adjustment reasons"
        footer="Each licence has its own list of reasons at Metrc."
        empty={{
          title: 'No locations yet',
          action: {
            label: 'Create location',
            onPress: () => navigate('LocationForm', {}),
          },
        }}
      >
        {locations.map(({ id, name, licenseNumber }) => (
          <Row
            key={id}
            label={name}
            code={licenseNumber}
            onPress={() => navigate('RegulatorReasons', { locationId: id })}
          />
        ))}
      </Group>
      {demo && (
        <Group>
          <Row
            icon="demo"
            label="Demo tools"
            detail="Make the stand-in fail on demand"
            onPress={() => navigate('DemoTools')}
          />
        </Group>
      )}
      <Group footer={offlineReason}>
        <Row
          kind="destructive"
          label="Disconnect"
          disabled={!online || disconnect.isRunning}
          onPress={askToDisconnect}
        />
      </Group>
      <RefusalText error={disconnect.error} />
    </>
  );
}
