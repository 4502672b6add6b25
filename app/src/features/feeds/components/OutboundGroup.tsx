import { useState } from 'react';
import dayjs from 'dayjs';

import { api } from '@dispensary/domain';

import { Group, PickerRow, Row } from '@/components';
import { useConnection, useLocation } from '@/data';
import { useFileDownload } from '@/features/reports/hooks/useFileDownload';

const PERIODS = [
  { value: '0', label: 'Today' },
  { value: '1', label: 'Since yesterday' },
  { value: '6', label: 'Last 7 days' },
  { value: '29', label: 'Last 30 days' },
  { value: 'all', label: 'All' },
];

export function OutboundGroup() {
  const location = useLocation();
  const { online, offlineReason } = useConnection();
  const { download, isRunning } = useFileDownload(api.getOutboundFile);
  const [daysBack, setDaysBack] = useState('0');

  const rowFor = (format: 'csv' | 'xlsx', label: string) => (
    <Row
      kind="action"
      label={label}
      disabled={!online || isRunning}
      onPress={() => {
        const since =
          daysBack === 'all'
            ? undefined
            : dayjs()
                .subtract(Number(daysBack), 'day')
                .startOf('day')
                .toISOString();
        return download({ query: { locationId: location.id, since, format } });
      }}
    />
  );

  return (
    <Group
      caption="Adjustments and moves out"
      footer={
        offlineReason ??
        'Approved adjustments and room moves, to enter in your platform. With a feed key it can fetch them itself.'
      }
    >
      <PickerRow
        label="Period"
        options={PERIODS}
        value={daysBack}
        onChange={setDaysBack}
      />
      {rowFor('csv', 'Export as CSV')}
      {rowFor('xlsx', 'Export as Excel workbook')}
    </Group>
  );
}
