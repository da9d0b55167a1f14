import type { RecognitionEvent } from '@/adapters/Speech';

import { installScriptedModel } from '../../support/createTestServices';
import { waitUntil } from '../../support/waitUntil';
import { createVoiceFixture } from './support/createVoiceFixture';

async function startListening() {
  const app = await createVoiceFixture();
  await app.openSession();
  return app;
}

function createResultEvent(transcript: string, isFinal = false): RecognitionEvent {
  return { type: 'result', transcript, isFinal };
}

test.each<[string, RecognitionEvent]>([
  ['a client error', { type: 'error', code: 'client' }],
  ['an empty final result', createResultEvent('', true)],
])('sends the interim text once when a tap is followed by %s', async (_name, event) => {
  const app = await startListening();
  app.speech.emitEvent(createResultEvent('Quelle heure est-il'));
  app.voice.handleTap();
  app.speech.emitEvent(event);
  await app.llama.finishCompletion('Midi.');
  await app.waitForPhase('listening');
  expect(await app.readMessages('user')).toMatchObject([{ text: 'Quelle heure est-il' }]);
});

test.each<[string, RecognitionEvent[]]>([
  ['silence', [{ type: 'error', code: 'no-speech' }]],
  ['a phone call', [createResultEvent('Envoie'), { type: 'error', code: 'interrupted' }]],
])('returns to idle and sends nothing after %s', async (_name, events) => {
  const app = await startListening();
  events.forEach(app.speech.emitEvent);
  app.speech.emitEvent({ type: 'end' });
  await app.waitForPhase('idle');
  expect(await app.readMessages('user')).toEqual([]);
});

test('discards the transcript on a tap in the transcribing phase', async () => {
  const app = await startListening();
  app.speech.emitEvent(createResultEvent('Non'));
  app.speech.emitEvent({ type: 'speechEnd' });
  app.voice.handleTap();
  await waitUntil(() => app.speech.getListenerCount() === 0);
  // A later turn completes only after any send of the first transcript.
  await app.openSession();
  await app.completeTurn('Oui', 'Bien.');
  expect(await app.readMessages('user')).toMatchObject([{ text: 'Oui' }]);
});

test('stops the reply on a tap in the thinking phase', async () => {
  const app = await startListening();
  app.speech.recognizeText('Salut');
  await app.llama.streamText('Euh');
  app.voice.handleTap();
  await waitUntil(() => !app.chat.store.getState().activeReplies[app.conversationId]);
  expect(await app.readMessages('assistant')).toMatchObject([{ status: 'stopped' }]);
});

describe('ten turns with the app in the background during the fourth', () => {
  async function runTenTurns() {
    const app = await startListening();
    for (let turnNumber = 1; turnNumber <= 10; turnNumber++) {
      app.speech.recognizeText(`Question ${turnNumber}`);
      await app.llama.streamText('Voici');
      if (turnNumber === 4) app.adapters.lifecycle.emitEvent('background');
      await app.llama.finishCompletion(` la réponse ${turnNumber}.`);
      if (turnNumber === 4) app.adapters.lifecycle.emitEvent('foreground');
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
  app.adapters.lifecycle.emitEvent('background');
  await waitUntil(() => app.speech.getListenerCount() === 0);
  expect(app.voice.store.getState().phase).toBe('idle');
});

test('releases the wake lock when the session closes', async () => {
  const app = await startListening();
  expect(app.adapters.lifecycle.getWakeLockCount()).toBe(1);
  app.voice.closeSession();
  expect(app.adapters.lifecycle.getWakeLockCount()).toBe(0);
});

test('listens when the user returns with the permission granted', async () => {
  const app = await createVoiceFixture();
  app.speech.setPermission(false);
  app.voice.openSession(app.conversationId);
  await app.waitForNotice();
  app.speech.setPermission(true);
  app.adapters.lifecycle.emitEvent('foreground');
  await app.waitForPhase('listening');
  expect(app.voice.store.getState().notice).toBeNull();
});

test('offers the download of a language that is not installed when offline', async () => {
  const app = await createVoiceFixture();
  app.speech.setInstalledLocales(['en-US']);
  app.adapters.network.setAirplaneMode(true);
  app.voice.openSession(app.conversationId);
  expect(await app.waitForNotice()).toEqual({ type: 'languageMissing', canDownload: true });
});

test('discloses the system service for a language that is not installed when online', async () => {
  const app = await createVoiceFixture();
  app.speech.setInstalledLocales(['en-US']);
  await app.openSession();
  expect(app.voice.store.getState().usesSystemService).toBe(true);
});

test('sends a blocked transcript once a model is chosen', async () => {
  const app = await createVoiceFixture({ hasModel: false });
  await app.openSession();
  app.speech.recognizeText('Salut');
  await app.waitForNotice();
  await app.conversations.setModel(app.conversationId, await installScriptedModel(app));
  app.voice.resendTranscript();
  await app.llama.finishCompletion('Bonjour.');
  expect(await app.readMessages('user')).toMatchObject([{ text: 'Salut' }]);
});
