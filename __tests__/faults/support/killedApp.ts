// A child process that runs one operation on a device directory and kills itself at a given write.
// It prints one line for each change that the app has reported as saved, and `writeCount N` at the end.
import fs from 'node:fs';

import { createLocalModelService } from '@/services/models/createLocalModelService';

import { importBytes } from '../../services/backup/support';
import { createCallEvent, createTextEvent, FINISH } from '../../services/chat/support/fakeProvider';
import {
  launchEngine,
  readTexts,
  waitForReply,
  type Engine,
} from '../../services/chat/support/launchEngine';
import { createTestAdapters } from '../../support/createTestAdapters';
import { waitUntil } from '../../support/waitUntil';

export type Operation = 'send' | 'stream' | 'fileWrite' | 'download' | 'import' | 'delete';

export interface KillInput {
  operation: Operation;
  deviceDirectory: string;
  chatId: string;
  archivePath: string;
  modelUrl: string;
  /** The process is killed before this write, counted from 1. Null lets the operation finish. */
  killIndex: number | null;
}

const CHECKPOINT_COUNT = 5;
const TIMEOUT_DIVISOR = 250;

const input: KillInput = JSON.parse(process.argv[2] ?? '');
const { writeSync } = fs;
let writeCount = 0;

function printLine(line: string): void {
  writeSync(process.stdout.fd, `${line}\n`);
}

function countWrite(): void {
  writeCount += 1;
  if (writeCount === input.killIndex) process.kill(process.pid, 'SIGKILL');
}

/** Adds a kill point before each call. SQLite writes a page at a time, so some occur during commits. */
function interceptCalls<Target extends object>(target: Target, names: (keyof Target)[]): void {
  for (const name of names) {
    const originalMethod = target[name] as (...args: unknown[]) => unknown;
    const interceptedMethod = (...args: unknown[]): unknown => {
      countWrite();
      return originalMethod(...args);
    };
    Object.assign(target, { [name]: interceptedMethod });
  }
}

function scaleTimeouts(): void {
  const originalSetTimeout = setTimeout;
  const setScaledTimeout = (callback: () => void, delayMs = 0) =>
    originalSetTimeout(callback, delayMs / TIMEOUT_DIVISOR);
  Object.assign(globalThis, { setTimeout: setScaledTimeout });
}

async function sendQuestion(engine: Engine, streamReply?: () => Promise<void>): Promise<void> {
  const result = await engine.chat.sendMessage(input.chatId, { text: 'Question' });
  printLine('text Question');
  await streamReply?.();
  const reply = await waitForReply(result);
  printLine(`text ${reply.text}`);
  for (const artifact of reply.artifacts) printLine(`file ${artifact.localPath}`);
}

const operations: Record<Operation, (engine: Engine) => Promise<unknown>> = {
  send: (engine) => sendQuestion(engine),

  stream(engine) {
    scaleTimeouts();
    const stream = engine.provider.queueOpenStream();
    return sendQuestion(engine, async () => {
      for (let count = 1; count <= CHECKPOINT_COUNT; count += 1) {
        stream.writeEvents(createTextEvent('Delta.'));
        const text = 'Delta.'.repeat(count);
        await waitUntil(async () => (await readTexts(engine, input.chatId)).includes(text));
        printLine(`text ${text}`);
      }
      stream.endReply();
    });
  },

  fileWrite(engine) {
    const calls = [0, 1, 2].map((index) => createCallEvent({ fileName: `${index}.csv` }, index));
    engine.provider.queueReply(createTextEvent('Files'), ...calls, FINISH);
    return sendQuestion(engine);
  },

  async download(engine) {
    const localModels = await createLocalModelService(engine);
    localModels.downloadModel({ name: 'Model', url: input.modelUrl, bytes: null, sha256: null });
    printLine('downloadStarted');
    await waitUntil(() => localModels.store.getState().models[0]?.weights.status.state === 'ready');
  },

  async import(engine) {
    await importBytes(engine, fs.readFileSync(input.archivePath));
    printLine('imported');
  },

  async delete(engine) {
    await engine.conversations.deleteConversations([input.chatId]);
    printLine('deleted');
  },
};

async function runOperation(): Promise<void> {
  const engine = await launchEngine(createTestAdapters({ deviceDirectory: input.deviceDirectory }));
  interceptCalls(fs, ['writeSync', 'fsyncSync', 'renameSync']);
  interceptCalls(fs.promises, ['writeFile', 'appendFile', 'copyFile', 'rename', 'rm']);
  await operations[input.operation](engine);
  countWrite();
  printLine(`writeCount ${writeCount}`);
  process.exit(0);
}

void runOperation();
