import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { createCameraGate } from '@dispensary/domain';

import { Icon, Touchable } from '@/components';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { BarcodeCamera } from '@/modules/camera';
import { ground, radius, size, space, useColors, useIsDesk } from '@/theme';

import type { Scanner } from '../hooks/useScanner';
import { CameraNotice } from './CameraNotice';
import { ScanFeedback } from './ScanFeedback';
import { VIEWFINDER } from './viewfinderColors';

interface Props {
  scanner: Scanner;
  collapsed: boolean;
}

export function Viewfinder({ scanner, collapsed }: Props) {
  const { camera, paused, typing, inputs } = scanner;
  const colors = useColors();
  const height = Math.round(
    useWindowDimensions().height * (useIsDesk() ? 0.28 : 0.2),
  );
  const [gate] = useState(() => createCameraGate(inputs.listener.isKnown));
  const [torch, setTorch] = useState(false);
  const [attempt, setAttempt] = useState(0);
  // The camera takes a while to start anyway, and must not hold up the screen.
  const isPainted = useAfterPaint(true, false);

  function onFrame(codes: string[]) {
    // A neighbouring label must not interrupt typing.
    const frame = { codes, at: performance.now(), held: typing || collapsed };
    for (const code of gate(frame)) {
      if (!inputs.isRedundant(code, codes)) inputs.scan(code, 'camera');
    }
  }

  const notice =
    camera.status === 'denied' || camera.status === 'unavailable'
      ? camera.status
      : paused && 'paused';
  return (
    <View
      aria-hidden={collapsed}
      style={[
        styles.viewfinder,
        !notice && { height },
        collapsed && styles.collapsed,
      ]}
    >
      {isPainted && (
        <BarcodeCamera
          key={attempt}
          active={scanner.listening && !paused}
          torch={torch}
          onFrame={onFrame}
          onStateChange={scanner.setCamera}
        />
      )}
      {notice && !collapsed && (
        <CameraNotice
          reason={notice}
          brief={Boolean(scanner.lastScan)}
          onRetry={() => setAttempt(attempt + 1)}
        />
      )}
      <ScanFeedback lastScan={scanner.lastScan} aiming={!notice} />
      {camera.hasTorch && !notice && !collapsed && (
        <Touchable
          accessibilityLabel={torch ? 'Turn torch off' : 'Turn torch on'}
          onPress={() => setTorch(!torch)}
          style={[styles.torch, torch && ground(colors.scan)]}
        >
          <Icon name="torch" color={torch ? colors.onScan : VIEWFINDER.text} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    marginHorizontal: space.lg,
    marginBottom: space.sm,
    borderRadius: radius.group,
    overflow: 'hidden',
    backgroundColor: VIEWFINDER.ground,
  },
  collapsed: { height: 0, marginBottom: 0 },
  torch: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: VIEWFINDER.scrim,
  },
});
