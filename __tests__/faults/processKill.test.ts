import { execFile } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { sql } from 'drizzle-orm';
import { build } from 'esbuild';
import fc from 'fast-check';

import { selectUnfinishedMessages } from '@/db/messageRepository';

import { generateScriptedGguf } from '../../dev/gguf/generateScriptedGguf';
import { exportBytes, findChatId, launchWithSampleData } from '../services/backup/support';
import { readMessages } from '../services/chat/support/launchEngine';
import { startFileServer } from '../services/models/support/startFileServer';
import { createTemporaryDirectory, runCleanups } from '../support/cleanup';
import { createTestAdapters } from '../support/createTestAdapters';
import { createTestServices, type TestServices } from '../support/createTestServices';
import { waitUntil } from '../support/waitUntil';
import type { KillInput, Operation } from './support/killedApp';

const SEED = 20270110;
const PARALLEL_PROCESS_COUNT = 2;
const TEST_TIMEOUT_MS = 180_000;
const MODEL_BYTES = Buffer.from(generateScriptedGguf());
const SAMPLE_CONVERSATION_COUNT = 3;
const SAMPLE_TEXTS = ['Fruit prices', 'Here.'];

let workDirectory: string;
let chatId: string;

beforeAll(async () => {
  // The bundle finds its external packages from here.
  mkdirSync('node_modules/.cache', { recursive: true });
  workDirectory = path.resolve(mkdtempSync('node_modules/.cache/satchel-kill-'));
  await build({
    entryPoints: [path.join(__dirname, 'support/killedApp.ts')],
    outfile: path.join(workDirectory, 'app.js'),
    bundle: true,
    minify: true,
    platform: 'node',
    external: [
      'node-sqlite3-wasm',
      'exceljs',
      'docx',
      'pptxgenjs',
      'fast-formula-parser',
      '@formulajs/*',
    ],
  });
  writeFileSync(
    path.join(workDirectory, 'export.zip'),
    await exportBytes(await launchWithSampleData()),
  );
  const engine = await launchWithSampleData();
  chatId = findChatId(engine, 'Fruit prices');
  await engine.dispose();
  cpSync(engine.adapters.deviceDirectory, path.join(workDirectory, 'device'), { recursive: true });
  await runCleanups();
}, TEST_TIMEOUT_MS);

afterAll(() => rmSync(workDirectory, { recursive: true }));

/** Runs the operation on a copy of the sample device, and returns the copy and the reported facts. */
function runApp(operation: Operation, modelUrl: string, killIndex: number | null) {
  const deviceDirectory = createTemporaryDirectory();
  cpSync(path.join(workDirectory, 'device'), deviceDirectory, { recursive: true });
  const archivePath = path.join(workDirectory, 'export.zip');
  const input: KillInput = { operation, deviceDirectory, chatId, archivePath, modelUrl, killIndex };
  // Optimising SQLite's WebAssembly would take longer than the process lives.
  const args = ['--liftoff-only', path.join(workDirectory, 'app.js'), JSON.stringify(input)];
  return new Promise<{ deviceDirectory: string; facts: string[] }>((resolve, reject) => {
    execFile(process.execPath, args, (error, stdout) => {
      if (error && error.signal !== 'SIGKILL') reject(error);
      else resolve({ deviceDirectory, facts: stdout.split('\n') });
    });
  });
}

function getFactValues(facts: string[], name: string): string[] {
  return facts
    .filter((fact) => fact.startsWith(`${name} `))
    .map((fact) => fact.slice(name.length + 1));
}

async function expectConsistentStorage({ adapters: { files }, database }: TestServices) {
  const query = (text: string) => database.read((session) => session.values(sql.raw(text)));
  expect(await query('PRAGMA integrity_check')).toEqual([['ok']]);
  expect(await query('PRAGMA foreign_key_check')).toEqual([]);
  expect(await query('SELECT id FROM conversations WHERE deleted_at NOT NULL')).toEqual([]);
  expect(await database.read(selectUnfinishedMessages)).toEqual([]);
  expect(await files.listDirectory('tmp')).toEqual([]);

  for (const table of ['artifacts', 'attachments']) {
    const rows = await query(`SELECT DISTINCT local_path FROM ${table} WHERE local_path NOT NULL`);
    const paths = (await files.listDirectory(table)).map((name) => `${table}/${name}`);
    expect(paths.sort()).toEqual(rows.flat().sort());
  }
}

