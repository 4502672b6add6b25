import { StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';

import {
  ground,
  radius,
  space,
  tint,
  type Tone,
  toneColor,
  useColors,
} from '@/theme';

import { Button } from '../Button';
import { Icon, type IconName, toneIcons } from '../Icon';
import { usePageMargins } from '../Inset';
import { Text } from '../Text';
import type { Action } from '../types';

export interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: Action;
  children?: ReactNode;
}

export function Banner({
  tone = 'accent',
  icon,
  title,
  message,
  action,
  children,
}: BannerProps) {
  const backgroundColor = tint(toneColor(useColors(), tone));
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, usePageMargins(space.lg), ground(backgroundColor)]}
    >
      <View style={styles.icon}>
        <Icon name={icon ?? toneIcons[tone] ?? 'info'} tone={tone} size={20} />
      </View>
      <View style={styles.words}>
        {!!title && (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        )}
        {!!message && (
          <Text variant={title ? 'footnote' : 'label'}>{message}</Text>
        )}
        {children}
      </View>
      {action && <Button kind="plain" size="small" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.group,
  },
  icon: { alignSelf: 'flex-start', padding: space.md, paddingRight: 10 },
  words: { flex: 1, gap: 2, paddingVertical: space.md, paddingRight: space.md },
});
