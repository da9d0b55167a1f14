import type { StoreApi } from 'zustand/vanilla';

import type { OllamaState } from '@/store/ollamaStore';

export interface OllamaConnection {
  /** As returned by `parseOllamaUrl`. */
  baseUrl: string;
  /** The bearer token of a proxy in front of Ollama. */
  token: string | null;
}

export interface OllamaService {
  store: StoreApi<OllamaState>;
  /**
   * Tests a server and saves it if it answers; otherwise throws and keeps the saved one. Without
   * `token`, the saved token is reused only if the origin is unchanged.
   */
  connectServer(input: { url: string; token?: string }): Promise<void>;
  removeServer(): Promise<void>;
  /** Checks the saved server and lists its models. A failure goes to the store and is not thrown. */
  refreshModels(): Promise<void>;
  /** Returns null if no valid URL is saved. */
  getConnection(): Promise<OllamaConnection | null>;
}
