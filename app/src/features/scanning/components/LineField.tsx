import { StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';

import { Icon, type IconName, Input } from '@/components';
import {
  type ScanListener,
  type ScanSafeField,
  useScanSafeInput,
} from '@/modules/keyboardScanner';
import { ground, radius, space, useColors } from '@/theme';

interface Props extends ScanSafeField {
  listener: ScanListener;
  icon: IconName;
  label: string;
  placeholder: string;
  autoFocus?: boolean;
  /** Buttons at the end of the field. */
  children: ReactNode;
}

/** A one-line text field that a handheld scanner cannot type into. */
export function LineField({
  listener,
  icon,
  label,
  placeholder,
  autoFocus,
  children,
  ...field
}: Props) {
  const colors = useColors();
  return (
    <View style={[styles.field, ground(colors.card)]}>
      <Icon name={icon} size={20} color={colors.secondary} />
      <Input
        {...useScanSafeInput(field, listener)}
        label={label}
        kind="search"
        placeholder={placeholder}

        autoFocus={autoFocus}

        enterKeyHint="go"
        style={styles.input}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    borderRadius: radius.group,
  },
  input: { paddingHorizontal: space.md },
});
