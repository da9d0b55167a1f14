import type { TranscriptMessage } from '@/types/conversation';

import type { ChatService } from '../chat/ChatService';
import type { SpeechQueue } from './createSpeaker';
import { splitSentences } from './splitSentences';
import { toSpeechText } from './toSpeechText';
import type { VoiceStore } from './VoiceService';

export interface SpeakReplyOptions {
  conversationId: string;
  completion: Promise<TranscriptMessage | null>;
  chatStore: ChatService['store'];
  store: VoiceStore;
  queue: SpeechQueue;
  signal: AbortSignal;
}

/** Queues each sentence of a reply as soon as it is complete. Resolves to null when aborted. */
export async function speakReply({
  conversationId,
  completion,
  chatStore,
  store,
  queue,
  signal,
}: SpeakReplyOptions): Promise<TranscriptMessage | null> {
  let queuedCount = 0;
  let lastMarkdown = '';

  function queueSentences(speechText: string): void {
    const newSentences = splitSentences(speechText).sentences.slice(queuedCount);
    queuedCount += newSentences.length;
    newSentences.forEach((sentence) => queue.add(sentence));
    store.setState({ answer: speechText.trim(), phase: queuedCount > 0 ? 'speaking' : 'thinking' });
  }

  const unsubscribe = chatStore.subscribe(({ activeReplies }) => {
    const markdown = activeReplies[conversationId]?.text;
    if (signal.aborted || !markdown || markdown === lastMarkdown) return;
    lastMarkdown = markdown;
    queueSentences(toSpeechText(markdown));
  });
  const aborted = new Promise<null>((resolve) =>
    signal.addEventListener('abort', () => resolve(null)),
  );
  const reply = await Promise.race([completion, aborted]).finally(unsubscribe);
  if (!reply || signal.aborted) return null;
  queueSentences(`${toSpeechText(reply.text)}\n`);
  return reply;
}
