import { StyleSheet, View } from 'react-native';

import {
  formatProgress,
  othersStillCounting,
  type Tally,
} from '@dispensary/domain';

import { ProgressBar, Text } from '@/components';
import { useUser } from '@/data';
import { space } from '@/theme';

export function Progress({ tally }: { tally: Tally }) {
  const { counted, total } = tally.progress;
  const teammates = othersStillCounting(tally.counters, useUser().id);
  return (
    <View style={styles.progress}>
      <View style={styles.words}>
        <Text variant="label">{formatProgress(counted, total)} counted</Text>
        {teammates.length > 0 && (
          <Text
            variant="footnote"
            tone="secondary"
            numberOfLines={1}
            style={styles.team}
          >
            With {teammates.map(({ name }) => name).join(', ')}
          </Text>
        )}
      </View>
      <ProgressBar label="Audit progress" value={counted} total={total} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    gap: space.xs,
    marginHorizontal: space.lg,
    marginVertical: space.sm,
  },
  words: { flexDirection: 'row', alignItems: 'baseline', gap: space.md },
  team: { flex: 1, textAlign: 'right' },
});
