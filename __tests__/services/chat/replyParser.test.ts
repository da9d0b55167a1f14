import fc from 'fast-check';

import { ReplyParser, type ParsedReply } from '@/services/chat/reply/ReplyParser';

const CALL_ARGUMENTS = { kind: 'csv', fileName: 'f.csv', content: 'a,b\n1,2' };
const CALL_JSON = JSON.stringify({ name: 'create_file', parameters: CALL_ARGUMENTS });
const PARSED_CALL = { name: 'create_file', arguments: JSON.stringify(CALL_ARGUMENTS) };
const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 1000 };

function parseChunks(chunks: string[]): ParsedReply & { snapshotTexts: string[] } {
  const parser = new ReplyParser();
  const snapshotTexts = chunks.map((text) => {
    parser.pushEvent({ type: 'text', text });
    return parser.getSnapshot().text;
  });
  return { ...parser.finishReply(), snapshotTexts };
}

function parseByCharacter(text: string): ReturnType<typeof parseChunks> {
  return parseChunks(text.split(''));
}

describe('reasoning', () => {
  test('separates tags that are split across chunks, with no fragment in any snapshot', () => {
    expect(parseChunks(['<thi', 'nk>2+2</th', 'ink>4'])).toEqual({
      text: '4',
      reasoning: '2+2',
      calls: [],
      snapshotTexts: ['', '', '4'],
    });
  });

  test.each([
    ['an empty block', '<think>\n\n</think>\n\nYes', ''],
    ['mismatched tags', '<think>a</thinking>Yes', 'a'],
    ['a closing tag alone', 'a</think>Yes', 'a'],
    ['upper-case tags', '<THINK>a</THINK>Yes', 'a'],
    ['a repeated closing tag', '<think>a</think>Yes</think>', 'a'],
    ['a call inside the reasoning', `<think>${CALL_JSON}</think>Yes`, CALL_JSON],
  ])('extracts the answer after %s', (_, source, reasoning) => {
    expect(parseByCharacter(source)).toMatchObject({ text: 'Yes', reasoning, calls: [] });
  });

  test('excludes a separate reasoning field from the answer', () => {
    const parser = new ReplyParser();
    parser.pushEvent({ type: 'reasoning', text: '2+2' });
    parser.pushEvent({ type: 'text', text: '\n\n4' });

    expect(parser.finishReply()).toEqual({ text: '4', reasoning: '2+2', calls: [] });
  });

  test('treats an unclosed block as reasoning', () => {
    expect(parseByCharacter('<think>a < b')).toMatchObject({ text: '', reasoning: 'a < b' });
  });
});

describe('plain text', () => {
  test.each([
    ['a tag in a code block', '```html\n<think>a</think>\n```\nDone'],
    ['a tag in a tilde block', '~~~\n</think>\n~~~'],
    ['a tag after a shorter fence inside a block', '````\n```\n<think>\n```\n````'],
    ['a tag in inline code', 'Use `<think>` and `</think>`.'],
    ['ordinary JSON', '{"name":"Ada"}'],
    ['fenced ordinary JSON', '```json\n{"name": "Ada"}\n```'],
    ['a call inside a program', `\`\`\`python\nsend(${CALL_JSON})\n\`\`\``],
    ['comparisons and links', 'a < b, [docs](https://example.com) <'],
    ['surrounding whitespace', ' a \n'],
  ])('leaves %s unchanged', (_, source) => {
    expect(parseByCharacter(source)).toMatchObject({ text: source, reasoning: '', calls: [] });
  });
});

describe('calls written as text', () => {
  test.each([
    ['bare', CALL_JSON],
    ['fenced', `\`\`\`json\n${CALL_JSON}\n\`\`\``],
    ['tagged', `<tool_call>\n${CALL_JSON}\n</tool_call>`],
    ['tagged without a closing tag', `<tool_call>${CALL_JSON}`],
    ['fenced inside the tag', `<tool_call>\n\`\`\`json\n${CALL_JSON}\n\`\`\`\n</tool_call>`],
    ['tagged inside a fence', `\`\`\`xml\n<tool_call>${CALL_JSON}</tool_call>\n\`\`\``],
    ['indented', JSON.stringify(JSON.parse(CALL_JSON), null, 2)],
    ['in an array', `[TOOL_CALLS][${CALL_JSON}]`],
    ['in a function wrapper', `{"type":"function","function":${CALL_JSON}}`],
    ['with its arguments as a string', JSON.stringify(PARSED_CALL)],
  ])('reads a call that is %s and shows none of it', (_, source) => {
    const { calls, snapshotTexts, text } = parseByCharacter(source);

    expect(calls).toEqual([PARSED_CALL]);
    expect(snapshotTexts.join('') + text).toBe('');
  });

  test('reads several calls and keeps the text around them', () => {
    const reply = parseByCharacter(`Here:\n<tool_call>${CALL_JSON}</tool_call>${CALL_JSON}Enjoy.`);

    expect(reply).toMatchObject({ text: 'Here:\nEnjoy.', calls: [PARSED_CALL, PARSED_CALL] });
  });

  test('returns a truncated call as a call, not as text', () => {
    const source = CALL_JSON.slice(0, -10);

    expect(parseByCharacter(source)).toMatchObject({
      text: '',
      calls: [{ name: 'create_file', arguments: source }],
    });
  });

  test('ends a call with unbalanced braces at its closing tag', () => {
    const reply = parseByCharacter(`<tool_call>${CALL_JSON.slice(0, -1)}</tool_call>Done`);

    expect(reply).toMatchObject({ text: 'Done', calls: [{ name: 'create_file' }] });
  });
});

test('joins interleaved tool call fragments by index', () => {
  const parser = new ReplyParser();
  parser.pushEvent({ type: 'toolCall', index: 0, name: 'create_file', arguments: '{"a"' });
  parser.pushEvent({ type: 'toolCall', index: 1, name: 'create_file', arguments: '{"b":2}' });
  parser.pushEvent({ type: 'toolCall', index: 0, arguments: ':1}' });

  expect(parser.finishReply().calls.map((call) => call.arguments)).toEqual(['{"a":1}', '{"b":2}']);
});

describe('properties', () => {
  const anyFragment = fc.oneof(
    fc.constantFrom('<think>', '</think>', '</thinking>', '<tool_call>', '</tool_call>', CALL_JSON),
    fc.constantFrom('```', '```json', '`', '~~~', '\n', ' ', '{', '}', '[', ']', '"', '\\', '<'),
    fc.constantFrom('{"name":"create_file"', '<thi', '[TOOL_CALLS]'),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const anyChunks = fc.array(anyFragment, { maxLength: 14 });

  test('gives the same result for every chunking', () => {
    fc.assert(
      fc.property(anyChunks, (chunks) => {
        const { snapshotTexts, ...expected } = parseChunks([chunks.join('')]);

        expect(parseChunks(chunks)).toMatchObject(expected);
        expect(parseByCharacter(chunks.join(''))).toMatchObject(expected);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('recovers any content from a call, including markup', () => {
    fc.assert(
      fc.property(anyChunks, (chunks) => {
        const callArguments = { ...CALL_ARGUMENTS, content: chunks.join('') };
        const call = JSON.stringify({ name: 'create_file', arguments: callArguments });

        expect(parseByCharacter(`<tool_call>${call}</tool_call>`).calls).toEqual([
          { name: 'create_file', arguments: JSON.stringify(callArguments) },
        ]);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 300 },
    );
  });

  test('returns text without markup exactly', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'a \n`~<>{}[]"\\é😀') }), (source) => {
        expect(parseByCharacter(source).text).toBe(source);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
