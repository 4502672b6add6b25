import { useState } from 'react';
import type { z } from 'zod';

import { api } from '@dispensary/domain';

import { Group, InputRow, Row, Screen } from '@/components';
import { useLocation } from '@/data';
import { navigate } from '@/navigation';

import { DownloadRow } from '../components/DownloadRow';
import { useLastDays } from '../hooks/useLastDays';

/** Date fields that are checked, as they are typed, by the schema of their request. */
function useDates<Name extends string>(
  schema: z.ZodType,
  initial: Record<Name, string>,
) {
  const [dates, setDates] = useState(initial);
  const query = { ...dates, locationId: useLocation().id };
  const issues = schema.safeParse(query).error?.issues ?? [];
  const field = (name: Name, label: string) => {
    const problem = issues.find(issue => issue.path[0] === name)?.message;
    return (
      <InputRow
        inline
        label={label}
        placeholder="YYYY-MM-DD"
        keyboardType="numbers-and-punctuation"
        value={dates[name]}
        onChange={text => setDates({ ...dates, [name]: text.trim() })}
        error={problem && `${label} ${problem}`}
      />
    );
  };
  return { query, field, isInvalid: issues.length > 0 };
}

export function RecordsScreen() {
  const { id: locationId, timeZone } = useLocation();
  const lastMonth = useLastDays(30);
  const stock = useDates(api.getStockReport.query, { date: lastMonth.to });
  const adjustments = useDates(api.getAdjustmentReport.query, lastMonth);

  return (
    <Screen title="Records">
      <Group footer="Every package’s last count beside the book and what the regulator holds now, differences first.">
        <DownloadRow
          label="Shelf, book and regulator"
          endpoint={api.getComparisonReport}
          args={format => ({ query: { locationId, format } })}
        />
      </Group>
      <Group
        footer={`What the book held at the end of that day, in ${timeZone}.`}
      >
        <DownloadRow
          label="Stock on a date"
          endpoint={api.getStockReport}
          args={format => ({ query: { ...stock.query, format } })}
          disabled={stock.isInvalid}
        />
        {stock.field('date', 'Day')}
      </Group>
      <Group footer="Each approved adjustment, with its reason, approver and push result.">
        <DownloadRow
          label="Adjustment log"
          endpoint={api.getAdjustmentReport}
          args={format => ({ query: { ...adjustments.query, format } })}
          disabled={adjustments.isInvalid}
        />
        {adjustments.field('from', 'First day')}
        {adjustments.field('to', 'Last day')}
      </Group>
      <Group>
        <Row
          icon="audit"
          label="Audit report"
          detail="Open a submitted audit"
          onPress={() => navigate('Audits')}
        />
        <Row
          icon="history"
          label="Package history"
          detail="Find or scan the package"
          onPress={() => navigate('Stock')}
        />
      </Group>
    </Screen>
  );
}
