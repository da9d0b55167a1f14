// A child process that runs one operation on a device directory and kills itself at a given write.
// It prints one line for each fact that the app has reported as saved, and `writeCount N` at the end.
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
  /** The process dies before this write, counted from 1. Null lets the operation finish. */
  killIndex: number | null;
}

const CHECKPOINT_COUNT = 5;
const TIMER_SPEEDUP = 250;

const input: KillInput = JSON.parse(process.argv[2] ?? '');
const { writeSync } = fs;
let writeCount = 0;

function reportFact(fact: string): void {
  writeSync(process.stdout.fd, `${fact}\n`);
}

function countWrite(): void {
  writeCount += 1;
  if (writeCount === input.killIndex) process.kill(process.pid, 'SIGKILL');
}

/** Adds a kill point before each call. SQLite writes a page at a time, so some fall inside commits. */
function interceptCalls<Target extends object>(target: Target, names: (keyof Target)[]): void {
  for (const name of names) {
    const original = target[name] as (...args: unknown[]) => unknown;
    const intercepted = (...args: unknown[]): unknown => {
      countWrite();
      return original(...args);
    };
    Object.assign(target, { [name]: intercepted });
  }
}

function speedUpTimers(): void {
  const original = setTimeout;
  const faster = (callback: () => void, delayMs = 0) => original(callback, delayMs / TIMER_SPEEDUP);
  Object.assign(globalThis, { setTimeout: faster });
}

async function sendQuestion(engine: Engine, streamReply?: () => Promise<void>): Promise<void> {
  const result = await engine.chat.sendMessage(input.chatId, { text: 'Question' });
  reportFact('text Question');
  await streamReply?.();
  const reply = await waitForReply(result);
  reportFact(`text ${reply.text}`);
  for (const artifact of reply.artifacts) reportFact(`file ${artifact.localPath}`);
}

const operations: Record<Operation, (engine: Engine) => Promise<unknown>> = {
  send: (engine) => sendQuestion(engine),

  stream(engine) {
    speedUpTimers();
    const stream = engine.provider.queueOpenStream();
    return sendQuestion(engine, async () => {
      for (let count = 1; count <= CHECKPOINT_COUNT; count += 1) {
        stream.write(createTextEvent('Delta.'));
        const text = 'Delta.'.repeat(count);
        await waitUntil(async () => (await readTexts(engine, input.chatId)).includes(text));
        reportFact(`text ${text}`);
      }
      stream.end();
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
    reportFact('downloadStarted');
    await waitUntil(() => localModels.store.getState().models[0]?.weights.status.state === 'ready');
  },

  async import(engine) {
    await importBytes(engine, fs.readFileSync(input.archivePath));
    reportFact('imported');
  },

  async delete(engine) {
    await engine.conversations.deleteConversations([input.chatId]);
    reportFact('deleted');
  },
};

async function runOperation(): Promise<void> {
  const engine = await launchEngine(createTestAdapters({ deviceDirectory: input.deviceDirectory }));
  interceptCalls(fs, ['writeSync', 'fsyncSync', 'renameSync']);
  interceptCalls(fs.promises, ['writeFile', 'appendFile', 'copyFile', 'rename', 'rm']);
  await operations[input.operation](engine);
  countWrite();
  reportFact(`writeCount ${writeCount}`);
  process.exit(0);
}

void runOperation();
