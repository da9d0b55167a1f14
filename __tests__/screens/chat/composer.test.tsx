import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { registerCleanup } from '../../support/cleanup';
import { pressButton } from '../../support/pressButton';
import { sendMessage } from '../../support/userActions';
import { finishReply, getComposer, openChat, renderFakeChat, renderHostedChat } from './renderChat';

function setWindowSize(width: number, height: number): void {
  const window = Dimensions.get('window');
  Dimensions.set({ window: { ...window, width, height, fontScale: 1 } });
  registerCleanup(() => act(() => Dimensions.set({ window })));
}

describe('the composer', () => {
  test('keeps a draft across a restart', async () => {
    const chat = await renderFakeChat();
    fireEvent.changeText(getComposer(), 'Half a thought');

    await chat.relaunchApp();
    await openChat();

    expect(getComposer()).toHaveDisplayValue('Half a thought');
  });

  test('takes the text of a starter prompt', async () => {
    await renderFakeChat();

    await pressButton('A monthly budget spreadsheet');

    expect(getComposer()).toHaveDisplayValue('A monthly budget spreadsheet');
  });

  test('has no image button for a model without vision', async () => {
    await renderFakeChat();

    expect(screen.getByLabelText('Attach a document')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Attach an image')).toBeNull();
  });

  test('keeps an unsent attachment when the user leaves the chat', async () => {
    const chat = await renderFakeChat();
    chat.adapters.pickers.queueFile('notes.txt', 'Exam date: 14 May');
    await pressButton('Attach a document');
    await screen.findByLabelText('Remove notes.txt');

    await pressButton('Back');
    await waitFor(() => expect(screen.queryByLabelText('Message')).toBeNull());
    await openChat();

    expect(screen.getByLabelText('Remove notes.txt')).toBeOnTheScreen();
  });

  test('sends the text of an attached document', async () => {
    const chat = await renderFakeChat();
    chat.adapters.pickers.queueFile('notes.txt', 'Exam date: 14 May');
    await pressButton('Attach a document');
    await screen.findByLabelText('Remove notes.txt');

    const completion = await chat.startReply('When?');

    expect(JSON.stringify(completion.params.messages)).toContain('Exam date: 14 May');
  });

  test('sends on Enter on a tablet without the soft keyboard', async () => {
    setWindowSize(1024, 768);
    await renderFakeChat();
    fireEvent.changeText(getComposer(), 'Hello');

    fireEvent(getComposer(), 'submitEditing');

    expect(await screen.findByTestId('user-message')).toHaveTextContent('Hello');
  });

  test.each([
    [{ start: 3, end: 3 }, 'One\n two'],
    [{ start: 3, end: 4 }, 'One\ntwo'],
    [{ start: 7, end: 7 }, 'One two\n'],
  ])('replaces the selection %j with a line break on a tablet', async (selection, expectedText) => {
    setWindowSize(1024, 768);
    await renderFakeChat();
    fireEvent.changeText(getComposer(), 'One two');
    fireEvent(getComposer(), 'selectionChange', { nativeEvent: { selection } });

    await pressButton('New line');

    expect(getComposer()).toHaveProp('value', expectedText);
  });

  test('puts the cursor after an inserted line break', async () => {
    setWindowSize(1024, 768);
    await renderFakeChat();
    fireEvent.changeText(getComposer(), 'One two');
    const selection = { start: 3, end: 3 };
    fireEvent(getComposer(), 'selectionChange', { nativeEvent: { selection } });

    await pressButton('New line');

    expect(getComposer()).toHaveProp('selection', { start: 4, end: 4 });
  });

  test('adds a line break after a starter prompt on a tablet', async () => {
    setWindowSize(1024, 768);
    await renderFakeChat();
    const selection = { start: 0, end: 0 };
    fireEvent(getComposer(), 'selectionChange', { nativeEvent: { selection } });
    await pressButton('A monthly budget spreadsheet');

    await pressButton('New line');

    expect(getComposer()).toHaveProp('value', 'A monthly budget spreadsheet\n');
  });

  test('has no New line button on a phone', async () => {
    setWindowSize(360, 800);
    await renderFakeChat();

    fireEvent.changeText(getComposer(), 'Hello');

    expect(screen.queryByLabelText('New line')).toBeNull();
  });

  test('adds a line on Enter on a phone', async () => {
    await renderFakeChat();

    expect(getComposer()).toHaveProp('submitBehavior', 'newline');
  });

  test.each([24, 48])('avoids the keyboard without adding an inset of %i to it', async (bottom) => {
    setWindowSize(360, 800);
    const insetsMock = jest.mocked(useSafeAreaInsets);
    const getDefaultInsets = insetsMock.getMockImplementation();
    insetsMock.mockImplementation(() => ({ top: 24, left: 0, right: 0, bottom }));
    registerCleanup(() => void insetsMock.mockImplementation(getDefaultInsets));
    await renderFakeChat();

    const container = screen.UNSAFE_getByProps({ keyboardVerticalOffset: -bottom });

    expect(container.type).toBe(KeyboardAvoidingView);
    expect(within(container).getByLabelText('Message')).toBeOnTheScreen();
  });
});

describe('a blocked message', () => {
  test('stays in the composer when it exceeds the context', async () => {
    const text = 'word '.repeat(8000);
    await renderFakeChat();

    await sendMessage(text);

    expect(await screen.findByText(/^This message is too long/)).toBeOnTheScreen();
    expect(getComposer().props.value).toBe(text);
  });

  test('offers Buy tokens when the allowance is spent', async () => {
    await renderHostedChat({ allowanceUsedTokens: 299_900 });

    await sendMessage('Hello');

    expect(await screen.findByLabelText('Buy tokens')).toBeOnTheScreen();
    expect(getComposer()).toHaveDisplayValue('Hello');
  });

  test('goes to a local model in one tap while offline', async () => {
    const chat = await renderHostedChat();
    await act(async () => chat.adapters.network.setAirplaneMode(true));
    await sendMessage('Hello');

    const completion = await chat.captureCompletion(() => pressButton('Use Scripted test model'));
    await finishReply(completion, 'Local answer');

    expect(screen.getByText('Local answer')).toBeOnTheScreen();
    expect(getComposer()).toHaveDisplayValue('');
  });

  test('hides its offline card when the connection returns', async () => {
    const { adapters } = await renderHostedChat();
    await act(async () => adapters.network.setAirplaneMode(true));
    await sendMessage('Hello');
    await screen.findByText('You’re offline');

    await act(async () => adapters.network.setAirplaneMode(false));

    await waitFor(() => expect(screen.queryByText('You’re offline')).toBeNull());
  });
});
