import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SCRIPTED_MODEL_NAME } from '../../dev/gguf/scriptedReplies';
import { FREE_ENTRY, ONLINE_ENTRIES } from '../services/models/support/modelEntries';
import { startListingServer } from '../services/models/support/startListingServer';
import { registerCleanup } from '../support/cleanup';
import { pressButton } from '../support/pressButton';
import { renderApp } from '../support/renderApp';
import { openTab } from '../support/userActions';
import { renderFakeChat, type FakeChat, type RenderChatOptions } from './chat/renderChat';

const VIDEO_CALL = JSON.stringify({
  name: 'create_file',
  parameters: { kind: 'video', fileName: 'waves.mp4', content: 'Waves' },
});

async function openVoice(
  prepareServices?: RenderChatOptions['prepareServices'],
): Promise<FakeChat> {
  const server = await startListingServer(ONLINE_ENTRIES);
  const chat = await renderFakeChat({ adapters: { serverUrl: server.url }, prepareServices });
  await pressButton('Start voice mode');
  await screen.findByText('Listening');
  return chat;
}

async function sayText({ adapters: { speech } }: FakeChat, text: string): Promise<void> {
  await waitFor(() => expect(speech.calls).toContain('listen'));
  await act(async () => speech.recognizeText(text));
}

async function selectOption(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

test('the model chip changes the model', async () => {
  await openVoice();

  await pressButton(/^Model: /);
  await selectOption(/^Open 70B,/);

  expect(await screen.findByRole('button', { name: 'Model: Open 70B' })).toBeOnTheScreen();
});

test('a model from the chip answers the blocked question', async () => {
  const chat = await openVoice(async ({ models, conversations }, conversationId) => {
    await models.refreshModels();
    await conversations.setModel(conversationId, models.getModel(FREE_ENTRY.id)!);
  });
  await sayText(chat, 'Hello');
  await screen.findByText('Sign in to use this model');

  await pressButton(/^Model: /);
  await selectOption(new RegExp(`^${SCRIPTED_MODEL_NAME},`));

  await waitFor(() => expect(chat.llama.completions).toHaveLength(1));
  expect(screen.queryByText('Sign in to use this model')).toBeNull();
});

test('overriding a load warning sends the blocked question', async () => {
  const chat = await openVoice(({ localModels }) => {
    const [model] = localModels.store.getState().models;
    localModels.updateLoadPolicy(model!.id, { hasCrashed: true });
  });
  await sayText(chat, 'Hello');

  await pressButton('Retry on CPU only');

  await waitFor(() => expect(chat.llama.completions).toHaveLength(1));
});

test('a missing capability offers the picker with that filter', async () => {
  const chat = await openVoice();
  const completion = await chat.captureCompletion(() => sayText(chat, 'Make a video'));
  completion.emitToken({ content: VIDEO_CALL });
  completion.resolveCompletion();

  await pressButton('Show video models');

  expect(await screen.findByRole('checkbox', { name: 'Video' })).toBeChecked();
});

test('Retry regenerates a failed reply', async () => {
  const chat = await openVoice();
  const completion = await chat.captureCompletion(() => sayText(chat, 'What is 2+2?'));
  completion.rejectCompletion(new Error('decode failed'));

  await chat.captureCompletion(() => pressButton('Retry'));

  expect(await screen.findByText('Thinking')).toBeOnTheScreen();
});

test('says when the model is loading', async () => {
  const chat = await openVoice();
  let finishLoad = (): void => {};
  const load = new Promise<void>((resolve) => (finishLoad = resolve));
  chat.llama.onLoad = () => load;
  registerCleanup(finishLoad);

  await sayText(chat, 'What is 2+2?');

  expect(await screen.findByText('Loading model')).toBeOnTheScreen();
});

test('the voice selector changes the voice', async () => {
  await openVoice(({ preferences }) => preferences.setState({ language: 'fr-FR' }));

  await pressButton('Voice: Amélie');
  await selectOption('Thomas');
  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Voice: Thomas' })).toBeOnTheScreen();
});

test('Settings saves the chosen voice', async () => {
  await renderApp({
    hasLocalProfile: true,
    prepareServices: ({ preferences }) => preferences.setState({ language: 'fr-FR' }),
  });
  await openTab('Settings');
  await pressButton('Voice and language, Amélie');

  await selectOption('Thomas');
  await pressButton('Back');

  expect(await screen.findByLabelText('Voice and language, Thomas')).toBeOnTheScreen();
});
