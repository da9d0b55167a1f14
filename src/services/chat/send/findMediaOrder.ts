import { getPromptedMediaKind } from '@/services/models/getPromptedMediaKind';
import { SatchelError } from '@/types/SatchelError';
import { MEDIA_KINDS } from '@/types/artifact';
import type { Message } from '@/types/conversation';
import type { Model } from '@/types/model';

import type { MediaOrder } from '../reply/createMediaRequest';
import type { TurnInput } from './readTurn';

/** Returns the media that a failed reply asked for, with the model's prompt, if `model` can make it. */
function findFailedOrder(reply: Message, model: Model): MediaOrder | null {
  const { kind: failedKind, prompt } = reply.failure?.params ?? {};
  const kind = MEDIA_KINDS.find((mediaKind) => mediaKind === failedKind);
  const canMake = kind && model.capabilities.includes(kind);
  return canMake && typeof prompt === 'string' ? { kind, prompt } : null;
}

/** Returns the media that a turn asks of `model` directly, or null if the turn is a chat request. */
export function findMediaOrder(
  { action, path, input }: TurnInput,
  model: Model,
): MediaOrder | null {
  const prompt = (input ?? path[path.length - 1])?.text ?? '';
  if (action.type === 'regenerate') {
    const { jobId, modelId } = action.message;
    // An interrupted job is already paid for, so Retry collects it instead of starting another.
    if (jobId !== null && modelId === model.id) return { kind: 'video', prompt, jobId };
    const failedOrder = findFailedOrder(action.message, model);
    if (failedOrder) return failedOrder;
  }
  const kind = getPromptedMediaKind(model);
  if (!kind) return null;
  if (input?.attachments.length || action.type === 'continue') {
    throw new SatchelError('description_required', `Model ${model.id} takes only a text prompt`, {
      params: { modelName: model.name },
    });
  }
  return { kind, prompt };
}
