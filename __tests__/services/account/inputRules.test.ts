import { createCodeSchema, emailSchema } from '@/services/account/credentialSchemas';
import { parsePhoneNumber } from '@/services/account/phoneNumber';
import { getPlanChange } from '@/services/account/planOffers';

import { createTestAccount, PLAN_LIST } from '../../support/accountFixtures';

test.each([
  [' User@Example.COM ', 'user@example.com'],
  ['user', undefined],
  ['', undefined],
])('emailSchema parses %j as %j', (input, expected) => {
  expect(emailSchema.safeParse(input).data).toBe(expected);
});

test.each([
  ['1234 5678', '12345678'],
  ['1234-5678', '12345678'],
  ['1234567', undefined],
  ['1234567x', undefined],
])('an 8-digit code schema parses %j as %j', (input, expected) => {
  expect(createCodeSchema(8).safeParse(input).data).toBe(expected);
});

test.each([
  ['(202) 555-0123', 'US', '+12025550123'],
  ['06 12 34 56 78', 'FR', '+33612345678'],
  ['+1 202.555.0123', 'FR', '+12025550123'],
  ['+1 202 555 0123', '419', '+12025550123'],
  ['202 555 0123', undefined, null],
  ['555', 'US', null],
])('parsePhoneNumber reads %j in region %s as %s', (text, region, expected) => {
  expect(parsePhoneNumber(text, region)).toBe(expected);
});

test.each([
  ['free', 'free', 'annual', 'none'],
  ['free', 'pro', 'monthly', 'subscribe'],
  ['starter', 'starter', 'monthly', 'none'],
  ['starter', 'starter', 'annual', 'switchPeriod'],
  ['starter', 'pro', 'monthly', 'upgrade'],
  ['pro', 'starter', 'annual', 'downgrade'],
  ['pro', 'free', 'monthly', 'cancel'],
] as const)(
  'getPlanChange from monthly %s to %s, %s, is %s',
  (from, to, billingPeriod, expected) => {
    const plan = PLAN_LIST.plans.find(({ id }) => id === to)!;

    const change = getPlanChange(PLAN_LIST, createTestAccount({ plan: from }), {
      plan,
      billingPeriod,
    });

    expect(change).toBe(expected);
  },
);
