import { readFileSync, rmSync, writeFileSync } from 'node:fs';

import { NavigationContainer } from '@react-navigation/native';
import { render, screen, waitFor } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/i18n/createI18n';
import { ScreenErrorBoundary } from '@/navigation/ScreenErrorBoundary';
import { SatchelError } from '@/types/SatchelError';

import { createTestAdapters } from '../support/createTestAdapters';
import { pressButton } from '../support/pressButton';
import { renderApp } from '../support/renderApp';

const CORRUPT_CONTENT = 'not a database'.repeat(1000);

async function renderWithCorruptDatabase() {
  const adapters = createTestAdapters();
  writeFileSync(adapters.sqlite.filePath, CORRUPT_CONTENT);
  await renderApp({ adapters });
  await screen.findByText('Satchel can’t open your chats');
  return adapters;
}

test('leaves a corrupt database unchanged', async () => {
  const { sqlite } = await renderWithCorruptDatabase();
  expect(readFileSync(sqlite.filePath, 'utf8')).toBe(CORRUPT_CONTENT);
});

test('shares a copy of a database that cannot be opened', async () => {
  const { sharing } = await renderWithCorruptDatabase();
  await pressButton('Save a copy of your data');
  await waitFor(() => expect(sharing.sharedFiles).toMatchObject([{ fileName: 'satchel.db' }]));
});

test('launches on Try again after the corrupt file is removed', async () => {
  const { sqlite } = await renderWithCorruptDatabase();
  rmSync(sqlite.filePath);
  await pressButton('Try again');
  expect(await screen.findByText('Continue offline')).toBeOnTheScreen();
});

describe('Start again', () => {
  async function openDialog(): Promise<void> {
    await pressButton('Start again with no chats');
    await screen.findByText('Start again with no chats?');
  }

  test('launches the app after a confirmation', async () => {
    await renderWithCorruptDatabase();
    await openDialog();
    await pressButton('Start again');
    expect(await screen.findByText('Continue offline')).toBeOnTheScreen();
  });

  test('leaves the database in place when it is cancelled', async () => {
    const { sqlite } = await renderWithCorruptDatabase();
    await openDialog();
    await pressButton('Cancel');
    await waitFor(() => expect(screen.queryByText('Start again with no chats?')).toBeNull());
    expect(readFileSync(sqlite.filePath, 'utf8')).toBe(CORRUPT_CONTENT);
  });

  test('shows why the database could not be moved', async () => {
    const { sqlite } = await renderWithCorruptDatabase();
    sqlite.moveFiles = () =>
      Promise.reject(new SatchelError('disk_full', 'No space for a directory'));
    await openDialog();
    await pressButton('Start again');
    expect(await screen.findByText(/^This device is out of space/)).toBeOnTheScreen();
  });

  test.each(['disk_full', 'database_too_new', 'database_migration_failed'] as const)(
    'is not offered for %s',
    async (code) => {
      const adapters = createTestAdapters();
      adapters.sqlite.open = () => Promise.reject(new SatchelError(code, 'open failed'));
      await renderApp({ adapters });
      await screen.findByText('Satchel can’t open your chats');
      expect(screen.queryByText(/^Start again/)).toBeNull();
    },
  );
});

test('replaces a screen that throws with an explanation', () => {
  function ThrowingScreen() {
    throw new Error('render failed');
  }
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <NavigationContainer>
        <ScreenErrorBoundary>
          <ThrowingScreen />
        </ScreenErrorBoundary>
      </NavigationContainer>
    </I18nextProvider>,
  );
  consoleError.mockRestore();
  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
});
