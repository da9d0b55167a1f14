import type { StoreApi } from 'zustand/vanilla';

import type { SlotState } from '@/services/providers/local/createContextSlot';
import type { LocalModelStore, TransferStore } from '@/store/localModelStore';
import type { DownloadSource, ModelFileRole } from '@/types/localModel';
import type { LoadPolicy, Model } from '@/types/model';
import type { Provider, ReplyRequest } from '@/types/reply';

export type Prompt = Pick<ReplyRequest, 'messages' | 'tools'>;

export interface LocalModelService {
  store: LocalModelStore;
  transferStore: TransferStore;
  runtimeStore: StoreApi<SlotState>;
  provider: Provider;
  /** Returns the exact length of the formatted prompt, without image tokens. It loads no weights. */
  countPromptTokens(model: Model, prompt: Prompt): Promise<number>;
  /** Reads the size and first bytes at `url`. Throws a SatchelError unless it serves a GGUF file. */
  inspectUrl(url: string): Promise<DownloadSource>;
  /** Starts a download and returns the model's id. The outcome appears in `store`. */
  downloadModel(source: DownloadSource): string;
  downloadProjector(modelId: string, source: DownloadSource): void;
  /** Opens the file picker and starts an import. Resolves to the model's id, or null on cancel. */
  importModel(): Promise<string | null>;
  /** Resolves to false on cancel. */
  importProjector(modelId: string): Promise<boolean>;
  pauseDownload(modelId: string, role: ModelFileRole): Promise<void>;
  /** Continues a paused download or retries a failed one. */
  resumeDownload(modelId: string, role: ModelFileRole): void;
  /** Also cancels a download. Deleting the weights removes the model and its projector. */
  deleteFile(modelId: string, role: ModelFileRole): Promise<void>;
  updateLoadPolicy(modelId: string, changes: Partial<LoadPolicy>): void;
  /** Frees a model's memory, and ends its running reply with an error. */
  unloadModel(modelId: string): Promise<void>;
}
