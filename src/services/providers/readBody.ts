import { createParser } from 'eventsource-parser';

import { assertMediaSize } from '@/services/artifacts/limits';
import { concatenateBytes } from '@/services/concatenateBytes';
import { SatchelError } from '@/types/SatchelError';

/** Bounds the memory of a stream without line breaks. An inline image is the longest valid line. */
export const MAX_LINE_LENGTH = 64_000_000;

function createLineLengthError(): SatchelError {
  return new SatchelError('reply_malformed', `line exceeds MAX_LINE_LENGTH ${MAX_LINE_LENGTH}`);
}

async function* readChunks(response: Response): AsyncIterable<Uint8Array> {
  const reader = response.body?.getReader();
  if (!reader) return;
  for (;;) {
    const result = await reader.read().catch((cause: unknown) => {
      throw new SatchelError('reply_interrupted', 'response body ended early', { cause });
    });
    if (result.done) return;
    yield result.value;
  }
}

async function* readTextChunks(response: Response): AsyncIterable<string> {
  const decoder = new TextDecoder();
  for await (const chunk of readChunks(response)) yield decoder.decode(chunk, { stream: true });
}

export async function readText(response: Response): Promise<string> {
  let text = '';
  for await (const chunk of readTextChunks(response)) {
    text += chunk;
    if (text.length > MAX_LINE_LENGTH) throw createLineLengthError();
  }
  return text;
}

/** Yields the non-blank lines of an NDJSON body. The last line needs no line break. */
export async function* readLines(response: Response): AsyncIterable<string> {
  let partialLine = '';
  for await (const chunk of readTextChunks(response)) {
    const lines = chunk.split('\n');
    lines[0] = partialLine + lines[0];
    partialLine = lines.pop() ?? '';
    yield* lines.filter((line) => line.trim() !== '');
    if (partialLine.length > MAX_LINE_LENGTH) throw createLineLengthError();
  }
  if (partialLine.trim() !== '') yield partialLine;
}

/** Yields the `data` of each server-sent event. Comments, which are keep-alives, yield nothing. */
export async function* readEventData(response: Response): AsyncIterable<string> {
  const pendingData: string[] = [];
  const parser = createParser({
    maxBufferSize: MAX_LINE_LENGTH,
    onEvent: (event) => pendingData.push(event.data),
    onError(error) {
      if (error.type === 'max-buffer-size-exceeded') throw createLineLengthError();
    },
  });
  for await (const chunk of readTextChunks(response)) {
    parser.feed(chunk);
    yield* pendingData.splice(0);
  }
}

/** Throws as soon as the declared or the received size exceeds the media limit. */
export async function readMediaBytes(response: Response): Promise<Uint8Array> {
  assertMediaSize(Number(response.headers.get('Content-Length')));
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of readChunks(response)) {
    byteCount += chunk.length;
    assertMediaSize(byteCount);
    chunks.push(chunk);
  }
  return concatenateBytes(chunks);
}
