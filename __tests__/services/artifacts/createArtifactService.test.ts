import type { MediaInput } from '@/services/artifacts/ArtifactService';
import { MAX_MEDIA_BYTES } from '@/services/artifacts/limits';
import { ARTIFACT_KINDS } from '@/types/artifact';

import { snapshotDevice } from '../../support/createTestAdapters';
import { createTestServices, type TestServices } from '../../support/createTestServices';
import { addArtifact, addReply } from './support/addArtifact';
import { getTexts, readPackage } from './support/readPackage';
import { createCall } from './support/renderContent';
import { FRUITS, INVOICE } from './support/sampleContent';

const FRUIT_CALL = createCall('csv', FRUITS, 'fruits.csv');
const IMAGE_INPUT: MediaInput = {
  kind: 'image',
  mimeType: 'image/jpeg',
  bytes: new Uint8Array([1, 2]),
  prompt: 'A red kite',
};

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

function listAllArtifacts({ artifacts } = services) {
  return artifacts.listArtifacts(ARTIFACT_KINDS, 50);
}

async function listStoredFiles(): Promise<string[]> {
  const { files } = services.adapters;
  return [...(await files.listDirectory('artifacts')), ...(await files.listDirectory('tmp'))];
}

describe('storage', () => {
  test('keeps a file byte-identical when another of the same name is deleted', async () => {
    const first = await addArtifact(services, createCall('xlsx', [['a']], 'budget.xlsx'));
    const second = await addArtifact(services, createCall('xlsx', [['b']], 'budget.xlsx'));
    const expectedBytes = await services.adapters.files.readBytes(second.localPath);
    await services.artifacts.deleteArtifact(first);
    expect(await services.adapters.files.readBytes(second.localPath)).toEqual(expectedBytes);
  });

  test('opens a PDF after the data directory has moved', async () => {
    const artifact = await addArtifact(services, createCall('pdf', INVOICE));
    const movedServices = await createTestServices(snapshotDevice(services.adapters));
    await services.adapters.files.deletePath(artifact.localPath);
    await movedServices.artifacts.openExternally((await listAllArtifacts(movedServices))[0]!);
    expect(movedServices.adapters.sharing.viewedFiles[0]?.bytes).toHaveLength(artifact.bytes);
  });

  test('numbers the versions of a file name within its conversation', async () => {
    const reply = await addReply(services);
    const first = await addArtifact(services, FRUIT_CALL, reply);
    const second = await addArtifact(
      services,
      FRUIT_CALL,
      await addReply(services, '', reply.conversationId),
    );
    const unrelated = await addArtifact(services, FRUIT_CALL);
    expect([first.version, second.version, unrelated.version]).toEqual([1, 2, 1]);
  });

  test('lists the requested kinds, newest first, up to the limit', async () => {
    for (const fileName of ['a', 'b', 'c']) {
      await addArtifact(services, createCall('csv', FRUITS, fileName));
    }
    await addArtifact(services, IMAGE_INPUT);
    const artifacts = await services.artifacts.listArtifacts(['csv'], 2);
    expect(artifacts.map(({ fileName }) => fileName)).toEqual(['c.csv', 'b.csv']);
  });

  test('deletes the file with its row', async () => {
    await services.artifacts.deleteArtifact(await addArtifact(services, FRUIT_CALL));
    expect([await listAllArtifacts(), await listStoredFiles()]).toEqual([[], []]);
  });

  test('reports a full disk and leaves no partial file', async () => {
    const reply = await addReply(services);
    services.adapters.files.setFreeBytes(10);
    await expect(services.artifacts.writeDocument(reply.id, FRUIT_CALL)).rejects.toMatchObject({
      code: 'disk_full',
    });
    expect(await listStoredFiles()).toEqual([]);
  });
});

