import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { UsageEvent } from '../../src/usage/schemas.js';
import { submitFakeReceipt } from '../support/purchases.js';
import { startTestServer, type TestServer, type TestUser } from '../support/server.js';
import { HOSTED_MODEL_ID, type TestSocket } from '../support/socket.js';
import { createUsageEvent, readLedger, uploadUsage } from '../support/usage.js';

const SEED = 20_270_115;
const PRODUCT_IDS = [
  'satchel.tokens.1m',
  'satchel.tokens.1m',
  'satchel.starter.annual',
  'satchel.pro.monthly',
];

const actionArbitrary = fc.oneof(
  fc.record({ type: fc.constantFrom('reply', 'startReply', 'stopReply', 'repeatUploads') }),
  fc.record({
    type: fc.constant('purchase'),
    // Few indexes, so that one transaction is paid, replayed and refunded in any order.
    transactionIndex: fc.nat({ max: PRODUCT_IDS.length - 1 }),
    status: fc.constantFrom('paid', 'paid', 'pending', 'failed', 'refunded'),
  }),
  fc.record({ type: fc.constant('advanceClock'), days: fc.constantFrom(1, 20, 45) }),
  fc.record({
    type: fc.constant('upload'),
    modelId: fc.constantFrom(HOSTED_MODEL_ID, HOSTED_MODEL_ID, 'local:tiny'),
    outputTokens: fc.constantFrom(1, 299_500, 700_000, 3_000_000),
  }),
);

type Action = typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

interface Scenario {
  server: TestServer;
  user: TestUser;
  socket: TestSocket;
  uploadedEvents: UsageEvent[];
  runningConversationIds: string[];
}

async function applyAction(scenario: Scenario, action: Action): Promise<unknown> {
  const { server, user, socket, uploadedEvents, runningConversationIds } = scenario;
  switch (action.type) {
    case 'reply':
      return socket.requestReply();
    case 'startReply': {
      const conversationId = randomUUID();
      runningConversationIds.push(conversationId);
      // The first frame is a delta, or the error of a refused reply.
      const hasFrame = () => socket.frames.some((frame) => frame.conversationId === conversationId);
      socket.startReply({ conversationId, text: 'error silence' });
      return expect.poll(hasFrame).toBe(true);
    }
    case 'stopReply':
      return Promise.all(runningConversationIds.splice(0).map((id) => socket.stopReply(id)));
    case 'purchase':
      return submitFakeReceipt(user, {
        transactionId: `${user.id}:${action.transactionIndex}`,
        productId: PRODUCT_IDS[action.transactionIndex],
        status: action.status,
      });
    case 'advanceClock':
      return server.clock.advanceTime({ days: action.days });
    case 'upload':
      uploadedEvents.push(createUsageEvent(action));
      return uploadUsage(user, uploadedEvents.slice(-1));
    case 'repeatUploads':
      return uploadUsage(user, uploadedEvents);
  }
}

test('the balance is never negative and always equals the ledger', async () => {
  const server = await startTestServer();
  const planArbitrary = fc.constantFrom('free', 'starter');
  const sequenceArbitrary = fc.array(actionArbitrary, { minLength: 20, maxLength: 30 });

  await fc.assert(
    fc.asyncProperty(planArbitrary, sequenceArbitrary, async (plan, sequence) => {
      const user = await server.createUser({ plan });
      const socket = await user.openSocket();
      const scenario = { server, user, socket, uploadedEvents: [], runningConversationIds: [] };

      for (const nextAction of [...sequence, { type: 'stopReply' } as const]) {
        await applyAction(scenario, nextAction);
        const account = await user.api.getAccount();
        expect(account).toMatchObject(await readLedger(server, account));
        expect(Math.min(account.prepaidTokens, account.remainingTokens)).toBeGreaterThanOrEqual(0);
      }
    }),
    { seed: SEED, numRuns: 20, endOnFailure: true },
  );
}, 180_000);
