import { removeControlCharacters } from './content/textSchema';
import { FILE_TYPES, findFileType } from './fileTypes';

export const ARTIFACT_DIRECTORY = 'artifacts';

const DEFAULT_BASE_NAME = 'file';
/** At 4 UTF-8 bytes a code point, a name stays within the 255 bytes that file systems allow. */
const MAX_BASE_NAME_LENGTH = 60;
const MAX_TITLE_WORD_COUNT = 6;

const KNOWN_EXTENSIONS = [
  ...FILE_TYPES.map((fileType) => fileType.extension),
  ...['doc', 'htm', 'html', 'jpeg', 'json', 'md', 'ppt', 'tsv', 'txt', 'xls'],
];
const KNOWN_EXTENSION = new RegExp(`\\.(${KNOWN_EXTENSIONS.join('|')})$`, 'i');
const RESERVED_CHARACTERS = /[\\/:*?"<>|%#\s]+/g;
/** Direction overrides can disguise an extension. */
const BIDI_CONTROLS = /[\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** Returns a name that is legal on iOS, Android and Windows and ends with `extension`. */
export function sanitizeFileName(fileName: string, extension: string): string {
  const words = removeControlCharacters(fileName)
    .replace(BIDI_CONTROLS, '')
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(/^[ .-]+/, '')
    .trim()
    .replace(KNOWN_EXTENSION, '');
  const baseName = Array.from(words)
    .slice(0, MAX_BASE_NAME_LENGTH)
    .join('')
    .replace(/[ .]+$/, '')
    .replace(WINDOWS_DEVICE_NAME, '$1_');
  return `${baseName || DEFAULT_BASE_NAME}.${extension}`;
}

/** Names a file after the first words of a title or a prompt. */
export function createFileName(text: string, extension: string): string {
  const words = text.split(/[\s.,;:!?"“”()/]+/, MAX_TITLE_WORD_COUNT + 1).filter(Boolean);
  return sanitizeFileName(words.slice(0, MAX_TITLE_WORD_COUNT).join('-').toLowerCase(), extension);
}

/** The path derives from the id, so equal names never collide. Media players need the extension. */
export function getArtifactPath(artifactId: string, mimeType: string): string {
  return `${ARTIFACT_DIRECTORY}/${artifactId}.${findFileType(mimeType)?.extension ?? 'bin'}`;
}
