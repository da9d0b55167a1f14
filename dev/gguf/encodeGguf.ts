const GGUF_VERSION = 3;
const ALIGNMENT_BYTES = 32;
const TENSOR_TYPE_F32 = 0;
const VALUE_TYPE = { uint32: 4, int32: 5, float32: 6, bool: 7, string: 8, array: 9 } as const;

export type MetadataValue =
  | { type: 'uint32' | 'int32' | 'float32'; value: number }
  | { type: 'bool'; value: boolean }
  | { type: 'string'; value: string }
  | { type: 'array'; elementType: 'int32' | 'string'; elements: MetadataValue[] };

export interface Tensor {
  /** In GGML order: the column count first. `data` is row-major. */
  shape: number[];
  data: Float32Array;
}

function encodeUint32(value: number): Buffer {
  return Buffer.from(Uint32Array.of(value).buffer);
}

function encodeUint64(value: number): Buffer {
  return Buffer.from(BigUint64Array.of(BigInt(value)).buffer);
}

function encodeString(value: string): Buffer {
  return Buffer.concat([encodeUint64(Buffer.byteLength(value)), Buffer.from(value)]);
}

function encodeValue(entry: MetadataValue): Buffer {
  switch (entry.type) {
    case 'uint32':
    case 'int32':
      return encodeUint32(entry.value);
    case 'float32':
      return Buffer.from(Float32Array.of(entry.value).buffer);
    case 'bool':
      return Buffer.of(Number(entry.value));
    case 'string':
      return encodeString(entry.value);
    case 'array':
      return Buffer.concat([
        encodeUint32(VALUE_TYPE[entry.elementType]),
        encodeUint64(entry.elements.length),
        ...entry.elements.map(encodeValue),
      ]);
  }
}

function padToAlignment(buffer: Buffer): Buffer {
  return Buffer.concat([buffer], Math.ceil(buffer.length / ALIGNMENT_BYTES) * ALIGNMENT_BYTES);
}

/** Encodes a little-endian GGUF file whose tensors are all F32. */
export function encodeGguf(
  metadata: Record<string, MetadataValue>,
  tensors: Record<string, Tensor>,
): Buffer {
  const header = [
    Buffer.from('GGUF'),
    encodeUint32(GGUF_VERSION),
    encodeUint64(Object.keys(tensors).length),
    encodeUint64(Object.keys(metadata).length),
  ];
  for (const [key, entry] of Object.entries(metadata)) {
    header.push(encodeString(key), encodeUint32(VALUE_TYPE[entry.type]), encodeValue(entry));
  }

  const tensorData: Buffer[] = [];
  let offset = 0;
  for (const [name, { shape, data }] of Object.entries(tensors)) {
    header.push(encodeString(name), encodeUint32(shape.length), ...shape.map(encodeUint64));
    header.push(encodeUint32(TENSOR_TYPE_F32), encodeUint64(offset));
    const paddedData = padToAlignment(Buffer.from(data.buffer));
    tensorData.push(paddedData);
    offset += paddedData.length;
  }
  return Buffer.concat([padToAlignment(Buffer.concat(header)), ...tensorData]);
}
