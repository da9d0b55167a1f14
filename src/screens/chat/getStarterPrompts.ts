import type { IconName } from '@/components/ui/Icon';
import { getPromptedMediaKind } from '@/services/models/getPromptedMediaKind';
import type { Tone } from '@/theme/colors';
import type { MediaKind } from '@/types/artifact';
import type { Model } from '@/types/model';

const STARTER_COUNT = 3;

export const STARTER_TILES = {
  spreadsheet: { icon: 'table-chart', tone: 'success' },
  slides: { icon: 'slideshow', tone: 'warning' },
  pdf: { icon: 'picture-as-pdf', tone: 'danger' },
  code: { icon: 'code', tone: 'accent' },
  reasoning: { icon: 'psychology', tone: 'violet' },
  explain: { icon: 'lightbulb', tone: 'warning' },
  email: { icon: 'mail', tone: 'accent' },
  dinner: { icon: 'restaurant', tone: 'success' },
  poster: { icon: 'image', tone: 'violet' },
  lighthouse: { icon: 'brush', tone: 'accent' },
  greeting: { icon: 'campaign', tone: 'violet' },
  voicemail: { icon: 'voicemail', tone: 'accent' },
  waves: { icon: 'waves', tone: 'accent' },
  city: { icon: 'movie', tone: 'violet' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

export type StarterName = keyof typeof STARTER_TILES;

const MEDIA_STARTERS: Record<MediaKind, StarterName[]> = {
  image: ['poster', 'lighthouse'],
  audio: ['greeting', 'voicemail'],
  video: ['waves', 'city'],
};

/** Returns the prompts that show what a model does best. */
export function getStarterPrompts(model: Model | undefined): StarterName[] {
  const mediaKind = getPromptedMediaKind(model);
  if (mediaKind) return MEDIA_STARTERS[mediaKind];

  const capabilities = model?.capabilities ?? [];
  const names: StarterName[] = [];
  if (capabilities.includes('image')) names.push('poster');
  if (capabilities.includes('document')) names.push('spreadsheet', 'slides', 'pdf');
  if (capabilities.includes('code')) names.push('code');
  if (capabilities.includes('reasoning')) names.push('reasoning');
  names.push('explain', 'email', 'dinner');
  return names.slice(0, STARTER_COUNT);
}
