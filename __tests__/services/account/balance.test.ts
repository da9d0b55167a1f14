import { hasReplyTokens, isAllowanceLow, rollOverAccount } from '@/services/account/balance';

import { createTestAccount } from '../../support/accountFixtures';

function toNoonTimestamp(date: string): string {
  return `${date}T12:00:00.000Z`;
}

describe('rollOverAccount', () => {
  const account = createTestAccount({
    periodStart: toNoonTimestamp('2027-01-04'),
    periodEnd: toNoonTimestamp('2027-02-04'),
    allowanceUsedTokens: 100_000,
    prepaidTokens: 500,
  });

  test('returns the same account during its period', () => {
    expect(rollOverAccount(account, Date.parse(account.periodEnd) - 1)).toBe(account);
  });

  test('drops unused allowance and keeps prepaid tokens at periodEnd', () => {
    expect(rollOverAccount(account, Date.parse(account.periodEnd))).toMatchObject({
      allowanceUsedTokens: 0,
      prepaidTokens: 500,
      remainingTokens: 300_500,
    });
  });

  test.each([
    ['2027-01-04', '2027-02-04', '2027-06-20', '2027-07-04'],
    ['2027-01-31', '2027-02-28', '2027-03-01', '2027-03-31'],
    ['2027-02-28', '2027-03-31', '2027-04-02', '2027-04-30'],
  ])('moves the period %s to %s, on %s, to end on %s', (start, end, today, expectedEnd) => {
    const expiredAccount = {
      ...account,
      periodStart: toNoonTimestamp(start),
      periodEnd: toNoonTimestamp(end),
    };

    const { periodEnd } = rollOverAccount(expiredAccount, Date.parse(toNoonTimestamp(today)));

    expect(periodEnd.slice(0, 10)).toBe(expectedEnd);
  });
});

describe('hasReplyTokens', () => {
  test.each([
    [299_744, 0, true],
    [299_745, 0, false],
    [299_900, 0, false],
    [300_000, 256, true],
  ])('with %i used and %i prepaid is %s', (allowanceUsedTokens, prepaidTokens, expected) => {
    expect(hasReplyTokens(createTestAccount({ allowanceUsedTokens, prepaidTokens }))).toBe(
      expected,
    );
  });

  test('is true for an exhausted allowance whose period has ended', () => {
    const period = {
      periodStart: toNoonTimestamp('2020-01-04'),
      periodEnd: toNoonTimestamp('2020-02-04'),
    };

    expect(hasReplyTokens(createTestAccount({ allowanceUsedTokens: 300_000, ...period }))).toBe(
      true,
    );
  });
});

test.each([
  ['starter', 269_999, false],
  ['starter', 270_000, true],
  ['free', 0, false],
] as const)('isAllowanceLow on %s with %i used is %s', (plan, allowanceUsedTokens, expected) => {
  expect(isAllowanceLow(createTestAccount({ plan, allowanceUsedTokens }))).toBe(expected);
});
