export const MODEL_SOURCES = ['local', 'ollama', 'hosted', 'openrouter'] as const;
export type ModelSource = (typeof MODEL_SOURCES)[number];

/** `document` means that the model supports tool calls. */
export const CAPABILITIES = [
  'code',
  'reasoning',
  'vision',
  'image',
  'audio',
  'video',
  'document',
] as const;
export type Capability = (typeof CAPABILITIES)[number];

export type ModelAccess = 'free' | 'plan' | 'byok';
export type DownloadState = 'none' | 'downloading' | 'paused' | 'ready' | 'failed';

/** How a local model may be loaded, from its last load and the user's choices. */
export interface LoadPolicy {
  /** True if the process died while it loaded this model. */
  hasCrashed: boolean;
  isCpuOnly: boolean;
  /** The largest memory estimate that the user has chosen to load despite a warning. */
  approvedMemoryBytes: number;
}

export interface Model {
  /** `<source>:<name>`, such as `hosted:satchel-pro`. */
  id: string;
  source: ModelSource;
  name: string;
  capabilities: Capability[];
  access: ModelAccess;
  /** For local and Ollama models, the context size that requests use, not the trained maximum. */
  contextTokens: number;
  /** The trained context of a local or Ollama model. */
  maxContextTokens?: number;
  maxOutputTokens?: number;
  /** False for a media model that takes the user's text as its prompt. */
  canChat: boolean;
  /** The OpenRouter endpoint that produces this model's image, audio or video. */
  mediaEndpoint?: 'chat' | 'images' | 'speech' | 'videos';
  speech?: { voices: string[]; format: 'mp3' | 'wav' | 'pcm' };
  price?: { promptUsdPerMillion: number; completionUsdPerMillion: number };
  /** True for an Ollama model that its server runs in the cloud. */
  isRemote?: boolean;
  /** For a local model, this includes its vision projector. */
  fileSize?: number;
  /** The KV cache size of one context token, for local and Ollama models whose metadata is known. */
  kvBytesPerToken?: number;
  loadPolicy?: LoadPolicy;
  /** Relative to the app's data directory. */
  localPath?: string;
  downloadState: DownloadState;
}

export type UnavailableReason =
  | 'model_missing'
  | 'not_downloaded'
  | 'low_memory'
  | 'load_crashed'
  | 'offline'
  | 'ollama_unreachable'
  | 'needs_plan'
  | 'needs_key'
  | 'needs_sign_in'
  | 'needs_tokens';

export type Availability =
  { isAvailable: true } | { isAvailable: false; reason: UnavailableReason };

export function getModelSource(modelId: string): ModelSource | undefined {
  return MODEL_SOURCES.find((source) => modelId.startsWith(`${source}:`));
}

/** Returns the name that the model's own provider uses: the id without its source prefix. */
export function getUpstreamName(modelId: string): string {
  return modelId.slice(modelId.indexOf(':') + 1);
}
