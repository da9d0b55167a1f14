import { waitUntil } from '../../support/waitUntil';
import { FRUITS } from '../artifacts/support/sampleContent';
import { createCallEvent, createTextEvent, FINISH } from './support/fakeProvider';
import {
  launchChat,
  readMessages,
  readUsageEvents,
  relaunchAfterKill,
  sendText,
  waitForReply,
} from './support/launchEngine';
import { PLAIN_MODEL } from './support/testModels';

const INVALID_CALL = createCallEvent({ kind: 'xlsx', fileName: 'budget.xlsx', content: {} });
const TEXT_CALL = JSON.stringify({
  name: 'create_file',
  parameters: { kind: 'csv', fileName: 'fruits.csv', content: FRUITS },
});

describe('a valid call', () => {
  test('creates a file that is still readable after the data directory moves', async () => {
    const { engine, chatId } = await launchChat();
    engine.provider.queueReply(createCallEvent(), FINISH);
    await sendText(engine, chatId, 'Make a CSV');

    const relaunched = await relaunchAfterKill(engine);

    const [artifact] = (await readMessages(relaunched, chatId))[1]?.artifacts ?? [];
    const bytes = await relaunched.adapters.files.readBytes(artifact?.localPath ?? '');
    expect(new TextDecoder().decode(bytes).trim().split('\r\n')).toEqual(FRUITS.split('\n'));
  });

  test('works in the text form for a model that is sent no tools', async () => {
    const { engine, chatId } = await launchChat(PLAIN_MODEL);
    engine.provider.queueReply(createTextEvent(TEXT_CALL), FINISH);

    const reply = await sendText(engine, chatId, 'Make a CSV');

    expect(engine.provider.requests[0]?.tools).toEqual([]);
    expect(reply).toMatchObject({ status: 'done', text: '', artifacts: [{ kind: 'csv' }] });
  });

  test('can be one of several', async () => {
    const { engine, chatId } = await launchChat();
    const secondCall = createCallEvent({ fileName: 'b.csv' }, 1);
    engine.provider.queueReply(createCallEvent(), secondCall, FINISH);

    const reply = await sendText(engine, chatId, 'Two files');

    expect(reply.artifacts).toMatchObject([{ fileName: 'fruits.csv' }, { fileName: 'b.csv' }]);
  });

  test('creates the next version from the stored content', async () => {
    const { engine, chatId } = await launchChat();
    engine.provider.queueReply(createCallEvent(), FINISH);
    engine.provider.queueReply(createCallEvent({ content: 'fruit\nkiwi' }), FINISH);
    await sendText(engine, chatId, 'Make a CSV');

    const reply = await sendText(engine, chatId, 'Change it');

    expect(JSON.stringify(engine.provider.requests[1]?.messages)).toContain('banana,0.50');
    expect(reply.artifacts).toMatchObject([{ version: 2 }]);
  });

  test('shows its progress instead of its JSON', async () => {
    const { engine, chatId } = await launchChat(PLAIN_MODEL);
    engine.provider.queueOpenStream().writeEvents(createTextEvent(TEXT_CALL.slice(0, -20)));

    await engine.chat.sendMessage(chatId, { text: 'Make a CSV' });

    const getActiveReply = () => engine.chat.store.getState().activeReplies[chatId];
    await waitUntil(() => getActiveReply()?.file);
    expect(getActiveReply()).toMatchObject({
      phase: 'creatingFile',
      text: '',
      file: { kind: 'csv', fileName: 'fruits.csv' },
    });
  });

  test('keeps the text when the disk is full', async () => {
    const { engine, chatId } = await launchChat();
    engine.provider.queueReply(createTextEvent('Here it is.'), createCallEvent(), FINISH);
    engine.adapters.files.setFreeBytes(0);

    const reply = await sendText(engine, chatId, 'Make a CSV');

    expect(reply).toMatchObject({ text: 'Here it is.', failure: { code: 'disk_full' } });
  });

  test('leaves no file when the reply is stopped during the write', async () => {
    const { engine, chatId } = await launchChat();
    const { writeDocument } = engine.artifacts;
    let hasWritten = false;
    engine.artifacts.writeDocument = async (...args) => {
      await engine.chat.stopReply(chatId);
      return writeDocument(...args).finally(() => (hasWritten = true));
    };
    engine.provider.queueReply(createCallEvent(), FINISH);

    const reply = await waitForReply(await engine.chat.sendMessage(chatId, { text: 'CSV' }));

    const listFiles = () => engine.adapters.files.listDirectory('artifacts');
    await waitUntil(async () => hasWritten && (await listFiles()).length === 0);
    expect(reply).toMatchObject({ status: 'stopped', artifacts: [] });
  });
});

