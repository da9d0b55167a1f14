import { SatchelError } from '@/types/SatchelError';

import { waitUntil } from '../../support/waitUntil';
import { createModelFixture } from './support/createModelFixture';
import { computeSha256, createGgufFixture, createProjectorFixture } from './support/ggufFixtures';
import { startFileServer } from './support/startFileServer';

const MODEL_FILE = createGgufFixture({ fileSize: 320_000 });

describe('inspecting a URL', () => {
  test('returns the name and size of the file', async () => {
    const { localModels } = await createModelFixture();
    const { url } = await startFileServer(MODEL_FILE);

    const source = await localModels.inspectUrl(` ${url}?download=true\n`);

    expect(source).toMatchObject({ name: 'model', url: `${url}?download=true`, bytes: 320_000 });
  });

  test.each(['', 'model.gguf', 'https://', 'file:///model.gguf', 'ftp://127.0.0.1/model.gguf'])(
    'rejects %j without a request',
    async (input) => {
      const { localModels, adapters } = await createModelFixture();

      await expect(localModels.inspectUrl(input)).rejects.toMatchObject({
        code: 'download_url_invalid',
      });
      expect(adapters.network.requests).toEqual([]);
    },
  );

  test('rejects a web page', async () => {
    const { localModels } = await createModelFixture();
    const { url } = await startFileServer(Buffer.from('<!doctype html>'));

    await expect(localModels.inspectUrl(url)).rejects.toMatchObject({ code: 'gguf_web_page' });
  });
});

describe('downloading a model', () => {
  test('ends in an available model that is named by its metadata', async () => {
    const { startDownload, waitForTransferEnd, catalog } = await createModelFixture();
    const modelId = startDownload((await startFileServer(MODEL_FILE)).url);

    await waitForTransferEnd(modelId);

    expect(catalog.getAvailability(modelId)).toEqual({ isAvailable: true });
    expect(catalog.getModel(modelId)).toMatchObject({ name: 'Compact 3B', fileSize: 320_000 });
  });

  test('is unavailable and has no file at its final path while it is partial', async () => {
    const { startDownload, getModelRecord, catalog, adapters } = await createModelFixture();
    const server = await startFileServer(MODEL_FILE, { stallOffset: 128_000 });
    const modelId = startDownload(server.url);
    await waitUntil(() => getModelRecord(modelId).weights.bytes);

    await catalog.refreshModels();

    expect(catalog.getAvailability(modelId)).toMatchObject({ reason: 'not_downloaded' });
    expect(await adapters.files.getSize(getModelRecord(modelId).weights.path)).toBeNull();
  });

  test.each([
    ['gguf_web_page', Buffer.from('<html>Not found</html>')],
    ['gguf_wrong_format', Buffer.alloc(0)],
    ['gguf_truncated', MODEL_FILE.subarray(0, 200_000)],
    ['gguf_projector_only', createProjectorFixture()],
  ])('fails with %s and keeps no file', async (code, content) => {
    const { startDownload, waitForTransferEnd, adapters } = await createModelFixture();

    const status = await waitForTransferEnd(startDownload((await startFileServer(content)).url));

    expect(status).toMatchObject({ state: 'failed', failure: { code } });
    expect(await adapters.files.listDirectory('models')).toEqual([]);
  });

  test('fails when the SHA-256 differs from the listed one', async () => {
    const { startDownload, waitForTransferEnd } = await createModelFixture();
    const { url } = await startFileServer(MODEL_FILE);
    const sha256 = computeSha256(createGgufFixture());

    expect(await waitForTransferEnd(startDownload(url, { sha256 }))).toMatchObject({
      failure: { code: 'gguf_checksum_mismatch' },
    });
  });

  test.each([
    [403, 'download_denied'],
    [404, 'download_not_found'],
    [500, 'download_failed'],
  ])('fails on status %i with %s', async (status, code) => {
    const { startDownload, waitForTransferEnd } = await createModelFixture();
    const { url } = await startFileServer(MODEL_FILE, { status });

    expect(await waitForTransferEnd(startDownload(url))).toMatchObject({ failure: { code } });
  });

  test('keeps the second of two files with the same name when the first is deleted', async () => {
    const { startDownload, waitForTransferEnd, readWeights, localModels } =
      await createModelFixture();
    const secondFile = createGgufFixture({ seed: 1 });
    const firstId = startDownload((await startFileServer(createGgufFixture())).url);
    const secondId = startDownload((await startFileServer(secondFile)).url);
    await Promise.all([firstId, secondId].map(waitForTransferEnd));

    await localModels.deleteFile(firstId, 'weights');

    expect((await readWeights(secondId)).equals(secondFile)).toBe(true);
  });

  test('leaves no record and no file after a cancel', async () => {
    const { startDownload, localModels, adapters } = await createModelFixture();
    const content = createGgufFixture({ fileSize: 3_200_000 });
    const modelId = startDownload((await startFileServer(content, { stallOffset: 2e6 })).url);
    await waitUntil(async () => (await adapters.files.listDirectory('models')).length);

    await localModels.deleteFile(modelId, 'weights');

    expect(localModels.store.getState().models).toEqual([]);
    expect(await adapters.files.listDirectory('models')).toEqual([]);
  });

  test('excludes the model directory from backups', async () => {
    const { startDownload, waitForTransferEnd, adapters } = await createModelFixture();

    await waitForTransferEnd(startDownload((await startFileServer(MODEL_FILE)).url));

    expect(adapters.files.backupExcludedPaths).toEqual(['models']);
  });

  test('holds background work only while it runs', async () => {
    const { startDownload, localModels, adapters } = await createModelFixture();
    const modelId = startDownload((await startFileServer(MODEL_FILE, { stallOffset: 0 })).url);
    const countWhileRunning = adapters.lifecycle.getBackgroundWorkCount();

    await localModels.pauseDownload(modelId, 'weights');

    expect([countWhileRunning, adapters.lifecycle.getBackgroundWorkCount()]).toEqual([1, 0]);
  });
});

describe('running out of space', () => {
  const expectedStatus = {
    state: 'failed',
    failure: { code: 'not_enough_space', params: { totalBytes: 320_000 } },
  };

  test('fails before it writes a file that cannot fit', async () => {
    const { startDownload, waitForTransferEnd, adapters } = await createModelFixture();
    adapters.files.setFreeBytes(319_999);

    const status = await waitForTransferEnd(startDownload((await startFileServer(MODEL_FILE)).url));

    expect(status).toEqual(expectedStatus);
    expect(await adapters.files.listDirectory('models')).toEqual([]);
  });

  test('fails when the disk fills during the download', async () => {
    const { startDownload, waitForTransferEnd, adapters } = await createModelFixture();
    jest
      .spyOn(adapters.files, 'appendBytes')
      .mockRejectedValue(new SatchelError('disk_full', 'full'));

    const status = await waitForTransferEnd(startDownload((await startFileServer(MODEL_FILE)).url));

    expect(status).toEqual(expectedStatus);
  });

  test('succeeds on retry once space is free', async () => {
    const { startDownload, waitForTransferEnd, localModels, adapters } = await createModelFixture();
    adapters.files.setFreeBytes(0);
    const modelId = startDownload((await startFileServer(MODEL_FILE)).url);
    await waitForTransferEnd(modelId);
    adapters.files.setFreeBytes(null);

    localModels.resumeDownload(modelId, 'weights');

    expect(await waitForTransferEnd(modelId)).toEqual({ state: 'ready' });
  });
});
