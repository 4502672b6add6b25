import { expect, test } from 'vitest';

import { createCameraGate } from './cameraGate';

function camera(frameMs = 50) {
  const gate = createCameraGate(code => code.startsWith('SKU'));
  let at = 0;
  return {
    wait: ms => (at += ms),
    show: (codes, ms, held = false) =>
      Array.from({ length: ms / frameMs }, () =>
        gate({ codes, at: (at += frameMs), held }),
      ).flat(),
  };
}

test('a code held in view for three seconds counts once, on its first frame', () => {
  const { show } = camera();
  expect(show(['SKU-1'], 50)).toEqual(['SKU-1']);
  expect(show(['SKU-1'], 3000)).toEqual([]);
});

test('a code that leaves the view and returns counts again', () => {
  const { show } = camera();
  show(['SKU-1'], 500);
  show([], 1000);
  expect(show(['SKU-1'], 500)).toEqual(['SKU-1']);
});

test('glare that hides a code for half a second is not leaving', () => {
  const { show } = camera();
  show(['SKU-1'], 500);
  for (let i = 0; i < 5; i++) {
    show([], 500);
    expect(show(['SKU-1'], 50)).toEqual([]);
  }
});

test('neither a paused camera nor two slow frames are leaving', () => {
  const { show, wait } = camera(1000);
  show(['SKU-1'], 1000);
  wait(60_000);
  show([], 2000);
  expect(show(['SKU-1'], 1000)).toEqual([]);
});

test('each different code in a frame counts once', () => {
  expect(camera().show(['SKU-1', 'SKU-2', 'SKU-1'], 500)).toEqual([
    'SKU-1',
    'SKU-2',
  ]);
});

test('an unknown code in a single frame is a misread', () => {
  const { show } = camera();
  expect(show(['5KU-1'], 50)).toEqual([]);
  show([], 1000);
  expect(show(['5KU-1'], 50)).toEqual([]);
  expect(show(['5KU-1'], 500)).toEqual(['5KU-1']);
});

test('while the user types, a new code waits and a counted one stays counted', () => {
  const { show } = camera();
  show(['SKU-1'], 100);
  expect(show(['SKU-1', 'SKU-2'], 2000, true)).toEqual([]);
  expect(show(['SKU-1', 'SKU-2'], 100)).toEqual(['SKU-2']);
});
