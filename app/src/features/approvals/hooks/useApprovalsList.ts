import { useMemo, useState } from 'react';

import { matchesSearch } from '@/components';
import { useRecords } from '@/data';
import { useAfterPaint } from '@/hooks/useAfterPaint';

import {
  arrange,
  FILTERS,
  LIST_NAMES,
  type ListName,
  LISTS,
  type Sort,
  SORTS,
} from '../lists';

/** Which discrepancies show, and in what order. */
export function useApprovalsList(listName: ListName) {
  const all = useRecords('discrepancies');
  const [search, setSearch] = useState('');
  const [chosenFilter, setFilter] = useState('all');
  const [sort, setSort] = useState<Sort>(SORTS[0]);
  const searched = useAfterPaint(search.trim());

  const lists = useMemo(
    () =>
      LIST_NAMES.map(value => {
        const { label, holds } = LISTS[value];
        const count = value === 'history' ? 0 : all.filter(holds).length;
        return { value, label: count > 0 ? `${label} ${count}` : label };
      }),
    [all],
  );
  const listed = useMemo(
    () => all.filter(LISTS[listName].holds),
    [all, listName],
  );
  const filters = useMemo(
    () =>
      FILTERS.filter(
        ({ value, holds }) =>
          [chosenFilter, 'all'].includes(value) || listed.some(holds),
      ),
    [listed, chosenFilter],
  );
  const groups = useMemo(() => {
    const filter = FILTERS.find(({ value }) => value === chosenFilter);
    const shown = listed.filter(
      row =>
        filter?.holds(row) &&
        (!searched ||
          matchesSearch(
            searched,
            row.productName,
            row.tag,
            row.category,
            row.countedByName,
          )),
    );
    return arrange(shown, sort);
  }, [listed, chosenFilter, searched, sort]);
  const rows = useMemo(() => groups.flatMap(group => group.data), [groups]);

  return {
    lists,
    groups,
    rows,
    isEmpty: listed.length === 0,
    search: { value: search, onChange: setSearch },
    filter: { options: filters, value: chosenFilter, onChange: setFilter },
    sort,
    setSort,
    showAll() {
      setSearch('');
      setFilter('all');
    },
  };
}
