import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { countOf, type Searchable, searchPackages } from '@dispensary/domain';

import { Row, Text } from '@/components';
import { radius, space, useColors } from '@/theme';

const MAX_SUGGESTIONS = 12;

interface Props {
  candidates: readonly Searchable[];
  query: string;
  onPick: (tag: string) => void;
}

export function Suggestions({ candidates, query, onPick }: Props) {
  const colors = useColors();
  const matches = useMemo(
    () => searchPackages(candidates, query),
    [candidates, query],
  );
  if (matches.length === 0) return null;
  const unlisted = matches.length - MAX_SUGGESTIONS;
  return (
    <View
      role="group"
      aria-label="Suggestions"
      style={[
        styles.menu,
        { backgroundColor: colors.card, borderColor: colors.separator },
      ]}
    >
      <ScrollView keyboardShouldPersistTaps="always">
        {matches.slice(0, MAX_SUGGESTIONS).map(({ productName, tag }) => (
          <Row
            key={tag}
            label={productName}
            code={tag}
            onPress={() => onPick(tag)}
          />
        ))}
        {unlisted > 0 && (
          <Text variant="footnote" tone="secondary" style={styles.more}>
            {countOf(unlisted, 'more match', 'more matches')}. Keep typing.
          </Text>
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  menu: {
    position: 'absolute',
    top: '100%',
    left: 0,
    right: 0,
    maxHeight: 232,
    marginTop: space.xs,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radius.group,
    overflow: 'hidden',
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.22)',
  },
  more: { padding: space.lg },
});
