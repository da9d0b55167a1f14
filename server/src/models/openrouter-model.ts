import { formatModelId } from './model-id.js';
import type { OpenRouterEntry, OpenRouterSpeechEntry } from './openrouter-listing.js';
import type { Capability, Model } from './schemas.js';

const TOKENS_PER_MILLION = 1_000_000;
const SPEECH_FORMATS_BY_PREFERENCE = ['mp3', 'wav', 'pcm'] as const;

// OpenRouter has no field for coding ability.
const CODE_ID_PATTERN = /code|devstral/i;
const CODE_DESCRIPTION_PATTERN = /\b(coding|programming|software engineering|code generation)\b/i;

/** An entry without `endpoints` is assumed to support the endpoint that its modalities imply. */
function supportsEndpoint(entry: OpenRouterEntry, path: string): boolean {
  return entry.endpoints?.some((endpoint) => endpoint.endsWith(path)) ?? true;
}

function supportsChat(entry: OpenRouterEntry): boolean {
  const { output_modalities: outputs } = entry.architecture;
  return outputs.includes('text') && supportsEndpoint(entry, '/chat/completions');
}

function getMediaEndpoint(entry: OpenRouterEntry): Model['mediaEndpoint'] {
  const { output_modalities: outputs } = entry.architecture;
  if (outputs.includes('video') && supportsEndpoint(entry, '/videos')) return 'videos';
  if (outputs.includes('image') && supportsEndpoint(entry, '/images')) return 'images';
  if (outputs.includes('speech') && supportsEndpoint(entry, '/audio/speech')) return 'speech';
  const hasChatMedia = outputs.includes('image') || outputs.includes('audio');
  return hasChatMedia && supportsEndpoint(entry, '/chat/completions') ? 'chat' : null;
}

function getCapabilities(entry: OpenRouterEntry): Capability[] {
  const { input_modalities: inputs, output_modalities: outputs } = entry.architecture;
  const parameters = entry.supported_parameters ?? [];
  const canChat = supportsChat(entry);
  const mediaEndpoint = getMediaEndpoint(entry);
  const isForCode =
    CODE_ID_PATTERN.test(entry.id) || CODE_DESCRIPTION_PATTERN.test(entry.description ?? '');

  // A media capability needs the model's one `mediaEndpoint` to produce that kind.
  const conditions: [Capability, boolean][] = [
    ['code', canChat && isForCode],
    ['reasoning', canChat && parameters.includes('reasoning')],
    ['vision', canChat && inputs.includes('image')],
    [
      'image',
      mediaEndpoint === 'images' || (mediaEndpoint === 'chat' && outputs.includes('image')),
    ],
    [
      'audio',
      mediaEndpoint === 'speech' || (mediaEndpoint === 'chat' && outputs.includes('audio')),
    ],
    ['video', mediaEndpoint === 'videos'],
    ['document', canChat && parameters.includes('tools')],
  ];
  return conditions.filter(([, isSupported]) => isSupported).map(([capability]) => capability);
}

/** Prices are decimal strings. Nested values are conditional rates; a number is a discount. */
function hasNonZeroPrice(value: unknown): boolean {
  if (typeof value === 'string') return Number(value) !== 0;
  if (typeof value !== 'object' || value === null) return false;
  return Object.values(value).some(hasNonZeroPrice);
}

/** Zero prices alone do not prove it: some models bill per clip and list every price as 0. */
function isFree(entry: OpenRouterEntry): boolean {
  const hasFreeId = entry.id.endsWith(':free') || entry.id === 'openrouter/free';
  return hasFreeId && !hasNonZeroPrice(entry.pricing);
}

function toUsdPerMillion(usdPerToken: unknown): number {
  return Number((Number(usdPerToken) * TOKENS_PER_MILLION).toPrecision(6));
}

/** A router lists -1, and a model that bills per request lists 0; neither has a token price. */
function getPrice({ pricing }: OpenRouterEntry): Model['price'] {
  const promptUsdPerMillion = toUsdPerMillion(pricing.prompt);
  const completionUsdPerMillion = toUsdPerMillion(pricing.completion);
  const hasTokenPrice = promptUsdPerMillion + completionUsdPerMillion > 0;
  return hasTokenPrice ? { promptUsdPerMillion, completionUsdPerMillion } : null;
}

function getSpeech(entry: OpenRouterEntry, speechEntry?: OpenRouterSpeechEntry): Model['speech'] {
  const parameters = speechEntry?.output_modalities[0]?.supported_parameters;
  const formats = parameters?.response_format?.values ?? [];
  return {
    voices: parameters?.voice?.values ?? entry.supported_voices ?? [],
    format: SPEECH_FORMATS_BY_PREFERENCE.find((format) => formats.includes(format)) ?? 'pcm',
  };
}

export function isUsable(entry: OpenRouterEntry, now: Date): boolean {
  const hasExpired = !!entry.expiration_date && new Date(entry.expiration_date) <= now;
  return (
    !hasExpired &&
    !entry.id.endsWith(':batch') &&
    entry.architecture.input_modalities.includes('text') &&
    (supportsChat(entry) || getMediaEndpoint(entry) !== null)
  );
}

export function toModel(entry: OpenRouterEntry, speechEntry?: OpenRouterSpeechEntry): Model {
  const mediaEndpoint = getMediaEndpoint(entry);
  // The socket relays chat, images and speech. Other media needs the user's own key.
  const canRelay = mediaEndpoint !== 'videos' && mediaEndpoint !== 'chat';
  return {
    id: formatModelId('openrouter', entry.id),
    source: 'openrouter',
    name: entry.name,
    capabilities: getCapabilities(entry),
    access: isFree(entry) && canRelay ? 'free' : 'byok',
    contextTokens: entry.context_length ?? 0,
    maxOutputTokens: entry.top_provider?.max_completion_tokens ?? null,
    canChat: supportsChat(entry),
    mediaEndpoint,
    price: getPrice(entry),
    speech: mediaEndpoint === 'speech' ? getSpeech(entry, speechEntry) : undefined,
  };
}

/** The operator pays for the images of this model, so it is offered for nothing else. */
export function toFreeImageModel(model: Model): Model {
  return { ...model, access: 'free', capabilities: ['image'], canChat: false, price: null };
}
