import { SatchelError } from '@/types/SatchelError';
import type { ImageAttachment } from '@/types/attachment';
import type { Model } from '@/types/model';
import type { PromptImage } from '@/types/reply';

import type { ChatContext } from '../ChatDependencies';
import type { BlockReason, ReplyOptions } from '../ChatService';
import { buildContinuationPrompt } from '../prompt/buildContinuationPrompt';
import { buildPrompt } from '../prompt/buildPrompt';
import { createMediaRequest } from '../reply/createMediaRequest';
import type { GenerationRequest } from '../reply/ReplyGeneration';
import { findMediaOrder } from './findMediaOrder';
import type { TurnInput, UserInput } from './readTurn';

export interface ReplyPlan {
  type: 'plan';
  request: GenerationRequest;
  omittedMessageCount: number;
}

/** An earlier image whose file is gone is skipped, or it would block the conversation permanently. */
async function readImage(
  { adapters, attachments }: ChatContext,
  image: ImageAttachment,
  input: UserInput | null,
): Promise<PromptImage | null> {
  const isNew = input?.attachments.includes(image);
  if (!isNew && (await adapters.files.getSize(image.localPath)) === null) return null;
  return attachments.readPromptImage(image);
}

async function planChatReply(
  context: ChatContext,
  turn: TurnInput,
  model: Model,
  options: ReplyOptions,
): Promise<ReplyPlan> {
  const { action, conversation, path, input } = turn;
  const hasNewImage = input?.attachments.some((attachment) => attachment.kind === 'image');
  if (hasNewImage && !model.capabilities.includes('vision')) {
    throw new SatchelError('vision_required', `Model ${model.id} lacks the capability vision`, {
      params: { modelName: model.name },
    });
  }
  const previousReply = path.filter((message) => message.role === 'assistant').pop();
  const buildTurnPrompt = action.type === 'continue' ? buildContinuationPrompt : buildPrompt;
  const { omittedMessageCount, ...prompt } = await buildTurnPrompt({
    model,
    history: input ? [...path, { role: 'user', ...input }] : path,
    presetPrompt: context.presets.getPreset(conversation.presetId)?.systemPrompt,
    spokenLanguage: options.spokenLanguage,
    maxOutputTokens: conversation.maxOutputTokens ?? undefined,
    previousOmittedCount: previousReply?.omittedMessageCount,
    countTokens: (candidate) => context.models.countPromptTokens(model, candidate),
    readImage: (image) => readImage(context, image, input),
  });
  const temperature = conversation.temperature ?? undefined;
  const request = { conversationId: conversation.id, model, temperature, ...prompt };
  return { type: 'plan', request, omittedMessageCount };
}

/** Checks access and builds the request. It saves nothing and sends nothing. */
export async function planReply(
  context: ChatContext,
  turn: TurnInput,
  options: ReplyOptions,
): Promise<ReplyPlan | BlockReason> {
  const { id: conversationId, modelId } = turn.conversation;
  if (modelId === null) return { type: 'noModel' };

  const availability = context.models.getAvailability(modelId);
  if (!availability.isAvailable) return { type: 'unavailable', reason: availability.reason };
  const model = context.models.getModel(modelId);
  if (!model) return { type: 'unavailable', reason: 'model_missing' };

  const { hasAcceptedOpenRouterNotice } = context.preferences.getState();
  if (model.source === 'openrouter' && !hasAcceptedOpenRouterNotice) {
    return { type: 'openRouterNotice' };
  }

  const order = findMediaOrder(turn, model);
  if (!order) return planChatReply(context, turn, model, options);
  if (order.kind === 'video' && !order.jobId && !options.isVideoConfirmed) {
    return { type: 'videoConfirmation' };
  }
  const request = createMediaRequest(conversationId, model, order);
  return { type: 'plan', request, omittedMessageCount: 0 };
}
