import { expect, test } from 'vitest';
import { BRIDGE_NUMBER } from '../../dev/sms/sms-center.js';
import { listDevices } from '../support/devices.js';
import { startTestServer, type TestUser } from '../support/server.js';
import { PHONE_NUMBER, startLinkedSmsServer, startSmsServer } from '../support/sms.js';

const PRO_ACCOUNT = { plan: 'pro' } as const;
const INVALID_DESTINATION_STATUS = 0x0b;

function requestVerification(user: TestUser, phoneNumber = PHONE_NUMBER) {
  return user.api.sendRequest('POST /sms/verification', { phoneNumber });
}

function confirmCode(user: TestUser, code: string) {
  return user.api.sendRequest('POST /sms/confirmation', { code });
}

test('links a formatted number with the code sent to it', async () => {
  const { server, smsCenter } = await startSmsServer();
  const user = await server.createUser(PRO_ACCOUNT);
  await requestVerification(user, '+33 (0)1 99 00 12 34');

  const { body } = await confirmCode(user, smsCenter.listMessages(PHONE_NUMBER)[0]?.code ?? '');

  expect(body).toMatchObject({
    device: { kind: 'sms', label: PHONE_NUMBER },
    smsNumber: BRIDGE_NUMBER,
  });
});

test.each([
  ['free', PHONE_NUMBER, 'plan_required'],
  ['pro', '12345', 'invalid_phone_number'],
] as const)('sends no code on plan %s to %s', async (plan, phoneNumber, code) => {
  const { server, smsCenter } = await startSmsServer();

  const { body } = await requestVerification(await server.createUser({ plan }), phoneNumber);

  expect(body.error?.code).toBe(code);
  expect(smsCenter.listMessages()).toEqual([]);
});

test('sends no code to a number that sent STOP', async () => {
  const { server, exchangeText } = await startSmsServer();
  await exchangeText('STOP');

  const { body } = await requestVerification(await server.createUser(PRO_ACCOUNT));

  expect(body.error?.code).toBe('invalid_phone_number');
});

test('sends at most five codes per hour to one number', async () => {
  const { server, smsCenter } = await startSmsServer();
  const user = await server.createUser(PRO_ACCOUNT);

  await Promise.all(Array.from({ length: 7 }, () => requestVerification(user)));

  expect(smsCenter.listMessages()).toHaveLength(5);
});

test('reports a text that the SMS center refuses', async () => {
  const { server, smsCenter } = await startSmsServer();
  smsCenter.submitStatuses.push(INVALID_DESTINATION_STATUS);

  const { body } = await requestVerification(await server.createUser(PRO_ACCOUNT));

  expect(body.error?.code).toBe('service_unavailable');
});

test('is unavailable without SMPP_URL', async () => {
  const user = await (await startTestServer()).createUser(PRO_ACCOUNT);

  expect((await requestVerification(user)).body.error?.code).toBe('feature_unavailable');
});

test('rejects the correct code after five wrong attempts', async () => {
  const { server, requestCode } = await startSmsServer();
  const user = await server.createUser(PRO_ACCOUNT);
  const code = await requestCode(user);
  await Promise.all(Array.from({ length: 5 }, () => confirmCode(user, 'wrong')));

  expect((await confirmCode(user, code)).body.error?.code).toBe('invalid_code');
});

test('rejects the code after 10 minutes', async () => {
  const { server, requestCode } = await startSmsServer();
  const user = await server.createUser(PRO_ACCOUNT);
  const code = await requestCode(user);

  server.clock.advanceTime({ minutes: 10 });

  expect((await confirmCode(user, code)).body.error?.code).toBe('invalid_code');
});

test("a new number replaces the account's previous one", async () => {
  const { user, linkNumber } = await startLinkedSmsServer();

  await linkNumber(user, '+33199005678');

  expect(await listDevices(user)).toMatchObject([{ label: '+33199005678' }]);
});

test('linking a number unlinks it from its previous account', async () => {
  const { server, user, linkNumber } = await startLinkedSmsServer();

  await linkNumber(await server.createUser(PRO_ACCOUNT));

  expect(await listDevices(user)).toEqual([]);
});

test('refuses a 61st confirmation from one IP address in an hour', async () => {
  const { server } = await startSmsServer();
  const user = await server.createUser(PRO_ACCOUNT);

  const responses = await Promise.all(
    Array.from({ length: 61 }, () => confirmCode(user, '000000')),
  );

  expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
});
