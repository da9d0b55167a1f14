import { createTestAdapters } from '../../support/createTestAdapters';
import { createTestServices, installScriptedModel } from '../../support/createTestServices';
import { waitUntil } from '../../support/waitUntil';

/** A llama.cpp whose one running completion is streamed by the test. */
function createManualLlama() {
  let current = null;

  function endCompletion(isInterrupted) {
    const { content, resolve } = current;
    current = null;
    resolve({
      text: content,
      content,
      tokens_predicted: 1,
      stopped_eos: !isInterrupted,
      context_full: false,
      interrupted: isInterrupted,
      timings: { prompt_n: 1, predicted_per_second: 1 },
    });
  }

  const context = {
    gpu: false,
    completion: (_params, onToken) =>
      new Promise((resolve, reject) => {
        current = { content: '', onToken, resolve, reject };
      }),
    stopCompletion: async () => current && endCompletion(true),
    countChatTokens: async () => 1,
    release: async () => {},
  };

  async function streamText(text) {
    await waitUntil(() => current);
    current.content += text;
    current.onToken({ content: current.content });
  }

  return {
    initLlama: async () => context,
    streamText,
    async finishWith(text) {
      await streamText(text);
      endCompletion(false);
    },
    async failCompletion() {
      (await waitUntil(() => current)).reject(new Error('decode failed'));
      current = null;
    },
  };
}

/** Creates the real services with French as the voice language, and a conversation on a local model. */
export async function startVoiceTest({ hasModel = true } = {}) {
  const llama = createManualLlama();
  const services = await createTestServices(createTestAdapters({ llama }));
  const { adapters, conversations, preferences, voice } = services;
  if (hasModel) await installScriptedModel(services);
  preferences.setState({ language: 'fr-FR' });
  const { id: conversationId } = await conversations.createConversation();
  const { speech } = adapters;

  function waitForPhase(phase) {
    return waitUntil(() => voice.store.getState().phase === phase);
  }

  return {
    ...services,
    conversationId,
    llama,
    speech,
    waitForPhase,
    getSpokenTexts: () => speech.utterances.map(({ text }) => text),
    waitForNotice: () => waitUntil(() => voice.store.getState().notice),
    async openSession() {
      voice.openSession(conversationId);
      await waitForPhase('listening');
    },
    async completeTurn(question, answer) {
      speech.say(question);
      await llama.finishWith(answer);
      await waitForPhase('listening');
    },
    async readMessages(role) {
      const transcript = conversations.openTranscript(conversationId);
      await waitUntil(() => transcript.store.getState().status === 'ready');
      transcript.close();
      return transcript.store.getState().messages.filter((message) => message.role === role);
    },
  };
}
