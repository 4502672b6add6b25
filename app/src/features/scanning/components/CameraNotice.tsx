import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components';
import { cameraPermissionHelp } from '@/modules/camera';
import { radius, size, space, useColors } from '@/theme';

import { VIEWFINDER } from './viewfinderColors';

const NOTICES = {
  paused: {
    title: 'Camera paused',
    message: 'Handheld scanners and typing still work.',
  },
  denied: {
    title: 'Camera access is off',
    message: cameraPermissionHelp.instructions,
  },
  unavailable: {
    title: 'No camera available',
    message: 'Use a handheld scanner, or type codes below.',
  },
};

interface Props {
  reason: keyof typeof NOTICES;
  /** Once codes come in another way, the advice gives its room to the list. */
  brief: boolean;
  onRetry: () => void;
}

export function CameraNotice({ reason, brief, onRetry }: Props) {
  const colors = useColors();
  const { title, message } = NOTICES[reason];
  const openSettings =
    reason === 'denied' ? cameraPermissionHelp.openSettings : undefined;
  const actionLabel = openSettings ? 'Open Settings' : 'Try again';
  return (
    <View style={[styles.notice, brief && styles.brief]}>
      <Icon name="cameraOff" color={VIEWFINDER.quietText} />
      <View style={styles.words}>
        <Text variant="label" style={styles.title}>
          {title}
        </Text>
        {!brief && (
          <Text variant="footnote" style={styles.message}>
            {message}
          </Text>
        )}
      </View>
      {reason !== 'paused' && (
        <Touchable
          accessibilityLabel={actionLabel}
          onPress={openSettings ?? onRetry}
          style={styles.action}
        >
          <Text variant="label" style={{ color: colors.scan }}>
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingLeft: space.lg,
    backgroundColor: VIEWFINDER.ground,
  },
  brief: { minHeight: size.row, paddingVertical: 0 },
  words: { flex: 1 },
  title: { color: VIEWFINDER.text },
  message: { color: VIEWFINDER.quietText },
  action: {
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
});