describe('a missing file', () => {
  test('is reported on sharing and keeps its record', async () => {
    const artifact = await addArtifact(services, FRUIT_CALL);
    await services.adapters.files.deletePath(artifact.localPath);
    await expect(services.artifacts.shareArtifact(artifact)).rejects.toMatchObject({
      code: 'file_missing',
    });
    expect(await listAllArtifacts()).toHaveLength(1);
  });

  test('is restored from its stored content', async () => {
    const { files } = services.adapters;
    const artifact = await addArtifact(services, FRUIT_CALL);
    const expectedBytes = await files.readBytes(artifact.localPath);
    await files.deletePath(artifact.localPath);
    await services.artifacts.restoreFile(artifact.id);
    expect(await files.readBytes(artifact.localPath)).toEqual(expectedBytes);
  });
});

describe('media', () => {
  test.each([
    [undefined, 'a-red-kite.jpg'],
    ['kite.png', 'kite.jpg'],
  ])('names an image requested as %s by its actual type', async (fileName, expected) => {
    expect((await addArtifact(services, { ...IMAGE_INPUT, fileName })).fileName).toBe(expected);
  });

  test.each([
    ['a type of another kind', () => ({ mimeType: 'text/html' }), 'file_media_unsupported'],
    ['no bytes', () => ({ bytes: new Uint8Array() }), 'file_media_unsupported'],
    [
      'more than 200 MB',
      () => ({ bytes: new Uint8Array(MAX_MEDIA_BYTES + 1) }),
      'file_media_too_large',
    ],
  ])('rejects %s', async (_name, createChange, code) => {
    await expect(
      addArtifact(services, { ...IMAGE_INPUT, ...createChange() }),
    ).rejects.toMatchObject({
      code,
    });
  });
});

describe('saving a reply', () => {
  const MARKDOWN = '# Packing list\n\n- **Passport**\n- Charger';

  test('attaches a Word document with the text of the reply', async () => {
    await services.artifacts.saveReply(await addReply(services, MARKDOWN), 'docx');
    const [artifact] = await listAllArtifacts();
    const file = readPackage(await services.adapters.files.readBytes(artifact!.localPath));
    const paragraphs = getTexts(file.findElements('word/document.xml', 'w:p'));
    expect(paragraphs).toEqual(['Packing list', 'Passport', 'Charger']);
  });

  test('names the file after the first line', async () => {
    await services.artifacts.saveReply(await addReply(services, MARKDOWN), 'docx');
    expect(await listAllArtifacts()).toMatchObject([{ fileName: 'packing-list.docx' }]);
  });

  test('attaches a PDF with selectable text', async () => {
    await services.artifacts.saveReply(await addReply(services, MARKDOWN), 'pdf');
    const [artifact] = await listAllArtifacts();
    expect(await services.adapters.pdf.extractText(artifact!.localPath)).toMatch(
      /Packing list\s+Passport\s+Charger/,
    );
  });

  test('notifies subscribers with the message id', async () => {
    const listener = jest.fn();
    const reply = await addReply(services, MARKDOWN);
    services.artifacts.subscribe(listener);
    await services.artifacts.saveReply(reply, 'docx');
    expect(listener.mock.calls).toEqual([[reply.id]]);
  });

  test('rejects a reply without text', async () => {
    await expect(
      services.artifacts.saveReply(await addReply(services, ' '), 'pdf'),
    ).rejects.toMatchObject({ code: 'file_reply_empty' });
  });

  test('leaves no file when the reply was deleted before the insert', async () => {
    await expect(
      services.artifacts.saveReply({ id: 'deleted', text: MARKDOWN }, 'docx'),
    ).rejects.toThrow();
    expect(await listStoredFiles()).toEqual([]);
  });
});

test('shares Markdown under a sanitised name', async () => {
  await services.artifacts.shareMarkdown({
    title: 'Trip: day 1/2',
    markdown: '# Café',
    format: 'markdown',
  });
  const [file] = services.adapters.sharing.sharedFiles;
  expect([file?.fileName, new TextDecoder().decode(file?.bytes)]).toEqual([
    'Trip day 1 2.md',
    '# Café',
  ]);
});
