import { expect, test } from 'vitest';
import { createLogger } from '../src/logger.js';
import { startMailTestServer } from './support/mail.js';
import { startTestServer } from './support/server.js';
import { FREE_MODEL_ID, openSocket } from './support/socket.js';

function createLogCapture() {
  const lines: string[] = [];
  return { lines, logger: createLogger('debug', { write: (line) => void lines.push(line) }) };
}

test('logs a request with the x-request-id of its response', async () => {
  const { lines, logger } = createLogCapture();
  const { api } = await startTestServer({ logger });

  const { headers } = await api.sendRequest('GET /health');

  expect(lines.map((line): unknown => JSON.parse(line))).toContainEqual(
    expect.objectContaining({
      requestId: headers.get('x-request-id'),
      path: '/health',
      status: 200,
    }),
  );
});

test('logs no message text, token, code or key', async () => {
  const { lines, logger } = createLogCapture();
  const server = await startMailTestServer({ logger });

  const { code, token } = await server.requestMail('user@satchel.test');
  await server.api.sendRequest(`GET /sign-in?token=${token}`);
  const { body } = await server.api.sendRequest<{ sessionToken: string }>('POST /auth/verify', {
    token,
  });
  const socket = await openSocket(server.url, body.sessionToken);
  await socket.requestReply({ modelId: FREE_MODEL_ID, text: 'echo confidential' });
  await socket.requestReply({ modelId: FREE_MODEL_ID, text: 'confidential error 401' });

  expect(lines.join('')).toContain('"msg":"reply"');
  expect(lines.join('')).not.toMatch(
    new RegExp([`\\b${code}\\b`, token, body.sessionToken, 'confidential', 'sk-or-'].join('|')),
  );
});
