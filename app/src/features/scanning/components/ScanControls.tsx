import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '@/components';
import { playHaptic } from '@/modules/haptics';
import { space } from '@/theme';

import type { Scanner } from '../hooks/useScanner';

export interface PanelAction {
  label: string;
  onPress: () => unknown;
  disabled?: boolean;
  loading?: boolean;
}

interface Props {
  scanner: Scanner;
  action: PanelAction;
  undo?: Omit<PanelAction, 'loading'>;
}

export function ScanControls({ scanner, action, undo }: Props) {
  const { camera, paused, setPaused, typing, inputs } = scanner;

  // The action runs after a render, so that it sees the quantity saved just before.
  const [presses, setPresses] = useState(0);
  const runAction = useEffectEvent(() => inputs.inTurn(action.onPress));
  useEffect(() => {
    if (presses > 0) runAction();
  }, [presses]);

  const hasCamera = camera.status === 'starting' || camera.status === 'ready';

  async function act() {
    if (await inputs.saveTyped({ leaving: false })) setPresses(presses + 1);
  }

  return (
    <View style={styles.controls}>
      {undo && (
        <IconButton
          icon="undo"
          label={undo.label}
          disabled={undo.disabled || typing}
          onPress={() => inputs.inTurn(undo.onPress)}
        />
      )}
      {(hasCamera || paused) && (
        <View style={styles.share}>
          <Button
            kind="scan"
            icon={paused ? 'scan' : 'pause'}
            label={paused ? 'Scan' : 'Pause'}
            accessibilityLabel={
              paused ? 'Scan with the camera' : 'Pause the camera'
            }
            onPress={() => {
              playHaptic('press');
              setPaused(!paused);
            }}
          />
        </View>
      )}
      <View style={styles.share}>
        <Button {...action} onPress={() => inputs.inTurn(act)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  share: { flexGrow: 1, flexShrink: 1 },
});
