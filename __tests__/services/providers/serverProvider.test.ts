import { createServerProvider } from '@/services/providers/satchel/createServerProvider';
import type { Balance } from '@/types/account';
import type { ReplyRequest } from '@/types/reply';

import { startHttpServer } from '../../support/startHttpServer';
import { waitUntil } from '../../support/waitUntil';
import { installFakeClock } from '../support/installFakeClock';
import { createModel, createRequest, getEvents, getText, startReply } from './support/replies';
import { openSocket, sendFrames, startSocketServer } from './support/startSocketServer';

const MODEL = createModel('hosted:test', { access: 'plan' });
const DONE_FRAME = { type: 'done', outputTokens: 3, finishReason: 'stop' };
const BALANCE: Balance = {
  periodStart: '2027-01-01T00:00:00.000Z',
  periodEnd: '2027-02-01T00:00:00.000Z',
  allowanceTokens: 300_000,
  allowanceUsedTokens: 3,
  prepaidTokens: 0,
  remainingTokens: 299_997,
  minimumReplyTokens: 256,
  totalOutputTokens: 3,
};

function startReplyFromUrl(serverUrl: string, overrides?: Partial<ReplyRequest>) {
  const account = {
    getSessionToken: jest.fn((): string | null => 'session-token'),
    applyBalance: jest.fn(),
    handleUnauthorized: jest.fn(),
  };
  const provider = createServerProvider({ serverUrl, openSocket, account });
  return { account, reply: startReply(provider, createRequest(MODEL, overrides)) };
}

async function startServerReply(
  handlers: Parameters<typeof startSocketServer>[0],
  overrides?: Partial<ReplyRequest>,
) {
  const server = await startSocketServer(handlers);
  return { server, ...startReplyFromUrl(server.url, overrides) };
}

async function readFrames(frames: object[], overrides?: Partial<ReplyRequest>) {
  const serverReply = await startServerReply(
    { send: (socket) => sendFrames(socket, frames) },
    overrides,
  );
  await serverReply.reply.completion;
  return serverReply;
}

function createErrorFrame(code: string, fields: object = {}): object {
  return { type: 'error', code, message: 'Technical text', outputTokens: 0, ...fields };
}

describe('frames sent', () => {
  test('authenticates, then sends the last user message as text', async () => {
    const systemMessage = { role: 'system', text: 'Be brief.' } as const;

    const { server } = await readFrames([DONE_FRAME], {
      messages: [systemMessage, { role: 'user', text: 'Hello' }],
    });

    expect(server.frames).toEqual([
      { type: 'auth', token: 'session-token' },
      {
        type: 'send',
        conversationId: 'conversation',
        requestId: createRequest(MODEL).requestId,
        modelId: 'hosted:test',
        text: 'Hello',
        history: [systemMessage],
      },
    ]);
  });

  test('sends every message as history when the last one is a tool result', async () => {
    const toolResult = { role: 'tool', text: 'Invalid', toolCallId: 'a', toolName: 'f' } as const;

    const { server } = await readFrames([DONE_FRAME], { messages: [toolResult] });

    expect(server.frames[1]).toMatchObject({ text: '', history: [toolResult] });
  });

  test('closes the socket after the final frame', async () => {
    const { server } = await readFrames([DONE_FRAME]);

    const socket = server.connections[0]!;
    expect(await waitUntil(() => socket.readyState === socket.CLOSED)).toBe(true);
  });
});

describe('balance', () => {
  test.each([
    ['done', { ...DONE_FRAME, balance: BALANCE }],
    ['error', createErrorFrame('upstream_error', { balance: BALANCE })],
  ])('applies the balance of the %s frame', async (_type, frame) => {
    const { account } = await readFrames([frame]);

    expect(account.applyBalance).toHaveBeenCalledWith(BALANCE);
  });

  test('applies the balance that arrives after a stop', async () => {
    const { reply, server, account } = await startServerReply({
      stop: (socket) => sendFrames(socket, [{ type: 'stop', outputTokens: 3, balance: BALANCE }]),
    });
    await waitUntil(() => server.frames.length === 2);

    reply.stopReply();

    expect(await waitUntil(() => account.applyBalance.mock.calls[0])).toEqual([BALANCE]);
  });

  test('ignores the balance when another account has signed in', async () => {
    const { reply, account } = await startServerReply({
      send: (socket) => sendFrames(socket, [{ ...DONE_FRAME, balance: BALANCE }]),
    });

    account.getSessionToken.mockReturnValue('other-token');
    await reply.completion;

    expect(getEvents(reply, 'finish')).toHaveLength(1);
    expect(account.applyBalance).not.toHaveBeenCalled();
  });
});

