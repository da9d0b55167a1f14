import type { VoicePhase } from '@/store/voiceStore';
import type { TranscriptMessage } from '@/types/conversation';

import { createTestAdapters } from '../../../support/createTestAdapters';
import { createTestServices, installScriptedModel } from '../../../support/createTestServices';
import { waitUntil } from '../../../support/waitUntil';
import { readMessages } from '../../chat/support/launchEngine';
import { createFakeLlama } from '../../models/support/createFakeLlama';
import { createLlamaDriver } from './createLlamaDriver';

/** Creates the real services with French as the voice language, and a conversation on a local model. */
export async function createVoiceFixture({ hasModel = true } = {}) {
  const fakeLlama = createFakeLlama();
  const llama = createLlamaDriver(fakeLlama);
  const services = await createTestServices(createTestAdapters({ llama: fakeLlama }));
  const { adapters, conversations, preferences, voice } = services;
  if (hasModel) await installScriptedModel(services);
  preferences.setState({ language: 'fr-FR' });
  const { id: conversationId } = await conversations.createConversation();
  const { speech } = adapters;

  async function waitForPhase(phase: VoicePhase): Promise<void> {
    await waitUntil(() => voice.store.getState().phase === phase);
  }

  return {
    ...services,
    conversationId,
    llama,
    speech,
    waitForPhase,
    getSpokenTexts: () => speech.utterances.map(({ text }) => text),
    waitForNotice: () => waitUntil(() => voice.store.getState().notice),
    async openSession(): Promise<void> {
      voice.openSession(conversationId);
      await waitForPhase('listening');
    },
    async completeTurn(question: string, answer: string): Promise<void> {
      speech.recognizeText(question);
      await llama.finishCompletion(answer);
      await waitForPhase('listening');
    },
    async readMessages(role: TranscriptMessage['role']): Promise<TranscriptMessage[]> {
      const messages = await readMessages(services, conversationId);
      return messages.filter((message) => message.role === role);
    },
  };
}
