import { StyleSheet, View } from 'react-native';

import { radius } from '@/theme';

/** Four corners and a level line: bar codes stop reading when tilted. */
export function AimingGuide({ color }: { color: string }) {
  const stroke = { borderColor: color };
  return (
    <View style={styles.guide}>
      <View style={[styles.corner, styles.topLeft, stroke]} />
      <View style={[styles.corner, styles.topRight, stroke]} />
      <View style={[styles.corner, styles.bottomRight, stroke]} />
      <View style={[styles.corner, styles.bottomLeft, stroke]} />
      <View style={[styles.level, stroke]} />
    </View>
  );
}

const styles = StyleSheet.create({
  guide: {
    position: 'absolute',
    top: 16,
    bottom: 46,
    left: '17%',
    right: '17%',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  corner: {
    position: 'absolute',
    width: 22,
    height: 22,
    borderTopWidth: 3,
    borderLeftWidth: 3,
    borderTopLeftRadius: radius.control,
  },
  topLeft: { top: 0, left: 0 },
  topRight: { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  bottomRight: { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  bottomLeft: { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
  level: { marginHorizontal: 14, borderTopWidth: 1.5, opacity: 0.8 },
});
