import { useState } from 'react';

import type { api, ConnectionTest } from '@dispensary/domain';

import { Group, Row } from '@/components';
import { useApiMutation, useConnection } from '@/data';
import { RefusalText } from '@/features/sync';

interface Props {
  endpoint: typeof api.testRegulator | typeof api.testOwnRegulatorKey;
}

export function ConnectionTestGroup({ endpoint }: Props) {
  const { online, offlineReason } = useConnection();
  const test = useApiMutation(endpoint);
  const [result, setResult] = useState<ConnectionTest>();

  async function run() {
    setResult(undefined);
    const answer = await test.run({});
    if ('data' in answer) setResult(answer.data);
  }

  return (
    <>
      <Group
        footer={
          offlineReason ??
          (result?.standIn
            ? 'The stand-in answered, not Metrc.'
            : 'Checks each location’s licence and reasons. It changes nothing at Metrc.')
        }
      >
        <Row
          kind="action"
          label={test.isRunning ? 'Testing…' : 'Test connection'}
          disabled={!online || test.isRunning}
          onPress={run}
        />
        {result?.locations.map(({ id, name, licenseNumber, problem }) => (
          <Row
            key={id}
            label={name}
            detail={problem ?? licenseNumber}
            value={problem ? 'Check' : 'Ready'}
            valueTone={problem ? 'warning' : 'success'}
          />
        ))}
      </Group>
      <RefusalText error={test.error} />
    </>
  );
}
