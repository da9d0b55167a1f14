import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../support/pressButton';
import { MOCK_CREDENTIALS, MOCK_PAIRING_CODE } from '../../support/startMockAccountServer';
import { openTab, typeText } from '../../support/userActions';
import {
  createHostedConversation,
  renderSignedInApp,
  type AppWithServer,
} from './renderAppWithServer';

const CONNECTION_TITLES = /^(Devices & CLI|SMS bridge)$/;

async function openDeleteDialog(): Promise<AppWithServer> {
  const app = await renderSignedInApp({}, { prepareServices: createHostedConversation });
  await openTab('Settings');
  await pressButton('Delete account');
  await screen.findByText('Delete your account?');
  return app;
}

test('acceptance 11: the free plan has no Devices & CLI or SMS bridge', async () => {
  await renderSignedInApp({ plan: 'free' });

  await openTab('Settings');

  await screen.findByText('Delete account');
  expect(screen.queryAllByText(CONNECTION_TITLES)).toEqual([]);
});

test('a paid plan has Devices & CLI and SMS bridge', async () => {
  await renderSignedInApp({ plan: 'starter' });

  await openTab('Settings');

  expect(await screen.findAllByText(CONNECTION_TITLES)).toHaveLength(2);
});

test('shows the outcome of the latest export or import only', async () => {
  const { adapters } = await renderSignedInApp({}, { prepareServices: createHostedConversation });
  await openTab('Settings');
  adapters.pickers.queueFile('notes.zip', 'not an archive');
  await pressButton('Import conversations');
  await screen.findByText(/^This isn’t a Satchel export/);

  await pressButton('Export all conversations');

  await screen.findByText(/^Exported/);
  expect(screen.getAllByTestId('banner')).toHaveLength(1);
});

test('sets the default model from the picker', async () => {
  await renderSignedInApp();
  await openTab('Settings');

  await pressButton('Default model, Automatic');
  fireEvent.press(await screen.findByRole('radio', { name: /^Satchel Swift,/ }));

  const row = await screen.findByRole('button', { name: 'Default model, Satchel Swift' });
  expect(row).toBeOnTheScreen();
});

test('resets the default model to Automatic', async () => {
  await renderSignedInApp();
  await openTab('Settings');
  await pressButton('Default model, Automatic');
  fireEvent.press(await screen.findByRole('radio', { name: /^Satchel Swift,/ }));

  await pressButton('Choose the model automatically');

  expect(await screen.findByRole('button', { name: 'Default model, Automatic' })).toBeOnTheScreen();
});

test('changes the app language', async () => {
  await renderSignedInApp();
  await openTab('Settings');

  await pressButton(/^App language/);
  fireEvent.press(await screen.findByRole('radio', { name: 'Español' }));

  expect(await screen.findByText('Eliminar cuenta')).toBeOnTheScreen();
});

describe('a quarantined database', () => {
  async function deleteQuarantine(): Promise<AppWithServer> {
    const app = await renderSignedInApp();
    await app.adapters.files.writeBytes('quarantine/1/satchel.db', Uint8Array.of(1));
    await openTab('Settings');
    await pressButton('Delete damaged data');
    await pressButton('Delete');
    return app;
  }

  test('is deleted after a confirmation', async () => {
    const { files } = (await deleteQuarantine()).adapters;

    await waitFor(async () => expect(await files.listDirectory('quarantine')).toEqual([]));
  });

  test('has no row after its deletion', async () => {
    await deleteQuarantine();

    await waitFor(() =>
      expect(screen.queryByText('Delete damaged data', { includeHiddenElements: true })).toBeNull(),
    );
  });
});

describe('account deletion', () => {
  test("keeps this device's chats by default", async () => {
    await openDeleteDialog();

    await pressButton('Delete account');

    await screen.findByText('Account deleted');
    await pressButton('Continue offline');
    expect(await screen.findByTestId('conversation-row')).toBeOnTheScreen();
  });

  test('erases a quarantined database with the chats', async () => {
    const { files } = (await openDeleteDialog()).adapters;
    await files.writeBytes('quarantine/1/satchel.db', Uint8Array.of(1));

    fireEvent.press(screen.getByRole('checkbox', { name: /^Also erase/ }));
    await pressButton('Delete account');

    await screen.findByText('Account deleted');
    expect(await files.listDirectory('quarantine')).toEqual([]);
  });

  test('erases nothing when the server fails', async () => {
    const { server, relaunchApp } = await openDeleteDialog();
    server.faults.set('DELETE /account', 'serverError');

    fireEvent.press(screen.getByRole('checkbox', { name: /^Also erase/ }));
    await pressButton('Delete account');

    await screen.findByText(/^Satchel is having trouble/);
    await relaunchApp();
    expect(await screen.findByTestId('conversation-row')).toBeOnTheScreen();
  });
});

describe('Devices & CLI', () => {
  async function generateCode(): Promise<AppWithServer> {
    const app = await renderSignedInApp();
    await openTab('Settings');
    await pressButton('Devices & CLI');
    await pressButton('Generate a pairing code');
    await screen.findByText(MOCK_PAIRING_CODE);
    return app;
  }

  test('copies the login command', async () => {
    const { adapters, server } = await generateCode();

    await pressButton('Copy command');

    await screen.findByRole('button', { name: 'Copied' });
    expect(adapters.device.copiedTexts).toEqual([
      `satchel login ${MOCK_PAIRING_CODE} --server ${server.url}`,
    ]);
  });

  test('hides a code after 10 minutes', async () => {
    await generateCode();

    const dateNowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 600_000);
    await screen.findByText('This code has expired.');
    dateNowSpy.mockRestore();

    expect(screen.queryByText(MOCK_PAIRING_CODE)).toBeNull();
  });
});

test('verifies a phone number typed in the national format', async () => {
  const { server } = await renderSignedInApp();
  await openTab('Settings');
  await pressButton('SMS bridge');

  await typeText('Your mobile number', '(202) 555-0123');
  await pressButton('Text me a code');
  await typeText('6-digit code', MOCK_CREDENTIALS.smsCode);
  await pressButton('Verify');

  expect(await screen.findByText('+1 202 555 0100')).toBeOnTheScreen();
  expect(server.devices).toMatchObject([{ kind: 'sms', label: '+12025550123' }]);
});
