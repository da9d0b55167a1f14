import { waitUntil } from '../../support/waitUntil';
import { createVoiceFixture } from './support/createVoiceFixture';

const LONG_DURATION_MS = 60_000;

async function startSpeakingAnswer() {
  const app = await createVoiceFixture();
  app.speech.setUtteranceDuration(LONG_DURATION_MS);
  await app.openSession();
  app.speech.recognizeText('Combien ?');
  await app.llama.streamText('M. Dupont paie 3,50 €. Il sort. Ensuite');
  await waitUntil(() => app.speech.utterances.length > 0);
  return app;
}

test('speaks no reasoning, Markdown marks or URL', async () => {
  const app = await createVoiceFixture();
  await app.openSession();
  await app.completeTurn(
    'Météo ?',
    '<think>x</think>## Météo\n**Il fait 12 °C.** [Source](https://example.com)',
  );
  expect(app.getSpokenTexts()).toEqual(['Météo', 'Il fait 12 °C.', 'Source']);
});

test('speaks the first sentence while the model is still generating', async () => {
  const app = await startSpeakingAnswer();
  expect(app.getSpokenTexts()).toEqual(['M. Dupont paie 3,50 €.']);
  expect(app.chat.store.getState().activeReplies).toHaveProperty([app.conversationId]);
});

test('drops the queued text when an unmatched closing tag marks it as reasoning', async () => {
  const app = await startSpeakingAnswer();
  await app.llama.finishCompletion('</think>Oui.');
  await waitUntil(() => app.speech.utterances.length > 1);
  expect(app.getSpokenTexts().slice(1)).toEqual(['Oui.']);
});

test('splits a 9,000-character sentence under the synthesiser limit', async () => {
  const app = await createVoiceFixture();
  await app.openSession();
  await app.completeTurn('Encore', 'mots '.repeat(1800));
  expect(app.getSpokenTexts().map((text) => text.length)).toEqual([3999, 3999, 999]);
});

test('drops the queued sentences on a tap while speaking', async () => {
  const app = await startSpeakingAnswer();
  app.voice.handleTap();
  await app.waitForPhase('listening');
  expect(app.speech.utterances).toHaveLength(1);
});

test('stops the reply on a tap while speaking', async () => {
  const app = await startSpeakingAnswer();
  app.voice.handleTap();
  await app.waitForPhase('listening');
  expect(await app.readMessages('assistant')).toMatchObject([{ status: 'stopped' }]);
});

test('closes the microphone and configures playback before each utterance', async () => {
  const app = await createVoiceFixture();
  await app.openSession();
  await app.completeTurn('Salut', 'Un. Deux.');
  expect(app.speech.calls).toEqual([
    'listen',
    'closeMicrophone',
    'configurePlayback',
    'speak',
    'configurePlayback',
    'speak',
    'listen',
  ]);
});

test('announces a file by name', async () => {
  const app = await createVoiceFixture();
  const call = {
    name: 'create_file',
    arguments: { kind: 'csv', fileName: 'prix.csv', content: 'a,b\n1,2' },
  };
  await app.openSession();
  await app.completeTurn('Un CSV', `<tool_call>${JSON.stringify(call)}</tool_call>`);
  expect(app.getSpokenTexts()).toEqual(['Votre fichier prix.csv est prêt.']);
});

test('speaks the failure of a reply', async () => {
  const app = await createVoiceFixture();
  await app.openSession();
  app.speech.recognizeText('Salut');
  await app.llama.failCompletion();
  const notice = await app.waitForNotice();
  if (notice.type !== 'failure') throw new Error(`notice.type is ${notice.type}, expected failure`);
  const { failure } = notice;
  await waitUntil(() => app.speech.utterances.length > 0);
  expect(app.getSpokenTexts()).toEqual([
    app.i18n.t(`errors:${failure.code}`, { lng: 'fr', ...failure.params }),
  ]);
});

test('uses the saved voice when the first voice list is empty', async () => {
  const app = await createVoiceFixture();
  app.preferences.setState({ voiceId: 'test.fr-FR.thomas' });
  jest.spyOn(app.speech.synthesizer, 'listVoices').mockResolvedValueOnce([]);
  await app.speaker.speakSample();
  expect(app.speech.utterances).toMatchObject([{ voiceId: 'test.fr-FR.thomas' }]);
});

test('keeps the saved voiceId while the device lists no voices', async () => {
  const app = await createVoiceFixture();
  app.preferences.setState({ voiceId: 'test.fr-FR.thomas' });
  jest.spyOn(app.speech.synthesizer, 'listVoices').mockResolvedValue([]);
  await app.speaker.speakSample();
  expect(app.preferences.getState().voiceId).toBe('test.fr-FR.thomas');
});

test('reads a message aloud at the chosen rate', async () => {
  const app = await createVoiceFixture();
  app.preferences.setState({ speechRate: 1.4 });
  await app.readAloud.readMessage('message-1', '**Bonjour**');
  expect(app.speech.utterances).toMatchObject([{ text: 'Bonjour', rate: 1.4 }]);
});

test('rejects with speech_failed when the synthesiser fails', async () => {
  const app = await createVoiceFixture();
  jest
    .spyOn(app.speech.synthesizer, 'speakUtterance')
    .mockRejectedValue(new Error('engine failed'));
  await expect(app.readAloud.readMessage('message-1', 'Bonjour')).rejects.toMatchObject({
    code: 'speech_failed',
  });
});
