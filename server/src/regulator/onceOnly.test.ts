import { describe, expect } from 'vitest';

import { test } from '../../test/apiTest';
import {
  attemptsOf,
  failOnce,
  push,
  resolve,
  sell,
  statesOf,
  writesTo,
} from '../../test/pushing';
import { approvedAdjustment } from '../../test/testRegulator';

describe('P3: once only', () => {
  test.for([
    ['error', 'simulating an outage'],
    ['reject', 'on hold'],
    ['unauthorized', 'denied access'],
  ])(
    'acceptance check 6: in mode %s the push fails with the cause, and a retry succeeds',
    async ([mode, cause], { store, regulator }) => {
      const adjustment = await approvedAdjustment(store);
      regulator.setMode(mode);
      expect(await push(store, adjustment)).toMatchObject({
        pushStatus: 'failed',
        pushError: expect.stringContaining(cause),
      });
      regulator.setMode('ok');
      expect(await push(store, adjustment)).toMatchObject({
        pushStatus: 'pushed',
        pushError: null,
      });
      expect(await regulator.quantityOf(adjustment)).toBe(8);
    },
  );

  test.for(['apply-then-drop', 'apply-then-error', 'throttle', 'slow', 'lag'])(
    '10 with −2 ends at 8 in mode %s',
    async (mode, { store, regulator }) => {
      const adjustment = await approvedAdjustment(store);
      regulator.setMode(mode);
      expect((await push(store, adjustment)).pushStatus).toBe('pushed');
      expect(await regulator.quantityOf(adjustment)).toBe(8);
    },
  );

  test('a request that was lost is sent again, but only after the settling time', async ({
    store,
    regulator,
  }) => {
    const adjustment = await approvedAdjustment(store);
    failOnce(regulator, 'drop');
    await push(store, adjustment);
    const [lost, resent] = await attemptsOf(store, adjustment);
    expect([lost.state, resent.state]).toEqual(['failed', 'pushed']);
    expect(resent.sentAt > lost.settlesAt).toBe(true);
    expect(await regulator.quantityOf(adjustment)).toBe(8);
  });

  test('each send is on record before it leaves, and three are the most', async ({
    store,
    regulator,
  }) => {
    const adjustment = await approvedAdjustment(store);
    const onRecord = [];
    regulator.onCall = async ({ method }) =>
      method === 'POST' &&
      onRecord.push((await statesOf(store, adjustment)).at(-1));
    regulator.setMode('error-on-write');
    expect((await push(store, adjustment)).pushError).toMatch(
      /outage.*not applied/,
    );
    expect(onRecord).toEqual(['sent', 'sent', 'sent']);
  });

  test('applied without a trace: undetermined, never resent, and the approver decides', async ({
    store,
    regulator,
  }) => {
    const item = await store.addPackage();
    const adjustment = await approvedAdjustment(store, { item });
    failOnce(regulator, 'apply-then-hide');
    expect((await push(store, adjustment)).pushError).toMatch(
      /undetermined.*10 before.*8 now/,
    );
    expect((await push(store, adjustment)).pushError).toContain('undetermined');

    const next = await approvedAdjustment(store, { item, counted: 7 });
    expect((await push(store, next)).pushError).toContain(
      'Settle that one first',
    );
    await expect(
      resolve(store, adjustment, 'sendAnyway'),
    ).rejects.toMatchObject({ code: 'not_a_choice' });
    expect((await resolve(store, adjustment, 'markSent')).pushStatus).toBe(
      'pushed',
    );
    await push(store, next);
    expect(await regulator.quantityOf(item)).toBe(7);
  });

  test('a mistaken "not applied" is caught by the quantity, and later by the history', async ({
    store,
    regulator,
  }) => {
    const adjustment = await approvedAdjustment(store);
    failOnce(regulator, 'apply-then-hide');
    await push(store, adjustment);
    expect((await resolve(store, adjustment, 'sendAgain')).pushError).toContain(
      'already has',
    );
    regulator.account.adjustments[0].listedFrom = 0;
    expect((await resolve(store, adjustment, 'sendAnyway')).pushStatus).toBe(
      'pushed',
    );
    expect(writesTo(regulator)).toBe(1);
  });

  test('a sale that hides an applied gain does not lead to a resend', async ({
    store,
    regulator,
  }) => {
    const adjustment = await approvedAdjustment(store, { counted: 12 });
    failOnce(regulator, 'apply-then-hide');
    regulator.onCall = ({ method }) =>
      method === 'POST' && sell(store, adjustment, 2);
    expect((await push(store, adjustment)).pushError).toContain('undetermined');
    expect(await regulator.quantityOf(adjustment)).toBe(10);
  });

  test('an outage after the send leaves it undetermined, and checking again finds it', async ({
    store,
    regulator,
  }) => {
    const adjustment = await approvedAdjustment(store);
    regulator.setMode(({ method }) =>
      method === 'GET' && writesTo(regulator) ? 'error' : 'apply-then-drop',
    );
    expect((await push(store, adjustment)).pushError).toMatch(
      /undetermined.*outage/,
    );
    regulator.setMode('ok');
    expect((await push(store, adjustment)).pushStatus).toBe('pushed');
    expect(writesTo(regulator)).toBe(1);
  });
});