describe('failures', () => {
  test('reports a refused session to the account on close code 4401', async () => {
    const { reply, account } = await startServerReply({ auth: (socket) => socket.close(4401) });

    expect((await reply.completion).failure?.code).toBe('session_expired');
    expect(account.handleUnauthorized).toHaveBeenCalledTimes(1);
  });

  test('keeps the text and does not resend when the connection is lost', async () => {
    const { reply, server } = await startServerReply({
      send: (socket) => sendFrames(socket, [{ type: 'delta', text: 'Partial' }]),
    });
    await waitUntil(() => getText(reply));

    server.connections[0]?.terminate();
    await reply.completion;

    expect([getText(reply), reply.failure?.code]).toEqual(['Partial', 'reply_interrupted']);
    expect(server.connections).toHaveLength(1);
  });

  test('fails with server_unreachable when the upgrade is refused', async () => {
    const { url } = await startHttpServer((_request, response) => response.writeHead(502).end());

    const { reply } = startReplyFromUrl(url);

    expect((await reply.completion).failure?.code).toBe('server_unreachable');
  });

  test('fails with server_timeout when the socket does not open in 10 s', async () => {
    installFakeClock();
    const { url } = await startHttpServer(() => {});
    const { reply } = startReplyFromUrl(url);

    await jest.advanceTimersByTimeAsync(10_000);

    expect((await reply.completion).failure?.code).toBe('server_timeout');
  });

  test.each([
    ['plan_required', 'reply_plan_required'],
    ['insufficient_tokens', 'reply_tokens_exhausted'],
    ['balance_reserved', 'reply_tokens_reserved'],
    ['upstream_timeout', 'reply_timeout'],
    ['upstream_error', 'reply_upstream_failed'],
    ['code_of_a_newer_server', 'server_error'],
    ['constructor', 'server_error'],
  ])('maps the error frame %s to %s', async (frameCode, code) => {
    const { reply } = await readFrames([createErrorFrame(frameCode)]);

    expect(reply.failure?.code).toBe(code);
  });

  test('includes the reset time of the daily limit', async () => {
    const resetAt = '2027-01-11T00:00:00.000Z';

    const { reply } = await readFrames([createErrorFrame('daily_limit_reached', { resetAt })]);

    expect(reply.failure).toEqual({
      code: 'reply_daily_limit_until',
      params: { resetAt: Date.parse(resetAt) },
    });
  });

  test('reports the tokens that a failed reply was charged', async () => {
    const { reply } = await readFrames([createErrorFrame('upstream_error', { outputTokens: 7 })]);

    expect(getEvents(reply, 'usage')).toEqual([{ type: 'usage', outputTokens: 7 }]);
  });
});

describe('free media', () => {
  const media = { kind: 'image' } as const;

  test('decodes the image of a media frame', async () => {
    const image = { kind: 'image', mimeType: 'image/gif', base64: btoa('GIF89a') };

    const { reply } = await readFrames([{ type: 'delta', media: image }, DONE_FRAME], { media });

    const files = getEvents(reply, 'media');
    expect(files.map((file) => Buffer.from(file.bytes).toString())).toEqual(['GIF89a']);
  });

  test('waits 5 minutes for an image instead of 60 s', async () => {
    installFakeClock();
    const { reply, server } = await startServerReply({}, { media });
    await waitUntil(() => server.frames.length === 2);

    await jest.advanceTimersByTimeAsync(299_000);
    expect(reply.hasEnded).toBe(false);
    await jest.advanceTimersByTimeAsync(1_000);

    expect(reply.failure?.code).toBe('reply_media_timeout');
  });
});
