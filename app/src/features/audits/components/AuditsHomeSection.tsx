import { countOf } from '@dispensary/domain';

import { Group, Row } from '@/components';
import { navigate } from '@/navigation';

import { useCycleCount } from '../hooks/useCycleCount';
import { CoverageCell } from './CoverageCell';

export function AuditsHomeSection() {
  const cycle = useCycleCount();
  if (cycle.ranked.length === 0) return null;
  const overdue = cycle.overdue.length;
  return (
    <Group heading="What to count today">
      <CoverageCell {...cycle} />
      <Row
        icon={overdue > 0 ? 'calendar' : 'done'}
        iconTone={overdue > 0 ? 'warning' : 'success'}
        label={
          overdue > 0
            ? `${countOf(overdue, 'package')} overdue`
            : 'Nothing is overdue'
        }
        onPress={() => navigate('Due')}
      />
    </Group>
  );
}
