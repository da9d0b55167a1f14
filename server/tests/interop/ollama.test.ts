import { execFile } from 'node:child_process';
import { copyFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import {
  createTemporaryDirectory,
  findFreePort,
  SERVER_DIRECTORY,
  startProcess,
  waitUntilHealthy,
} from '../support/processes.js';
import { startChat } from '../support/server.js';
import { CREATE_FILE_TOOL } from '../support/socket.js';

const GGUF_SOURCE_DIRECTORY = join(SERVER_DIRECTORY, '../dev/gguf');

// The generator belongs to the app's package, so it is loaded by path and not type-checked here.
const { generateScriptedGguf } = (await import(
  join(GGUF_SOURCE_DIRECTORY, 'generateScriptedGguf.ts')
)) as { generateScriptedGguf: () => Uint8Array };

/** Starts Ollama with the scripted GGUF and returns its OpenAI-compatible base URL. */
async function startOllama(): Promise<string> {
  const directory = createTemporaryDirectory();
  writeFileSync(join(directory, 'scripted.gguf'), generateScriptedGguf());
  copyFileSync(join(GGUF_SOURCE_DIRECTORY, 'Modelfile'), join(directory, 'Modelfile'));

  const address = `127.0.0.1:${await findFreePort()}`;
  const env = { ...process.env, HOME: directory, OLLAMA_HOST: address, OLLAMA_NO_CLOUD: '1' };
  const options = { cwd: directory, env: { ...env, OLLAMA_MODELS: join(directory, 'models') } };
  await startProcess('ollama', ['serve'], options);
  await waitUntilHealthy(`http://${address}/api/version`);
  await promisify(execFile)('ollama', ['create', 'scripted-pro'], options);
  return `http://${address}/v1`;
}

async function startOllamaChat() {
  const environment = { HOSTED_BASE_URL: await startOllama() };
  return startChat({ plan: 'pro' }, { environment });
}

test('relays text and charges its tokens', async () => {
  const { socket } = await startOllamaChat();

  const { text, finalFrame } = await socket.requestReply({ text: 'Bonjour' });

  expect(text).toBe('Salut, voilà une réponse en français.');
  expect(finalFrame.outputTokens).toBeGreaterThan(0);
  expect(finalFrame).toMatchObject({
    type: 'done',
    balance: { allowanceUsedTokens: finalFrame.outputTokens },
  });
});

test('relays a tool call', async () => {
  const { socket } = await startOllamaChat();

  const { deltas } = await socket.requestReply({ text: 'Make a CSV', tools: [CREATE_FILE_TOOL] });

  const toolArguments = deltas.map((delta) => delta.toolCall?.arguments ?? '').join('');
  expect(JSON.parse(toolArguments)).toMatchObject({ kind: 'csv', fileName: 'fruits.csv' });
});

test('ends an endless reply at its reservation', async () => {
  const { socket } = await startOllamaChat();

  const { finalFrame } = await socket.requestReply({ text: 'Never stop', maxOutputTokens: 20 });

  expect(finalFrame).toMatchObject({ finishReason: 'length', outputTokens: 20 });
});

test('stops an endless reply', async () => {
  const { socket } = await startOllamaChat();

  const { finalFrame } = await socket.stopReply(
    await socket.startStreamingReply({ text: 'Never stop' }),
  );

  expect(finalFrame.type).toBe('stop');
});
