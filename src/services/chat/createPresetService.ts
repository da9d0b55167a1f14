import { createStore } from 'zustand/vanilla';

import type { Session } from '@/db/Database';
import {
  deletePresetRow,
  insertPreset,
  selectPresets,
  updatePresetRow,
} from '@/db/presetRepository';
import type { ServiceContext } from '@/services/ServiceContext';
import { SatchelError } from '@/types/SatchelError';
import type { Preset } from '@/types/conversation';

import {
  presetInputSchema,
  type PresetInput,
  type PresetService,
  type PresetState,
} from './PresetService';

const BUILT_IN_PRESET_KEYS = ['concise', 'writer', 'coder', 'tutor', 'analyst'] as const;

function parsePreset(id: string, input: PresetInput): Preset {
  const result = presetInputSchema.safeParse(input);
  if (!result.success) throw new SatchelError('preset_invalid', result.error.message);
  return { id, ...result.data };
}

export async function createPresetService(context: ServiceContext): Promise<PresetService> {
  const { adapters, database, i18n } = context;

  function translateBuiltInPresets(): Preset[] {
    return BUILT_IN_PRESET_KEYS.map((key) => ({
      id: `builtIn:${key}`,
      name: i18n.t(`transcripts:presets.${key}.name`),
      systemPrompt: i18n.t(`transcripts:presets.${key}.systemPrompt`),
    }));
  }

  const store = createStore<PresetState>(() => ({
    builtInPresets: translateBuiltInPresets(),
    userPresets: [],
  }));

  async function refreshPresets(): Promise<void> {
    store.setState({ userPresets: await database.read(selectPresets) });
  }

  async function writePresets(write: (session: Session) => Promise<void>): Promise<void> {
    await database.transaction(write);
    await refreshPresets();
  }

  const handleLanguageChange = (): void =>
    store.setState({ builtInPresets: translateBuiltInPresets() });
  i18n.on('languageChanged', handleLanguageChange);
  context.onDispose(() => i18n.off('languageChanged', handleLanguageChange));
  await refreshPresets();

  return {
    store,
    refreshPresets,
    getPreset(presetId) {
      const { builtInPresets, userPresets } = store.getState();
      return [...builtInPresets, ...userPresets].find((preset) => preset.id === presetId);
    },
    async createPreset(input) {
      const preset = parsePreset(adapters.device.createUuid(), input);
      await writePresets((session) => insertPreset(session, preset));
      return preset;
    },
    updatePreset: (presetId, input) =>
      writePresets((session) => updatePresetRow(session, parsePreset(presetId, input))),
    deletePreset: (presetId) => writePresets((session) => deletePresetRow(session, presetId)),
  };
}
