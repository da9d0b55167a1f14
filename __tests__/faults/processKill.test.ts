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
  // The bundle resolves its external packages from this directory.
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

/** Runs the operation on a copy of the sample device, and returns the copy and its stdout lines. */
function runApp(operation: Operation, modelUrl: string, killIndex: number | null) {
  const deviceDirectory = createTemporaryDirectory();
  cpSync(path.join(workDirectory, 'device'), deviceDirectory, { recursive: true });
  const archivePath = path.join(workDirectory, 'export.zip');
  const input: KillInput = { operation, deviceDirectory, chatId, archivePath, modelUrl, killIndex };
  // Optimising SQLite's WebAssembly would take longer than the process runs.
  const args = ['--liftoff-only', path.join(workDirectory, 'app.js'), JSON.stringify(input)];
  return new Promise<{ deviceDirectory: string; outputLines: string[] }>((resolve, reject) => {
    execFile(process.execPath, args, (error, stdout) => {
      if (error && error.signal !== 'SIGKILL') reject(error);
      else resolve({ deviceDirectory, outputLines: stdout.split('\n') });
    });
  });
}

function getOutputValues(outputLines: string[], name: string): string[] {
  return outputLines
    .filter((line) => line.startsWith(`${name} `))
    .map((line) => line.slice(name.length + 1));
}

async function expectConsistentStorage({ adapters: { files }, database }: TestServices) {
  const runQuery = (text: string) => database.read((session) => session.values(sql.raw(text)));
  expect(await runQuery('PRAGMA integrity_check')).toEqual([['ok']]);
  expect(await runQuery('PRAGMA foreign_key_check')).toEqual([]);
  expect(await runQuery('SELECT id FROM conversations WHERE deleted_at NOT NULL')).toEqual([]);
  expect(await database.read(selectUnfinishedMessages)).toEqual([]);
  expect(await files.listDirectory('tmp')).toEqual([]);

  for (const table of ['artifacts', 'attachments']) {
    const rows = await runQuery(
      `SELECT DISTINCT local_path FROM ${table} WHERE local_path NOT NULL`,
    );
    const paths = (await files.listDirectory(table)).map((name) => `${table}/${name}`);
    expect(paths.sort()).toEqual(rows.flat().sort());
  }
}

async function expectSavedMessages(services: TestServices, outputLines: string[]) {
  const messages = await readMessages(services, chatId);
  const [savedQuestion, ...savedReplies] = getOutputValues(outputLines, 'text');
  const [question, reply] = messages.slice(SAMPLE_TEXTS.length);

  expect(messages.slice(0, SAMPLE_TEXTS.length).map(({ text }) => text)).toEqual(SAMPLE_TEXTS);
  expect([
    [1, 2],
    [1, 2, 3, 4],
  ]).toContainEqual(messages.map(({ seq }) => seq));
  if (savedQuestion) expect(question?.text).toBe(savedQuestion);
  for (const text of savedReplies) expect(reply?.text).toContain(text);
  const paths = reply?.artifacts.map(({ localPath }) => localPath) ?? [];
  expect(paths).toEqual(expect.arrayContaining(getOutputValues(outputLines, 'file')));
}

async function expectCompletedDownload(
  { adapters, localModels }: TestServices,
  outputLines: string[],
) {
  const getWeights = () => localModels.store.getState().models[0]?.weights;
  const weights = getWeights();
  if (outputLines.includes('downloadStarted')) expect(weights).toBeDefined();
  if (weights) {
    adapters.lifecycle.emitEvent('foreground');
    await waitUntil(() => getWeights()?.status.state === 'ready');
    expect(readFileSync(path.join(adapters.dataDirectory, weights.path)).equals(MODEL_BYTES)).toBe(
      true,
    );
  }
  expect(await adapters.files.listDirectory('models')).toHaveLength(weights ? 1 : 0);
}

/** The conversation count must change by `countChange`, or by 0 if `successLine` was not printed. */
function createAtomicityAssertion(successLine: string, countChange: number) {
  return async ({ conversations }: TestServices, outputLines: string[]): Promise<void> => {
    const conversationCount = conversations.store.getState().conversations.length;
    expect(outputLines.includes(successLine) ? [countChange] : [0, countChange]).toContain(
      conversationCount - SAMPLE_CONVERSATION_COUNT,
    );
  };
}

test.each<[Operation, number, typeof expectSavedMessages]>([
  ['send', 18, expectSavedMessages],
  ['stream', 18, expectSavedMessages],
  ['fileWrite', 20, expectSavedMessages],
  ['download', 8, expectCompletedDownload],
  ['import', 18, createAtomicityAssertion('imported', SAMPLE_CONVERSATION_COUNT)],
  ['delete', 18, createAtomicityAssertion('deleted', -1)],
])(
  'a kill during %s, at each of %d random writes, loses nothing that was saved',
  async (operation, killCount, expectOutcome) => {
    const { url } = await startFileServer(MODEL_BYTES);
    const completeRun = await runApp(operation, url, null);
    const writeCount = Number(getOutputValues(completeRun.outputLines, 'writeCount')[0]);
    const writeIndexes = fc.noBias(fc.integer({ min: 1, max: writeCount }));
    const distinctIndexes = fc.uniqueArray(writeIndexes, {
      minLength: killCount,
      maxLength: killCount,
    });
    const [killIndexes = []] = fc.sample(distinctIndexes, { seed: SEED, numRuns: 1 });

    let killedRunCount = 0;

    async function killAndRelaunch(killIndex: number): Promise<void> {
      const { deviceDirectory, outputLines } = await runApp(operation, url, killIndex);
      if (getOutputValues(outputLines, 'writeCount').length === 0) killedRunCount += 1;
      const services = await createTestServices(createTestAdapters({ deviceDirectory }));
      await expectConsistentStorage(services);
      await expectOutcome(services, outputLines);
      await services.dispose();
    }

    while (killIndexes.length > 0) {
      await Promise.all(killIndexes.splice(0, PARALLEL_PROCESS_COUNT).map(killAndRelaunch));
    }
    // The write count varies between runs, so a run can finish before a high killIndex.
    expect(killedRunCount).toBeGreaterThan(killCount / 2);
  },
  TEST_TIMEOUT_MS,
);
