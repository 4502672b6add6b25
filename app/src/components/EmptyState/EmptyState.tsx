import { StyleSheet, View } from 'react-native';

import { ground, radius, space, useColors } from '@/theme';

import { Button } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import type { Action } from '../types';

export interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  action?: Action;
}

export function EmptyState({ title, message, icon, action }: EmptyStateProps) {
  const colors = useColors();
  return (
    <View style={styles.empty}>
      {icon && (
        <View style={[styles.icon, ground(colors.fill)]}>
          <Icon name={icon} tone="secondary" size={28} />
        </View>
      )}
      <Text variant="headline" align="center">
        {title}
      </Text>
      {!!message && (
        <Text
          variant="callout"
          tone="secondary"
          align="center"
          style={styles.message}
        >
          {message}
        </Text>
      )}
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xl,
    paddingVertical: space.xxl,
  },
  icon: { padding: 14, marginBottom: space.sm, borderRadius: radius.pill },
  message: { maxWidth: 380 },
  action: { marginTop: space.md },
});
