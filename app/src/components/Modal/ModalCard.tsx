import { type ReactNode, useContext } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ground, radius, size, space, useColors, useIsDesk } from '@/theme';

import { Button } from '../Button';
import { ScreenChromeContext } from '../Screen/chrome';
import { Footer } from '../Screen/Footer';
import { Text } from '../Text';
import type { Action } from '../types';

export interface ModalCardProps {
  title: string;
  onClose: () => void;
  /** Null for a modal with nothing to cancel. */
  cancelLabel?: string | null;
  confirm?: Action;
  /** Pinned beneath the title, so that it is seen however far the form has scrolled. */
  notice?: ReactNode;
  footer?: ReactNode;
  scroll?: boolean;
  children?: ReactNode;
}

export function ModalCard({
  title,
  onClose,
  cancelLabel = 'Cancel',
  confirm,
  notice,
  footer,
  scroll = true,
  children,
}: ModalCardProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isDesk = useIsDesk();
  const { banner } = useContext(ScreenChromeContext);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.stage, ground(colors.backdrop)]}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <View
        style={[
          styles.card,
          isDesk ? styles.floating : { marginTop: insets.top + space.md },
          !(isDesk && scroll) && styles.fill,
          {
            backgroundColor: colors.sheet,
            borderColor: colors.pressed,
            paddingBottom: insets.bottom,
          },
        ]}
      >
        <View style={styles.bar}>
          <View style={styles.side}>
            {cancelLabel && (
              <Button kind="plain" label={cancelLabel} onPress={onClose} />
            )}
          </View>
          <Text
            role="heading"
            variant="headline"
            align="center"
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </Text>
          <View style={[styles.side, styles.end]}>
            {confirm && <Button size="small" {...confirm} />}
          </View>
        </View>
        {banner}
        {notice}
        {scroll ? (
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        <Footer>{footer}</Footer>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.modal,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    overflow: 'hidden',
  },
  floating: { marginVertical: 48, borderRadius: radius.sheet, borderWidth: 1 },
  fill: { flex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: 10,
  },
  side: { flexDirection: 'row', flexGrow: 1, minWidth: 90 },
  end: { justifyContent: 'flex-end', paddingRight: space.lg },
  title: { flexShrink: 1 },
});
