import smpp, { type PduFields } from 'smpp';
import { describe, expect, test } from 'vitest';
import { FRENCH_TEXT } from '../../dev/upstream/sample-texts.js';
import { grantPlan } from '../../src/account/accounts.js';
import { smsParts } from '../../src/db/schema.js';
import { encodeMessage } from '../../src/sms/encode-message.js';
import { NOTICES } from '../../src/sms/notices.js';
import { PHONE_NUMBER, startLinkedSmsServer, startSmsServer } from '../support/sms.js';

const LONG_TEXT = `echo ${'déjà vu 🌞 '.repeat(15)}fin`;

function encodeInboundText(text: string): PduFields[] {
  return encodeMessage({ from: PHONE_NUMBER, to: '+1', text });
}

function createUcs2Pdu(header: number[], text: string, fields: PduFields = {}): PduFields {
  const bytes = Buffer.concat([Buffer.from(header), Buffer.from(text, 'utf16le').swap16()]);
  const esmClass = header.length > 0 ? 0x40 : 0;
  return {
    source_addr: PHONE_NUMBER,
    esm_class: esmClass,
    data_coding: 8,
    short_message: bytes,
    ...fields,
  };
}

describe('an answer', () => {
  test('in French with an emoji arrives complete in several parts', async () => {
    const { exchangeText } = await startLinkedSmsServer();

    expect(await exchangeText('Bonjour !')).toMatchObject({ text: FRENCH_TEXT, partCount: 4 });
  });

  test('is metered', async () => {
    const { user, exchangeText } = await startLinkedSmsServer();

    await exchangeText('2+2');

    expect((await user.api.getAccount()).allowanceUsedTokens).toBe(5);
  });

  test('has no Markdown', async () => {
    const { exchangeText } = await startLinkedSmsServer();

    expect((await exchangeText('think')).text).toBe('The train averages 90 km/h.');
  });

  test('is truncated to six parts', async () => {
    const { exchangeText } = await startLinkedSmsServer();

    const { text, partCount } = await exchangeText(`echo ${'word '.repeat(300)}`);

    expect([partCount, text.slice(-3)]).toEqual([6, '...']);
  });

  test('is replaced by a notice when the balance is empty', async () => {
    const { exchangeText } = await startLinkedSmsServer({ plan: 'starter', usedTokens: 300_000 });

    expect((await exchangeText('2+2')).text).toBe(NOTICES.noTokens);
  });

  test('is replaced by a notice when the upstream fails', async () => {
    const { exchangeText } = await startLinkedSmsServer();

    expect((await exchangeText('error 500')).text).toBe(NOTICES.failed);
  });

  test('is replaced by a notice above the daily limit', async () => {
    const environment = { SMS_DAILY_MESSAGE_LIMIT: '1' };
    const { exchangeText } = await startLinkedSmsServer({ plan: 'pro' }, { environment });
    await exchangeText('first');

    expect((await exchangeText('second')).text).toBe(NOTICES.dailyLimit);
  });
});

