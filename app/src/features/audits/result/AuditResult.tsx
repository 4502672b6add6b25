import { useMemo, useState } from 'react';

import {
  api,
  type Audit,
  countOf,
  type Discrepancy,
  groupBy,
  indexBy,
  type ListedLine,
  MAX_BATCH,
  searchPackages,
  sortPackages,
} from '@dispensary/domain';

import { Banner, Button, Group, Row, Screen } from '@/components';
import { useApiQuery, useRecords } from '@/data';
import { differenceRow } from '@/features/approvals/describe';
import { QueryState } from '@/features/sync';
import { formatDate, joinDetails } from '@/format';
import { useSelection } from '@/hooks/useSelection';

import { FoldedList } from '../components/FoldedList';
import { StartAuditButton } from '../components/StartAuditButton';
import { useAuditTitle } from '../hooks/useAuditTitle';
import { useLineSearch } from '../hooks/useLineSearch';
import { ResultRow } from './ResultRow';
import { ResultSheet } from './ResultSheet';
import { ResultSummary } from './ResultSummary';

const FIRST_SCREENFUL = 5;

const SECTIONS = [
  { key: 'differs', heading: 'Differences', foldAt: 20 },
  {
    key: 'skipped',
    heading: 'Skipped',
    foldAt: 5,
    footer: 'These were left out, and stayed due.',
  },
  { key: 'unmatched', heading: 'Unmatched', foldAt: 5 },
  {
    key: 'other',
    heading: 'Not used',
    foldAt: 5,
    footer: 'These were scanned, but gave no count of a package on the shelf.',
  },
  { key: 'matches', heading: 'Matching', foldAt: 5 },
];

function groupLines(lines: readonly ListedLine[], search: string) {
  const named = lines
    // The packages that a product line verified stand in for it.
    .filter(line => !(line.productId && line.state === 'matches'))
    .map(line => ({
      line,
      productName: line.productName ?? '',
      tag: line.tag ?? line.scannedCode,
    }));
  return groupBy(
    sortPackages(searchPackages(named, search)).map(({ line }) => line),
    ({ state }) => SECTIONS.find(({ key }) => key === state)?.key ?? 'other',
  );
}

/** What the device can show at once, and offline. */
function KnownDifferences({ discrepancies }: { discrepancies: Discrepancy[] }) {
  if (discrepancies.length === 0) return null;
  return (
    <Group heading="Differences">
      {sortPackages(discrepancies)
        .slice(0, FIRST_SCREENFUL)
        .map(item => (
          <Row key={item.id} {...differenceRow(item)} />
        ))}
    </Group>
  );
}

/** A submitted, completed or abandoned audit. */
export function AuditResult({ audit }: { audit: Audit }) {
  const query = useApiQuery(
    api.listAuditLines,
    {
      params: { id: audit.id },
      query: { limit: MAX_BATCH },
    },
    { isFinal: true },
  );
  const lines = query.data?.items;
  const search = useLineSearch(lines?.length ?? 0);
  const groups = useMemo(
    () => groupLines(lines ?? [], search.text),
    [lines, search.text],
  );
  const discrepancies = useRecords('discrepancies').filter(
    ({ auditId, reversesId }) => auditId === audit.id && !reversesId,
  );
  const discrepancyOf = indexBy(discrepancies, ({ packageId }) => packageId);
  const selection = useSelection();
  const [openLine, setOpenLine] = useState<ListedLine>();

  const renderLine = (line: ListedLine) => (
    <ResultRow
      line={line}
      discrepancy={discrepancyOf.get(line.id)}
      onPress={() => setOpenLine(line)}
      {...(line.packageId ? selection.rowProps(line.id) : undefined)}
    />
  );
  const chooseRecount = () =>
    selection.begin(
      (groups.get('differs') ?? groups.get('skipped'))?.map(line => line.id),
    );
  const summary = (
    <ResultSummary
      audit={audit}
      lines={lines ?? []}
      discrepancies={discrepancies}
    />
  );

  return (
    <Screen
      title={useAuditTitle(audit)}
      subtitle={joinDetails(
        `Audit of ${formatDate(audit.startedAt)}`,
        audit.blind && 'Blind count',
      )}
      actions={
        lines?.length && !selection.ids
          ? [{ label: 'Recount', onPress: chooseRecount }]
          : []
      }
      search={search.field}
      scroll={!lines}
      footer={
        selection.ids && (
          <>
            <StartAuditButton
              label={`Recount ${countOf(selection.ids.size, 'package')}`}
              disabled={selection.ids.size === 0}
              audit={{ packageIds: [...selection.ids], blind: audit.blind }}
            />
            <Button kind="plain" label="Cancel" onPress={selection.end} />
          </>
        )
      }
    >
      {!lines && summary}
      {!lines && <KnownDifferences discrepancies={discrepancies} />}
      <QueryState query={query}>
        <FoldedList
          topKey={search.text}
          header={!search.text && !selection.ids && summary}
          sections={SECTIONS.map(section => ({
            ...section,
            lines: groups.get(section.key) ?? [],
            renderLine,
          }))}
          footer={
            !!query.data?.nextCursor && (
              <Banner message="More lines are on record than fit here. The audit's report has them all." />
            )
          }
          empty={
            search.empty ?? { icon: 'audit', title: 'Nothing was counted' }
          }
        />
      </QueryState>
      {openLine && (
        <ResultSheet
          line={openLine}
          discrepancy={discrepancyOf.get(openLine.id)}
          onClose={() => setOpenLine(undefined)}
        />
      )}
    </Screen>
  );
}
