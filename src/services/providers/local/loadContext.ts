import type { Adapters } from '@/adapters/Adapters';
import type { LlamaContext } from '@/adapters/Llama';
import { SatchelError } from '@/types/SatchelError';

/** More than any model has, so that every layer goes to the GPU where llama.rn finds one. */
const ALL_GPU_LAYERS = 999;
const TOKENIZER_CONTEXT_TOKENS = 512;

type LoadAdapters = Pick<Adapters, 'files' | 'llama'>;

/** A loaded context serves every request that has an equal configuration. */
export interface ContextConfig {
  modelId: string;
  weightsPath: string;
  projectorPath: string | null;
  contextTokens: number;
  isCpuOnly: boolean;
}

function throwLoadError(cause: unknown): never {
  throw new SatchelError('model_load_failed', `initLlama failed: ${String(cause)}`, { cause });
}

/** `onProgress` receives a fraction from 0 to 1. */
export async function loadContext(
  { files, llama }: LoadAdapters,
  { weightsPath, projectorPath, contextTokens, isCpuOnly }: ContextConfig,
  onProgress: (progress: number) => void,
): Promise<LlamaContext> {
  const context = await llama
    .initLlama(
      {
        model: files.getUri(weightsPath),
        n_ctx: contextTokens,
        n_gpu_layers: isCpuOnly ? 0 : ALL_GPU_LAYERS,
        n_parallel: 1,
        ctx_shift: false,
      },
      (percentage) => onProgress(percentage / 100),
    )
    .catch(throwLoadError);
  if (projectorPath === null) return context;

  try {
    const params = { path: files.getUri(projectorPath), use_gpu: context.gpu };
    if (await context.initMultimodal(params)) return context;
    throw new Error('initMultimodal returned false');
  } catch (cause) {
    await context.release();
    throw new SatchelError('model_projector_mismatch', `cannot load ${projectorPath}`, { cause });
  }
}

/** Loads a model's vocabulary and chat template, without its weights. */
export function loadTokenizer(
  { files, llama }: LoadAdapters,
  weightsPath: string,
): Promise<LlamaContext> {
  return llama
    .initLlama(
      {
        model: files.getUri(weightsPath),
        n_ctx: TOKENIZER_CONTEXT_TOKENS,
        n_gpu_layers: 0,
        n_parallel: 1,
        ctx_shift: false,
        vocab_only: true,
      },
      () => {},
    )
    .catch(throwLoadError);
}
