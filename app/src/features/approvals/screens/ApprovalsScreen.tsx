import { useState } from 'react';

import { api, type Discrepancy } from '@dispensary/domain';

import {
  type Action,
  FilterChips,
  Group,
  GroupedList,
  Screen,
  Segmented,
  showActionSheet,
} from '@/components';
import { useApiQuery, useCopyState, useLocation } from '@/data';
import { QueryState } from '@/features/sync';
import { useSelection } from '@/hooks/useSelection';
import { navigate, type RouteParams } from '@/navigation';
import { useIsDesk } from '@/theme';

import { DiscrepancyDetail } from '../components/DiscrepancyDetail';
import { DiscrepancyRow } from '../components/DiscrepancyRow';
import { ReviewModal } from '../components/ReviewModal';
import { SelectionBar } from '../components/SelectionBar';
import { Totals } from '../components/Totals';
import { useApprovalsList } from '../hooks/useApprovalsList';
import { useDecider } from '../hooks/useDecider';
import { useOpenRow } from '../hooks/useOpenRow';
import { useSourceTitle } from '../hooks/useSourceTitle';
import { LIST_NAMES, LISTS, SORTS } from '../lists';

export function ApprovalsScreen(params: NonNullable<RouteParams['Approvals']>) {
  const firstList = LIST_NAMES.find(name => name === params.list) ?? 'pending';
  const [listName, setListName] = useState(firstList);
  const {
    lists,
    groups,
    rows,
    isEmpty,
    search,
    filter,
    sort,
    setSort,
    showAll,
  } = useApprovalsList(listName);
  const { decisions, empty } = LISTS[listName];
  const copy = useCopyState();
  const decider = useDecider();
  const selection = useSelection();
  const titleOf = useSourceTitle();
  const isDesk = useIsDesk();
  const [openRow, setOpenRow] = useOpenRow(isDesk ? rows : []);
  const causes = useApiQuery(
    api.listLikelyCauses,
    { query: { locationId: useLocation().id } },
    { skip: listName !== 'pending' },
  );

  function press(row: Discrepancy) {
    if (isDesk) setOpenRow(row);
    if (selection.isOn) selection.toggle([row]);
    else if (!isDesk) navigate('Discrepancy', { discrepancyId: row.id });
  }

  const selectAll = (some: readonly Discrepancy[], what: string): Action => ({
    label: `${selection.hasAll(some) ? 'Clear' : 'Select'} ${what}`,
    onPress: () => selection.toggle(some),
  });
  const sortAction: Action = {
    icon: 'sort',
    label: 'Sort',
    onPress: () =>
      showActionSheet({
        title: 'Sort',
        message: `Now: ${sort.label.toLowerCase()}`,
        actions: SORTS.map(option => ({
          label: option.label,
          onPress: () => setSort(option),
        })),
      }),
  };
  const canSelect = decisions.length > 0 && rows.length > 0;

  return (
    <Screen
      title="Approvals"
      scroll={false}
      width="wide"
      search={{ ...search, label: 'Search product, tag or counter' }}
      actions={
        selection.isOn
          ? [
              selectAll(rows, 'all'),
              {
                icon: 'close',
                label: 'Stop selecting',
                onPress: selection.end,
              },
            ]
          : [
              ...(canSelect
                ? [{ label: 'Select', onPress: () => selection.begin() }]
                : []),
              sortAction,
            ]
      }
      footer={
        selection.isOn && (
          <SelectionBar
            rows={rows.filter(row => selection.hasAll([row]))}
            decisions={decisions}
            decider={decider}
          />
        )
      }
      detail={
        openRow && (
          <DiscrepancyDetail
            key={openRow.id}
            discrepancy={openRow}
            decider={decider}
          />
        )
      }
    >
      <Segmented
        label="List"
        options={lists}
        value={listName}
        onChange={name => {
          setListName(name);
          selection.end();
        }}
      />
      <QueryState query={copy}>
        {() => (
          <GroupedList
            key={`${listName} ${sort.label}`}
            header={
              !isEmpty && (
                <>
                  <FilterChips label="Filter" {...filter} />
                  <Group
                    footer={
                      decisions.length > 0 ? decider.offlineReason : undefined
                    }
                  >
                    <Totals rows={rows} />
                  </Group>
                </>
              )
            }
            sections={groups.map(group => ({
              ...group,
              caption: titleOf(group.data[0]),
              actions:
                selection.isOn && groups.length > 1
                  ? [selectAll(group.data, 'these')]
                  : [],
            }))}
            topKey={search.value}
            screenful={3}
            keyOf={row => row.id}
            renderRow={row => (
              <DiscrepancyRow
                discrepancy={row}
                likelyCause={causes.data?.titles[row.id]}
                decider={canSelect && !selection.isOn ? decider : undefined}
                selected={isDesk && row === openRow}
                checked={selection.isOn ? selection.hasAll([row]) : undefined}
                onPress={() => press(row)}
              />
            )}
            empty={
              isEmpty
                ? {
                    ...empty,
                    icon: 'approval',
                    action: {
                      label: 'Go to audits',
                      onPress: () => navigate('Audits'),
                    },
                  }
                : {
                    title: 'Nothing matches',
                    icon: 'search',
                    action: { label: 'Show all', onPress: showAll },
                  }
            }
          />
        )}
      </QueryState>
      {decider.review && (
        <ReviewModal
          {...decider.review}
          onCancel={() => decider.setReview(undefined)}
          onDone={() => {
            decider.setReview(undefined);
            selection.end();
          }}
        />
      )}
    </Screen>
  );
}
