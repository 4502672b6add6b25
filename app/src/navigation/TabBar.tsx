import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName, Sheet, Text, Touchable } from '@/components';
import { LookUp } from '@/features/stock/components/LookUp';
import {
  ground,
  radius,
  size,
  space,
  tint,
  useColors,
  useIsDesk,
} from '@/theme';

import { navigate, navigationRef, tabRoute } from './actions';
import { screensByStage } from './registry';
import { type TabName, TABS } from './types';

const icons: Record<TabName, IconName> = {
  Home: 'home',
  Audits: 'audit',
  Stock: 'stock',
  Settings: 'settings',
};

interface BarProps {
  currentRoute: string | undefined;
}

const Bar = memo(function Bar({ currentRoute }: BarProps) {
  const colors = useColors();
  const isDesk = useIsDesk();
  const insets = useSafeAreaInsets();
  const [isLookingUp, setIsLookingUp] = useState(false);
  const closeLookUp = () => setIsLookingUp(false);

  const styles = isDesk ? rail : bar;
  return (
    <View
      role="navigation"
      style={[
        styles.frame,
        {
          backgroundColor: colors.bar,
          borderColor: colors.pressed,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingTop: isDesk ? insets.top : 0,
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map(tab => {
          const isCurrent = currentRoute === tabRoute(tab);
          const tone = isCurrent ? 'accent' : 'secondary';
          return (
            <Touchable
              key={tab}
              role="tab"
              aria-selected={isCurrent}
              onPress={() =>
                isCurrent
                  ? navigate(tab)
                  : navigationRef.navigate(tabRoute(tab))
              }
              style={[
                styles.tab,
                !isDesk && tab === 'Stock' && bar.afterScan,
                isDesk && isCurrent && ground(tint(colors.accent)),
              ]}
            >
              <Icon name={icons[tab]} tone={tone} size={24} />
              <Text
                variant={isDesk ? 'button' : 'caption'}
                tone={tone}
                maxFontSizeMultiplier={1.3}
              >
                {tab}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <Touchable
        aria-label="Scan"
        onPress={() => setIsLookingUp(true)}
        style={[styles.scan, ground(colors.scan)]}
      >
        <Icon name="scan" color={colors.onScan} size={24} />
        {isDesk && (
          <Text variant="headline" style={{ color: colors.onScan }}>
            Scan
          </Text>
        )}
      </Touchable>
      <Sheet title="Look up" open={isLookingUp} onClose={closeLookUp}>
        <LookUp onClose={closeLookUp} />
      </Sheet>
    </View>
  );
});

/** A bar along the bottom of a phone, and a rail down the side at a desk. */
export function TabBar({ state }: BottomTabBarProps) {
  const current = state.routes[state.index];
  const topName = current && getFocusedRouteNameFromRoute(current);
  const top = screensByStage.inLocation.find(({ name }) => name === topName);
  if (!useIsDesk() && top?.presentation === 'fullScreen') return null;
  return <Bar currentRoute={current?.name} />;
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const bar = StyleSheet.create({
  frame: { borderTopWidth: 1 },
  tabs: { flexDirection: 'row' },
  tab: { ...centred, width: '20%', minHeight: 56, gap: 1 },
  afterScan: { marginLeft: '20%' },
  scan: {
    ...centred,
    position: 'absolute',
    top: 6,
    alignSelf: 'center',
    width: 60,
    height: size.touch,
    borderRadius: radius.pill,
  },
});

const rail = StyleSheet.create({
  frame: { minWidth: 208, borderRightWidth: 1 },
  tabs: { gap: space.xs, padding: space.md, paddingTop: space.xxl },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  scan: {
    ...centred,
    flexDirection: 'row',
    gap: space.sm,
    minHeight: size.row,
    margin: space.md,
    borderRadius: radius.pill,
  },
});
