import type { StoreApi } from 'zustand/vanilla';
import { z } from 'zod';

import type { Preset } from '@/types/conversation';

export const MAX_NAME_CHARACTER_COUNT = 60;
export const MAX_PROMPT_CHARACTER_COUNT = 8000;

/** The rules for the preset form and for the service. */
export const presetInputSchema = z.object({
  name: z.string().trim().min(1).max(MAX_NAME_CHARACTER_COUNT),
  systemPrompt: z.string().trim().min(1).max(MAX_PROMPT_CHARACTER_COUNT),
});

export type PresetInput = z.infer<typeof presetInputSchema>;

export interface PresetState {
  /** Read-only, in the app's current language. */
  builtInPresets: Preset[];
  /** Oldest first. */
  userPresets: Preset[];
}

export interface PresetService {
  store: StoreApi<PresetState>;
  getPreset(presetId: string | null): Preset | undefined;
  createPreset(input: PresetInput): Promise<Preset>;
  updatePreset(presetId: string, input: PresetInput): Promise<void>;
  /** Conversations that used the preset continue without one. */
  deletePreset(presetId: string): Promise<void>;
  /** Reloads the presets after an import. */
  refreshPresets(): Promise<void>;
}
