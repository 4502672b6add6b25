import { useEffect, useState } from 'react';
import { Linking, StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCameraPermission,
} from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

import type {
  BarcodeCameraProps,
  CameraPermissionHelp,
  CameraStatus,
} from './types';

// A new array would make the library rebuild the camera session.
const FORMATS: TargetBarcodeFormat[] = [
  'code-128',
  'code-39',
  'qr-code',
  'data-matrix',
  'upc-a',
  'upc-e',
  'ean-13',
  'ean-8',
  'itf',
];
const DEVICE_SEARCH_MS = 3000;

export const cameraPermissionHelp: CameraPermissionHelp = {
  instructions: 'Allow it in Settings, or type codes below.',
  openSettings: () => Linking.openSettings(),
};

export function BarcodeCamera({
  active,
  torch,
  onFrame,
  onStateChange,
}: BarcodeCameraProps) {
  const { hasPermission, canRequestPermission, requestPermission } =
    useCameraPermission();
  const device = useCameraDevice('back');
  const [session, setSession] = useState<CameraStatus>('starting');
  // After a first refusal, Android still reports that the app may ask.
  const [refused, setRefused] = useState(false);
  const output = useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    // A 24-character Code 128 tag has bars too fine for preview-sized frames.
    outputResolution: 'full',
    onBarcodeScanned: barcodes => {
      setSession('ready');
      onFrame(barcodes.flatMap(barcode => barcode.rawValue || []));
    },
    onError: () => setSession('unavailable'),
  });

  const mayAsk = canRequestPermission && !refused;
  useEffect(() => {
    if (!mayAsk) return;
    requestPermission().then(
      granted => setRefused(!granted),
      () => setRefused(true),
    );
  }, [mayAsk, requestPermission]);

  // The library gives no device both while it looks and when there is none.
  useEffect(() => {
    if (device) return;
    const timer = setTimeout(() => setSession('unavailable'), DEVICE_SEARCH_MS);
    return () => clearTimeout(timer);
  }, [device]);

  const status = hasPermission || mayAsk ? session : 'denied';
  const hasTorch = device?.hasTorch ?? false;
  useEffect(() => {
    onStateChange({ status, hasTorch });
  }, [status, hasTorch, onStateChange]);

  if (!hasPermission || !device) return null;
  // Android rejects any torch mode without a torch or a running session.
  const canSetTorch = hasTorch && active && session === 'ready';
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      isActive={active}
      torchMode={canSetTorch ? (torch ? 'on' : 'off') : undefined}
      resizeMode="cover"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => setSession('ready')}
      onStopped={() => setSession('starting')}
      onError={() => setSession('unavailable')}
    />
  );
}
