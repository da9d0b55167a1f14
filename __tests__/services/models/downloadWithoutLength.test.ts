import { startHttpServer } from '../../support/startHttpServer';
import { createModelFixture } from './support/createModelFixture';
import { createGgufFixture } from './support/ggufFixtures';

const MODEL_FILE = createGgufFixture();
const NO_SPACE_STATUS = {
  state: 'failed',
  failure: { code: 'not_enough_space', params: { totalBytes: MODEL_FILE.length } },
};

/** Starts the download of a listed file from a server that sends no Content-Length. */
async function startChunkedDownload(listedBytes: number, freeBytes: number | null) {
  const fixture = await createModelFixture();
  fixture.adapters.files.setFreeBytes(freeBytes);
  const { url } = await startHttpServer((_request, response) => {
    response.writeHead(200, { 'Transfer-Encoding': 'chunked' }).end(MODEL_FILE);
  });
  return { ...fixture, modelId: fixture.startDownload(url, { bytes: listedBytes }) };
}

test('reports the listed size when the file cannot fit', async () => {
  const { modelId, waitForTransferEnd } = await startChunkedDownload(MODEL_FILE.length, 0);

  expect(await waitForTransferEnd(modelId)).toEqual(NO_SPACE_STATUS);
});

test('reports the listed size again on a retry', async () => {
  const download = await startChunkedDownload(MODEL_FILE.length, 0);
  await download.waitForTransferEnd(download.modelId);

  download.localModels.resumeDownload(download.modelId, 'weights');

  expect(await download.waitForTransferEnd(download.modelId)).toEqual(NO_SPACE_STATUS);
});

test('installs a complete file that is smaller than its listed size', async () => {
  const { modelId, waitForTransferEnd } = await startChunkedDownload(MODEL_FILE.length + 1, null);

  expect(await waitForTransferEnd(modelId)).toEqual({ state: 'ready' });
});
