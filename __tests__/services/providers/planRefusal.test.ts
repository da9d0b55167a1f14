import { createServerProvider } from '@/services/providers/satchel/createServerProvider';

import { createStubAccount } from './support/createStubAccount';
import { createModel, createRequest, startReply } from './support/replies';
import { openSocket, sendFrames, startSocketServer } from './support/startSocketServer';

test.each([
  ['plan_required', 1],
  ['upstream_error', 0],
])('the error frame %s refreshes the account %i times', async (code, expectedCount) => {
  const frame = { type: 'error', code, message: code, outputTokens: 0 };
  const server = await startSocketServer({ send: (socket) => sendFrames(socket, [frame]) });
  const account = { ...createStubAccount(), refreshAccount: jest.fn(async () => {}) };
  const provider = createServerProvider({ serverUrl: server.url, openSocket, account });

  await startReply(provider, createRequest(createModel('hosted:test'))).completion;

  expect(account.refreshAccount).toHaveBeenCalledTimes(expectedCount);
});
