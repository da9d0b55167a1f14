import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/colors';
import type { Capability, ModelAccess, ModelSource } from '@/types/model';

export const SOURCE_STYLES: Record<ModelSource, { icon: IconName; tone: Tone }> = {
  local: { icon: 'memory', tone: 'success' },
  ollama: { icon: 'lan', tone: 'violet' },
  hosted: { icon: 'auto-awesome', tone: 'accent' },
  openrouter: { icon: 'alt-route', tone: 'warning' },
};

export const CAPABILITY_ICONS: Record<Capability, IconName> = {
  code: 'code',
  reasoning: 'psychology',
  vision: 'visibility',
  image: 'image',
  audio: 'graphic-eq',
  video: 'movie',
  document: 'description',
};

export const ACCESS_TONES: Record<ModelAccess, Tone> = {
  free: 'success',
  plan: 'accent',
  byok: 'violet',
};
