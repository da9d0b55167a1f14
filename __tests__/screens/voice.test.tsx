import { act, screen, waitFor } from '@testing-library/react-native';

import { createTestAdapters, type TestAdapters } from '../support/createTestAdapters';
import { pressButton } from '../support/pressButton';
import { renderApp } from '../support/renderApp';

async function openVoice(adapters: TestAdapters, preferences = {}): Promise<void> {
  await renderApp({
    adapters,
    hasScriptedModel: true,
    prepareServices: (services) => services.preferences.setState(preferences),
  });
  await pressButton('New chat');
  await pressButton('Start voice mode');
}

async function openVoiceWithoutPermission(): Promise<TestAdapters> {
  const adapters = createTestAdapters();
  adapters.speech.setPermission(false);
  await openVoice(adapters);
  await screen.findByText('Voice needs microphone access');
  return adapters;
}

test('acceptance 9: a denied microphone shows the explanation with a Settings link', async () => {
  const { device } = await openVoiceWithoutPermission();
  await pressButton('Open Settings');
  expect(device.systemSettingsOpenCount).toBe(1);
});

test('acceptance 10: a French voice shows the transcript and speaks the reply in French', async () => {
  const adapters = createTestAdapters();
  adapters.network.setAirplaneMode(true);
  adapters.speech.setUtteranceDuration(60_000);
  await openVoice(adapters, { language: 'fr-FR', voiceId: 'test.fr-FR.thomas' });
  await screen.findByText('Listening');
  await act(async () => adapters.speech.recognizeText('Bonjour'));
  await waitFor(() =>
    expect(adapters.speech.utterances).toMatchObject([
      {
        text: 'Salut, voilà une réponse en français.',
        language: 'fr-FR',
        voiceId: 'test.fr-FR.thomas',
      },
    ]),
  );
  expect(screen.getByText('Bonjour')).toBeOnTheScreen();
});

test('closes the microphone when the screen closes', async () => {
  const adapters = createTestAdapters();
  await openVoice(adapters);
  await screen.findByText('Listening');
  await waitFor(() => expect(adapters.speech.getListenerCount()).toBeGreaterThan(0));
  await pressButton('Close voice');
  await waitFor(() => expect(adapters.speech.getListenerCount()).toBe(0));
});
