import { Linking } from 'react-native';
import { act, render } from '@testing-library/react-native';
import {
  Camera,
  useCameraDevice,
  useCameraPermission,
} from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import { BarcodeCamera, cameraPermissionHelp } from '.';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraDevice: jest.fn(),
  useCameraPermission: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const onFrame = jest.fn();
const onStateChange = jest.fn();
const requestPermission = jest.fn(async () => false);
const lastArgument = mock => mock.mock.lastCall[0];
const camera = props => (
  <BarcodeCamera
    active
    torch
    onFrame={onFrame}
    onStateChange={onStateChange}
    {...props}
  />
);

function open({
  currentResolution,
  permission = 'authorized',
  device = { hasTorch: true },
} = {}) {
  jest.mocked(useCameraDevice).mockReturnValue(device);
  jest.mocked(useCameraPermission).mockReturnValue({
    status: permission,
    hasPermission: permission === 'authorized',
    canRequestPermission: permission === 'not-determined',
    requestPermission,
  });
  jest.mocked(useBarcodeScannerOutput).mockReturnValue({ currentResolution });
  return render(camera());
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('reports every readable code in a frame, and empty frames too', () => {
  open();
  const { onBarcodeScanned } = lastArgument(useBarcodeScannerOutput);
  act(() =>
    onBarcodeScanned([
      { rawValue: 'A' },
      { rawValue: undefined },
      { rawValue: 'B' },
    ]),
  );
  act(() => onBarcodeScanned([]));
  expect(onFrame.mock.calls).toEqual([[['A', 'B']], [[]]]);
});

test('ignores codes on the shelves above and below the viewfinder', () => {
  open({ currentResolution: { width: 1920, height: 1080 } });
  const at = (rawValue, left) => ({
    rawValue,
    boundingBox: { left, right: left + 100, top: 300, bottom: 800 },
  });
  const { onBarcodeScanned } = lastArgument(useBarcodeScannerOutput);
  act(() =>
    onBarcodeScanned([at('above', 100), at('aimed', 900), at('below', 1700)]),
  );
  expect(onFrame).toHaveBeenCalledWith(['aimed']);
});

test('sets the torch only while the session runs, and stops when hidden', () => {
  const view = open();
  expect(lastArgument(Camera).torchMode).toBeUndefined();
  act(() => lastArgument(Camera).onStarted());
  expect(lastArgument(Camera)).toMatchObject({
    isActive: true,
    torchMode: 'on',
  });
  view.rerender(camera({ active: false }));
  expect(lastArgument(Camera)).toMatchObject({
    isActive: false,
    torchMode: undefined,
  });
});

test('asks for permission once and reports a refusal', async () => {
  open({ permission: 'not-determined' });
  await act(async () => {});
  expect(requestPermission).toHaveBeenCalledTimes(1);
  expect(lastArgument(onStateChange).status).toBe('denied');
  expect(Camera).not.toHaveBeenCalled();
});

test('once denied, links to the settings instead of asking', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  open({ permission: 'denied' });
  expect(requestPermission).not.toHaveBeenCalled();
  await cameraPermissionHelp.openSettings();
  expect(openSettings).toHaveBeenCalled();
});

test('says so when the phone has no back camera', () => {
  open({ device: null });
  expect(lastArgument(onStateChange).status).toBe('starting');
  act(() => jest.advanceTimersByTime(3000));
  expect(lastArgument(onStateChange).status).toBe('unavailable');
});

test('recovers from an error with the next decoded frame', () => {
  open();
  act(() => lastArgument(Camera).onError(new Error('in use')));
  expect(lastArgument(onStateChange).status).toBe('unavailable');
  act(() => lastArgument(useBarcodeScannerOutput).onBarcodeScanned([]));
  expect(lastArgument(onStateChange).status).toBe('ready');
});
