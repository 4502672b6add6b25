import { api } from '@dispensary/domain';

import { Group, Row } from '@/components';
import { useApiQuery, useUser } from '@/data';
import { navigate } from '@/navigation';

/** This feature's rows in Settings. */
export function RegulatorSettingsGroup() {
  const { canApproveDiscrepancies } = useUser();
  const { data: settings } = useApiQuery(api.getRegulator, {});
  const showsKey = canApproveDiscrepancies || settings?.hasOwnKey;
  if (!showsKey && !settings?.demo) return null;

  return (
    <Group caption="Regulator">
      {showsKey && (
        <Row
          icon="key"
          label="My Metrc key"
          value={settings && (settings.hasOwnKey ? 'Saved' : 'Not set')}
          onPress={() => navigate('OwnRegulatorKey')}
        />
      )}
      {settings?.demo && (
        <Row
          icon="demo"
          label="Demo tools"
          detail="Barcode sheet and stand-in faults"
          onPress={() => navigate('DemoTools')}
        />
      )}
    </Group>
  );
}
