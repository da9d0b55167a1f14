import { SatchelError } from '@/types/SatchelError';

import { ByteReader } from './ByteReader';
import { BLOCK_SIZES } from './ggmlTypes';

const MAGIC = 'GGUF';
export const MAGIC_BYTE_COUNT = MAGIC.length;
const SUPPORTED_VERSIONS = [2, 3];
const DEFAULT_ALIGNMENT = 32;
const MAX_DIMENSION_COUNT = 4;
/** Longer arrays are vocabularies, which are skipped. */
const MAX_KEPT_ARRAY_LENGTH = 1024;
/** Real files have fewer than 100 metadata entries and fewer than 10,000 tensors. */
const MAX_ENTRY_COUNT = 65_536;
const STRING_TYPE = 8;
const ARRAY_TYPE = 9;

type GgufScalar = number | boolean | string;
export type GgufMetadata = Record<string, GgufScalar | GgufScalar[] | undefined>;

export interface GgufHeader {
  metadata: GgufMetadata;
  /** The offset at which the last tensor ends. A complete file is at least this long. */
  minimumFileSize: number;
}

interface ScalarType {
  byteCount: number;
  readValue(view: DataView, offset: number): number | boolean;
}

const SCALAR_TYPES: Record<number, ScalarType | undefined> = {
  0: { byteCount: 1, readValue: (view, offset) => view.getUint8(offset) },
  1: { byteCount: 1, readValue: (view, offset) => view.getInt8(offset) },
  2: { byteCount: 2, readValue: (view, offset) => view.getUint16(offset, true) },
  3: { byteCount: 2, readValue: (view, offset) => view.getInt16(offset, true) },
  4: { byteCount: 4, readValue: (view, offset) => view.getUint32(offset, true) },
  5: { byteCount: 4, readValue: (view, offset) => view.getInt32(offset, true) },
  6: { byteCount: 4, readValue: (view, offset) => view.getFloat32(offset, true) },
  7: { byteCount: 1, readValue: (view, offset) => view.getUint8(offset) !== 0 },
  10: { byteCount: 8, readValue: (view, offset) => Number(view.getBigUint64(offset, true)) },
  11: { byteCount: 8, readValue: (view, offset) => Number(view.getBigInt64(offset, true)) },
  12: { byteCount: 8, readValue: (view, offset) => view.getFloat64(offset, true) },
};

function getScalarType(valueType: number): ScalarType {
  const scalarType = SCALAR_TYPES[valueType];
  if (!scalarType)
    throw new SatchelError('gguf_damaged', `valueType ${valueType} is not a scalar type`);
  return scalarType;
}

function readScalar(reader: ByteReader, valueType: number): GgufScalar {
  if (valueType === STRING_TYPE) return reader.readString();
  const { byteCount, readValue } = getScalarType(valueType);
  return readValue(reader.view, reader.consumeBytes(byteCount));
}

/** Returns an empty array in place of one that exceeds MAX_KEPT_ARRAY_LENGTH. */
function readArray(reader: ByteReader): GgufScalar[] {
  const elementType = reader.readUint32();
  const length = reader.readUint64();
  if (length <= MAX_KEPT_ARRAY_LENGTH) {
    return Array.from({ length }, () => readScalar(reader, elementType));
  }
  if (elementType === STRING_TYPE) {
    for (let index = 0; index < length; index++) reader.consumeBytes(reader.readUint64());
  } else {
    reader.consumeBytes(length * getScalarType(elementType).byteCount);
  }
  return [];
}

function readMetadata(reader: ByteReader, entryCount: number): GgufMetadata {
  const entries = Array.from({ length: entryCount }, () => {
    const key = reader.readString();
    const valueType = reader.readUint32();
    return [key, valueType === ARRAY_TYPE ? readArray(reader) : readScalar(reader, valueType)];
  });
  return Object.fromEntries(entries);
}

/** Reads a tensor descriptor and returns the end of its data, relative to the data section. */
function readTensorEnd(reader: ByteReader): number {
  const name = reader.readString();
  const dimensionCount = reader.readUint32();
  if (dimensionCount > MAX_DIMENSION_COUNT) {
    throw new SatchelError('gguf_damaged', `tensor ${name} has dimensionCount ${dimensionCount}`);
  }
  let elementCount = 1;
  for (let index = 0; index < dimensionCount; index++) elementCount *= reader.readUint64();
  const tensorType = reader.readUint32();
  const blockSize = BLOCK_SIZES[tensorType];
  if (!blockSize) {
    throw new SatchelError(
      'gguf_unsupported',
      `tensor ${name} has unknown tensorType ${tensorType}`,
    );
  }
  const [blockElementCount, blockByteCount] = blockSize;
  return reader.readUint64() + Math.ceil(elementCount / blockElementCount) * blockByteCount;
}

function readEntryCount(reader: ByteReader): number {
  const entryCount = reader.readUint64();
  if (entryCount > MAX_ENTRY_COUNT) {
    throw new SatchelError('gguf_damaged', `entryCount ${entryCount} exceeds ${MAX_ENTRY_COUNT}`);
  }
  return entryCount;
}

function getAlignment(metadata: GgufMetadata): number {
  const alignment = metadata['general.alignment'] ?? DEFAULT_ALIGNMENT;
  if (typeof alignment === 'number' && Number.isInteger(alignment) && alignment > 0) {
    return alignment;
  }
  throw new SatchelError(
    'gguf_damaged',
    `general.alignment ${alignment} is not a positive integer`,
  );
}

/** Throws unless `bytes`, the start of a file, begins with the GGUF magic. */
export function assertGgufMagic(bytes: Uint8Array): void {
  const startText = String.fromCharCode(...bytes.subarray(0, 64));
  if (startText.startsWith(MAGIC)) return;
  const code = startText.trimStart().startsWith('<') ? 'gguf_web_page' : 'gguf_wrong_format';
  throw new SatchelError(code, `file does not start with the magic ${MAGIC}`);
}

/** Parses the start of a GGUF file. Throws EndOfBytesError if the header continues past `bytes`. */
export function parseGgufHeader(bytes: Uint8Array): GgufHeader {
  assertGgufMagic(bytes);
  const reader = new ByteReader(bytes);
  reader.consumeBytes(MAGIC_BYTE_COUNT);
  const version = reader.readUint32();
  if (!SUPPORTED_VERSIONS.includes(version)) {
    throw new SatchelError('gguf_unsupported', `version ${version} is not in SUPPORTED_VERSIONS`);
  }
  const tensorCount = readEntryCount(reader);
  const metadata = readMetadata(reader, readEntryCount(reader));
  let dataByteCount = 0;
  for (let index = 0; index < tensorCount; index++) {
    dataByteCount = Math.max(dataByteCount, readTensorEnd(reader));
  }
  const alignment = getAlignment(metadata);
  const dataOffset = Math.ceil(reader.offset / alignment) * alignment;
  return { metadata, minimumFileSize: dataOffset + dataByteCount };
}
