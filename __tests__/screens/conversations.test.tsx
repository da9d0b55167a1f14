import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import type { SqliteConnection } from '@/adapters/Sqlite';

import { createTestAdapters } from '../support/createTestAdapters';
import { pressButton } from '../support/pressButton';
import { renderApp, type RenderedApp } from '../support/renderApp';

function getRowTitles(): string[] {
  return screen
    .queryAllByTestId('conversation-row')
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}

function renderList(titles: string[], adapters = createTestAdapters()): Promise<RenderedApp> {
  return renderApp({
    adapters,
    hasLocalProfile: true,
    async prepareServices({ conversations }) {
      for (const title of titles) {
        const { id } = await conversations.createConversation();
        await conversations.updateConversation(id, { title });
      }
    },
  });
}

async function chooseRowAction(title: string, actionName: string): Promise<void> {
  fireEvent(await screen.findByRole('button', { name: new RegExp(`^${title},`) }), 'longPress');
  await pressButton(actionName);
}

test('acceptance 1: New on a fresh offline profile lists one untitled conversation', async () => {
  await renderApp();
  await pressButton('Continue offline');
  await screen.findByText('No conversations yet – start one');
  await pressButton('New chat');
  await screen.findByLabelText('Message');
  await pressButton('Back');
  await waitFor(() => expect(getRowTitles()).toEqual(['New chat']));
});

test('shows the Offline badge for a conversation on a local model', async () => {
  await renderApp({
    hasScriptedModel: true,
    prepareServices: ({ conversations }) => conversations.createConversation(),
  });
  expect(
    within(await screen.findByTestId('conversation-row')).getByText('Offline'),
  ).toBeOnTheScreen();
});

test('renames a conversation from its menu', async () => {
  await renderList(['Lisbon']);
  await chooseRowAction('Lisbon', 'Rename');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Porto');
  await pressButton('Save');
  await waitFor(() => expect(getRowTitles()).toEqual(['Porto']));
});

test('lists a pinned conversation in its own section', async () => {
  await renderList(['Lisbon']);
  await chooseRowAction('Lisbon', 'Pin');
  expect(await screen.findByRole('heading', { name: 'Pinned' })).toBeOnTheScreen();
});

test('asks for confirmation when the Delete accessibility action is used', async () => {
  await renderList(['Lisbon']);
  fireEvent(await screen.findByTestId('conversation-row'), 'accessibilityAction', {
    nativeEvent: { actionName: 'Delete' },
  });
  expect(await screen.findByText('Delete this chat?')).toBeOnTheScreen();
});

test('deletes several selected conversations', async () => {
  await renderList(['Lisbon', 'Porto', 'Faro']);
  await chooseRowAction('Lisbon', 'Select');
  fireEvent.press(await screen.findByRole('checkbox', { name: /^Faro,/ }));
  await pressButton('Delete');
  await screen.findByText('Delete 2 chats?');
  await pressButton('Delete');
  await waitFor(() => expect(getRowTitles()).toEqual(['Porto']));
});

test('names the query that has no results', async () => {
  await renderList(['Lisbon']);
  fireEvent.changeText(screen.getByLabelText('Search chats and messages'), 'zebra');
  expect(await screen.findByText('No results for “zebra”')).toBeOnTheScreen();
});

test('Retry runs a failed search again', async () => {
  const adapters = createTestAdapters();
  const openSpy = jest.spyOn(adapters.sqlite, 'open');
  await renderList(['Lisbon'], adapters);
  const connection: SqliteConnection = await openSpy.mock.results.at(-1)!.value;
  await connection.execute('ALTER TABLE conversations RENAME TO hidden_conversations');
  fireEvent.changeText(screen.getByLabelText('Search chats and messages'), 'Lisbon');
  await screen.findByText('Search failed');
  await connection.execute('ALTER TABLE hidden_conversations RENAME TO conversations');

  await pressButton('Retry');

  expect(await screen.findByTestId('search-result')).toBeOnTheScreen();
});
