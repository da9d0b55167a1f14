import { SatchelError, type ErrorCode } from '@/types/SatchelError';

const STALL_TIMEOUT_MS = 30_000;
const PARTIAL_CONTENT_STATUS = 206;
const RANGE_NOT_SATISFIABLE_STATUS = 416;
const ERROR_CODE_BY_STATUS: Record<number, ErrorCode | undefined> = {
  401: 'download_denied',
  403: 'download_denied',
  404: 'download_not_found',
  408: 'download_interrupted',
  410: 'download_not_found',
  429: 'download_interrupted',
  502: 'download_interrupted',
  503: 'download_interrupted',
  504: 'download_interrupted',
};

/** What is known about the bytes that are already on disk. */
export interface ResumePoint {
  offset: number;
  totalBytes: number | null;
  validator: string | null;
}

/** `offset` is the position in the file of the body's first byte. */
export interface Download extends ResumePoint {
  /** Resolves to null at the end of the body. */
  readChunk(): Promise<Uint8Array | null>;
  close(): void;
}

export const START_OF_FILE: ResumePoint = { offset: 0, totalBytes: null, validator: null };

function getRequestHeaders({ offset, validator }: ResumePoint): Record<string, string> {
  // Ranges and Content-Length count encoded bytes, so the body must not be compressed.
  const headers: Record<string, string> = { 'Accept-Encoding': 'identity' };
  if (offset > 0) headers.Range = `bytes=${offset}-`;
  if (offset > 0 && validator !== null) headers['If-Range'] = validator;
  return headers;
}

function readResumePoint({ status, headers }: Response): ResumePoint {
  const etag = headers.get('ETag');
  // If-Range does not accept a weak ETag.
  const validator = etag && !etag.startsWith('W/') ? etag : headers.get('Last-Modified');
  if (status !== PARTIAL_CONTENT_STATUS) {
    return { offset: 0, totalBytes: Number(headers.get('Content-Length')) || null, validator };
  }
  const [, offset, totalBytes] = /(\d+)-\d+\/(\S+)/.exec(headers.get('Content-Range') ?? '') ?? [];
  return { offset: Number(offset), totalBytes: Number(totalBytes) || null, validator };
}

/** Some servers ignore If-Range, so a partial response is compared with the request as well. */
function isContinuation(actual: ResumePoint, expected: ResumePoint): boolean {
  const isSame = <T>(a: T | null, b: T | null) => a === null || b === null || a === b;
  return (
    actual.offset === expected.offset &&
    isSame(actual.totalBytes, expected.totalBytes) &&
    isSame(actual.validator, expected.validator)
  );
}

/**
 * On iOS, a read from expo/fetch never settles, even on an abort, if the connection was lost before
 * the first read.
 */
function rejectOnAbort<T>(operation: Promise<T>, signal: AbortSignal): Promise<T> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new Error('signal aborted'));
    if (signal.aborted) handleAbort();
    signal.addEventListener('abort', handleAbort);
    operation.then(resolve, reject).finally(() => signal.removeEventListener('abort', handleAbort));
  });
}

/**
 * Requests a file from `resumePoint`, or from its start if the server cannot continue the same file.
 * A lost or stalled connection, and an aborted `signal`, throw `download_interrupted`.
 */
export async function openDownload(
  fetch: typeof globalThis.fetch,
  url: string,
  resumePoint: ResumePoint,
  signal?: AbortSignal,
): Promise<Download> {
  const controller = new AbortController();
  const close = (): void => controller.abort();
  const requestSignal = signal ? AbortSignal.any([signal, controller.signal]) : controller.signal;

  async function awaitNetwork<T>(operation: Promise<T>): Promise<T> {
    const timer = setTimeout(close, STALL_TIMEOUT_MS);
    try {
      return await rejectOnAbort(operation, requestSignal);
    } catch (cause) {
      throw new SatchelError('download_interrupted', 'connection failed or stalled', { cause });
    } finally {
      clearTimeout(timer);
    }
  }

  const response = await awaitNetwork(
    fetch(url, { headers: getRequestHeaders(resumePoint), signal: requestSignal }),
  );
  const { status, ok, body } = response;
  const actualPoint = readResumePoint(response);
  const isRangeUnusable =
    status === RANGE_NOT_SATISFIABLE_STATUS ||
    (status === PARTIAL_CONTENT_STATUS && !isContinuation(actualPoint, resumePoint));
  if (!ok || !body || isRangeUnusable) {
    close();
    if (isRangeUnusable && resumePoint.offset > 0) {
      return openDownload(fetch, url, START_OF_FILE, signal);
    }
    const code = ERROR_CODE_BY_STATUS[status] ?? 'download_failed';
    throw new SatchelError(code, `GET returned status ${status}`, { params: { status } });
  }
  const reader = body.getReader();
  const readChunk = async () => (await awaitNetwork(reader.read())).value ?? null;
  return { ...actualPoint, readChunk, close };
}
