import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, useIsDesk } from '@/theme';

import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import type { Action } from '../types';
import { ScreenChromeContext } from './chrome';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Up to three. One with an icon shows only the icon. */
  actions?: readonly Action[];
  /** A small title, which pushed screens on a phone always have. */
  compact?: boolean;
}

export function Header({
  title,
  subtitle,
  actions = [],
  compact,
}: HeaderProps) {
  const { onBack, headerAccessory } = useContext(ScreenChromeContext);
  const isDesk = useIsDesk();
  const isLarge = !compact && (isDesk || !onBack);
  return (
    <View
      style={[
        styles.header,
        isLarge && styles.large,
        isLarge && isDesk && styles.desk,
      ]}
    >
      {onBack && <IconButton icon="back" label="Back" onPress={onBack} />}
      <View style={[styles.titles, !onBack && styles.atEdge]}>
        <Text
          role="heading"
          variant={isLarge ? 'largeTitle' : 'heading'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text
            variant={isLarge ? 'callout' : 'footnote'}
            tone="secondary"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {actions.map(({ icon, ...action }) =>
        icon ? (
          <IconButton key={action.label} icon={icon} {...action} />
        ) : (
          <Button key={action.label} kind="plain" size="small" {...action} />
        ),
      )}
      {headerAccessory}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingLeft: space.xs,
    paddingRight: space.sm,
    paddingVertical: space.sm,
  },
  large: { paddingTop: space.lg, paddingBottom: space.md },
  desk: { paddingTop: space.xxl, paddingBottom: space.lg },
  titles: { flex: 1 },
  atEdge: { paddingLeft: space.md },
});
