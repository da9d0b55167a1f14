import { createTestAdapters, snapshotDevice } from '../../support/createTestAdapters';
import { waitUntil } from '../../support/waitUntil';
import { installFakeClock } from '../support/installFakeClock';
import { createModelFixture } from './support/createModelFixture';
import { computeSha256, createGgufFixture } from './support/ggufFixtures';
import { type FileServerOptions, startFileServer } from './support/startFileServer';

const SMALL_FILE = createGgufFixture({ fileSize: 320_000 });
const REPLACEMENT_FILE = createGgufFixture({ fileSize: 320_000, seed: 1 });
const LARGE_FILE_BYTES = 500_000_000;

/** Starts a download, and resolves when the app has read the 60% that the server sends. */
async function startStalledDownload(content = SMALL_FILE, options?: Partial<FileServerOptions>) {
  const stallOffset = content.length * 0.6;
  const server = await startFileServer(content, { stallOffset, ...options });
  const adapters = createTestAdapters();
  const { fetch } = adapters.network;
  let readByteCount = 0;
  adapters.network.fetch = async (input, init) => {
    const response = await fetch(input, init);
    const byteCounter = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, controller) {
        readByteCount += chunk.length;
        controller.enqueue(chunk);
      },
    });
    return new Response(response.body?.pipeThrough(byteCounter), response);
  };
  const fixture = await createModelFixture(adapters);
  const modelId = fixture.startDownload(server.url);
  await waitUntil(() => readByteCount === stallOffset);
  return { ...fixture, server, modelId };
}

/** Like startStalledDownload, then closes the connection. Later responses are complete. */
async function startInterruptedDownload(content?: Buffer, options?: Partial<FileServerOptions>) {
  const download = await startStalledDownload(content, options);
  download.server.stallOffset = null;
  download.server.closeConnections();
  await download.waitForTransferEnd(download.modelId);
  return download;
}

describe('after a restart', () => {
  const content = createGgufFixture({ fileSize: 10_000_000 });

  test('an interrupted download is paused at the bytes received', async () => {
    const { adapters, modelId } = await startInterruptedDownload(content);

    const { getModelRecord, localModels } = await createModelFixture(snapshotDevice(adapters));

    const { status, path, bytes } = getModelRecord(modelId).weights;
    const receivedBytes = localModels.transferStore.getState()[path]?.receivedBytes;
    expect([status.state, receivedBytes, bytes]).toEqual(['paused', 6_000_000, 10_000_000]);
  });

  test('resuming requests the remaining range and completes the same file', async () => {
    const { adapters, context, modelId, server } = await startInterruptedDownload(content);
    await context.dispose();
    const { localModels, waitForTransferEnd, readWeights } = await createModelFixture(adapters);

    localModels.resumeDownload(modelId, 'weights');
    await waitForTransferEnd(modelId);

    expect(server.requests[1]).toMatchObject({ range: 'bytes=6000000-', 'if-range': '"v1"' });
    expect(computeSha256(await readWeights(modelId))).toBe(computeSha256(content));
  });

  test('a download that was running when the process was killed is paused', async () => {
    const { adapters, modelId } = await startStalledDownload();

    const { getModelRecord } = await createModelFixture(snapshotDevice(adapters));

    expect(getModelRecord(modelId).weights.status).toEqual({
      state: 'paused',
      isInterrupted: true,
    });
  });
});

describe('when the server cannot continue the same file', () => {
  const shorterFile = createGgufFixture({ seed: 2 });

  test.each<[string, Partial<FileServerOptions>]>([
    ['ignores Range', { supportsRange: false }],
    ['has a new ETag', { content: REPLACEMENT_FILE, etag: '"v2"' }],
    [
      'has a new ETag and ignores If-Range',
      { content: REPLACEMENT_FILE, etag: '"v2"', supportsIfRange: false },
    ],
    ['has a file shorter than the offset', { content: shorterFile }],
  ])('rewrites the partial file if it %s', async (_, changes) => {
    const { localModels, modelId, server, waitForTransferEnd, readWeights } =
      await startInterruptedDownload();
    Object.assign(server, changes);

    localModels.resumeDownload(modelId, 'weights');
    await waitForTransferEnd(modelId);

    expect(computeSha256(await readWeights(modelId))).toBe(computeSha256(server.content));
  });

  test('does not send a weak ETag in If-Range', async () => {
    const { localModels, modelId, server, waitForTransferEnd } = await startInterruptedDownload(
      SMALL_FILE,
      { etag: 'W/"v1"' },
    );

    localModels.resumeDownload(modelId, 'weights');
    await waitForTransferEnd(modelId);

    expect(server.requests[1]).not.toHaveProperty('if-range');
  });
});

describe('resuming automatically', () => {
  test('resumes when the app returns to the foreground', async () => {
    const { adapters, modelId, waitForTransferEnd } = await startInterruptedDownload();

    adapters.lifecycle.emitEvent('foreground');

    expect(await waitForTransferEnd(modelId)).toEqual({ state: 'ready' });
  });

  test('resumes on reconnect', async () => {
    const { adapters, modelId, server, waitForTransferEnd } = await startStalledDownload();
    adapters.network.setAirplaneMode(true);
    await waitForTransferEnd(modelId);
    server.stallOffset = null;

    adapters.network.setAirplaneMode(false);

    expect(await waitForTransferEnd(modelId)).toEqual({ state: 'ready' });
  });

  test('retries after the connection stalls', async () => {
    installFakeClock();
    const { modelId, server, waitForTransferEnd } = await startStalledDownload();
    server.stallOffset = null;
    await jest.advanceTimersByTimeAsync(30_000);
    await waitForTransferEnd(modelId);

    await jest.advanceTimersByTimeAsync(5_000);

    expect(await waitForTransferEnd(modelId)).toEqual({ state: 'ready' });
  });

  test('does not resume a download that the user paused', async () => {
    const { adapters, localModels, modelId, getModelRecord } = await startStalledDownload();
    await localModels.pauseDownload(modelId, 'weights');

    adapters.lifecycle.emitEvent('foreground');

    expect(getModelRecord(modelId).weights.status).toEqual({
      state: 'paused',
      isInterrupted: false,
    });
  });

  test('pauses a large download that began on Wi-Fi when the connection becomes metered', async () => {
    const { adapters, modelId, getModelRecord } = await startStalledDownload(SMALL_FILE, {
      announcedSize: LARGE_FILE_BYTES,
    });

    adapters.network.setMetered(true);
    adapters.lifecycle.emitEvent('foreground');

    expect(getModelRecord(modelId).weights.status).toEqual({
      state: 'paused',
      isInterrupted: true,
    });
  });

  test('keeps a large download running on a metered connection once the user has resumed it', async () => {
    const { adapters, localModels, modelId, getModelRecord } = await startStalledDownload(
      SMALL_FILE,
      {
        announcedSize: LARGE_FILE_BYTES,
      },
    );
    adapters.network.setMetered(true);
    localModels.resumeDownload(modelId, 'weights');

    adapters.lifecycle.emitEvent('foreground');

    expect(getModelRecord(modelId).weights.status).toEqual({ state: 'downloading' });
  });
});
