import { readFileSync } from 'node:fs';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { registerCleanup } from '../../support/cleanup';
import { pressButton } from '../../support/pressButton';
import { sendMessage } from '../../support/userActions';
import { waitUntil } from '../../support/waitUntil';
import {
  CHAT_TITLE,
  finishReply,
  getComposer,
  openChat,
  renderFakeChat,
  storeTurn,
} from './renderChat';

const FILE_CALL = {
  name: 'create_file',
  parameters: { kind: 'csv', fileName: 'fruit.csv', content: 'a,b\n1,2' },
};

/** A checkpoint is in the write-ahead log, which is next to the database file. */
function hasStoredText(databasePath: string, text: string): boolean {
  return readFileSync(`${databasePath}-wal`).includes(text);
}

describe('a reply in progress', () => {
  test('shows the load progress of its model', async () => {
    const { llama } = await renderFakeChat();
    llama.onLoad = () => new Promise((resolve) => registerCleanup(() => resolve()));

    await sendMessage('Hello');

    await waitFor(() =>
      expect(screen.getByRole('progressbar', { name: 'Loading model' })).toHaveAccessibilityValue({
        now: 50,
      }),
    );
  });

  test('keeps its text element when it finishes', async () => {
    const chat = await renderFakeChat();
    const completion = await chat.startReply('Hello');
    completion.emitToken({ content: 'A **bold' });
    const streamingElement = await screen.findByText('bold');

    await finishReply(completion, 'A **bold** end');

    expect(screen.getByText('bold') === streamingElement).toBe(true);
  });

  test('keeps the partial text and drops late tokens after Stop', async () => {
    const chat = await renderFakeChat();
    chat.llama.finishesOnStop = false;
    const completion = await chat.startReply('Hello');
    completion.emitToken({ content: 'Partial' });
    await screen.findByText(/^Partial/);

    await pressButton('Stop');
    completion.emitToken({ content: 'Partial and late' });
    completion.resolveCompletion();

    expect(await screen.findByText('Stopped')).toBeOnTheScreen();
    expect(screen.getByText('Partial')).toBeOnTheScreen();
  });

  test('shows its partial text with Retry after the app is killed', async () => {
    const chat = await renderFakeChat();
    const completion = await chat.startReply('Hello');
    const database = chat.adapters.sqlite;
    completion.emitToken({ content: 'Saved so far' });
    await act(() => waitUntil(() => hasStoredText(database.filePath, 'Saved so far')));

    await chat.relaunchApp();
    await openChat();

    expect(await screen.findByText('Saved so far')).toBeOnTheScreen();
    expect(screen.getByLabelText('Retry')).toBeOnTheScreen();
  });

  test('renders 5,000 deltas exactly and leaves earlier messages unchanged', async () => {
    const chat = await renderFakeChat({
      prepareServices: (services, conversationId) => storeTurn(services, conversationId, 'Earlier'),
    });
    const completion = await chat.startReply('Count');
    await screen.findByText('Waiting for the model');
    const earlierProps = screen.getByText('Answer 1').props;

    let content = 'Start';
    for (let index = 1; index <= 5000; index += 1) {
      content += ` ${index}`;
      completion.emitToken({ content });
      if (index % 1000 === 0) await screen.findByText(new RegExp(` ${index} ●$`));
    }
    await finishReply(completion, content);

    expect(screen.getByText(content)).toBeOnTheScreen();
    expect(screen.getByText('Answer 1').props).toBe(earlierProps);
  });

  test('does not recreate its deleted conversation', async () => {
    const chat = await renderFakeChat();
    const completion = await chat.startReply('Hello');
    completion.emitToken({ content: 'Partial' });

    await pressButton('Chat options');
    await pressButton('Delete');
    await screen.findByText('Delete this chat?');
    await pressButton('Delete');

    expect(await screen.findByText('No conversations yet – start one')).toBeOnTheScreen();
    expect(screen.queryByText(CHAT_TITLE)).toBeNull();
    await chat.relaunchApp();
    expect(await screen.findByText('No conversations yet – start one')).toBeOnTheScreen();
  });
});

