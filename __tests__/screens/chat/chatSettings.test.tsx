import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../support/pressButton';
import { renderFakeChat } from './renderChat';

async function openSettings(): Promise<void> {
  await pressButton('Chat options');
  await pressButton('Chat settings');
  await screen.findByText('Reply length');
}

async function openNewPreset(): Promise<void> {
  await openSettings();
  await pressButton('Manage presets');
  await pressButton(/^New preset/);
  await screen.findByLabelText('Name');
}

test('the reply length limits the next reply', async () => {
  const chat = await renderFakeChat();
  await openSettings();
  fireEvent.press(screen.getByRole('tab', { name: 'Short' }));
  await screen.findByText(/^Replies stop at 256 tokens/);
  await pressButton('Close');

  const completion = await chat.startReply('Hello');

  expect(completion.params.n_predict).toBe(256);
});

test('the chosen preset is in the system prompt', async () => {
  const preset = { name: 'Pirate', systemPrompt: 'Answer like a pirate.' };
  const chat = await renderFakeChat({
    prepareServices: ({ presets }) => presets.createPreset(preset),
  });
  await openSettings();
  fireEvent.press(screen.getByRole('radio', { name: preset.name }));
  await screen.findByText(preset.systemPrompt);
  await pressButton('Close');

  const completion = await chat.startReply('Hello');

  expect(completion.params.messages[0]?.content).toContain(preset.systemPrompt);
});

test('a saved preset is listed', async () => {
  await renderFakeChat();
  await openNewPreset();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Pirate');
  fireEvent.changeText(screen.getByLabelText('Instructions'), 'Answer like a pirate.');

  await pressButton('Save');

  expect(await screen.findByLabelText('Pirate, Answer like a pirate.')).toBeOnTheScreen();
});

test('a preset without a name shows the error at that field', async () => {
  await renderFakeChat();
  await openNewPreset();

  await pressButton('Save');

  expect(await screen.findByText('Enter a name of up to 60 characters.')).toBeOnTheScreen();
});

test('closing an edited preset asks for confirmation', async () => {
  await renderFakeChat();
  await openNewPreset();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Pirate');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
