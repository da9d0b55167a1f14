import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import type { Environment } from '../../src/config.js';
import { createTemporaryDirectory } from '../support/processes.js';
import { submitReceipt } from '../support/purchases.js';
import { startTestServer } from '../support/server.js';
import { spendTokens } from '../support/usage.js';
import { createChain, signPayload, type CertificateChain } from './certificate-chain.js';

const APP_FIELDS = { bundleId: 'app.satchel', environment: 'Production' };
const APP_ID = 1234;
const JANUARY_15 = Date.parse('2027-01-15T12:00Z');
const FEBRUARY_15 = Date.parse('2027-02-15T12:00Z');
const MARCH_15 = Date.parse('2027-03-15T12:00Z');
const PRO_TERM = { productId: 'satchel.pro.monthly', expiresDate: FEBRUARY_15 };
const SECOND_TERM = { transactionId: '2', purchaseDate: FEBRUARY_15, expiresDate: MARCH_15 };

const chain = await createChain();

async function startAppStore(extraEnvironment: Environment = {}) {
  const certificateFile = join(createTemporaryDirectory(), 'root.cer');
  writeFileSync(certificateFile, new Uint8Array(chain.root.certificate.rawData));
  const environment = {
    APP_STORE_BUNDLE_ID: APP_FIELDS.bundleId,
    APP_STORE_APP_ID: String(APP_ID),
    APP_STORE_ROOT_CERTIFICATE_FILE: certificateFile,
    ...extraEnvironment,
  };
  const server = await startTestServer({ environment, storeVerifiers: undefined });
  const user = await server.createUser();

  function signWithCurrentDate(
    payload: object,
    signingChain: CertificateChain = chain,
  ): Promise<string> {
    return signPayload(signingChain, { signedDate: server.clock.getNow().getTime(), ...payload });
  }

  function signTransaction(fields: object = {}, signingChain?: CertificateChain): Promise<string> {
    const ids = { transactionId: '1', originalTransactionId: '1', appAccountToken: user.id };
    const defaults = {
      ...APP_FIELDS,
      ...ids,
      productId: 'satchel.tokens.1m',
      purchaseDate: JANUARY_15,
    };
    return signWithCurrentDate({ ...defaults, ...fields }, signingChain);
  }

  async function submitTransaction(fields?: object, signingChain?: CertificateChain) {
    return submitReceipt(user, 'app_store', await signTransaction(fields, signingChain));
  }

  async function sendNotification(
    notificationType: string,
    fields: object,
    dataFields: object = {},
  ) {
    const signedTransactionInfo = await signTransaction(fields);
    const data = { ...APP_FIELDS, appAppleId: APP_ID, signedTransactionInfo, ...dataFields };
    const signedPayload = await signWithCurrentDate({ notificationType, data });
    return server.api.sendRequest('POST /purchases/app-store/notifications', { signedPayload });
  }

  return {
    server,
    user,
    signWithCurrentDate,
    signTransaction,
    submitTransaction,
    sendNotification,
  };
}

describe('a signed transaction', () => {
  test('credits its quantity of packs', async () => {
    const { submitTransaction } = await startAppStore();

    expect((await submitTransaction({ quantity: 2 })).body.account.prepaidTokens).toBe(2_000_000);
  });

  test.each([
    [10_990, 'EUR', 1099],
    [1_500_000, 'JPY', 1500],
  ])('records %i milliunits of %s as %i minor units', async (price, currency, amountMinor) => {
    const { submitTransaction } = await startAppStore();

    expect((await submitTransaction({ price, currency })).body.purchase).toMatchObject({
      amountMinor,
      currency,
    });
  });

  test.each([
    ['another root', {}],
    ['a leaf without the extension', { root: chain.root, leaf: { oid: undefined } }],
    [
      'an intermediate without the extension',
      { root: chain.root, intermediate: { oid: undefined } },
    ],
    [
      'an intermediate that is not a CA',
      { root: chain.root, intermediate: { isAuthority: false } },
    ],
    ['an expired leaf', { root: chain.root, leaf: { notAfter: new Date('2026-01-01') } }],
  ])('is refused when its chain has %s', async (_description, chainOptions) => {
    const { submitTransaction } = await startAppStore();

    const { body } = await submitTransaction({}, await createChain(chainOptions));

    expect(body.error?.code).toBe('invalid_receipt');
  });

  test('is refused when its leaf comes from another chain', async () => {
    const { submitTransaction } = await startAppStore();

    const { body } = await submitTransaction({}, { ...chain, leaf: (await createChain()).leaf });

    expect(body.error?.code).toBe('invalid_receipt');
  });

  test('is refused when its payload was replaced', async () => {
    const { user, signTransaction } = await startAppStore();
    const [header, , signature] = (await signTransaction()).split('.');
    const [, payload] = (await signTransaction({ quantity: 9 })).split('.');

    const { body } = await submitReceipt(user, 'app_store', [header, payload, signature].join('.'));

    expect(body.error?.code).toBe('invalid_receipt');
  });

  test.each([
    [{ bundleId: 'app.other' }, 'invalid_receipt'],
    [{ environment: 'Sandbox' }, 'invalid_receipt'],
    [{ appAccountToken: randomUUID() }, 'receipt_account_mismatch'],
    [{ appAccountToken: undefined }, 'receipt_account_mismatch'],
  ])('with %o gives %s', async (fields, code) => {
    const { submitTransaction } = await startAppStore();

    expect((await submitTransaction(fields)).body.error?.code).toBe(code);
  });

  test('from the sandbox is accepted with ALLOW_SANDBOX_PURCHASES', async () => {
    const { submitTransaction } = await startAppStore({ ALLOW_SANDBOX_PURCHASES: 'true' });

    expect((await submitTransaction({ environment: 'Sandbox' })).body.purchase.status).toBe('paid');
  });
});