describe('an inbound text', () => {
  test('is assembled from parts that arrive out of order on two instances', async () => {
    const { server, smsCenter, waitForResponse } = await startLinkedSmsServer();
    await server.startSecondInstance();
    await expect.poll(() => smsCenter.boundSessions.size).toBe(2);
    const sessions = [...smsCenter.boundSessions];

    const parts = encodeInboundText(LONG_TEXT).reverse();
    await Promise.all(
      parts.map((fields, index) => smsCenter.deliverPdu(fields, sessions[index % 2])),
    );

    expect((await waitForResponse()).text).toBe(LONG_TEXT);
  });

  test('leaves no part in the database once it is complete', async () => {
    const { server, exchangeText } = await startLinkedSmsServer();

    await exchangeText(LONG_TEXT);

    expect(await server.context.db.$count(smsParts)).toBe(0);
  });

  const sarFields = { sar_msg_ref_num: 7, sar_total_segments: 2 };
  test.each([
    [
      'a 16-bit reference and a split surrogate pair',
      [
        createUcs2Pdu([6, 8, 4, 1, 2, 2, 1], 'echo \ud83c'),
        createUcs2Pdu([6, 8, 4, 1, 2, 2, 2], '\udf1e'),
      ],
    ],
    [
      'SAR parameters',
      [
        createUcs2Pdu([], 'echo ', { ...sarFields, sar_segment_seqnum: 1 }),
        createUcs2Pdu([], '🌞', { ...sarFields, sar_segment_seqnum: 2 }),
      ],
    ],
    ['message_payload', [createUcs2Pdu([], '', { message_payload: 'echo 🌞' })]],
  ])('is read with %s', async (_description, pdus) => {
    const { smsCenter, waitForResponse } = await startLinkedSmsServer();

    for (const fields of pdus) await smsCenter.deliverPdu(fields);

    expect((await waitForResponse()).text).toBe('echo 🌞');
  });

  test('that is redelivered is answered and charged once', async () => {
    const { server, smsCenter, exchangeText, listResponses } = await startLinkedSmsServer();
    await exchangeText('2+2');

    await smsCenter.deliverText(PHONE_NUMBER, '2+2');
    await server.close();

    expect([listResponses().length, server.upstream.requests.length]).toEqual([1, 1]);
  });

  test('that is repeated after 10 minutes is answered again', async () => {
    const { server, exchangeText } = await startLinkedSmsServer();
    await exchangeText('2+2');

    server.clock.advanceTime({ minutes: 10 });

    expect((await exchangeText('2+2')).text).toBe('2 + 2 = 4.');
  });

  // Closing the server waits for its responses, so an empty list afterwards is final.
  test('that is a delivery receipt gets no response', async () => {
    const { server, smsCenter, listResponses } = await startLinkedSmsServer();

    await smsCenter.deliverPdu(createUcs2Pdu([], 'id:1 stat:DELIVRD', { esm_class: 0x04 }));
    await server.close();

    expect(listResponses()).toEqual([]);
  });

  test('from an unknown number gets no response and no model call', async () => {
    const { server, smsCenter, listResponses } = await startSmsServer();

    await smsCenter.deliverText(PHONE_NUMBER, '2+2');
    await server.close();

    expect([listResponses(), server.upstream.requests]).toEqual([[], []]);
  });

  test('gets no response after a downgrade', async () => {
    const { server, smsCenter, user, listResponses } = await startLinkedSmsServer();
    await grantPlan(server.context, user.id, 'starter');

    await smsCenter.deliverText(PHONE_NUMBER, '2+2');
    await server.close();

    expect(listResponses()).toEqual([]);
  });
});

describe('keywords', () => {
  test('STOP is confirmed once and suppresses answers', async () => {
    const { server, smsCenter, exchangeText, listResponses } = await startLinkedSmsServer();

    await exchangeText(' Stop ');
    await smsCenter.deliverText(PHONE_NUMBER, 'UNSUBSCRIBE');
    await smsCenter.deliverText(PHONE_NUMBER, '2+2');
    await server.close();

    expect(listResponses()).toMatchObject([{ text: NOTICES.stop }]);
  });

  test('START restores answers', async () => {
    const { exchangeText } = await startLinkedSmsServer();
    await exchangeText('STOP');

    await exchangeText('start');

    expect((await exchangeText('2+2')).text).toBe('2 + 2 = 4.');
  });

  test('HELP is answered for an unknown number', async () => {
    const { exchangeText } = await startSmsServer();

    expect((await exchangeText('help')).text).toBe(NOTICES.help);
  });

  test('a keyword inside a sentence is a question', async () => {
    const { exchangeText } = await startLinkedSmsServer();

    expect((await exchangeText('echo stop it')).text).toBe('echo stop it');
  });
});

describe('the SMPP connection', () => {
  test('is bound again after it drops', async () => {
    const { smsCenter, exchangeText } = await startLinkedSmsServer();

    smsCenter.dropConnections();
    await expect.poll(() => smsCenter.boundSessions.size).toBe(1);

    expect((await exchangeText('2+2')).text).toBe('2 + 2 = 4.');
  });

  test('is replaced when enquire_link gets no response', async () => {
    const { smsCenter } = await startSmsServer({
      timeouts: { smppEnquireIntervalMs: 20, smppResponseMs: 1000 },
    });
    const [unresponsiveSession] = smsCenter.boundSessions;

    unresponsiveSession?.removeAllListeners('enquire_link');

    await expect
      .poll(() => [...smsCenter.boundSessions].some((session) => session !== unresponsiveSession))
      .toBe(true);
  });

  test('submits a part again after throttling', async () => {
    const { smsCenter, exchangeText } = await startLinkedSmsServer();

    smsCenter.submitStatuses.push(0, smpp.ESME_RTHROTTLED, smpp.ESME_RMSGQFUL);

    expect((await exchangeText('Bonjour')).text).toBe(FRENCH_TEXT);
  });
});
