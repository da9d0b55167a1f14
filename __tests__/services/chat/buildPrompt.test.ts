import { FILE_TOOL } from '@/services/artifacts/fileTool';
import { buildPrompt, type HistoryMessage } from '@/services/chat/prompt/buildPrompt';
import { estimatePromptTokens, type Prompt } from '@/services/chat/prompt/estimateTokens';

import { createDocument } from './support/launchEngine';
import { PLAIN_MODEL, SMALL_MODEL, TOOL_MODEL } from './support/testModels';

const QUESTION: HistoryMessage = { role: 'user', text: 'Hi' };
const FILE_HISTORY: HistoryMessage[] = [
  QUESTION,
  { role: 'assistant', text: '', files: [{ kind: 'csv', fileName: 'a.csv', content: 'x,y' }] },
  QUESTION,
];
const FILE_ARGUMENTS = '{"kind":"csv","fileName":"a.csv","content":"x,y"}';

function createHistory(messageCount: number, characterCount: number): HistoryMessage[] {
  return Array.from({ length: messageCount }, (_, index) => ({
    role: index % 2 === 0 ? 'user' : 'assistant',
    text: `${index} `.padEnd(characterCount, 'x'),
  }));
}

async function countCharacters(prompt: Prompt): Promise<number> {
  return JSON.stringify(prompt).length;
}

describe('contents', () => {
  test.each([
    ['the file tool to a model with tool support', TOOL_MODEL, [FILE_TOOL]],
    ['no tools to a model without tool support', PLAIN_MODEL, []],
  ])('sends %s', async (_name, model, tools) => {
    expect((await buildPrompt({ model, history: [QUESTION] })).tools).toEqual(tools);
  });

  test('names the spoken language in the system prompt', async () => {
    const input = { model: TOOL_MODEL, history: [QUESTION], spokenLanguage: 'fr-FR' };

    expect((await buildPrompt(input)).messages[0]?.text).toContain('briefly in French (fr-FR)');
  });

  test('replays a stored file as a tool call with its result', async () => {
    const { messages } = await buildPrompt({ model: TOOL_MODEL, history: FILE_HISTORY });

    expect(messages.slice(2)).toMatchObject([
      { role: 'assistant', toolCalls: [{ id: 'c00000100', arguments: FILE_ARGUMENTS }] },
      { role: 'tool', toolCallId: 'c00000100' },
      { role: 'assistant' },
      QUESTION,
    ]);
  });

  test('replays a stored file in the text form for a model without tools', async () => {
    const { messages } = await buildPrompt({ model: PLAIN_MODEL, history: FILE_HISTORY });

    expect(messages[2]).toEqual({
      role: 'assistant',
      text: `<tool_call>{"name":"create_file","arguments":${FILE_ARGUMENTS}}</tool_call>`,
    });
  });

  test('keeps the roles alternating after a reply without text', async () => {
    const history: HistoryMessage[] = [QUESTION, { role: 'assistant', text: '' }, QUESTION];

    const { messages } = await buildPrompt({ model: TOOL_MODEL, history });

    expect(messages[2]).toEqual({ role: 'assistant', text: '(No reply.)' });
  });

  test('reduces maxOutputTokens to the free context', async () => {
    const input = { model: SMALL_MODEL, history: [QUESTION], countTokens: async () => 1000 };

    expect((await buildPrompt({ ...input, maxOutputTokens: 9000 })).maxOutputTokens).toBe(1048);
  });
});

describe('trimming', () => {
  test('keeps the system prompt, the tool and the newest turns within the context', async () => {
    const history = createHistory(41, 400);

    const prompt = await buildPrompt({ model: SMALL_MODEL, history });

    expect(prompt.omittedMessageCount).toBeGreaterThan(0);
    expect(prompt.messages).toEqual([
      expect.objectContaining({ role: 'system' }),
      ...history.slice(prompt.omittedMessageCount),
    ]);
    expect(prompt.tools).toEqual([FILE_TOOL]);
    expect(estimatePromptTokens(prompt)).toBeLessThanOrEqual(2048 * 0.75);
  });

  test('repeats at least 85% of the prompt prefix over 40 turns of 300 tokens', async () => {
    const model = { ...TOOL_MODEL, contextTokens: 8192 };
    const history = createHistory(79, 120);
    let previousPrompt = { text: '', omittedCount: 0 };
    let reusedCharacterCount = 0;
    let totalCharacterCount = 0;

    for (let length = 1; length <= history.length; length += 2) {
      const { messages, tools, omittedMessageCount } = await buildPrompt({
        model,
        history: history.slice(0, length),
        previousOmittedCount: previousPrompt.omittedCount,
        countTokens: countCharacters,
      });
      const text = JSON.stringify({ tools, messages });
      reusedCharacterCount += [...text].findIndex(
        (character, index) => character !== previousPrompt.text[index],
      );
      totalCharacterCount += text.length;
      previousPrompt = { text, omittedCount: omittedMessageCount };
    }

    expect(previousPrompt.omittedCount).toBeGreaterThan(0);
    expect(reusedCharacterCount / totalCharacterCount).toBeGreaterThanOrEqual(0.85);
  });

  test('keeps a long previous turn that still fits', async () => {
    const history = [...createHistory(10, 400), ...createHistory(2, 1400), QUESTION];

    expect((await buildPrompt({ model: SMALL_MODEL, history })).omittedMessageCount).toBe(10);
  });

  test('sends the whole history again once it fits', async () => {
    const input = { model: TOOL_MODEL, history: createHistory(41, 400), previousOmittedCount: 30 };

    expect((await buildPrompt(input)).omittedMessageCount).toBe(0);
  });

  test.each([
    ['message_too_long', 'Latin text', { history: createHistory(1, 12_000) }],
    ['message_too_long', 'CJK text', { history: [{ ...QUESTION, text: '語'.repeat(1500) }] }],
    [
      'attachment_exceeds_context',
      'a document',
      { history: [{ ...QUESTION, attachments: [createDocument('x'.repeat(12_000))] }] },
    ],
    ['context_too_small', 'a preset', { history: [QUESTION], presetPrompt: 'x'.repeat(8000) }],
  ])('throws %s when %s alone exceeds the context', async (code, _name, input) => {
    await expect(buildPrompt({ model: SMALL_MODEL, ...input })).rejects.toMatchObject({ code });
  });
});
