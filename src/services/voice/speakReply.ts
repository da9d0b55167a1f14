import { waitForAbort } from '@/services/waitForAbort';
import type { TranscriptMessage } from '@/types/conversation';

import type { ChatService } from '../chat/ChatService';
import type { Speaker, SpeechQueue } from './createSpeaker';
import { splitSentences } from './splitSentences';
import { toSpeechText } from './toSpeechText';
import type { VoiceStore } from './VoiceService';

export interface SpeakReplyOptions {
  conversationId: string;
  completion: Promise<TranscriptMessage | null>;
  chatStore: ChatService['store'];
  store: VoiceStore;
  speaker: Pick<Speaker, 'openQueue'>;
  signal: AbortSignal;
}

export interface SpokenReply {
  reply: TranscriptMessage;
  /** Holds the sentences that are not spoken yet. */
  queue: SpeechQueue;
}

/** Queues each sentence of a reply as soon as it is complete. Resolves to null when aborted. */
export async function speakReply({
  conversationId,
  completion,
  chatStore,
  store,
  speaker,
  signal,
}: SpeakReplyOptions): Promise<SpokenReply | null> {
  let queue = speaker.openQueue();
  let queuedCount = 0;
  let lastMarkdown = '';

  function queueSentences(markdown: string, isComplete: boolean): void {
    // A lone `</think>` turns the text so far into reasoning, and the answer starts again.
    if (!markdown.trim().startsWith(lastMarkdown.trim())) {
      queue = speaker.openQueue();
      queuedCount = 0;
    }
    lastMarkdown = markdown;
    const speechText = toSpeechText(markdown) + (isComplete ? '\n' : '');
    const newSentences = splitSentences(speechText).sentences.slice(queuedCount);
    queuedCount += newSentences.length;
    newSentences.forEach((sentence) => queue.enqueueText(sentence));
    store.setState({ answer: speechText.trim(), phase: queuedCount > 0 ? 'speaking' : 'thinking' });
  }

  const unsubscribe = chatStore.subscribe(({ activeReplies }) => {
    const markdown = activeReplies[conversationId]?.text;
    if (signal.aborted || markdown === undefined || markdown === lastMarkdown) return;
    queueSentences(markdown, false);
  });
  const reply = await Promise.race([completion, waitForAbort(signal)]).finally(unsubscribe);
  if (!reply || signal.aborted) return null;
  queueSentences(reply.text, true);
  return { reply, queue };
}
