import { useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import dayjs from 'dayjs';
import { strToU8 } from 'fflate';

import {
  Cell,
  FilterChips,
  GroupedList,
  matchesSearch,
  Screen,
  Text,
  toast,
} from '@/components';
import { useClient } from '@/data/hooks/context';
import { messageOf } from '@/data/tasks';
import { formatLog, type LogEntry, type LogLevel } from '@/logger';
import { saveFile } from '@/modules/files';
import { space, useColors } from '@/theme';

const TONES = { info: 'accent', warning: 'warning', error: 'danger' } as const;

const FILTERS: { value: LogLevel | 'all'; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'warning', label: 'Warnings' },
  { value: 'error', label: 'Errors' },
];

function LogRow({ entry }: { entry: LogEntry }) {
  const colors = useColors();
  return (
    <Cell>
      <View style={[styles.entry, { borderColor: colors[TONES[entry.level]] }]}>
        <Text variant="callout">{entry.message}</Text>
        <Text variant="footnote" tone="secondary">
          {dayjs(entry.at).format('MMM D, h:mm:ss A')} · {entry.module} ·{' '}
          {entry.level}
        </Text>
      </View>
    </Cell>
  );
}

export function LogScreen() {
  const { log } = useClient().device;
  const entries = useSyncExternalStore(log.subscribe, log.all);
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<LogLevel | 'all'>('all');

  const shown = entries.filter(
    ({ level, module, message }) =>
      (filter === 'all' || level === filter) &&
      matchesSearch(search, module, message),
  );

  const share = () =>
    saveFile({
      filename: 'dispensary-inventory-log.txt',
      mimeType: 'text/plain',
      bytes: strToU8(formatLog(entries)),
    }).catch(error => toast(messageOf(error), { tone: 'danger' }));

  function showAll() {
    setSearch('');
    setFilter('all');
  }

  return (
    <Screen
      title="Log"
      scroll={false}
      actions={[{ icon: 'export', label: 'Share log', onPress: share }]}
      search={{ value: search, onChange: setSearch, label: 'Search the log' }}
    >
      <GroupedList
        topKey={search}
        header={
          <FilterChips
            label="Level"
            options={FILTERS}
            value={filter}
            onChange={setFilter}
          />
        }
        sections={[
          {
            key: 'entries',
            data: shown,
            footer:
              'The last 1,000 events on this device. The log holds no passwords or tokens.',
          },
        ]}
        keyOf={entry => String(entry.id)}
        renderRow={entry => <LogRow entry={entry} />}
        empty={{
          title: 'No such entries',
          action: { label: 'Show all', onPress: showAll },
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  entry: { borderLeftWidth: 4, paddingLeft: space.md },
});
