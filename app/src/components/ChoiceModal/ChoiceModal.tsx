import { useEffect, useMemo, useState } from 'react';

import { GroupedList } from '../GroupedList';
import { Modal } from '../Modal';
import { Row } from '../Row';
import { matchesSearch, SearchField } from '../SearchField';
import type { ChoiceProps } from '../types';

export interface ChoiceModalProps<
  Value extends string,
> extends ChoiceProps<Value> {
  open: boolean;
  loading?: boolean;
  /** For options that the server has to search. */
  onSearch?: (search: string) => void;
  onClose: () => void;
}

function Choices<Value extends string>({
  label,
  options,
  value,
  onChange,
  onClose,
  loading,
  onSearch,
}: ChoiceModalProps<Value>) {
  const [search, setSearch] = useState('');
  useEffect(() => onSearch?.(search), [onSearch, search]);
  const sections = useMemo(
    () => [
      {
        key: 'options',
        data: options.filter(option =>
          matchesSearch(search, option.label, option.detail),
        ),
      },
    ],
    [options, search],
  );
  return (
    <Modal title={label} onClose={onClose} scroll={false}>
      <SearchField label="Search" value={search} onChange={setSearch} />
      <GroupedList
        topKey={search}
        sections={sections}
        loading={loading}
        keyOf={option => option.value}
        empty={
          search
            ? {
                icon: 'search',
                title: 'No matches',
                action: { label: 'Clear search', onPress: () => setSearch('') },
              }
            : { title: 'Nothing to choose from yet' }
        }
        renderRow={option => (
          <Row
            label={option.label}
            detail={option.detail}
            checked={option.value === value}
            onPress={() => {
              onChange(option.value);
              onClose();
            }}
          />
        )}
      />
    </Modal>
  );
}

/** One choice from a list too long for a picker. */
export function ChoiceModal<Value extends string>(
  props: ChoiceModalProps<Value>,
) {
  return props.open ? <Choices {...props} /> : null;
}
