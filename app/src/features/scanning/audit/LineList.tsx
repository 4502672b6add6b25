import { memo, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { Tally } from '@dispensary/domain';

import { GroupedList, IconButton, Padded, Segmented } from '@/components';
import { useUser } from '@/data';
import { space } from '@/theme';

import { LineField } from '../components/LineField';
import { useScannerInputs } from '../components/ScannerContext';
import { LineRow } from './LineRow';
import { type LineFilter, listLines } from './listLines';

const FIRST_LINES = 60;

const FILTERS: { value: LineFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'remaining', label: 'To do' },
  { value: 'counted', label: 'Done' },
  { value: 'flagged', label: 'Flagged' },
];

const Filters = memo(Segmented<LineFilter>);

const EMPTY_TITLES: Record<LineFilter, string> = {
  all: 'No stock is booked here',
  remaining: 'Everything is counted',
  counted: 'Nothing counted yet',
  flagged: 'Nothing flagged',
};

interface Props {
  tally: Tally;
  blind: boolean;
  selectedId?: string;
  /** Changes with each entry that this user makes, whose line goes to the top. */
  lastEntryId?: string;
  onSelect: (lineId: string) => void;
}

export function LineList({
  tally,
  blind,
  selectedId,
  lastEntryId,
  onSelect,
}: Props) {
  const user = useUser();
  const { listener } = useScannerInputs();
  const [filter, setFilter] = useState<LineFilter>('all');
  const [query, setQuery] = useState<string>();
  // Each entry returns the list to its top, and so to its first lines.
  const [scrolled, setScrolled] = useState<{ since?: string }>();
  const limit =
    scrolled && scrolled.since === lastEntryId ? Infinity : FIRST_LINES;
  const lines = useMemo(
    () =>
      listLines(tally, {
        filter: query ? 'all' : filter,
        query: query ?? '',
        blind,
        limit,
      }),
    [tally, filter, query, blind, limit],
  );

  function showAll() {
    setFilter('all');
    setQuery(undefined);
  }

  return (
    <View role="group" aria-label="Audit lines" style={styles.fill}>
      <View style={styles.tools}>
        <Padded style={styles.fill}>
          {query === undefined ? (
            <Filters
              label="Show"
              options={FILTERS}
              value={filter}
              onChange={setFilter}
            />
          ) : (
            <LineField
              listener={listener}
              icon="search"
              label="Search this audit"
              placeholder="Search this audit"
              autoFocus
              value={query}
              onChangeText={setQuery}
              onSubmit={() => Keyboard.dismiss()}
            >
              <IconButton
                icon="close"
                label="Close the search"
                onPress={() => setQuery(undefined)}
              />
            </LineField>
          )}
        </Padded>
        {query === undefined && (
          <IconButton
            icon="search"
            label="Search"
            onPress={() => setQuery('')}
          />
        )}
      </View>
      <GroupedList
        topKey={`${filter} ${query} ${lastEntryId}`}
        sections={[{ key: 'lines', data: lines }]}
        onEndReached={() =>
          lines.length === limit && setScrolled({ since: lastEntryId })
        }
        screenful={7}
        keyOf={line => line.id}
        renderRow={line => (
          <LineRow
            line={line}
            pkg={tally.packageOf(line)}
            userId={user.id}
            blind={blind}
            selected={line.id === selectedId}
            onSelect={onSelect}
          />
        )}
        empty={{
          title: query ? 'No line matches' : EMPTY_TITLES[filter],
          ...(query || filter !== 'all'
            ? { action: { label: 'Show all', onPress: showAll } }
            : { message: 'Scan whatever you find on the shelves.' }),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tools: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginHorizontal: space.lg,
    marginBottom: space.sm,
  },
});
