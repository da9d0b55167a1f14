import { randomUUID } from 'node:crypto';

import WebSocket from 'ws';

import type { Socket } from '@/adapters/Network';
import type { HistoryMessage } from '@/services/chat/prompt/buildPrompt';
import { createServerProvider } from '@/services/providers/satchel/createServerProvider';
import type { Model } from '@/types/model';
import type { Provider } from '@/types/reply';

import { fetchModels, selectModel } from './catalog';
import type { Configuration } from './configuration';
import type { ProgramOptions } from './createProgram';
import { loadCredentials } from './credentials';
import { prepareOutputDirectory } from './outputFiles';

/** An unanswered close handshake would keep the process running for 30 s. */
const SOCKET_OPTIONS: WebSocket.ClientOptions & { closeTimeout: number } = { closeTimeout: 1_000 };

/** One conversation, held in memory only. */
export interface ChatSession {
  options: ProgramOptions;
  conversationId: string;
  provider: Provider;
  outputDirectory: string;
  models: Model[];
  model: Model;
  history: HistoryMessage[];
}

function createProvider({ serverUrl, token }: Configuration): Provider {
  return createServerProvider({
    serverUrl,
    openSocket: (url) => new WebSocket(url, SOCKET_OPTIONS) as Socket,
    // The command stores no balance, and a refused token reaches it as an error.
    account: { getSessionToken: () => token, applyBalance() {}, handleUnauthorized() {} },
  });
}

export async function createChatSession(options: ProgramOptions): Promise<ChatSession> {
  const credentials = await loadCredentials();
  const models = await fetchModels(credentials);
  return {
    options,
    conversationId: randomUUID(),
    provider: createProvider(credentials),
    models,
    model: selectModel(models, options.model),
    outputDirectory: await prepareOutputDirectory(options.outputDirectory),
    history: [],
  };
}
