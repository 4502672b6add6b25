import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { countOf, matchCode, preferActive } from '@dispensary/domain';

import { EmptyState, Group, Row } from '@/components';
import { useCopyState } from '@/data';
import { useStockIndex } from '@/features/audits/hooks';
import {
  NOT_FOUND,
  ScanInputs,
  type ScanResult,
  useScanner,
} from '@/features/scanning';
import { QueryState } from '@/features/sync';
import { navigate } from '@/navigation';
import { space } from '@/theme';

import { useBookQuantity } from '../hooks/useBookQuantity';
import { useRoomName } from '../hooks/useRoomName';
import { useSortedStock } from '../hooks/useSortedStock';
import { CountNowRow } from './CountNowRow';
import { PackageHistory } from './PackageHistory';
import { PackageRow } from './PackageRow';
import { PackageSummary } from './PackageSummary';

const MAX_LISTED = 50;

interface Props {
  onClose: () => void;
}

function Found({ code, onClose }: Props & { code: string }) {
  const roomName = useRoomName();
  const quantityOf = useBookQuantity();
  const match = matchCode(code, useStockIndex());
  const packages = preferActive(match.packages);
  const [pkg] = packages;

  function open(packageId: string) {
    onClose();
    navigate('Package', { packageId });
  }

  if (!pkg)
    return (
      <EmptyState
        icon="unknown"
        title="No package here has this code"
        message={match.code}
      />
    );
  if (packages.length > 1) {
    return (
      <Group
        caption={countOf(packages.length, 'package')}
        footer={
          packages.length > MAX_LISTED
            ? 'The Stock tab lists the rest.'
            : undefined
        }
      >
        {packages.slice(0, MAX_LISTED).map(one => (
          <PackageRow
            key={one.id}
            pkg={one}
            quantity={quantityOf(one)}
            roomName={roomName(one.roomId)}
            onOpen={open}
          />
        ))}
      </Group>
    );
  }
  return (
    <>
      <PackageSummary pkg={pkg} />
      {quantityOf(pkg) && <PackageHistory key={pkg.id} pkg={pkg} brief />}
      <Group>
        <Row label="Details and full history" onPress={() => open(pkg.id)} />
        <CountNowRow pkg={pkg} onLeave={onClose} />
      </Group>
    </>
  );
}

function Scanning({ onClose }: Props) {
  const stock = useStockIndex();
  const [code, setCode] = useState<string>();
  const isKnown = (scanned: string) =>
    matchCode(scanned, stock).kind !== 'unknown';

  function onScan(scanned: string): ScanResult {
    setCode(scanned);
    return isKnown(scanned)
      ? { outcome: 'match', message: 'Found' }
      : NOT_FOUND;
  }

  return (
    <>
      <ScanInputs
        scanner={useScanner({ onScan, isKnown }, true)}
        candidates={useSortedStock()}
      />
      <View style={styles.result}>
        {code ? (
          <Found code={code} onClose={onClose} />
        ) : (
          <EmptyState
            icon="barcode"
            title="Scan any label"
            message="See its quantity, room and history. Nothing is counted."
          />
        )}
      </View>
    </>
  );
}

/** The content of the sheet behind the centre Scan button. */
export function LookUp(props: Props) {
  return (
    <QueryState query={useCopyState()}>
      {() => <Scanning {...props} />}
    </QueryState>
  );
}

// Tall enough for the suggestions that drop down over it.
const styles = StyleSheet.create({
  result: { minHeight: 250, paddingTop: space.md },
});
