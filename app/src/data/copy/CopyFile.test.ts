import { MemoryDisk } from '../testing/MemoryDisk';
import { CopyFile } from './CopyFile';

let disk;
beforeEach(() => {
  disk = new MemoryDisk();
});

const openFile = () => new CopyFile(disk.open('copy'), 'user', 'location');
const segment = (from, to) => ({ from, to, changes: {} });

test('no key nears 2 MB at 50,000 packages, and no character is cut in half', async () => {
  const packages = Array.from({ length: 50_000 }, (_, id) => ({
    id,
    productName: '🌿茶'.repeat(100),
  }));
  await openFile().write({ from: 0, to: 1, changes: { packages } });

  for (const [key, text] of disk.values.copy) {
    const bytes = Buffer.from(text);
    expect(bytes.length).toBeLessThan(1_250_000);
    disk.values.copy.set(key, bytes.toString());
  }
  const [{ changes }] = await openFile().read();
  expect(JSON.stringify(changes) === JSON.stringify({ packages })).toBe(true);
});

test('reading stops at a gap', async () => {
  const file = openFile();
  for (const saved of [segment(0, 8), segment(8, 9), segment(10, 11)])
    await file.write(saved);
  expect(await openFile().read()).toEqual([segment(0, 8), segment(8, 9)]);
});

test('a tab that lags does not spoil what another has saved', async () => {
  const [ahead, behind] = [openFile(), openFile()];
  await ahead.write(segment(0, 9));
  await ahead.write(segment(9, 10));
  await behind.write(segment(0, 7));
  await behind.write(segment(7, 12));
  expect(await openFile().read()).toEqual([
    segment(0, 9),
    segment(9, 10),
    segment(7, 12),
  ]);
});

test('many small segments call for a whole one, which replaces them', async () => {
  const file = openFile();
  let version = 0;
  while (!file.needsRewrite) await file.write(segment(version, ++version));
  await file.write(segment(0, version));
  expect([disk.values.copy.size, file.needsRewrite]).toEqual([1, false]);
});
