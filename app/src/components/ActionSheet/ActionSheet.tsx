import { type PropsWithChildren, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import {
  ActionSheetProvider,
  type ActionSheetProviderRef,
} from '@expo/react-native-action-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, size, typography, useColors } from '@/theme';

import { createSignal, useSignal } from '../signal';
import type { Action } from '../types';

export interface ActionSheetRequest {
  title: string;
  message?: string;
  actions: readonly (Action & { destructive?: boolean })[];
  onCancel?: () => void;
}

const requested = createSignal<ActionSheetRequest | null>(null);

/** A short choice: the system's own sheet on iOS. */
export const showActionSheet = (request: ActionSheetRequest) =>
  requested.set(request);

export function ActionSheetHost({ children }: PropsWithChildren) {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const sheet = useRef<ActionSheetProviderRef>(null);
  const request = useSignal(requested);

  useEffect(() => {
    if (!request) return;
    requested.set(null);
    const { title, message, actions, onCancel } = request;
    const indexesOf = (flag: 'destructive' | 'disabled') =>
      actions.flatMap((action, index) => (action[flag] ? [index] : []));
    sheet.current?.showActionSheetWithOptions(
      {
        title,
        message,
        options: [...actions.map(action => action.label), 'Cancel'],
        cancelButtonIndex: actions.length,
        destructiveButtonIndex: indexesOf('destructive'),
        disabledButtonIndices: indexesOf('disabled'),
        useModal: true,
        tintColor: colors.accent,
        destructiveColor: colors.danger,
        textStyle: typography.body,
        titleTextStyle: { ...typography.headline, color: colors.text },
        messageTextStyle: { ...typography.callout, color: colors.secondary },
        containerStyle: {
          ...styles.sheet,
          backgroundColor: colors.card,
          paddingBottom: bottom,
        },
      },
      (index = actions.length) =>
        void (actions[index]?.onPress ?? onCancel)?.(),
    );
  }, [request, colors, bottom]);

  return (
    <ActionSheetProvider ref={sheet}>
      <>{children}</>
    </ActionSheetProvider>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: size.modal,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});
