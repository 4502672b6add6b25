import { StyleSheet, View } from 'react-native';

import { countOf } from '@dispensary/domain';

import { Icon, Text } from '@/components';
import { useConnection, useQueued } from '@/data';
import { useAppSelector } from '@/redux/useAppSelector';
import { ground, space, tint, useColors } from '@/theme';

function OfflineText() {
  const { waiting } = useQueued();
  return waiting > 0
    ? `Offline. ${countOf(waiting, 'change')} saved on this device.`
    : 'Offline. You can keep counting.';
}

/** A strip under every header while the device is offline or cannot save. */
export function OfflineBanner() {
  const colors = useColors();
  const { online } = useConnection();
  const storageFull = useAppSelector(state => state.sync.storageFull);
  if (online && !storageFull) return null;

  const tone = storageFull ? 'danger' : 'warning';
  return (
    <View
      role={storageFull ? 'alert' : 'status'}
      style={[styles.strip, ground(tint(colors[tone]))]}
    >
      <Icon name={storageFull ? 'warning' : 'offline'} tone={tone} size={16} />
      <Text variant="label" tone={tone} style={styles.text}>
        {storageFull ? (
          'Storage is full. Your last change was not saved.'
        ) : (
          <OfflineText />
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  text: { flexShrink: 1 },
});
