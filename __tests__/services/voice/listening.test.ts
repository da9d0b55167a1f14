import { installScriptedModel } from '../../support/createTestServices';
import { waitUntil } from '../../support/waitUntil';
import { startVoiceTest } from './startVoiceTest';

async function startListening() {
  const app = await startVoiceTest();
  await app.openSession();
  return app;
}

function createResult(transcript, isFinal = false) {
  return { type: 'result', transcript, isFinal };
}

test.each([
  ['a client error', { type: 'error', code: 'client' }],
  ['an empty final result', createResult('', true)],
])('sends the interim text once when a tap is followed by %s', async (_name, event) => {
  const app = await startListening();
  app.speech.emit(createResult('Quelle heure est-il'));
  app.voice.handleTap();
  app.speech.emit(event);
  await app.llama.finishWith('Midi.');
  await app.waitForPhase('listening');
  expect(await app.readMessages('user')).toMatchObject([{ text: 'Quelle heure est-il' }]);
});

test.each([
  ['silence', [{ type: 'error', code: 'no-speech' }]],
  ['a phone call', [createResult('Envoie'), { type: 'error', code: 'interrupted' }]],
])('returns to idle and sends nothing after %s', async (_name, events) => {
  const app = await startListening();
  [...events, { type: 'end' }].forEach(app.speech.emit);
  await app.waitForPhase('idle');
  expect(await app.readMessages('user')).toEqual([]);
});

test('sends nothing after a tap while transcribing', async () => {
  const app = await startListening();
  app.speech.emit(createResult('Non'));
  app.speech.emit({ type: 'speechEnd' });
  app.voice.handleTap();
  await waitUntil(() => app.speech.getListenerCount() === 0);
  expect(await app.readMessages('user')).toEqual([]);
});

test('stops the reply on a tap while thinking', async () => {
  const app = await startListening();
  app.speech.say('Salut');
  await app.llama.streamText('Euh');
  app.voice.handleTap();
  await waitUntil(() => !app.chat.store.getState().activeReplies[app.conversationId]);
  expect(await app.readMessages('assistant')).toMatchObject([{ status: 'stopped' }]);
});

describe('ten turns with the app in the background during the fourth', () => {
  async function runTenTurns() {
    const app = await startListening();
    for (let turnNumber = 1; turnNumber <= 10; turnNumber++) {
      app.speech.say(`Question ${turnNumber}`);
      await app.llama.streamText('Voici');
      if (turnNumber === 4) app.adapters.lifecycle.emit('background');
      await app.llama.finishWith(` la réponse ${turnNumber}.`);
      if (turnNumber === 4) app.adapters.lifecycle.emit('foreground');
      await app.waitForPhase('listening');
    }
    return app;
  }

  test('store ten user messages', async () => {
    const app = await runTenTurns();
    expect(await app.readMessages('user')).toHaveLength(10);
  });

  test('speak every answer once', async () => {
    const app = await runTenTurns();
    expect(app.getSpokenTexts()).toEqual(
      Array.from({ length: 10 }, (_, index) => `Voici la réponse ${index + 1}.`),
    );
  });

  test('leave one recognition listener and one wake lock', async () => {
    const { speech, adapters } = await runTenTurns();
    expect([speech.getListenerCount(), adapters.lifecycle.getWakeLockCount()]).toEqual([1, 1]);
  });
});

test('releases the microphone in the background', async () => {
  const app = await startListening();
  app.adapters.lifecycle.emit('background');
  await waitUntil(() => app.speech.getListenerCount() === 0);
  expect(app.voice.store.getState().phase).toBe('idle');
});

test('releases the wake lock when the session closes', async () => {
  const app = await startListening();
  app.voice.closeSession();
  expect(app.adapters.lifecycle.getWakeLockCount()).toBe(0);
});

test('listens when the user returns with the permission granted', async () => {
  const app = await startVoiceTest();
  app.speech.setPermission(false);
  app.voice.openSession(app.conversationId);
  await app.waitForNotice();
  app.speech.setPermission(true);
  app.adapters.lifecycle.emit('foreground');
  await app.waitForPhase('listening');
  expect(app.voice.store.getState().notice).toBeNull();
});

test('offers the download of a language that is not installed when offline', async () => {
  const app = await startVoiceTest();
  app.speech.setInstalledLocales(['en-US']);
  app.adapters.network.setAirplaneMode(true);
  app.voice.openSession(app.conversationId);
  expect(await app.waitForNotice()).toEqual({ type: 'languageMissing', canDownload: true });
});

test('discloses the system service for a language that is not installed when online', async () => {
  const app = await startVoiceTest();
  app.speech.setInstalledLocales(['en-US']);
  await app.openSession();
  expect(app.voice.store.getState().usesSystemService).toBe(true);
});

test('sends a blocked transcript once a model is chosen', async () => {
  const app = await startVoiceTest({ hasModel: false });
  await app.openSession();
  app.speech.say('Salut');
  await app.waitForNotice();
  await app.conversations.setModel(app.conversationId, await installScriptedModel(app));
  app.voice.resendTranscript();
  await app.llama.finishWith('Bonjour.');
  expect(await app.readMessages('user')).toMatchObject([{ text: 'Salut' }]);
});
