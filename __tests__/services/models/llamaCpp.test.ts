import { generateScriptedGguf } from '../../../dev/gguf/generateScriptedGguf';
import { SCRIPTED_GREETING } from '../../../dev/gguf/scriptedReplies';
import { waitUntil } from '../../support/waitUntil';
import { createModelFixture } from './support/createModelFixture';
import { startFileServer } from './support/startFileServer';
import { getCatalogModel, startReply } from './support/startReply';

const ENDLESS_PROMPT = { messages: [{ role: 'user' as const, text: 'Never stop' }] };

/** Downloads the scripted model, which real llama.cpp then runs. */
async function createScriptedFixture() {
  const fixture = await createModelFixture();
  const { url } = await startFileServer(generateScriptedGguf());
  const modelId = fixture.localModels.downloadModel(await fixture.localModels.inspectUrl(url));
  await fixture.waitForOutcome(modelId);
  return { ...fixture, modelId };
}

test('streams a reply from a downloaded model in airplane mode', async () => {
  const fixture = await createScriptedFixture();
  fixture.adapters.network.setAirplaneMode(true);

  const reply = startReply(fixture, fixture.modelId);
  await reply.outcome;

  expect(reply.getText()).toBe(SCRIPTED_GREETING);
  expect(reply.events.filter(({ type }) => type === 'text').length).toBeGreaterThan(1);
});

test('answers a request that immediately follows a stop', async () => {
  const fixture = await createScriptedFixture();
  const endlessReply = startReply(fixture, fixture.modelId, ENDLESS_PROMPT);
  await waitUntil(endlessReply.getText);

  endlessReply.stop();
  const reply = startReply(fixture, fixture.modelId);
  await reply.outcome;

  expect(reply.getText()).toBe(SCRIPTED_GREETING);
});

test('stops at maxOutputTokens and reports that count', async () => {
  const fixture = await createScriptedFixture();

  const reply = startReply(fixture, fixture.modelId, { ...ENDLESS_PROMPT, maxOutputTokens: 12 });
  await reply.outcome;

  expect(reply.events.slice(-2)).toMatchObject([{ outputTokens: 12 }, { reason: 'length' }]);
});

test('counts prompt tokens with the tokenizer of the model', async () => {
  const fixture = await createScriptedFixture();
  const countTokens = async (text: string) =>
    fixture.localModels.countPromptTokens(getCatalogModel(fixture, fixture.modelId), {
      messages: [{ role: 'user', text }],
      tools: [],
    });

  // The scripted tokenizer spends one token per byte.
  expect((await countTokens('x'.repeat(101))) - (await countTokens('x'))).toBe(100);
});
