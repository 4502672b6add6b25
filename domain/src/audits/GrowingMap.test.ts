import { expect, test } from 'vitest';

import { GrowingMap } from './GrowingMap';

test('each copy keeps what it held, through many more copies and changes', () => {
  const steps = [{ growing: new GrowingMap(), plain: new Map() }];
  for (let step = 0; step < 700; step++) {
    const growing = steps[step].growing.copy();
    const key = String((step * 7) % 450);
    growing.set(key, step);
    steps.push({ growing, plain: new Map(steps[step].plain).set(key, step) });
  }
  for (const { growing, plain } of steps) {
    const held = Array.from(growing.keys(), key => [key, growing.get(key)]);
    expect(held).toEqual([...plain]);
  }
});