describe('an invalid call', () => {
  async function repairCall() {
    const { engine, chatId } = await launchChat();
    engine.provider.queueReply(INVALID_CALL, { type: 'usage', outputTokens: 10 }, FINISH);
    engine.provider.queueReply(createCallEvent(), { type: 'usage', outputTokens: 20 }, FINISH);
    return { engine, reply: await sendText(engine, chatId, 'Make a file') };
  }

  test('is returned to the model with the validation error', async () => {
    const { engine, reply } = await repairCall();

    expect(engine.provider.requests[1]?.messages.at(-1)).toMatchObject({
      role: 'tool',
      text: expect.stringContaining('sheets'),
    });
    expect(reply).toMatchObject({ status: 'done', artifacts: [{ kind: 'csv' }] });
  });

  test('records a usage event for each request', async () => {
    const { engine, reply } = await repairCall();

    const [firstRequestId, secondRequestId] = engine.provider.requests.map(
      (request) => request.requestId,
    );
    expect(await readUsageEvents(engine)).toMatchObject([
      { id: firstRequestId, outputTokens: 10 },
      { id: secondRequestId, outputTokens: 20 },
    ]);
    expect(reply.outputTokens).toBe(30);
  });

  test('is reported in a user message for a model without tools', async () => {
    const { engine, chatId } = await launchChat(PLAIN_MODEL);
    engine.provider.queueReply(createTextEvent(TEXT_CALL.slice(0, -20)), FINISH);

    await sendText(engine, chatId, 'Make a CSV');

    expect(engine.provider.requests[1]?.messages.at(-1)).toMatchObject({
      role: 'user',
      text: expect.stringContaining('JSON'),
    });
  });

  test.each([
    ['another invalid call', INVALID_CALL],
    ['text', createTextEvent('Sorry.')],
  ])('fails when the repair returns %s', async (_, repairEvent) => {
    const { engine, chatId } = await launchChat();
    engine.provider.queueReply(INVALID_CALL, FINISH);
    engine.provider.queueReply(repairEvent, FINISH);

    const reply = await sendText(engine, chatId, 'Make a file');

    expect(engine.provider.requests).toHaveLength(2);
    expect(reply).toMatchObject({ failure: { code: 'file_invalid' }, text: '', artifacts: [] });
  });

  test('does not duplicate a valid file that the repair repeats', async () => {
    const { engine, chatId } = await launchChat();
    const secondCall = createCallEvent({ fileName: 'b.csv' }, 1);
    engine.provider.queueReply(createCallEvent(), createCallEvent({ content: '' }, 1), FINISH);
    engine.provider.queueReply(createCallEvent(), secondCall, FINISH);

    const reply = await sendText(engine, chatId, 'Two files');

    expect(reply.artifacts).toMatchObject([{ fileName: 'fruits.csv' }, { fileName: 'b.csv' }]);
  });

  test('is not repaired when the length limit truncated it', async () => {
    const { engine, chatId } = await launchChat();
    const truncatedCall = createTextEvent(TEXT_CALL.slice(0, -20));
    engine.provider.queueReply(truncatedCall, { type: 'finish', reason: 'length' });

    const reply = await sendText(engine, chatId, 'Make a CSV');

    expect(engine.provider.requests).toHaveLength(1);
    expect(reply).toMatchObject({ failure: { code: 'file_call_truncated' }, artifacts: [] });
  });

  test('is not repaired when it exceeds a size limit', async () => {
    const { engine, chatId } = await launchChat();
    engine.provider.queueReply(createCallEvent({ content: 'x'.repeat(5_000_001) }), FINISH);

    const reply = await sendText(engine, chatId, 'Make a CSV');

    expect(engine.provider.requests).toHaveLength(1);
    expect(reply.failure?.code).toBe('file_content_too_large');
  });
});
