import { createOllamaProvider } from '@/services/providers/ollama/createOllamaProvider';
import type { TranscriptMessage } from '@/types/conversation';

import { createRequest, readReply } from '../services/providers/support/replies';
import { createTestServices } from '../support/createTestServices';
import { waitUntil } from '../support/waitUntil';
import { startOllama, type OllamaServer } from './support/startOllama';

const TOOLS_MODEL_ID = 'ollama:scripted:latest';
const PLAIN_MODEL_ID = 'ollama:plain:latest';

let server: OllamaServer;

beforeAll(async () => {
  server = await startOllama();
});
afterAll(() => server?.stopServer());

async function createChat(modelId = TOOLS_MODEL_ID) {
  const services = await createTestServices();
  services.account.continueOffline();
  await services.ollama.connectServer({ url: server.address });
  const model = services.models.getModel(modelId)!;
  const { id: conversationId } = await services.conversations.createConversation();
  await services.conversations.setModel(conversationId, model);

  async function sendMessage(text: string): Promise<TranscriptMessage | null> {
    const result = await services.chat.sendMessage(conversationId, { text });
    if (result.status === 'blocked') throw new Error(JSON.stringify(result.reason));
    return result.completion;
  }
  const provider = createOllamaProvider({ fetch, ollama: services.ollama });
  return { services, provider, model, conversationId, sendMessage };
}

test('lists the models with their capabilities and trained context', async () => {
  const { services } = await createChat();

  const { models } = services.ollama.store.getState();

  expect([...models].sort((left, right) => left.id.localeCompare(right.id))).toMatchObject([
    { id: PLAIN_MODEL_ID, capabilities: [], maxContextTokens: 8192 },
    { id: TOOLS_MODEL_ID, capabilities: ['document'], maxContextTokens: 8192 },
  ]);
});

test.each([TOOLS_MODEL_ID, PLAIN_MODEL_ID])('%s answers a question with text', async (modelId) => {
  const { sendMessage } = await createChat(modelId);

  expect(await sendMessage('What is 2+2?')).toMatchObject({
    status: 'done',
    text: 'Two plus two equals four.',
    outputTokens: 6,
    artifacts: [],
  });
});

test.each([TOOLS_MODEL_ID, PLAIN_MODEL_ID])('%s returns a CSV file', async (modelId) => {
  const { services, sendMessage } = await createChat(modelId);

  const reply = await sendMessage('Make a CSV of three fruits and prices');

  expect(reply).toMatchObject({ text: '', artifacts: [{ fileName: 'fruits.csv' }] });
  const bytes = await services.adapters.files.readBytes(reply!.artifacts[0]!.localPath);
  expect(new TextDecoder().decode(bytes)).toContain('banana,0.50');
});

test('accepts a history that contains a tool call and its result', async () => {
  const { sendMessage } = await createChat();
  await sendMessage('Make a CSV of three fruits and prices');

  const reply = await sendMessage('Bonjour');

  expect(reply?.text).toBe('Salut, voilà une réponse en français.');
});

test('answers the next message after an endless reply was stopped', async () => {
  const { services, conversationId, sendMessage } = await createChat();
  const endlessReply = sendMessage('Never stop');
  await waitUntil(() => services.chat.store.getState().activeReplies[conversationId]?.text);

  await services.chat.stopReply(conversationId);

  expect((await endlessReply)?.status).toBe('stopped');
  expect((await sendMessage('What is 2+2?'))?.status).toBe('done');
});

test("loads the model with the request's context size", async () => {
  const { provider, model } = await createChat();

  await readReply(provider, createRequest({ ...model, contextTokens: 1024 }));

  const { models } = await (await fetch(`http://${server.address}/api/ps`)).json();
  expect(models).toContainEqual(
    expect.objectContaining({ name: 'scripted:latest', context_length: 1024 }),
  );
});

test('fails instead of truncating a single message that exceeds the context', async () => {
  const { provider, model } = await createChat();
  const messages = [{ role: 'user' as const, text: 'x'.repeat(2000) }];

  const request = createRequest({ ...model, contextTokens: 1024 }, { messages });
  const { failure } = await readReply(provider, request);

  expect(failure?.code).toBe('reply_prompt_too_long');
});

test('reports a model that is not pulled', async () => {
  const { provider, model } = await createChat();

  const request = createRequest({ ...model, id: 'ollama:absent' });
  const { failure } = await readReply(provider, request);

  expect(failure?.code).toBe('ollama_model_missing');
});
