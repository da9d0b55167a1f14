import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { usageEvents } from '../../src/db/schema.js';
import { submitFakeReceipt } from '../support/purchases.js';
import { startChat, startTestServer } from '../support/server.js';
import { FREE_MODEL_ID, HOSTED_MODEL_ID, openSocket } from '../support/socket.js';
import {
  CHAT_PATH,
  formatEvent,
  formatFinalEvents,
  formatTextEvent,
  setReplyTokens,
} from '../support/upstream.js';
import { createUsageEvent, readLedger, spendTokens, uploadUsage } from '../support/usage.js';

const STARTER_ALLOWANCE_TOKENS = 300_000;

function createStarterState(unusedAllowanceTokens: number, prepaidTokens = 0) {
  const usedTokens = STARTER_ALLOWANCE_TOKENS - unusedAllowanceTokens;
  return { plan: 'starter', usedTokens, prepaidTokens } as const;
}

describe('admission', () => {
  test.each([
    [255, { code: 'insufficient_tokens', balance: { remainingTokens: 255 } }],
    [256, { type: 'done' }],
  ])('with %i tokens left ends in %j', async (remainingTokens, expectedFrame) => {
    const { socket } = await startChat(createStarterState(remainingTokens));

    expect((await socket.requestReply()).finalFrame).toMatchObject(expectedFrame);
  });

  test.each([
    [1000, undefined, 1000],
    [100_000, undefined, 8192],
    [100_000, 50, 50],
    [100_000, 99_999, 8192],
  ])(
    'with %i tokens left and maxOutputTokens %s sends max_tokens %i',
    async (remainingTokens, maxOutputTokens, expectedMaxTokens) => {
      const { server, socket } = await startChat(createStarterState(remainingTokens));

      await socket.requestReply({ maxOutputTokens });

      expect(server.upstream.requests[0]?.body.max_tokens).toBe(expectedMaxTokens);
    },
  );

  test('gives balance_reserved when a running reply has reserved the balance', async () => {
    const { socket } = await startChat(createStarterState(5000));
    await socket.startStreamingReply();

    expect((await socket.requestReply()).finalFrame).toMatchObject({ code: 'balance_reserved' });
  });

  test('releases the unspent reservation when a reply ends', async () => {
    const { socket } = await startChat(createStarterState(5000));
    await socket.stopReply(await socket.startStreamingReply());

    expect((await socket.requestReply()).finalFrame.type).toBe('done');
  });

  test('renews the reservation of a reply that runs past reservedUntil', async () => {
    const timeouts = { reservationRenewalIntervalMs: 10 };
    const { server, socket } = await startChat(createStarterState(5000), { timeouts });
    await socket.startStreamingReply();

    server.clock.advanceTime({ minutes: 10 });

    await expect
      .poll(async () =>
        Number((await server.context.db.select().from(usageEvents))[0]?.reservedUntil),
      )
      .toBeGreaterThan(Number(server.clock.getNow()));
  });

  test('refuses a reused requestId', async () => {
    const { socket } = await startChat({ plan: 'pro' });
    const requestId = randomUUID();
    await socket.requestReply({ requestId });

    const { finalFrame } = await socket.requestReply({ requestId });

    expect(finalFrame).toMatchObject({ code: 'duplicate_request', outputTokens: 0 });
  });

  test('refuses a ninth concurrent reply, on another instance too', async () => {
    const { server, user, socket } = await startChat({ plan: 'pro' });
    await Promise.all(Array.from({ length: 8 }, () => socket.startStreamingReply()));
    const otherSocket = await openSocket((await server.startSecondInstance()).url, user.token);

    expect((await otherSocket.requestReply()).finalFrame).toMatchObject({ code: 'rate_limited' });
  });

  test('50 concurrent requests on two instances spend exactly the balance', async () => {
    const server = await startTestServer({ environment: { CONCURRENT_REPLY_LIMIT: '50' } });
    const instances = [server, await server.startSecondInstance()];
    const user = await server.createUser({ plan: 'starter' });
    await submitFakeReceipt(user);
    await spendTokens(user, STARTER_ALLOWANCE_TOKENS + 1_000_000 - 20_500);
    setReplyTokens(server.upstream, Infinity);
    const sockets = await Promise.all(instances.map(({ url }) => openSocket(url, user.token)));

    const replies = await Promise.all(
      sockets.flatMap((socket) =>
        Array.from({ length: 25 }, () => socket.requestReply({ maxOutputTokens: 1000 })),
      ),
    );

    const account = await user.api.getAccount();
    const grantedTokens = server.upstream.requests.map(({ body }) => Number(body.max_tokens));
    expect(grantedTokens.reduce((total, tokens) => total + tokens)).toBe(20_500);
    expect(replies.reduce((total, { finalFrame }) => total + finalFrame.outputTokens, 0)).toBe(
      20_500,
    );
    expect(account).toMatchObject({ remainingTokens: 0, ...(await readLedger(server, account)) });
  });
});

