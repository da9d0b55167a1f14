import { expect, test } from 'vitest';
import { startChat } from '../support/server.js';
import { CREATE_FILE_TOOL, FREE_MODEL_ID } from '../support/socket.js';
import { CHAT_PATH, formatFinalEvents, formatTextEvent } from '../support/upstream.js';

const TOOL_ERROR = { error: { code: 404, message: 'No endpoints found that support tool use' } };
const REQUEST = { modelId: FREE_MODEL_ID, tools: [CREATE_FILE_TOOL] };

test('repeats the request without tools when no provider supports them', async () => {
  const { server, socket } = await startChat({ plan: 'free' });
  server.upstream.setHandler(CHAT_PATH, async (c) => {
    const { tools } = await c.req.json<{ tools?: unknown }>();
    return tools ? c.json(TOOL_ERROR, 404) : c.body(formatTextEvent('4') + formatFinalEvents(1));
  });

  expect(await socket.requestReply(REQUEST)).toMatchObject({
    text: '4',
    finalFrame: { type: 'done' },
  });
});

test('gives upstream_error when the request without tools fails too', async () => {
  const { server, socket } = await startChat({ plan: 'free' });
  server.upstream.setHandler(CHAT_PATH, (c) => c.json(TOOL_ERROR, 404));

  const { finalFrame } = await socket.requestReply(REQUEST);

  expect(finalFrame).toMatchObject({ code: 'upstream_error' });
  expect(server.upstream.requests).toHaveLength(2);
});
