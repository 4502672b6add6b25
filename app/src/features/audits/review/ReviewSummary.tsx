import {
  countOf,
  describeCarry,
  describeStillCounting,
  othersStillCounting,
  type Tally,
} from '@dispensary/domain';

import { Banner, Group, Row, Text } from '@/components';
import { useQueued, useUser } from '@/data';
import { navigate } from '@/navigation';

import { DifferenceTotals } from '../components/DifferenceTotals';
import { ProgressCell } from '../components/ProgressCell';
import type { LineGroups } from './groupLines';

const SUMS_IN_BANNER = 3;

interface Props {
  tally: Tally;
  groups: LineGroups;
}

function ChangedBanner({ tally, groups }: Props) {
  const changed = groups.differences
    .filter(line => line.changed)
    .concat(groups.changed);
  if (changed.length === 0) return null;
  return (
    <Banner
      icon="sale"
      title={`${countOf(changed.length, 'package')} changed during the audit`}
      message="Expected quantities are current, and each count is carried forward by what moved after it."
    >
      {changed
        .filter(line => line.carried.length > 0)
        .slice(0, SUMS_IN_BANNER)
        .map(line => {
          const pkg = tally.packageOf(line);
          return (
            pkg && (
              <Text key={line.id} variant="footnote">
                {pkg.productName}: {describeCarry(line, pkg.unitOfMeasure)}
              </Text>
            )
          );
        })}
    </Banner>
  );
}

export function ReviewSummary({ tally, groups }: Props) {
  const { audit, progress } = tally;
  const { refused } = useQueued(audit.id);
  const stillCounting = othersStillCounting(tally.counters, useUser().id);
  const outdated = groups.outdated.length;
  const differences = groups.differences.flatMap(line => {
    const pkg = tally.packageOf(line);
    return pkg ? { ...pkg, delta: line.delta } : [];
  });

  return (
    <>
      {refused > 0 && (
        <Banner
          tone="danger"
          message={`The server refused ${countOf(refused, 'entry', 'entries')} from this device.`}
          action={{ label: 'See why', onPress: () => navigate('SyncStatus') }}
        />
      )}
      {audit.kind === 'followUp' && (
        <Banner
          title="These counts arrived after their audit had closed"
          message="They are shown together with what was submitted for the same packages."
        />
      )}
      {stillCounting.length > 0 && (
        <Banner
          tone="warning"
          icon="users"
          message={describeStillCounting(stillCounting)}
        />
      )}
      <Group>
        <ProgressCell {...progress} caption="packages counted" />
        <DifferenceTotals differences={differences} />
        {differences.length === 0 && progress.counted > 0 && (
          <Row icon="done" iconTone="success" label="No differences" />
        )}
      </Group>
      <ChangedBanner tally={tally} groups={groups} />
      {outdated > 0 && (
        <Banner
          tone="warning"
          title={`${countOf(outdated, 'count is', 'counts are')} outdated`}
          message="A later count was already submitted, so this one makes no discrepancy."
        />
      )}
    </>
  );
}
