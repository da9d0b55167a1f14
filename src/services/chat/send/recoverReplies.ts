import { selectMessages, selectUnfinishedMessages } from '@/db/messageRepository';
import { closeRequests, selectOpenRequests } from '@/db/openRequestRepository';
import type { Message } from '@/types/conversation';

import type { ChatContext } from '../ChatDependencies';
import { createMediaRequest } from '../reply/createMediaRequest';
import type { GenerationRequest } from '../reply/ReplyGeneration';
import { writeFinishedReply } from './createReplyCommitter';

export interface ResumableReply {
  reply: Message;
  request: GenerationRequest;
}

/**
 * Settles what the previous process left unfinished: replies become `stopped` with their saved text,
 * and their tokens become usage events. Returns the video jobs that can still be collected.
 */
export async function recoverReplies(context: ChatContext): Promise<ResumableReply[]> {
  const resumableReplies: ResumableReply[] = [];
  const requestCount = await context.database.transaction(async (session) => {
    for (const reply of await selectUnfinishedMessages(session)) {
      const { conversationId, jobId, parentId } = reply;
      const model = context.models.getModel(reply.modelId);
      if (jobId !== null && parentId !== null && model) {
        const [question] = await selectMessages(session, [parentId]);
        const order = { kind: 'video', prompt: question?.text ?? '', jobId } as const;
        resumableReplies.push({ reply, request: createMediaRequest(conversationId, model, order) });
      } else {
        const message: Message = { ...reply, status: 'stopped' };
        await writeFinishedReply(session, { message, artifacts: [], requests: [] });
      }
    }
    const requests = await selectOpenRequests(session);
    await closeRequests(session, requests);
    return requests.length;
  });
  if (requestCount > 0) context.usage.notifyEventRecorded();
  return resumableReplies;
}
