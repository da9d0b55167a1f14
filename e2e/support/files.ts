import type { Locator } from '@playwright/test';

import type { AppDriver } from './AppDriver';
import { ChatDriver } from './ChatDriver';
import { saveKey } from './openRouterKey';

const EVENTS_STORAGE_KEY = 'scriptedEvents';

/** Starts a chat with a model on the user's own OpenRouter key. */
export async function startKeyChat(app: AppDriver, modelName: string): Promise<ChatDriver> {
  await app.continueOffline();
  await saveKey(app);
  const chat = new ChatDriver(app);
  await chat.startChat(modelName);
  return chat;
}

/** Sends the first message to OpenRouter, which needs the user's agreement. */
export async function sendFirstMessage(app: AppDriver, text: string): Promise<void> {
  await new ChatDriver(app).sendMessage(text);
  await app.getButton('Agree and send').click();
}

export function getFileCard(app: AppDriver, fileName: string): Locator {
  return app.page.getByTestId('artifact-card').filter({ hasText: fileName });
}

/** Runs in the page. Services keep the `fetch` that they find at launch, so it is wrapped before that. */
function installScriptedFetch(storageKey: string): void {
  function wrapFetch(simulator: Window['simulator']): void {
    Object.defineProperty(window, 'simulator', { value: simulator });
    const { network } = simulator.adapters;
    const originalFetch = network.fetch;
    network.fetch = async (input, init) => {
      const events = sessionStorage.getItem(storageKey);
      if (!events || !String(input).endsWith('/chat/completions'))
        return originalFetch(input, init);
      sessionStorage.removeItem(storageKey);
      const body = new ReadableStream({
        start(controller) {
          controller.enqueue(new TextEncoder().encode(events));
          if (events.endsWith('[DONE]\n\n')) controller.close();
        },
      });
      return new Response(body, { headers: { 'Content-Type': 'text/event-stream' } });
    };
  }
  Object.defineProperty(window, 'simulator', { configurable: true, set: wrapFetch });
}

/** Starts a chat whose replies `scriptFileCall` can supply. */
export async function startScriptedChat(app: AppDriver): Promise<ChatDriver> {
  await app.page.addInitScript(installScriptedFetch, EVENTS_STORAGE_KEY);
  await app.launchApp();
  return startKeyChat(app, 'Scripted Coder');
}

/** Makes the next chat request stream `argumentsJson` as a `create_file` call. */
export async function scriptFileCall(
  app: AppDriver,
  argumentsJson: string,
  { isFinished = true } = {},
): Promise<void> {
  const call = {
    index: 0,
    id: 'call',
    function: { name: 'create_file', arguments: argumentsJson },
  };
  const choices = [
    { delta: { tool_calls: [call] }, finish_reason: isFinished ? 'tool_calls' : null },
  ];
  const events = `data: ${JSON.stringify({ choices })}\n\n${isFinished ? 'data: [DONE]\n\n' : ''}`;
  await app.page.evaluate(({ key, value }) => sessionStorage.setItem(key, value), {
    key: EVENTS_STORAGE_KEY,
    value: events,
  });
}

/** Deletes every artifact's file and keeps its record. */
export async function deleteStoredFiles(app: AppDriver): Promise<void> {
  await app.page.evaluate(() => window.simulator.adapters.files.deletePath('artifacts'));
}
