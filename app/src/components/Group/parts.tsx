import { StyleSheet, View } from 'react-native';
import type { PropsWithChildren } from 'react';

import { ground, radius, space, useColors } from '@/theme';

import { Button } from '../Button';
import { usePageMargins } from '../Inset';
import { Text } from '../Text';
import type { Action } from '../types';

export interface GroupHeaderProps {
  caption?: string;
  /** A large title, for a major group. */
  heading?: string;
  actions?: readonly Action[];
}

export function GroupHeader({
  caption,
  heading,
  actions = [],
}: GroupHeaderProps) {
  if (!caption && !heading && actions.length === 0) return null;
  return (
    <View style={styles.header}>
      <View style={[styles.titles, !heading && styles.indented]}>
        {!!heading && (
          <Text role="heading" aria-level={2} variant="heading">
            {heading}
          </Text>
        )}
        {!!caption && (
          <Text
            variant="footnote"
            tone="secondary"
            style={!heading && styles.caption}
          >
            {caption}
          </Text>
        )}
      </View>
      {actions.map(action => (
        <Button key={action.label} kind="plain" size="small" {...action} />
      ))}
    </View>
  );
}

export function GroupFooter({ text }: { text?: string }) {
  return (
    <View style={styles.footer}>
      {!!text && (
        <Text variant="footnote" tone="secondary" style={styles.footerText}>
          {text}
        </Text>
      )}
    </View>
  );
}

/** A group's card, or in a long list one slice of it. */
export function Card({
  isFirst = true,
  isLast = true,
  children,
}: PropsWithChildren<{ isFirst?: boolean; isLast?: boolean }>) {
  return (
    <View
      style={[
        styles.card,
        usePageMargins(0),
        isFirst && styles.top,
        isLast && styles.bottom,
        ground(useColors().card),
      ]}
    >
      {isFirst && <View style={styles.withoutHairline} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    marginHorizontal: space.lg,
  },
  titles: { flex: 1, minWidth: 120, paddingBottom: space.sm },
  indented: { paddingLeft: space.lg },
  caption: { textTransform: 'uppercase', letterSpacing: 0.2 },
  footer: { paddingBottom: space.xl, paddingHorizontal: space.xxl },
  footerText: { paddingTop: space.sm },
  card: { overflow: 'hidden' },
  top: {
    borderTopLeftRadius: radius.group,
    borderTopRightRadius: radius.group,
  },
  bottom: {
    borderBottomLeftRadius: radius.group,
    borderBottomRightRadius: radius.group,
  },
  withoutHairline: { marginTop: -StyleSheet.hairlineWidth },
});
