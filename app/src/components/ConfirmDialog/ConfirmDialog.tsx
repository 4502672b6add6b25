import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { ground, space, useColors } from '@/theme';

import { Button, ButtonRow } from '../Button';
import { createSignal, useSignal } from '../signal';
import { Text } from '../Text';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

const asked = createSignal<
  (Question & { resolve: (agreed: boolean) => void }) | null
>(null);

function answer(agreed: boolean) {
  asked.get()?.resolve(agreed);
  asked.set(null);
}

/** Whether the user agreed. A newer question declines the one still showing. */
export function confirm(question: Question) {
  answer(false);
  return new Promise<boolean>(resolve => asked.set({ ...question, resolve }));
}

export const useIsAsking = () => useSignal(asked) !== null;

export function ConfirmDialog() {
  const colors = useColors();
  const question = useSignal(asked);
  if (!question) return null;
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    destructive,
  } = question;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => answer(false)}
    >
      <View style={[styles.stage, ground(colors.backdrop)]}>
        <View
          role="alertdialog"
          aria-label={title}
          style={[
            styles.dialog,
            { backgroundColor: colors.card, borderColor: colors.pressed },
          ]}
        >
          <ScrollView contentContainerStyle={styles.words}>
            <Text role="heading" variant="headline">
              {title}
            </Text>
            {!!message && (
              <Text variant="callout" tone="secondary">
                {message}
              </Text>
            )}
          </ScrollView>
          <ButtonRow>
            <Button
              kind="secondary"
              label={cancelLabel}
              onPress={() => answer(false)}
            />
            <Button
              kind={destructive ? 'destructive' : 'primary'}
              label={confirmLabel}
              onPress={() => answer(true)}
            />
          </ButtonRow>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
  },
  dialog: {
    flexShrink: 1,
    gap: 20,
    width: '100%',
    maxWidth: 400,
    padding: 20,
    borderRadius: 14,
    borderWidth: 1,
  },
  words: { gap: 6 },
});
