import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TranscriptMessage } from '@/types/conversation';

import type { ChatContext } from '../ChatDependencies';
import type { ActiveReply, BlockReason, ChatState, SendResult } from '../ChatService';
import type { GenerationRequest } from '../reply/ReplyGeneration';
import { createReplyCommitter } from './createReplyCommitter';
import { ReplyRun } from './ReplyRun';
import type { SavedTurn } from './saveTurn';

export interface PreparedReply extends SavedTurn {
  type: 'prepared';
  request: GenerationRequest;
}

export interface ReplyScheduler {
  store: StoreApi<ChatState>;
  /** Runs `prepareReply`, which must not reject, and then the reply that it saved. */
  startReply(
    conversationId: string,
    prepareReply: () => Promise<PreparedReply | BlockReason>,
  ): Promise<SendResult>;
  /** Resolves when the stopped reply is saved. */
  stopReply(conversationId: string): Promise<void>;
}

interface Slot {
  controller: AbortController;
  released: Promise<void>;
}

/** Runs at most one reply in each conversation. */
export function createReplyScheduler(context: ChatContext): ReplyScheduler {
  const { adapters, conversations } = context;
  const store = createStore<ChatState>(() => ({ activeReplies: {} }));
  const slots = new Map<string, Slot>();
  const commitReply = createReplyCommitter(context);
  let isDisposing = false;

  function setActiveReply(conversationId: string, activeReply: ActiveReply | null): void {
    const { [conversationId]: previous, ...others } = store.getState().activeReplies;
    if (activeReply)
      store.setState({ activeReplies: { ...others, [conversationId]: activeReply } });
    else if (previous) store.setState({ activeReplies: others });
  }

  async function completeRun(run: ReplyRun): Promise<TranscriptMessage | null> {
    const releaseWakeLock = adapters.lifecycle.acquireWakeLock();
    const finished = await run.completeReply();
    releaseWakeLock();
    // The row stays unfinished, so that the next launch resumes its video job.
    if (isDisposing && finished.message.jobId !== null) return null;

    const message = await commitReply(finished);
    await conversations.refreshConversation(finished.message.conversationId, finished.message.seq);
    if (message?.status === 'done') adapters.device.playHaptic('completion');
    return message;
  }

  const startReply: ReplyScheduler['startReply'] = async (conversationId, prepareReply) => {
    const previousSlot = slots.get(conversationId);
    if (previousSlot && !previousSlot.controller.signal.aborted) {
      const failure = { code: 'reply_in_progress' } as const;
      return { status: 'blocked', reason: { type: 'failure', failure } };
    }
    const controller = new AbortController();
    let resolveReleased = (): void => {};
    const slot = {
      controller,
      released: new Promise<void>((resolve) => (resolveReleased = resolve)),
    };
    slots.set(conversationId, slot);

    function releaseSlot(): void {
      if (slots.get(conversationId) === slot) slots.delete(conversationId);
      resolveReleased();
      setActiveReply(conversationId, null);
    }

    await previousSlot?.released;
    const prepared = await prepareReply();
    if (prepared.type !== 'prepared') {
      releaseSlot();
      return { status: 'blocked', reason: prepared };
    }
    const run = new ReplyRun(context, {
      ...prepared,
      signal: controller.signal,
      onUpdate: (activeReply) => setActiveReply(conversationId, activeReply),
    });
    run.publishUpdate();
    await conversations.refreshConversation(conversationId, prepared.changedSeq);
    return { status: 'started', completion: completeRun(run).finally(releaseSlot) };
  };

  async function stopReply(conversationId: string): Promise<void> {
    const slot = slots.get(conversationId);
    slot?.controller.abort();
    await slot?.released;
  }

  conversations.subscribeToDeletion((conversationIds) => conversationIds.forEach(stopReply));
  context.onDispose(async () => {
    isDisposing = true;
    await Promise.all([...slots.keys()].map(stopReply));
  });

  return { store, startReply, stopReply };
}
