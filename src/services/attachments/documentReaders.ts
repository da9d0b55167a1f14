import type { Adapters } from '@/adapters/Adapters';
import { SatchelError } from '@/types/SatchelError';

export interface StoredDocument {
  /** Relative to the data directory. */
  path: string;
  fileName: string;
}

type DocumentReader = (
  document: StoredDocument,
  adapters: Pick<Adapters, 'files' | 'pdf'>,
) => Promise<string>;

const PLAIN_TEXT_EXTENSIONS = [
  ...['txt', 'text', 'log', 'md', 'markdown'],
  ...['csv', 'tsv', 'json', 'jsonl', 'xml', 'yaml', 'yml'],
];

/** `loadReader` imports the reader's libraries on first use. */
function createByteReader(
  loadReader: () => Promise<(bytes: Uint8Array, fileName: string) => string | Promise<string>>,
): DocumentReader {
  return async ({ path, fileName }, { files }) => {
    const readText = await loadReader();
    return readText(await files.readBytes(path), fileName);
  };
}

const readPdf: DocumentReader = async ({ path, fileName }, { pdf }) => {
  const text = await pdf.extractText(path);
  const params = { fileName };
  if (text === null) {
    throw new SatchelError('attachment_password_protected', `${fileName} is encrypted`, { params });
  }
  if (!text.trim()) {
    throw new SatchelError('attachment_scanned', `${fileName} has no text layer`, { params });
  }
  // A glyph without a Unicode mapping can become U+0000, at which SQLite on iOS ends a string.
  return text.replaceAll('\0', '\uFFFD');
};

// A CSV file is passed on as it is written: guessing its delimiter could split decimal commas.
const readPlainText = createByteReader(async () => (await import('./decodeText')).decodeText);

const READER_BY_EXTENSION = new Map<string, DocumentReader>([
  ...PLAIN_TEXT_EXTENSIONS.map((extension) => [extension, readPlainText] as const),
  ['docx', createByteReader(async () => (await import('./office/readDocx')).readDocx)],
  ['xlsx', createByteReader(async () => (await import('./office/readXlsx')).readXlsx)],
  ['pptx', createByteReader(async () => (await import('./office/readPptx')).readPptx)],
  ['pdf', readPdf],
]);

/** Selects by extension, because phones report unreliable MIME types for Markdown and CSV. */
export function getDocumentReader(fileName: string): DocumentReader {
  const extension = /\.([^.]+)$/.exec(fileName)?.[1]?.toLowerCase() ?? '';
  const reader = READER_BY_EXTENSION.get(extension);
  if (reader) return reader;
  throw new SatchelError('attachment_unsupported', `No reader for the extension "${extension}"`, {
    params: { fileName },
  });
}