describe('a finished reply', () => {
  test('hides its reasoning until the duration is pressed', async () => {
    const chat = await renderFakeChat();
    await chat.completeTurn('2+2', '<think>Add them</think>Four');
    expect(screen.queryByText(/Add them/)).toBeNull();

    await pressButton(/^Thought for \d+ s$/);

    expect(screen.getByText('Add them')).toBeOnTheScreen();
  });

  test('explains that it contains only reasoning', async () => {
    const completion = await (await renderFakeChat()).startReply('Hello');

    completion.emitToken({ reasoning_content: 'Thinking at length' });
    completion.resolveCompletion({ stopped_eos: false });

    expect(await screen.findByText(/length limit while thinking/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Retry')).toBeOnTheScreen();
  });

  test('keeps its partial text beside an error', async () => {
    const completion = await (await renderFakeChat()).startReply('Hello');

    completion.emitToken({ content: 'Partial' });
    completion.rejectCompletion(new Error('decode failed'));

    expect(await screen.findByLabelText('Retry')).toBeOnTheScreen();
    expect(screen.getByText('Partial')).toBeOnTheScreen();
  });

  test('continues from the length limit', async () => {
    const chat = await renderFakeChat();
    const completion = await chat.startReply('Hello');
    completion.emitToken({ content: 'First half' });
    completion.resolveCompletion({ stopped_eos: false });

    await finishReply(await chat.captureCompletion(() => pressButton('Continue')), ', second half');

    expect(screen.getByText('First half, second half')).toBeOnTheScreen();
  });

  test('shows a file card instead of a call that was written as text', async () => {
    const chat = await renderFakeChat();

    await chat.completeTurn('Make a CSV', JSON.stringify(FILE_CALL));

    expect(screen.getByText('fruit.csv')).toBeOnTheScreen();
    expect(screen.queryByText(/create_file/)).toBeNull();
  });

  test('offers the video filter when its model cannot make video', async () => {
    const chat = await renderFakeChat();
    const parameters = { kind: 'video', fileName: 'waves.mp4', content: 'Waves' };
    await chat.completeTurn('Make a video', JSON.stringify({ ...FILE_CALL, parameters }));

    await pressButton('Show video models');

    expect(await screen.findByRole('checkbox', { name: 'Video' })).toBeChecked();
  });

  test('says that earlier messages did not fit the context', async () => {
    await renderFakeChat({
      async prepareServices(services, conversationId) {
        services.models.setContextTokens(services.models.getDefaultModel()!.id, 2048);
        for (let turn = 0; turn < 10; turn += 1) {
          await storeTurn(services, conversationId, 'word '.repeat(160));
        }
      },
    });

    expect(await screen.findByText(/^\d+ earlier messages didn’t fit/)).toBeOnTheScreen();
  });
});

describe('message actions', () => {
  const renderAnsweredChat = () =>
    renderFakeChat({ prepareServices: (services, id) => storeTurn(services, id, 'Question') });

  test('Copy puts the reply on the clipboard', async () => {
    const { adapters } = await renderAnsweredChat();

    await pressButton('Copy');

    await screen.findByLabelText('Copied');
    expect(adapters.device.copiedTexts).toEqual(['Answer 1']);
  });

  test('Share passes the text of the reply to the share sheet', async () => {
    const { adapters } = await renderAnsweredChat();

    await pressButton('Message options');
    await pressButton('Share');

    await waitFor(() => expect(adapters.sharing.sharedTexts).toEqual(['Answer 1']));
  });

  test('Regenerate keeps the earlier reply as a version', async () => {
    const chat = await renderAnsweredChat();
    await finishReply(await chat.captureCompletion(() => pressButton('Regenerate')), 'Second try');

    await pressButton('Previous version');

    expect(await screen.findByText('Answer 1')).toBeOnTheScreen();
    expect(screen.getByText('1/2')).toBeOnTheScreen();
  });

  test('editing a question restores the unsent draft afterwards', async () => {
    const chat = await renderAnsweredChat();
    fireEvent.changeText(getComposer(), 'Unsent draft');
    await pressButton('Question');
    await pressButton('Edit and resend');
    await screen.findByLabelText('Cancel editing');

    await chat.completeTurn('Better question', 'Better answer');

    expect(screen.getByText('2/2')).toBeOnTheScreen();
    expect(getComposer()).toHaveDisplayValue('Unsent draft');
  });

  test('Save as Word adds a file card', async () => {
    await renderAnsweredChat();

    await pressButton('Message options');
    await pressButton('Save as Word');

    expect(await screen.findByText(/\.docx$/)).toBeOnTheScreen();
  });
});
