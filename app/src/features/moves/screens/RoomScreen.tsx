import { countOf, hasAccess } from '@dispensary/domain';

import { Button, ButtonRow, GroupedList, Screen, toast } from '@/components';
import { useCopyState, useUser } from '@/data';
import { useStartAudit } from '@/features/audits/hooks';
import { PackageRow } from '@/features/stock/components/PackageRow';
import { useBookQuantity } from '@/features/stock/hooks/useBookQuantity';
import { useRoomName } from '@/features/stock/hooks/useRoomName';
import { QueryState } from '@/features/sync';
import { navigate, type RouteParams } from '@/navigation';

import { useRoomStock } from '../hooks/useRoomStock';

const openPackage = (packageId: string) => navigate('Package', { packageId });

export function RoomScreen({ roomId }: RouteParams['Room']) {
  const {
    name = 'Room',
    packages = [],
    alsoKept = [],
  } = useRoomStock().find(room => room.id === roomId) ?? {};
  const isManager = hasAccess(useUser(), 'manager');
  const quantityOf = useBookQuantity();
  const roomName = useRoomName();
  const startAudit = useStartAudit();

  const audit = () =>
    startAudit({ roomId }).then(
      auditId => navigate('ScanAudit', { auditId }),
      (error: Error) => toast(error.message, { tone: 'danger' }),
    );

  return (
    <Screen
      title={name}
      scroll={false}
      footer={
        packages.length > 0 && (
          <ButtonRow>
            <Button
              kind="secondary"
              label="Move packages"
              onPress={() => navigate('RoomMove', { fromRoomId: roomId })}
            />
            <Button label="Audit room" onPress={audit} />
          </ButtonRow>
        )
      }
    >
      <QueryState query={useCopyState()}>
        <GroupedList
          sections={[
            {
              key: 'own',
              caption: countOf(packages.length, 'package'),
              data: packages,
            },
            {
              key: 'also',
              caption: 'Partly kept here',
              footer:
                'Each quantity is for the whole package, across its rooms.',
              data: alsoKept,
            },
          ]}
          keyOf={item => item.id}
          renderRow={item => (
            <PackageRow
              pkg={item}
              quantity={quantityOf(item)}
              roomName={roomName(item.roomId)}
              onOpen={openPackage}
            />
          )}
          empty={{
            icon: 'package',
            title: 'No packages in this room',
            action: isManager
              ? {
                  label: 'Add package',
                  onPress: () => navigate('PackageForm', { roomId }),
                }
              : {
                  label: 'Move packages',
                  onPress: () => navigate('RoomMove', {}),
                },
          }}
        />
      </QueryState>
    </Screen>
  );
}
