import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';

import type { ArchivedConversation } from '@/services/backup/archiveFormat';
import { SatchelError } from '@/types/SatchelError';

import { runCleanups } from '../../support/cleanup';
import { launchEngine, listTitles, type Engine } from '../chat/support/launchEngine';
import { exportBytes, importBytes, launchWithSampleData, readVisibleData } from './support';

const CENTRAL_HEADER_SIGNATURE = Buffer.from('PK\x01\x02', 'latin1');
const UNCOMPRESSED_SIZE_OFFSET = 24;

let validBytes: Uint8Array;
let validData: Awaited<ReturnType<typeof readVisibleData>>;

beforeAll(async () => {
  const engine = await launchWithSampleData();
  validBytes = await exportBytes(engine);
  validData = await readVisibleData(engine);
  await runCleanups();
});

function editEntries(applyEdit: (entries: Unzipped) => void): Uint8Array {
  const entries = unzipSync(validBytes);
  applyEdit(entries);
  return zipSync(entries);
}

function editManifest(changes: object): Uint8Array {
  return editEntries((entries) => {
    const manifest = JSON.parse(strFromU8(entries['manifest.json'] ?? new Uint8Array()));
    entries['manifest.json'] = strToU8(JSON.stringify({ ...manifest, ...changes }));
  });
}

/** Edits the oldest conversation, which has the artifact and is imported after the others. */
function editReply(
  getChanges: (reply: ArchivedConversation['messages'][number]) => object,
): Uint8Array {
  const entryName = `conversations/${validData.conversations.at(-1)?.id}.json`;
  return editEntries((entries) => {
    const conversation = JSON.parse(strFromU8(entries[entryName] ?? new Uint8Array()));
    Object.assign(conversation.messages[1], getChanges(conversation.messages[1]));
    entries[entryName] = strToU8(JSON.stringify(conversation));
  });
}

function editArtifact(changes: object): Uint8Array {
  return editReply(({ artifacts }) => ({ artifacts: [{ ...artifacts[0], ...changes }] }));
}

/** Returns an archive whose only entry expands to `actualBytes` and declares `declaredBytes`. */
function createFalseSizeArchive(actualBytes: number, declaredBytes: number): Uint8Array {
  const bytes = Buffer.from(zipSync({ 'manifest.json': new Uint8Array(actualBytes) }));
  bytes.writeUInt32LE(
    declaredBytes,
    bytes.indexOf(CENTRAL_HEADER_SIGNATURE) + UNCOMPRESSED_SIZE_OFFSET,
  );
  return bytes;
}

async function expectEmptyDevice(engine: Engine): Promise<void> {
  await Promise.all([
    engine.conversations.refreshAllConversations(),
    engine.presets.refreshPresets(),
  ]);
  const directories = ['artifacts', 'attachments', 'tmp'];
  const names = await Promise.all(directories.map(engine.adapters.files.listDirectory));
  expect(await readVisibleData(engine)).toEqual({ conversations: [], presets: [] });
  expect(names.flat()).toEqual([]);
}

test.each<[string, string, () => Uint8Array]>([
  ['an empty file', 'backup_unrecognized', () => new Uint8Array()],
  ['a text file', 'backup_unrecognized', () => strToU8('hello '.repeat(20))],
  ['another ZIP file', 'backup_unrecognized', () => zipSync({ 'a.txt': strToU8('a') })],
  ["another app's manifest", 'backup_unrecognized', () => editManifest({ format: 'other' })],
  ['a newer version', 'backup_too_new', () => editManifest({ version: 2, presets: 1 })],
  ['a truncated archive', 'backup_damaged', () => validBytes.slice(0, -30)],
  [
    'an id that is a path',
    'backup_value_invalid',
    () => editManifest({ conversationIds: ['../a'] }),
  ],
  ['a missing conversation', 'backup_damaged', () => editManifest({ conversationIds: ['a'] })],
  ['a missing file', 'backup_damaged', () => editArtifact({ id: 'missing' })],
  [
    'a type that contradicts the kind',
    'backup_value_invalid',
    () => editArtifact({ mimeType: 'text/html' }),
  ],
  [
    'a message that is its own parent',
    'backup_value_invalid',
    () => editReply(({ id }) => ({ parentId: id })),
  ],
  [
    'a message id of another conversation',
    'backup_damaged',
    () => editReply(() => ({ id: validData.conversations[0]?.messages[0]?.id })),
  ],
  ['an entry larger than it declares', 'backup_damaged', () => createFalseSizeArchive(5e6, 100)],
  ['an entry above the limit', 'backup_entry_too_large', () => createFalseSizeArchive(1, 2e9)],
])('rejects %s with %s and changes nothing', async (_, code, createBytes) => {
  const engine = await launchEngine();

  await expect(importBytes(engine, createBytes())).rejects.toMatchObject({ code });

  await expectEmptyDevice(engine);
});

test('rejects an archive that exceeds the free disk space', async () => {
  const engine = await launchEngine();
  engine.adapters.files.setFreeBytes(validBytes.length + 100);

  await expect(importBytes(engine, validBytes)).rejects.toMatchObject({ code: 'backup_no_space' });
});

test('ignores the path and the extension in an archived fileName', async () => {
  const engine = await launchEngine();

  await importBytes(engine, editArtifact({ fileName: '../../a.html', localPath: '../a' }));

  expect(await engine.artifacts.listArtifacts(['csv'], 1)).toMatchObject([
    { fileName: 'a.csv', localPath: expect.stringMatching(/^artifacts\/[\w-]+\.csv$/) },
  ]);
});

test('replaces an unknown error code with unexpected', async () => {
  const engine = await launchEngine();

  await importBytes(
    engine,
    editReply(() => ({ failure: { code: 'future_code' } })),
  );

  const { conversations } = await readVisibleData(engine);
  expect(conversations.at(-1)?.messages[1]?.failure).toEqual({ code: 'unexpected' });
});

test('either imports the exact data or throws a SatchelError, for any corrupted byte', async () => {
  const engine = await launchEngine();
  const offsets = fc.noBias(fc.nat(validBytes.length - 1));

  await fc.assert(
    fc.asyncProperty(offsets, fc.integer({ min: 1, max: 255 }), async (offset, mask) => {
      const bytes = validBytes.map((byte, index) => (index === offset ? byte ^ mask : byte));

      const outcome = await importBytes(engine, bytes).catch((error: unknown) => error);

      if (outcome instanceof SatchelError) return expect(listTitles(engine)).toEqual([]);
      expect(await readVisibleData(engine)).toEqual(validData);
      await engine.conversations.deleteAllConversations();
    }),
    { seed: 20270110, numRuns: 100 },
  );
});
