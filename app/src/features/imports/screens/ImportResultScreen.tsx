import { api, countOf } from '@dispensary/domain';

import { Banner, Button, ButtonRow, Screen } from '@/components';
import { useApiQuery } from '@/data';
import { QueryState } from '@/features/sync';
import { formatDateTime } from '@/format';
import { navigate, type RouteParams } from '@/navigation';

import { ColumnsGroup } from '../components/ColumnsGroup';
import {
  DifferencesGroup,
  OtherFindings,
  SummaryTiles,
} from '../components/ImportFindings';
import { ProblemsGroup } from '../components/ProblemsGroup';

export function ImportResultScreen({ importId }: RouteParams['ImportResult']) {
  const query = useApiQuery(api.getImport, { params: { id: importId } });
  return (
    <Screen
      title="Imported"
      footer={
        <ButtonRow>
          <Button
            kind="secondary"
            label="See stock"
            onPress={() => navigate('Stock')}
          />
          <Button label="Start an audit" onPress={() => navigate('NewAudit')} />
        </ButtonRow>
      }
    >
      <QueryState query={query}>
        {({
          filename,
          layout,
          rowCount,
          exportedAt,
          summary,
          acceptedChanges,
          columns,
        }) => (
          <>
            <Banner
              tone="success"
              title={`${countOf(rowCount, 'row')}, as of ${formatDateTime(exportedAt)}`}
              message={filename || layout}
            />
            <SummaryTiles summary={summary} />
            <ProblemsGroup problems={summary.problems} />
            <DifferencesGroup summary={summary} accepted={acceptedChanges} />
            <OtherFindings summary={summary} />
            <ColumnsGroup columns={columns} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
