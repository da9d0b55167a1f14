import { openDownload, START_OF_FILE } from '@/services/models/download/openDownload';

const MODEL_URL = 'https://example.com/model.gguf';

/** Like expo/fetch on iOS after an early connection loss, the body ignores the abort signal. */
const fetchWithStalledBody: typeof fetch = async () => new Response(new ReadableStream());

afterEach(() => jest.useRealTimers());

test('rejects a read that never settles when the signal aborts', async () => {
  const controller = new AbortController();
  const download = await openDownload(
    fetchWithStalledBody,
    MODEL_URL,
    START_OF_FILE,
    controller.signal,
  );
  const chunkPromise = download.readChunk();

  controller.abort();

  await expect(chunkPromise).rejects.toMatchObject({ code: 'download_interrupted' });
});

test('rejects a read that never settles after 30 s', async () => {
  const download = await openDownload(fetchWithStalledBody, MODEL_URL, START_OF_FILE);
  jest.useFakeTimers();
  const chunkPromise = download.readChunk();

  jest.advanceTimersByTime(30_000);

  await expect(chunkPromise).rejects.toMatchObject({ code: 'download_interrupted' });
});
