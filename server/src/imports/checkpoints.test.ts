import { describe, expect } from 'vitest';

import { hoursAgo, stockFile, test } from '../../test/feedTest';
import { addTestStore, newTag } from '../../test/testStore';

describe('I2', () => {
  test('an export of 10, with 3 sold since, stays 7', async ({
    desk,
    store,
  }) => {
    const item = await store.addPackage();
    await desk.report({ tag: item.tag, quantity: 3, at: hoursAgo(1) });
    const { summary } = await desk.load(stockFile([item.tag, 10]), {
      exportedAt: hoursAgo(2),
    });
    expect(summary.matchingCount).toBe(1);
    expect(await store.quantityOf(item)).toBe(7);
  });

  test('an export of 8 stays 8 when an earlier sale of 2 arrives', async ({
    desk,
    store,
  }) => {
    const tags = [(await store.addPackage()).tag, newTag()];
    await desk.load(stockFile(...tags.map(tag => [tag, 8])), {
      exportedAt: hoursAgo(2),
    });
    const result = await desk.report(
      ...tags.map(tag => ({ tag, quantity: 2, at: hoursAgo(3) })),
    );
    expect(result).toMatchObject({ applied: 0, included: 2 });
    expect(await desk.stock()).toMatchObject([
      { quantity: 8 },
      { quantity: 8 },
    ]);
  });

  test('only an approver accepts a difference, as a movement at the time of the export', async ({
    desk,
    store,
  }) => {
    const item = await store.addPackage();
    const manager = await store.addUser({
      role: 'manager',
      locationIds: [store.locationId],
    });
    const exportedAt = hoursAgo(2);
    const { id, summary } = await desk.upload(stockFile([item.tag, 6]));
    expect(summary.differences.items).toMatchObject([
      { bookQuantity: 10, fileQuantity: 6 },
    ]);

    await expect(
      manager.post(`/imports/${id}/apply`, { acceptChanges: true }),
    ).rejects.toMatchObject({ status: 403 });
    await manager.post(`/imports/${id}/apply`, { exportedAt });
    expect(await store.quantityOf(item)).toBe(10);

    await desk.load(stockFile([item.tag, 6]));
    const { items } = await manager.get(`/packages/${item.id}/history`);
    expect(items[0]).toMatchObject({
      kind: 'import',
      change: -4,
      balance: 6,
      occurredAt: exportedAt,
    });
  });

  test('a difference left aside can still be explained by a late sale', async ({
    desk,
    store,
  }) => {
    const item = await store.addPackage();
    await desk.load(stockFile([item.tag, 6]), { acceptChanges: false });
    await desk.report({ tag: item.tag, quantity: 4, at: hoursAgo(1) });
    expect(await store.quantityOf(item)).toBe(6);
  });

  test.for([
    { inFile: 7, sourceHas: 'none', reported: false },
    { inFile: 7, sourceHas: 'none', reported: true },
    { inFile: 7, sourceHas: 'pushed', reported: false },
    { inFile: 5, sourceHas: 'all', reported: false },
  ])(
    'book 10, −2 approved, 3 sold ends at 5: %o',
    async ({ inFile, sourceHas, reported }, { desk, store }) => {
      const item = await store.addPackage();
      await desk.approve(await desk.count(item, 8));
      if (reported) await desk.report({ tag: item.tag, quantity: 3 });
      await desk.load(stockFile([item.tag, inFile]), {
        sourceHas,
        moved: 'after',
      });
      expect(await store.quantityOf(item)).toBe(5);
    },
  );

  test('an adjustment is asked about until its source is said to have it', async ({
    desk,
    store,
  }) => {
    const item = await store.addPackage();
    await desk.approve(await desk.count(item, 8));
    await expect(desk.load(stockFile([item.tag, 7]))).rejects.toMatchObject({
      code: 'answer_needed',
    });
    await desk.load(stockFile([item.tag, 7]), {
      sourceHas: 'none',
      moved: 'after',
    });
    await desk.load(stockFile([item.tag, 6]), { sourceHas: 'none' });
    expect(await store.quantityOf(item)).toBe(4);
    await desk.load(stockFile([item.tag, 4]), { sourceHas: 'all' });
    expect(
      (await desk.load(stockFile([item.tag, 3]))).summary.adjusted.count,
    ).toBe(0);
    expect(await store.quantityOf(item)).toBe(3);
  });

  test('an adjustment approved after the export is kept without a question', async ({
    desk,
    store,
  }) => {
    const item = await store.addPackage();
    await desk.approve(await desk.count(item, 8));
    await desk.load(stockFile([item.tag, 10]), { exportedAt: hoursAgo(1) });
    expect(await store.quantityOf(item)).toBe(8);
  });

  test('A3: an export from before a count explains its pending discrepancy', async ({
    desk,
    store,
  }) => {
    const item = await store.addPackage();
    const { id } = await desk.count(item, 8);
    const { summary } = await desk.load(stockFile([item.tag, 8]), {
      exportedAt: hoursAgo(1),
    });
    expect(summary.differences.items).toMatchObject([{ awaitsApproval: true }]);
    expect(await store.manager.get(`/discrepancies/${id}`)).toMatchObject({
      rule: 'explained',
    });
    expect(await store.quantityOf(item)).toBe(8);
  });

  test('a file that knows nothing of a split does not bring the sent part back', async ({
    desk,
    store,
  }) => {
    const item = await store.addPackage();
    const north = await addTestStore(store, 'North');
    const { id, lines } = await store.manager.post('/transfers', {
      fromLocationId: store.locationId,
      toLocationId: north.locationId,
      lines: [{ packageId: item.id, sentQty: 5 }],
    });
    const expectRefusal = () =>
      expect(desk.load(stockFile([item.tag, 10]))).rejects.toMatchObject({
        code: 'rows_unusable',
      });
    await expectRefusal();
    await north.manager.post(`/transfers/${id}/receive`, {
      roomId: north.vault.id,
      lines: [{ packageId: lines[0].packageId, receivedQty: 5 }],
    });
    await expectRefusal();

    await desk.load(stockFile([item.tag, 4]));
    expect(await store.quantityOf(item)).toBe(4);
  });

  test('a tag absent from the file is listed, never zeroed', async ({
    desk,
    store,
  }) => {
    const item = await store.addPackage();
    const { summary } = await desk.load(stockFile([newTag(), 1]));
    expect(summary.absent.items).toMatchObject([{ tag: item.tag }]);
    expect(await store.quantityOf(item)).toBe(10);
  });

  test('an older export does not undo a newer one, and none is from the future', async ({
    desk,
  }) => {
    const tag = newTag();
    await desk.load(stockFile([tag, 4]), { exportedAt: hoursAgo(1) });
    await desk.load(stockFile([tag, 9]), { exportedAt: hoursAgo(5) });
    await expect(
      desk.load(stockFile([tag, 2]), { exportedAt: hoursAgo(-1) }),
    ).rejects.toMatchObject({ field: 'exportedAt' });
    expect(await desk.stock()).toMatchObject([{ quantity: 4 }]);
  });

  test('sales that waited for a tag are settled when it is imported', async ({
    desk,
  }) => {
    const tag = newTag();
    await desk.report(
      { tag, quantity: 2, at: hoursAgo(3) },
      { tag, quantity: 3, at: hoursAgo(1) },
    );
    await desk.load(stockFile([tag, 10]), { exportedAt: hoursAgo(2) });
    expect(await desk.stock()).toMatchObject([{ quantity: 7 }]);
    expect(await desk.kept()).toEqual([]);
  });
});