describe('a notification', () => {
  test('and the receipt of one purchase credit it once', async () => {
    const { submitTransaction, sendNotification } = await startAppStore();
    await sendNotification('ONE_TIME_CHARGE', {});

    expect((await submitTransaction()).body.account.prepaidTokens).toBe(1_000_000);
  });

  test('of a renewal extends the plan', async () => {
    const { server, user, submitTransaction, sendNotification } = await startAppStore();
    await submitTransaction(PRO_TERM);

    await sendNotification('DID_RENEW', { ...PRO_TERM, ...SECOND_TERM });
    server.clock.setTime('2027-02-20T00:00Z');

    expect(await user.api.getAccount()).toMatchObject({
      plan: 'pro',
      planExpiresAt: '2027-03-15T12:00:00.000Z',
    });
  });

  test('of an early renewal to a lower plan applies when the term ends', async () => {
    const { server, user, submitTransaction, sendNotification } = await startAppStore();
    await submitTransaction(PRO_TERM);

    await sendNotification('DID_RENEW', { ...SECOND_TERM, productId: 'satchel.starter.monthly' });
    const planBefore = (await user.api.getAccount()).plan;
    server.clock.setTime('2027-02-15T12:00Z');

    expect([planBefore, (await user.api.getAccount()).plan]).toEqual(['pro', 'starter']);
  });

  test('of an upgrade ends the longer term that it replaces', async () => {
    const { server, user, submitTransaction, sendNotification } = await startAppStore();
    await submitTransaction({
      productId: 'satchel.starter.annual',
      expiresDate: Date.parse('2028-01-15'),
    });

    await sendNotification('DID_CHANGE_RENEWAL_PREF', { ...PRO_TERM, ...SECOND_TERM });
    server.clock.setTime('2027-04-01T00:00Z');

    expect((await user.api.getAccount()).plan).toBe('free');
  });

  test('of a grace period keeps the plan, also after a restore', async () => {
    const { server, signWithCurrentDate, submitTransaction, sendNotification } =
      await startAppStore();
    const signedRenewalInfo = await signWithCurrentDate({ gracePeriodExpiresDate: MARCH_15 });
    await sendNotification('DID_FAIL_TO_RENEW', PRO_TERM, { signedRenewalInfo });

    server.clock.setTime('2027-02-20T00:00Z');

    expect((await submitTransaction(PRO_TERM)).body.account.plan).toBe('pro');
  });

  test('of a refund ends the plan immediately', async () => {
    const { user, submitTransaction, sendNotification } = await startAppStore();
    await submitTransaction(PRO_TERM);

    await sendNotification('REFUND', { ...PRO_TERM, revocationDate: JANUARY_15 });

    expect((await user.api.getAccount()).plan).toBe('free');
  });

  test('of a refunded upgrade does not restore the term that it replaced', async () => {
    const { server, user, submitTransaction, sendNotification } = await startAppStore();
    await submitTransaction({
      productId: 'satchel.starter.annual',
      expiresDate: Date.parse('2028-01-15'),
    });
    server.clock.setTime('2027-02-20T00:00Z');
    await sendNotification('DID_CHANGE_RENEWAL_PREF', { ...PRO_TERM, ...SECOND_TERM });

    await sendNotification('REFUND', { ...PRO_TERM, ...SECOND_TERM, revocationDate: FEBRUARY_15 });

    expect((await user.api.getAccount()).plan).toBe('free');
  });

  test('of a reversed refund restores the unspent tokens', async () => {
    const { user, submitTransaction, sendNotification } = await startAppStore();
    await submitTransaction();
    await spendTokens(user, 400_000);
    await sendNotification('REFUND', { revocationDate: JANUARY_15 });

    await sendNotification('REFUND_REVERSED', {});

    expect((await user.api.getAccount()).prepaidTokens).toBe(600_000);
  });

  test('that is older than the stored state changes nothing', async () => {
    const { user, sendNotification } = await startAppStore();
    await sendNotification('REFUND_REVERSED', {});

    await sendNotification('REFUND', { revocationDate: JANUARY_15, signedDate: JANUARY_15 - 1000 });

    expect((await user.api.getAccount()).prepaidTokens).toBe(1_000_000);
  });

  test.each([
    ['without a transaction', {}, { signedTransactionInfo: undefined }, 200],
    ['for a deleted account', { appAccountToken: randomUUID() }, {}, 200],
    ['for another app', {}, { appAppleId: 1 }, 422],
    ['with an unsigned transaction', {}, { signedTransactionInfo: 'a.b.c' }, 422],
  ])('%s credits nothing', async (_description, fields, dataFields, expectedStatus) => {
    const { user, sendNotification } = await startAppStore();

    const { status } = await sendNotification('ONE_TIME_CHARGE', fields, dataFields);

    expect(status).toBe(expectedStatus);
    expect((await user.api.getAccount()).prepaidTokens).toBe(0);
  });
});
