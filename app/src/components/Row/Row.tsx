import { Dimensions, StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';

import { ground, size, space, tint, type Tone, useColors } from '@/theme';

import { Badge, type BadgeProps } from '../Badge';
import { Hairline } from '../Cell';
import { Icon } from '../Icon';
import { Padded } from '../Inset';
import { memoPressable } from '../memoPressable';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { RowIcon, type RowIconProps } from './RowIcon';

export interface RowProps extends Partial<RowIconProps> {
  label: string;
  detail?: string;
  /** A tag, SKU or key, set in the monospaced face. */
  code?: string;
  value?: string;
  valueTone?: Tone;
  valueDetail?: string;
  badge?: BadgeProps;
  /** A control beside the row, pressed apart from it. */
  trailing?: ReactNode;
  /** A block beneath the row, such as its buttons. */
  children?: ReactNode;
  kind?: 'action' | 'destructive';
  /** Not dealt with yet, such as an uncounted package. */
  dimmed?: boolean;
  /** Shown in the pane beside the list. */
  selected?: boolean;
  /** Turn off where pressing does not open another screen. */
  chevron?: boolean;
  /** Makes the row a checkbox. */
  checked?: boolean;
  disabled?: boolean;
  onPress?: () => unknown;
  accessibilityLabel?: string;
}

const SMALL_PHONE_WIDTH = 360;

const kindTones = { action: 'accent', destructive: 'danger' } as const;

function RowContent({
  label,
  detail,
  code,
  value,
  valueTone = 'secondary',
  valueDetail,
  badge,
  icon,
  iconTone,
  iconBadge,
  kind,
  dimmed,
  checked,
  onPress,
  trailing,
  chevron = true,
}: RowProps) {
  const tone = dimmed ? 'secondary' : kind && kindTones[kind];
  const sideBadge =
    Dimensions.get('window').width < SMALL_PHONE_WIDTH ? undefined : badge;
  return (
    <>
      {icon && (
        <RowIcon
          icon={icon}
          iconTone={tone ?? iconTone}
          iconBadge={iconBadge}
        />
      )}
      <View style={styles.words}>
        <Text tone={tone}>{label}</Text>
        {!!detail && (
          <Text variant="footnote" tone="secondary">
            {detail}
          </Text>
        )}
        {!!code && (
          <Text variant="code" tone="secondary">
            {code}
          </Text>
        )}
        {badge && !sideBadge && <Badge {...badge} />}
      </View>
      {!!(value || valueDetail || sideBadge) && (
        <View style={styles.values}>
          {!!value && (
            <Text tone={valueTone} align="right">
              {value}
            </Text>
          )}
          {!!valueDetail && (
            <Text variant="footnote" tone="secondary" align="right">
              {valueDetail}
            </Text>
          )}
          {sideBadge && (
            <View style={styles.badge}>
              <Badge {...sideBadge} />
            </View>
          )}
        </View>
      )}
      {checked !== undefined ? (
        <Icon
          name={checked ? 'done' : 'unchecked'}
          tone={checked ? 'accent' : 'secondary'}
        />
      ) : (
        onPress &&
        chevron &&
        !kind &&
        !trailing && (
          <Icon name="forward" tone="secondary" style={styles.chevron} />
        )
      )}
    </>
  );
}

export const Row = memoPressable(function Row(props: RowProps) {
  const {
    icon,
    trailing,
    children,
    selected,
    checked,
    disabled,
    onPress,
    accessibilityLabel,
  } = props;
  const colors = useColors();
  // A control that comes and goes must not remount the row, which may have the focus.
  const sharesLine = 'trailing' in props;
  const style = [styles.content, sharesLine && styles.fill];
  const content = onPress ? (
    <Touchable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      style={style}
    >
      <RowContent {...props} />
    </Touchable>
  ) : (
    <View
      accessible
      role={accessibilityLabel ? 'group' : undefined}
      aria-label={accessibilityLabel}
      style={style}
    >
      <RowContent {...props} />
    </View>
  );
  return (
    <View style={selected && ground(tint(colors.accentFill))}>
      <Hairline afterIcon={!!icon} />
      {sharesLine ? (
        <View style={styles.line}>
          {content}
          {!!trailing && <Padded style={styles.trailing}>{trailing}</Padded>}
        </View>
      ) : (
        content
      )}
      {!!children && <Padded style={styles.below}>{children}</Padded>}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.row,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  words: { flex: 1, gap: 1 },
  values: { alignItems: 'flex-end', gap: 1, maxWidth: '55%' },
  badge: { maxWidth: '100%' },
  chevron: { marginHorizontal: -space.sm, opacity: 0.55 },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingRight: space.md,
    paddingVertical: 3,
  },
  below: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
  },
});
