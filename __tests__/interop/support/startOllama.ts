import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFile, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import which from 'which';

import { generateScriptedGguf } from '../../../dev/gguf/generateScriptedGguf';
import { waitUntil } from '../../support/waitUntil';

const TOOLS_MODELFILE_PATH = path.join(__dirname, '../../../dev/gguf/Modelfile');
const PLAIN_MODELFILE = 'FROM ./scripted.gguf\nPARAMETER num_thread 1\n';

export interface OllamaServer {
  /** A host and port without a scheme. */
  address: string;
  stopServer(): Promise<void>;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts the Ollama on PATH with the scripted GGUF as `scripted` (with tools) and `plain` (without). */
export async function startOllama(): Promise<OllamaServer> {
  const executablePath = await which('ollama');
  const directory = await mkdtemp(path.join(tmpdir(), 'satchel-ollama-'));
  const address = `127.0.0.1:${await findFreePort()}`;
  const env = {
    ...process.env,
    HOME: directory,
    OLLAMA_HOST: address,
    OLLAMA_MODELS: path.join(directory, 'models'),
    OLLAMA_NO_CLOUD: '1',
  };
  const child = spawn(executablePath, ['serve'], { env, stdio: 'ignore' });
  const exitPromise = once(child, 'exit');
  const runOllama = (...commandArguments: string[]) =>
    promisify(execFile)(executablePath, commandArguments, { env, cwd: directory });

  async function stopServer(): Promise<void> {
    child.kill();
    await exitPromise;
    await rm(directory, { recursive: true });
  }

  try {
    await writeFile(path.join(directory, 'scripted.gguf'), generateScriptedGguf());
    await copyFile(TOOLS_MODELFILE_PATH, path.join(directory, 'Modelfile'));
    await writeFile(path.join(directory, 'Modelfile.plain'), PLAIN_MODELFILE);
    await waitUntil(() => fetch(`http://${address}/api/version`).catch(() => null));
    await runOllama('create', 'scripted');
    await runOllama('create', 'plain', '--file', 'Modelfile.plain');
  } catch (error) {
    await stopServer();
    throw error;
  }
  return { address, stopServer };
}
