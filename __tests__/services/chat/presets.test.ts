import {
  launchChat,
  launchEngine,
  openTranscript,
  relaunchAfterKill,
} from './support/launchEngine';

const POET = { name: 'Poet', systemPrompt: 'Answer in rhyme.' };

test('keeps an edited preset after a restart', async () => {
  const engine = await launchEngine();
  const { id } = await engine.presets.createPreset(POET);

  await engine.presets.updatePreset(id, { ...POET, name: ' Bard ' });

  const { presets } = await relaunchAfterKill(engine);
  expect(presets.store.getState().userPresets).toEqual([{ ...POET, id, name: 'Bard' }]);
});

test('rejects a preset without a name', async () => {
  const { presets } = await launchEngine();

  await expect(presets.createPreset({ ...POET, name: ' ' })).rejects.toMatchObject({
    code: 'preset_invalid',
  });
});

test('removes a deleted preset from its conversations', async () => {
  const { engine, chatId } = await launchChat();
  const { id } = await engine.presets.createPreset(POET);
  await engine.conversations.updateConversation(chatId, { presetId: id });

  await engine.presets.deletePreset(id);

  expect((await openTranscript(engine, chatId)).store.getState().conversation?.presetId).toBeNull();
});

test("translates the built-in presets when the app's language changes", async () => {
  const { presets, i18n } = await launchEngine();

  await i18n.changeLanguage('fr');

  expect(presets.getPreset('builtIn:tutor')?.name).toBe('Tuteur');
});
