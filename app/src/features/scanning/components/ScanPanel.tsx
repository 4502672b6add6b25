import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Searchable } from '@dispensary/domain';

import { radius, space, useColors, useIsDesk } from '@/theme';

import { useScanner } from '../hooks/useScanner';
import { useSoftKeyboard } from '../hooks/useSoftKeyboard';
import type { ScanHandler } from '../types';
import { type PanelAction, ScanControls } from './ScanControls';
import { ScanInputs } from './ScanInputs';
import { ScannerContext } from './ScannerContext';

interface Props extends ScanHandler {
  /** What typing part of a name or tag offers. Picking one scans its tag. */
  candidates: readonly Searchable[];
  action: PanelAction;
  undo?: PanelAction;
  /** The item in hand, pinned within reach of the thumb. */
  current?: ReactNode;
  /** The list. It must scroll by itself. */
  children: ReactNode;
}

/** The body of every scanning screen. Put it in a Screen with `scroll={false}`. */
export function ScanPanel({
  candidates,
  action,
  undo,
  current,
  children,
  ...handler
}: Props) {
  const colors = useColors();
  const isDesk = useIsDesk();
  const insets = useSafeAreaInsets();
  const keyboardIsOpen = useSoftKeyboard();
  const scanner = useScanner(handler, useIsFocused());

  const underHomeBar = {
    marginBottom: -insets.bottom,
    paddingBottom: Math.max(insets.bottom, space.md),
  };
  const list = <View style={styles.list}>{children}</View>;
  return (
    <ScannerContext value={scanner.inputs}>
      <View style={styles.panel}>
        <View style={isDesk ? styles.deskColumn : styles.fill}>
          <ScanInputs scanner={scanner} candidates={candidates} />
          {!isDesk && list}
          <View
            style={[
              styles.dock,
              { backgroundColor: colors.card, borderColor: colors.separator },
              isDesk ? styles.deskDock : [styles.phoneDock, underHomeBar],
              keyboardIsOpen && !scanner.typing && styles.hidden,
            ]}
          >
            {current ? (
              <ScrollView
                style={styles.current}
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="always"
              >
                {current}
              </ScrollView>
            ) : null}
            <ScanControls scanner={scanner} action={action} undo={undo} />
          </View>
        </View>
        {isDesk && list}
      </View>
    </ScannerContext>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, flexDirection: 'row', paddingTop: space.xs },
  fill: { flex: 1 },
  list: { flex: 1, paddingTop: space.xs },
  deskColumn: { width: 400 },
  dock: { flexShrink: 1, gap: space.md, padding: space.lg },
  phoneDock: {
    paddingTop: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    boxShadow: '0 -4px 16px rgba(0, 0, 0, 0.07)',
  },
  deskDock: {
    margin: space.lg,
    marginTop: space.sm,
    borderRadius: radius.group,
  },
  current: { flexGrow: 0 },
  hidden: { display: 'none' },
});
