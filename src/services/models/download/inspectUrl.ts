import { z } from 'zod';

import { SatchelError } from '@/types/SatchelError';
import type { DownloadSource } from '@/types/localModel';

import { assertGgufMagic, MAGIC_BYTE_COUNT } from '../gguf/parseGgufHeader';
import { getNameFromFileName } from '../modelRecords';
import { type Download, openDownload, START_OF_FILE } from './openDownload';

const downloadUrlSchema = z.url({ protocol: /^https?$/ });

async function readFirstBytes(download: Download): Promise<Uint8Array> {
  const bytes: number[] = [];
  while (bytes.length < MAGIC_BYTE_COUNT) {
    const chunk = await download.readChunk();
    if (chunk === null) break;
    bytes.push(...chunk.subarray(0, 64));
  }
  return Uint8Array.from(bytes);
}

/** Reads the size and first bytes at a URL with GET, because signed URLs often refuse HEAD. */
export async function inspectUrl(
  fetch: typeof globalThis.fetch,
  input: string,
): Promise<DownloadSource> {
  const { data } = downloadUrlSchema.safeParse(input.trim());
  if (!data) throw new SatchelError('download_url_invalid', 'input is not an http or https URL');
  const url = new URL(data);
  const download = await openDownload(fetch, url.href, START_OF_FILE);
  try {
    assertGgufMagic(await readFirstBytes(download));
  } finally {
    download.close();
  }
  const fileName = url.pathname.slice(url.pathname.lastIndexOf('/') + 1).replace(/%20/g, ' ');
  const name = getNameFromFileName(fileName) || url.hostname;
  return { name, url: url.href, bytes: download.totalBytes, sha256: null };
}
