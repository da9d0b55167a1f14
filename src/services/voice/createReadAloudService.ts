import { createStore } from 'zustand/vanilla';

import type { Speaker } from './createSpeaker';
import type { ReadAloudService } from './ReadAloudService';
import { splitSentences } from './splitSentences';
import { toSpeechText } from './toSpeechText';

export function createReadAloudService(speaker: Speaker): ReadAloudService {
  const store = createStore<{ messageId: string | null }>(() => ({ messageId: null }));

  async function readMessage(messageId: string, markdown: string): Promise<void> {
    const queue = speaker.openQueue();
    store.setState({ messageId });
    const { sentences } = splitSentences(`${toSpeechText(markdown)}\n`);
    sentences.forEach((sentence) => queue.enqueueText(sentence));
    try {
      await queue.waitUntilSpoken();
    } finally {
      if (store.getState().messageId === messageId) store.setState({ messageId: null });
    }
  }

  return { store, readMessage, stopReading: speaker.stopSpeaking };
}
