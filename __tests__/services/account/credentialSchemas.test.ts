import { createCodeSchema, emailSchema } from '@/services/account/credentialSchemas';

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
