import { act, screen, waitFor } from '@testing-library/react-native';

import type { Adapters } from '@/adapters/Adapters';
import type { Account } from '@/types/account';

import {
  createFakeLlama,
  type FakeCompletion,
  type FakeLlama,
} from '../../services/models/support/createFakeLlama';
import { HOSTED_MODEL } from '../../support/accountFixtures';
import { createTestAdapters } from '../../support/createTestAdapters';
import type { TestServices } from '../../support/createTestServices';
import { pressButton } from '../../support/pressButton';
import { renderApp, type RenderedApp } from '../../support/renderApp';
import { MOCK_CREDENTIALS, startMockAccountServer } from '../../support/startMockAccountServer';
import { sendMessage } from '../../support/userActions';

export const CHAT_TITLE = 'Test chat';

export interface RenderChatOptions {
  adapters?: Partial<Adapters>;
  /** Stores data before the launch. The conversation exists and uses the scripted model. */
  prepareServices?: (services: TestServices, conversationId: string) => unknown;
}

export interface FakeChat extends RenderedApp {
  llama: FakeLlama;
  /** Sends `text` and returns the completion that answers it. */
  startReply(text: string): Promise<FakeCompletion>;
  /** Runs `action` and returns the completion that it starts. */
  captureCompletion(action: () => unknown): Promise<FakeCompletion>;
  /** Sends `question` and waits until `answer` is stored. */
  completeTurn(question: string, answer: string): Promise<void>;
}

export const getComposer = () => screen.getByLabelText('Message');

export function waitUntilIdle(): Promise<void> {
  return waitFor(() => expect(screen.queryByLabelText('Stop')).toBeNull());
}

export async function finishReply(completion: FakeCompletion, content: string): Promise<void> {
  await screen.findByLabelText('Stop');
  await act(async () => {
    completion.emitToken({ content });
    completion.resolveCompletion();
  });
  await waitUntilIdle();
}

export async function openChat(): Promise<void> {
  await pressButton(new RegExp(`^${CHAT_TITLE}`));
  await screen.findByLabelText('Message');
}

/** Sends a message through the services and waits for its reply. */
export async function storeTurn(
  { chat }: TestServices,
  conversationId: string,
  text: string,
): Promise<void> {
  const result = await chat.sendMessage(conversationId, { text });
  if (result.status === 'blocked')
    throw new Error(`sendMessage was blocked: ${JSON.stringify(result.reason)}`);
  await result.completion;
}

/** Launches the app with the scripted GGUF in real llama.cpp, and opens a conversation. */
export async function renderChat(options: RenderChatOptions = {}): Promise<RenderedApp> {
  const app = await renderApp({
    adapters: createTestAdapters(options.adapters),
    hasScriptedModel: true,
    async prepareServices(services) {
      const { id } = await services.conversations.createConversation();
      await services.conversations.updateConversation(id, { title: CHAT_TITLE });
      await options.prepareServices?.(services, id);
    },
  });
  await openChat();
  return app;
}

/** Like `renderChat`, but the test writes each reply. A turn stored by `prepare` is answered immediately. */
export async function renderFakeChat(options: RenderChatOptions = {}): Promise<FakeChat> {
  const llama = createFakeLlama();
  llama.onCompletion = (completion) => {
    completion.emitToken({ content: `Answer ${llama.completions.length}` });
    completion.resolveCompletion();
  };
  const app = await renderChat({ ...options, adapters: { llama, ...options.adapters } });
  llama.onCompletion = () => {};

  async function captureCompletion(action: () => unknown): Promise<FakeCompletion> {
    const index = llama.completions.length;
    await action();
    await waitFor(() => expect(llama.completions.length).toBeGreaterThan(index));
    return llama.completions[index]!;
  }
  const startReply = (text: string) => captureCompletion(() => sendMessage(text));

  return {
    ...app,
    llama,
    captureCompletion,
    startReply,
    completeTurn: async (question, answer) => finishReply(await startReply(question), answer),
  };
}

/** Like `renderFakeChat`, but signed in and with the hosted model selected. */
export async function renderHostedChat(account: Partial<Account> = {}): Promise<FakeChat> {
  const server = await startMockAccountServer(account);
  return renderFakeChat({
    adapters: { serverUrl: server.url },
    async prepareServices(services, conversationId) {
      await services.account.signInWithPassword(server.account.email, MOCK_CREDENTIALS.password);
      await services.models.refreshModels();
      const model = services.models.getModel(HOSTED_MODEL.id)!;
      await services.conversations.setModel(conversationId, model);
    },
  });
}