describe('settlement', () => {
  test('spends the allowance before prepaid tokens', async () => {
    const { server, socket } = await startChat(createStarterState(300, 1000));
    setReplyTokens(server.upstream, 500);

    expect((await socket.requestReply()).finalFrame.balance).toMatchObject({
      allowanceUsedTokens: STARTER_ALLOWANCE_TOKENS,
      prepaidTokens: 800,
      remainingTokens: 800,
    });
  });

  test('caps the reported tokens at the reservation', async () => {
    const { server, socket } = await startChat(createStarterState(5000));
    server.upstream.setHandler(CHAT_PATH, (c) => c.body(formatFinalEvents(4000)));

    const { finalFrame } = await socket.requestReply({ maxOutputTokens: 300 });

    expect(finalFrame).toMatchObject({ outputTokens: 300, balance: { remainingTokens: 4700 } });
  });

  test('truncates the reply of an upstream that ignores max_tokens', async () => {
    const { server, socket } = await startChat({ plan: 'pro' });
    server.upstream.setHandler(CHAT_PATH, (c) => c.body(formatTextEvent('a').repeat(100)));

    expect(await socket.requestReply({ maxOutputTokens: 3 })).toMatchObject({
      text: 'aaa',
      finalFrame: { finishReason: 'length', outputTokens: 3 },
    });
  });

  test.each([
    [['a', 'b', '', 'c'], 3],
    [['é'.repeat(21)], 11],
  ])('estimates the chunks %j without a usage chunk at %i tokens', async (chunks, outputTokens) => {
    const { server, socket } = await startChat({ plan: 'pro' });
    server.upstream.setHandler(CHAT_PATH, (c) => c.body(chunks.map(formatTextEvent).join('')));

    expect((await socket.requestReply()).finalFrame).toMatchObject({
      outputTokens,
      balance: { allowanceUsedTokens: outputTokens },
    });
  });

  test('estimates a reply whose only usage chunk precedes its output', async () => {
    const { server, socket } = await startChat({ plan: 'pro' });
    const events = [formatEvent({ usage: { completion_tokens: 0 } }), formatTextEvent('a')];
    server.upstream.setHandler(CHAT_PATH, (c) => c.body(events.join('')));

    expect((await socket.requestReply()).finalFrame.outputTokens).toBe(1);
  });

  test('charges nothing when the upstream fails before any output', async () => {
    const { socket } = await startChat({ plan: 'pro' });

    const { finalFrame } = await socket.requestReply({ text: 'error 500' });

    expect(finalFrame.balance?.allowanceUsedTokens).toBe(0);
  });

  test('charges the delivered output after a disconnect', async () => {
    const { user, socket } = await startChat({ plan: 'pro' });
    await socket.startStreamingReply();

    socket.webSocket.terminate();

    await expect
      .poll(async () => (await user.api.getAccount()).allowanceUsedTokens)
      .toBeGreaterThan(0);
  });

  test('charges the delivered output at a shutdown', async () => {
    const { server, user, socket } = await startChat({ plan: 'pro' });
    const conversationId = await socket.startStreamingReply();

    await server.close();

    const { outputTokens } = (await socket.waitForReply(conversationId)).finalFrame;
    const { context } = await server.startSecondInstance();
    expect(outputTokens).toBeGreaterThan(0);
    expect(await context.db.select().from(usageEvents)).toMatchObject([
      { accountId: user.id, chargedAllowanceTokens: outputTokens, reservedUntil: null },
    ]);
  });

  test('counts a free model in the total but not in the balance', async () => {
    const { user, socket } = await startChat({ plan: 'pro' });

    await socket.requestReply({ modelId: FREE_MODEL_ID, text: '2+2' });

    expect(await user.api.getAccount()).toMatchObject({
      allowanceUsedTokens: 0,
      totalOutputTokens: 5,
    });
  });

  test("treats the app's later upload of the reply as a duplicate", async () => {
    const { user, socket } = await startChat({ plan: 'pro' });
    const id = randomUUID();
    await socket.requestReply({ requestId: id, text: '2+2' });

    const { body } = await uploadUsage(user, [createUsageEvent({ id, modelId: HOSTED_MODEL_ID })]);

    expect(body).toMatchObject({ acceptedIds: [id], account: { allowanceUsedTokens: 5 } });
  });

  test('charges a reply that spans a rollover to the period of its reservation', async () => {
    const { server, user, socket } = await startChat({ plan: 'starter', prepaidTokens: 1000 });
    await spendTokens(user, STARTER_ALLOWANCE_TOKENS - 300);
    server.upstream.setHandler(CHAT_PATH, (c) => {
      server.clock.advanceTime({ months: 1 });
      return c.body(formatFinalEvents(500));
    });

    expect((await socket.requestReply()).finalFrame.balance).toMatchObject({
      allowanceUsedTokens: 0,
      prepaidTokens: 800,
    });
  });
});
