import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, Text } from '@/components';
import { ground, radius, space, useColors } from '@/theme';

import type { ScanOutcome, ScanResult } from '../types';
import { AimingGuide } from './AimingGuide';
import { OUTCOME_COLORS, VIEWFINDER } from './viewfinderColors';

const SHOWN_MS = 1600;
const ICONS: Record<ScanOutcome, IconName> = {
  match: 'done',
  repeat: 'repeat',
  unknown: 'unknown',
};

interface Props {
  lastScan?: ScanResult;
  aiming: boolean;
}

/** Lies over the viewfinder, and takes the colour of each scan for a moment. */
export function ScanFeedback({ lastScan, aiming }: Props) {
  const colors = useColors();
  const [faded, setFaded] = useState<ScanResult>();
  useEffect(() => {
    const timer = setTimeout(() => setFaded(lastScan), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [lastScan]);

  const scan = lastScan === faded ? undefined : lastScan;
  const color = scan && OUTCOME_COLORS[scan.outcome];
  const textColor = scan ? colors.onScan : VIEWFINDER.text;
  return (
    <View
      style={[
        styles.frame,
        scan && !aiming && styles.overNotice,
        { borderColor: color ?? 'transparent' },
      ]}
      aria-live="polite"
    >
      {aiming && <AimingGuide color={color ?? colors.scan} />}
      {(scan || aiming) && (
        <View
          testID={scan && `scan-${scan.outcome}`}
          aria-hidden={!scan}
          style={[styles.status, ground(color ?? VIEWFINDER.scrim)]}
        >
          {scan && (
            <Icon name={ICONS[scan.outcome]} size={16} color={textColor} />
          )}
          <Text
            variant="label"
            numberOfLines={2}
            style={[styles.message, { color: textColor }]}
          >
            {scan?.message ?? 'Hold a code level in the frame'}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: 6,
    borderWidth: 3,
    borderRadius: radius.group,
    pointerEvents: 'none',
  },
  overNotice: {
    padding: 0,
    justifyContent: 'center',
    backgroundColor: VIEWFINDER.ground,
  },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  message: { flexShrink: 1 },
});