async function expectSavedMessages(services: TestServices, facts: string[]) {
  const messages = await readMessages(services, chatId);
  const [savedQuestion, ...savedReplies] = getFactValues(facts, 'text');
  const [question, reply] = messages.slice(SAMPLE_TEXTS.length);

  expect(messages.slice(0, SAMPLE_TEXTS.length).map(({ text }) => text)).toEqual(SAMPLE_TEXTS);
  expect([
    [1, 2],
    [1, 2, 3, 4],
  ]).toContainEqual(messages.map(({ seq }) => seq));
  if (savedQuestion) expect(question?.text).toBe(savedQuestion);
  for (const text of savedReplies) expect(reply?.text).toContain(text);
  const paths = reply?.artifacts.map(({ localPath }) => localPath) ?? [];
  expect(paths).toEqual(expect.arrayContaining(getFactValues(facts, 'file')));
}

async function expectCompletedDownload({ adapters, localModels }: TestServices, facts: string[]) {
  const getWeights = () => localModels.store.getState().models[0]?.weights;
  const weights = getWeights();
  if (facts.includes('downloadStarted')) expect(weights).toBeDefined();
  if (weights) {
    adapters.lifecycle.emit('foreground');
    await waitUntil(() => getWeights()?.status.state === 'ready');
    expect(readFileSync(path.join(adapters.dataDirectory, weights.path)).equals(MODEL_BYTES)).toBe(
      true,
    );
  }
  expect(await adapters.files.listDirectory('models')).toHaveLength(weights ? 1 : 0);
}

/** Returns a check that the conversation count changed by `change` or, unless reported, not at all. */
function expectAtomicChange(fact: string, change: number) {
  return async ({ conversations }: TestServices, facts: string[]): Promise<void> => {
    const count = conversations.store.getState().conversations.length;
    expect(facts.includes(fact) ? [change] : [0, change]).toContain(
      count - SAMPLE_CONVERSATION_COUNT,
    );
  };
}

test.each<[Operation, number, typeof expectSavedMessages]>([
  ['send', 18, expectSavedMessages],
  ['stream', 18, expectSavedMessages],
  ['fileWrite', 20, expectSavedMessages],
  ['download', 8, expectCompletedDownload],
  ['import', 18, expectAtomicChange('imported', SAMPLE_CONVERSATION_COUNT)],
  ['delete', 18, expectAtomicChange('deleted', -1)],
])(
  'a kill during %s, at each of %d random writes, loses nothing that was saved',
  async (operation, killCount, expectOutcome) => {
    const { url } = await startFileServer(MODEL_BYTES);
    const completeRun = await runApp(operation, url, null);
    const writeCount = Number(getFactValues(completeRun.facts, 'writeCount')[0]);
    const writeIndexes = fc.noBias(fc.integer({ min: 1, max: writeCount }));
    const distinctIndexes = fc.uniqueArray(writeIndexes, {
      minLength: killCount,
      maxLength: killCount,
    });
    const [killIndexes = []] = fc.sample(distinctIndexes, { seed: SEED, numRuns: 1 });

    async function killAndRelaunch(killIndex: number): Promise<void> {
      const { deviceDirectory, facts } = await runApp(operation, url, killIndex);
      const services = await createTestServices(createTestAdapters({ deviceDirectory }));
      await expectConsistentStorage(services);
      await expectOutcome(services, facts);
      await services.dispose();
    }

    while (killIndexes.length > 0) {
      await Promise.all(killIndexes.splice(0, PARALLEL_PROCESS_COUNT).map(killAndRelaunch));
    }
  },
  TEST_TIMEOUT_MS,
);
