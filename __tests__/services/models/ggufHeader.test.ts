import fc from 'fast-check';

import { describeModel } from '@/services/models/gguf/describeModel';
import type { GgufMetadata } from '@/services/models/gguf/parseGgufHeader';
import { readGgufMetadata } from '@/services/models/gguf/readGgufMetadata';
import { SatchelError } from '@/types/SatchelError';

import { encodeGguf, type MetadataValue } from '../../../dev/gguf/encodeGguf';
import { generateScriptedGguf } from '../../../dev/gguf/generateScriptedGguf';
import { createGgufFixture, createProjectorFixture } from './support/ggufFixtures';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
const MEBIBYTE = 2 ** 20;

function readMetadata(file: Uint8Array): Promise<GgufMetadata> {
  return readGgufMetadata(file.length, async (byteCount) => file.subarray(0, byteCount));
}

async function describeFile(file: Uint8Array) {
  return describeModel(await readMetadata(file));
}

/** Resolves to null, or to what the parser threw. */
function getParseError(file: Uint8Array): Promise<unknown> {
  return describeFile(file).then(
    () => null,
    (error: unknown) => error,
  );
}

describe('describing a model', () => {
  test('reads the name, quantisation, context and KV cache size', async () => {
    expect(await describeFile(createGgufFixture())).toEqual({
      name: 'Compact 3B',
      architecture: 'llama',
      quantization: 'Q4_K_M',
      maxContextTokens: 32_768,
      kvBytesPerToken: (448 * MEBIBYTE) / 4096,
      capabilities: [],
    });
  });

  test('finds tool support in the scripted model', async () => {
    expect((await describeFile(generateScriptedGguf())).capabilities).toEqual(['document']);
  });

  test.each([
    ['code', { 'general.name': 'Big-Coder 7B' }],
    ['reasoning', { 'tokenizer.chat_template': '{{ "<think>" }}' }],
    ['document', { 'tokenizer.chat_template': '{% if tools %}{% endif %}' }],
  ])('infers the %s capability', async (capability, metadata) => {
    const model = await describeFile(createGgufFixture({ metadata }));
    expect(model.capabilities).toEqual([capability]);
  });
});

describe('rejecting a file', () => {
  const createFileWithVersion = (version: number) => createGgufFixture().fill(version, 4, 5);

  test.each([
    ['gguf_web_page', 'an HTML page', Buffer.from('\n<html><body>Sign in</body></html>')],
    ['gguf_wrong_format', 'a ZIP archive', Buffer.from('PK\u0003\u0004')],
    ['gguf_wrong_format', 'an empty file', Buffer.alloc(0)],
    ['gguf_unsupported', 'version 1', createFileWithVersion(1)],
    ['gguf_unsupported', 'version 4', createFileWithVersion(4)],
    ['gguf_projector_only', 'a projector', createProjectorFixture()],
    ['gguf_split', 'a shard', createGgufFixture({ metadata: { 'split.count': 3 } })],
    [
      'gguf_not_chat_model',
      'an embedding model',
      createGgufFixture({ metadata: { 'llama.pooling_type': 1 } }),
    ],
    [
      'gguf_not_chat_model',
      'a model without a tokenizer',
      createGgufFixture({ metadata: { 'tokenizer.ggml.model': undefined } }),
    ],
  ])('throws %s for %s', async (code, _, file) => {
    await expect(describeFile(file)).rejects.toMatchObject({ code });
  });
});

describe('reading a large file', () => {
  test('reads only the first mebibyte when the header is short', async () => {
    const file = createGgufFixture({ fileSize: 4 * MEBIBYTE });
    const readPrefix = jest.fn(async (byteCount: number) => file.subarray(0, byteCount));

    await readGgufMetadata(file.length, readPrefix);

    expect(readPrefix.mock.calls).toEqual([[MEBIBYTE]]);
  });

  test('reads the keys that follow a vocabulary of several mebibytes', async () => {
    const token: MetadataValue = { type: 'string', value: 'x'.repeat(100) };
    const file = encodeGguf(
      {
        tokens: { type: 'array', elementType: 'string', elements: Array(20_000).fill(token) },
        last: { type: 'uint32', value: 7 },
      },
      {},
    );

    expect(await readMetadata(file)).toEqual({ tokens: [], last: 7 });
  });
});

describe('properties', () => {
  const validFile = createGgufFixture({ fileSize: 1024 });

  test('returns the scalar values that were encoded', async () => {
    const anyScalar = fc.oneof(
      fc.record({ type: fc.constant('uint32' as const), value: fc.nat() }),
      fc.record({ type: fc.constant('bool' as const), value: fc.boolean() }),
      fc.record({ type: fc.constant('string' as const), value: fc.string({ unit: 'grapheme' }) }),
    );
    const property = fc.asyncProperty(fc.dictionary(fc.string(), anyScalar), async (metadata) => {
      const actual = await readMetadata(encodeGguf(metadata, {}));
      const expected = Object.entries(metadata).map(([key, { value }]) => [key, value]);
      expect(Object.entries(actual)).toEqual(expected);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test('reports every proper prefix as truncated', async () => {
    for (let length = 4; length < validFile.length; length++) {
      expect(await getParseError(validFile.subarray(0, length))).toMatchObject({
        code: 'gguf_truncated',
      });
    }
  });

  test('throws a SatchelError for arbitrary bytes after the magic and version', async () => {
    const property = fc.asyncProperty(fc.uint8Array({ maxLength: 200 }), async (bytes) => {
      const file = Buffer.concat([validFile.subarray(0, 8), bytes]);
      expect(await getParseError(file)).toBeInstanceOf(SatchelError);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test('throws nothing but a SatchelError when header bytes are corrupted', async () => {
    const anyByteEdits = fc.array(fc.tuple(fc.nat(480), fc.nat(255)), {
      minLength: 1,
      maxLength: 6,
    });
    const property = fc.asyncProperty(anyByteEdits, async (byteEdits) => {
      const file = Buffer.from(validFile);
      for (const [offset, value] of byteEdits) file[offset] = value;
      const error = await getParseError(file);
      expect(error === null || error instanceof SatchelError).toBe(true);
    });
    await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 3000 });
  });
});
