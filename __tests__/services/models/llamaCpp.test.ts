import { generateScriptedGguf } from '../../../dev/gguf/generateScriptedGguf';
import { SCRIPTED_GREETING } from '../../../dev/gguf/scriptedReplies';
import { waitUntil } from '../../support/waitUntil';
import { getEvents, getText } from '../providers/support/replies';
import { createModelFixture } from './support/createModelFixture';
import { startFileServer } from './support/startFileServer';
import { getCatalogModel, startLocalReply } from './support/startLocalReply';

const NEVER_STOP_REQUEST = { messages: [{ role: 'user' as const, text: 'Never stop' }] };

/** Downloads the scripted model, which real llama.cpp then runs. */
async function createScriptedFixture() {
  const fixture = await createModelFixture();
  const { url } = await startFileServer(generateScriptedGguf());
  const modelId = fixture.localModels.downloadModel(await fixture.localModels.inspectUrl(url));
  await fixture.waitForTransferEnd(modelId);
  return { ...fixture, modelId };
}

test('streams a reply from a downloaded model in airplane mode', async () => {
  const fixture = await createScriptedFixture();
  fixture.adapters.network.setAirplaneMode(true);

  const reply = startLocalReply(fixture);
  await reply.completion;

  expect(getText(reply)).toBe(SCRIPTED_GREETING);
  expect(getEvents(reply, 'text').length).toBeGreaterThan(1);
});

test('answers a request that immediately follows a stop', async () => {
  const fixture = await createScriptedFixture();
  const firstReply = startLocalReply(fixture, NEVER_STOP_REQUEST);
  await waitUntil(() => getText(firstReply));

  firstReply.stopReply();
  const reply = startLocalReply(fixture);
  await reply.completion;

  expect(getText(reply)).toBe(SCRIPTED_GREETING);
});

test('stops at maxOutputTokens and reports that count', async () => {
  const fixture = await createScriptedFixture();

  const reply = startLocalReply(fixture, { ...NEVER_STOP_REQUEST, maxOutputTokens: 12 });
  await reply.completion;

  expect(reply.events.slice(-2)).toMatchObject([{ outputTokens: 12 }, { reason: 'length' }]);
});

test('counts prompt tokens with the tokenizer of the model', async () => {
  const fixture = await createScriptedFixture();
  const countTokens = async (text: string) =>
    fixture.localModels.countPromptTokens(getCatalogModel(fixture, fixture.modelId), {
      messages: [{ role: 'user', text }],
      tools: [],
    });

  // The scripted tokenizer produces one token per byte.
  expect((await countTokens('x'.repeat(101))) - (await countTokens('x'))).toBe(100);
});
