import { useEffect, useState } from 'react';
import { Dimensions, Linking, Platform, StyleSheet } from 'react-native';
import {
  Camera,
  type Size,
  useCameraDevice,
  useCameraPermission,
} from 'react-native-vision-camera';
import {
  type Rect,
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

import { readBand } from './readBand';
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

function isAimedAt(box: Rect, sensor: Size | undefined) {
  const screen = Dimensions.get('screen');
  if (!sensor || screen.width > screen.height) return true;
  // The sensor lies on its side. Android turns boxes upright; iOS does not.
  const { top, height } = readBand(sensor.height, sensor.width);
  const [from, to] =
    Platform.OS === 'ios' ? [box.left, box.right] : [box.top, box.bottom];
  return to >= top && from <= top + height;
}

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
      onFrame(
        barcodes
          .filter(({ boundingBox }) =>
            isAimedAt(boundingBox, output.currentResolution),
          )
          .flatMap(barcode => barcode.rawValue || []),
      );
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
