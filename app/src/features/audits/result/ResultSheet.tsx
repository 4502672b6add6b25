import { describeCarry, hasAccess } from '@dispensary/domain';

import { Group, Row, Sheet } from '@/components';
import { useUser } from '@/data';
import { navigate } from '@/navigation';

import { CountParts } from '../components/CountParts';
import { describeFigures } from '../wording';
import type { ResultProps } from './ResultRow';

export function ResultSheet({
  line,
  discrepancy,
  onClose,
}: ResultProps & { onClose: () => void }) {
  const isApprover = hasAccess(useUser(), 'approver');
  const unit = line.unitOfMeasure ?? 'each';
  const { packageId } = line;
  const leaveFor: typeof navigate = (...destination) => {
    onClose();
    navigate(...destination);
  };

  return (
    <Sheet open title={line.productName ?? line.scannedCode} onClose={onClose}>
      <Group
        caption={describeFigures(line, unit)}
        footer={describeCarry(line, unit)}
      >
        <CountParts parts={line.parts} unit={unit} />
        {line.parts.length === 0 && <Row dimmed label="Nobody counted it" />}
      </Group>
      {!!packageId && (
        <Group>
          {isApprover && discrepancy && (
            <Row
              icon="discrepancy"
              label="Discrepancy"
              onPress={() =>
                leaveFor('Discrepancy', { discrepancyId: discrepancy.id })
              }
            />
          )}
          <Row
            icon="package"
            label="Package and its history"
            onPress={() => leaveFor('Package', { packageId })}
          />
        </Group>
      )}
    </Sheet>
  );
}
