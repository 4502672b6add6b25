import { useLayoutEffect, useMemo, useRef, useState } from 'react';

import { toast } from '@/components';
import type { CameraState } from '@/modules/camera';
import { playHaptic } from '@/modules/haptics';
import type { ScanListener } from '@/modules/keyboardScanner';

import type { ScanHandler, ScanResult, ScanSource } from '../types';
import { useIsFrontScanner } from './useIsFrontScanner';

export type Scanner = ReturnType<typeof useScanner>;

/** Takes codes from every source to one handler, in order, and gives feedback. */
export function useScanner(handler: ScanHandler, visible: boolean) {
  const listening = useIsFrontScanner(visible);
  const [paused, setPaused] = useState(false);
  const [typing, setTyping] = useState(false);
  const [camera, setCamera] = useState<CameraState>({
    status: 'starting',
    hasTorch: false,
  });
  const [lastScan, setLastScan] = useState<ScanResult>();
  /** Saves the quantity being typed, and says whether it could. */
  const unsaved = useRef<(leaving: boolean) => Promise<boolean>>(undefined);

  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });

  const inputs = useMemo(() => {
    let queue: Promise<unknown> = Promise.resolve();

    /** Each step starts from what the steps before it saved. */
    function inTurn(step: () => unknown) {
      queue = queue.then(step).catch((error: Error) => {
        playHaptic('unknown');
        toast(error.message, { tone: 'danger' });
      });
    }

    const saveTyped = async ({ leaving }: { leaving: boolean }) =>
      (await unsaved.current?.(leaving)) ?? true;

    function scan(code: string, source: ScanSource) {
      // Now, before the keys of a following scan reach the field.
      const typedCount = saveTyped({ leaving: true });
      inTurn(async () => {
        await typedCount;
        const { outcome, message } = await latest.current.onScan(code, source);
        playHaptic(outcome);
        setLastScan({
          outcome,
          message: outcome === 'unknown' ? code : message,
        });
        if (outcome === 'unknown') toast(message, { tone: 'danger' });
      });
    }

    const listener: ScanListener = {
      onScan: code => scan(code, 'scanner'),
      isKnown: code => latest.current.isKnown(code),
    };
    const isRedundant = (code: string, frame: string[]) =>
      latest.current.isRedundant?.(code, frame);
    return {
      scan,
      inTurn,
      listener,
      isRedundant,
      unsaved,
      saveTyped,
      setTyping,
    };
  }, []);

  return {
    inputs,
    listening,
    typing,
    paused,
    setPaused,
    camera,
    setCamera,
    lastScan,
  };
}
