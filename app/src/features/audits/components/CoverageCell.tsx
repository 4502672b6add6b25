import { countOf } from '@dispensary/domain';

import { Button } from '@/components';

import type { CycleCount } from '../hooks/useCycleCount';
import { openAudit } from '../openAudit';
import { ProgressCell } from './ProgressCell';
import { StartAuditButton } from './StartAuditButton';

export function CoverageCell({
  countEveryDays,
  ranked,
  overdue,
  picked,
  underWay,
}: CycleCount) {
  return (
    <ProgressCell
      counted={ranked.length - overdue.length}
      total={ranked.length}
      caption={`counted in the last ${countOf(countEveryDays, 'day')}`}
    >
      {underWay && (
        <Button
          kind="secondary"
          label="Continue the cycle count"
          onPress={() => openAudit(underWay)}
        />
      )}
      {!underWay && picked.length > 0 && (
        <StartAuditButton
          kind="secondary"
          icon="scan"
          label={`Count the ${countOf(picked.length, 'package')} most due`}
          audit={{ cycle: true, packageIds: picked.map(({ pkg }) => pkg.id) }}
        />
      )}
    </ProgressCell>
  );
}
