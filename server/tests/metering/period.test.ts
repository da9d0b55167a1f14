import { expect, test } from 'vitest';
import { getPeriod } from '../../src/metering/period.js';
import { submitFakeReceipt } from '../support/purchases.js';
import { startTestServer } from '../support/server.js';
import { spendTokens } from '../support/usage.js';

test.each([
  ['2027-01-31T10:00Z', '2027-01-31T10:00Z', '2027-02-28T10:00Z'],
  ['2027-02-28T09:59Z', '2027-01-31T10:00Z', '2027-02-28T10:00Z'],
  ['2027-02-28T10:00Z', '2027-02-28T10:00Z', '2027-03-31T10:00Z'],
  ['2027-04-01T00:00Z', '2027-03-31T10:00Z', '2027-04-30T10:00Z'],
  ['2028-03-01T00:00Z', '2028-02-29T10:00Z', '2028-03-31T10:00Z'],
])('anchored on 31 January, %s is in the period from %s to %s', (now, start, end) => {
  expect(getPeriod(new Date('2027-01-31T10:00Z'), new Date(now))).toEqual({
    periodStart: new Date(start),
    periodEnd: new Date(end),
  });
});

test('a rollover keeps prepaid tokens and drops unused allowance', async () => {
  const server = await startTestServer();
  const user = await server.createUser({ plan: 'starter', usedTokens: 1000, prepaidTokens: 700 });

  server.clock.advanceTime({ months: 1 });

  expect(await user.api.getAccount()).toMatchObject({
    allowanceUsedTokens: 0,
    prepaidTokens: 700,
    remainingTokens: 300_700,
    periodEnd: '2027-03-15T12:00:00.000Z',
  });
});

test('annual billing resets the allowance every month', async () => {
  const server = await startTestServer();
  const user = await server.createUser({ prepaidTokens: 700 });
  await submitFakeReceipt(user, { productId: 'satchel.starter.annual' });
  await spendTokens(user, 1000);

  server.clock.advanceTime({ months: 5, days: 3 });

  expect(await user.api.getAccount()).toMatchObject({
    billingPeriod: 'annual',
    remainingTokens: 300_700,
    periodStart: '2027-06-15T12:00:00.000Z',
    periodEnd: '2027-07-15T12:00:00.000Z',
  });
});

test('the period is anchored to the purchase, not to the sign-up', async () => {
  const server = await startTestServer();
  const user = await server.createUser();
  server.clock.setTime('2027-01-31T08:00:00Z');

  const { body } = await submitFakeReceipt(user, { productId: 'satchel.pro.monthly' });

  expect(body.account.periodEnd).toBe('2027-02-28T08:00:00.000Z');
});
