import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ground, radius, size, space, type Tone, useColors } from '@/theme';

import { Icon, toneIcons } from '../Icon';
import { createSignal, useSignal } from '../signal';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { Action } from '../types';

export interface ToastOptions {
  tone?: Tone;
  action?: Action;
}

const SHOWN_MS = 3500;
const SHOWN_WITH_ACTION_MS = 7000;

const current = createSignal<(ToastOptions & { message: string }) | null>(null);

export function toast(message: string, options?: ToastOptions) {
  current.set({ message, ...options });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Shown over the title, clear of the keyboard and of the buttons under the thumb. */
export function Toast() {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const shown = useSignal(current);
  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(
      () => current.set(null),
      shown.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS,
    );
    return () => clearTimeout(timer);
  }, [shown]);

  const icon = shown?.tone && toneIcons[shown.tone];
  const action = shown?.action;
  return (
    <View aria-live="polite" style={[styles.stage, { top: top + space.sm }]}>
      {shown && (
        <View style={[styles.toast, ground(colors.toast)]}>
          <View style={styles.words}>
            {icon && (
              <Icon
                name={icon}
                size={20}
                color={icon === 'done' ? colors.onAccent : colors.scan}
              />
            )}
            <Text
              variant="label"
              style={[styles.message, { color: colors.onAccent }]}
            >
              {shown.message}
            </Text>
          </View>
          {action && (
            <Touchable
              style={styles.action}
              onPress={() => {
                current.set(null);
                action.onPress();
              }}
            >
              <Text variant="label" style={{ color: colors.scan }}>
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    flexShrink: 1,
    maxWidth: size.modal,
    minHeight: size.touch,
    borderRadius: radius.sheet,
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.25)',
    pointerEvents: 'box-none',
  },
  words: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
  action: { justifyContent: 'center', paddingHorizontal: space.lg },
});
