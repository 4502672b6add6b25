import { type ReactNode, useContext, useEffect } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ground, size, styleFor, useColors, useIsDesk } from '@/theme';

import { SearchField, type SearchFieldProps } from '../SearchField';
import { ScreenChromeContext } from './chrome';
import { Footer } from './Footer';
import { Header, type HeaderProps } from './Header';

export interface ScreenProps extends HeaderProps {
  search?: SearchFieldProps;
  /** Pinned beneath the content, and above the keyboard. */
  footer?: ReactNode;
  width?: 'narrow' | 'column' | 'wide';
  /** Turn off when the content scrolls itself, as a `GroupedList` does. */
  scroll?: boolean;
  /** A second pane, shown at desk width only. */
  detail?: ReactNode;
  children?: ReactNode;
}

const columnOf = styleFor(
  (maxWidth: number) =>
    ({ width: '100%', maxWidth, alignSelf: 'center' }) as const,
);

export function Screen({
  search,
  footer,
  width = 'column',
  scroll = true,
  detail,
  children,
  ...header
}: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { banner, onTitle, isAboveTabBar } = useContext(ScreenChromeContext);
  const isSplit = useIsDesk() && !!detail;
  const column = columnOf(size[isSplit ? 'wide' : width]);
  useEffect(() => onTitle?.(header.title), [onTitle, header.title]);

  return (
    <View
      role="main"
      style={[
        styles.fill,
        ground(colors.page),
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: isAboveTabBar ? 0 : insets.bottom,
        },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={column}>
          <Header {...header} />
          {banner}
          {search && <SearchField {...search} />}
        </View>
        <View style={[styles.panes, isSplit && column]}>
          <View style={styles.fill}>
            {scroll ? (
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={column}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={[styles.fill, column]}>{children}</View>
            )}
            {!!footer && (
              <View style={column}>
                <Footer>{footer}</Footer>
              </View>
            )}
          </View>
          {isSplit && (
            <View style={styles.fill}>
              <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
                {detail}
              </ScrollView>
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row' },
});
