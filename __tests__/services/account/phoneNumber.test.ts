import { parsePhoneNumber } from '@/services/account/phoneNumber';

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
