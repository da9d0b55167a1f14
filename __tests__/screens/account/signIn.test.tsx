import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Linking } from 'react-native';

import { pressButton } from '../../support/pressButton';
import { renderApp } from '../../support/renderApp';
import { MOCK_CREDENTIALS } from '../../support/startMockAccountServer';
import { openTab, typeText } from '../../support/userActions';
import { renderAppWithServer, renderSignedInApp } from './renderAppWithServer';

const EMPTY_LIST_TEXT = 'No conversations yet – start one';

async function requestLink(email: string): Promise<void> {
  await typeText('E-mail address', email);
  await pressButton('Send me a sign-in link');
}

function setLaunchLink(token: string): void {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(`satchel://sign-in?token=${token}`);
}

test('offers only Continue offline in a build without a server', async () => {
  await renderApp();

  expect(screen.getAllByRole('button')).toEqual([
    screen.getByRole('button', { name: 'Continue offline' }),
  ]);
});

test('refuses an invalid address with no request', async () => {
  const { adapters } = await renderAppWithServer();

  await requestLink('user');

  expect(await screen.findByText(/^Enter an address like/)).toBeOnTheScreen();
  expect(adapters.network.requests.filter(({ method }) => method === 'POST')).toEqual([]);
});

test('announces an invalid address to screen readers', async () => {
  const announceMock = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  await renderAppWithServer();

  await requestLink('user');

  await waitFor(() =>
    expect(announceMock).toHaveBeenCalledWith(expect.stringMatching(/^Enter an address like/)),
  );
});

test('keeps the address when the server fails', async () => {
  const { server } = await renderAppWithServer();
  server.faults.set('POST /auth/magic-link', 'serverError');

  await requestLink('user@example.com');

  await screen.findByText(/^Satchel is having trouble/);
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('user@example.com');
});

test('signs in with the mailed code', async () => {
  await renderAppWithServer();
  await requestLink('user@example.com');

  await typeText('8-digit code', MOCK_CREDENTIALS.signInCode);
  await pressButton('Sign in');

  expect(await screen.findByText(EMPTY_LIST_TEXT)).toBeOnTheScreen();
});

test('sends a new code after the cooldown', async () => {
  const { adapters } = await renderAppWithServer();
  await requestLink('user@example.com');
  await screen.findByRole('button', { name: /^Send a new code in/, disabled: true });
  const dateNowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 31_000);

  await pressButton('Send a new code');
  dateNowSpy.mockRestore();

  await screen.findByText('New code sent');
  expect(adapters.network.requests.filter(({ url }) => url.endsWith('magic-link'))).toHaveLength(2);
});

test('signs in with the link that launched the app', async () => {
  setLaunchLink(MOCK_CREDENTIALS.linkToken);

  await renderAppWithServer();

  expect(await screen.findByText(EMPTY_LIST_TEXT)).toBeOnTheScreen();
});

test('explains a link that has expired', async () => {
  setLaunchLink('expired');

  await renderAppWithServer({}, { hasLocalProfile: true });

  expect(await screen.findByText(/^That link has expired/)).toBeOnTheScreen();
});

test('explains a wrong password', async () => {
  await renderAppWithServer();
  await typeText('E-mail address', 'user@example.com');
  await pressButton('Use a password instead');

  await typeText('Password', 'wrong-password');
  await pressButton('Sign in');

  expect(await screen.findByText(/^That e-mail and password don’t match/)).toBeOnTheScreen();
});

test('offers Close instead of Continue offline to a local profile', async () => {
  await renderAppWithServer({}, { hasLocalProfile: true });
  await openTab('Settings');

  await pressButton('Sign in');

  expect(await screen.findByRole('button', { name: 'Close' })).toBeOnTheScreen();
  expect(screen.queryByText('Continue offline')).toBeNull();
});

test('returns to Sign-in when the server refuses the session', async () => {
  const { server } = await renderSignedInApp();
  server.sessionToken = 'another-session';

  await openTab('Settings');

  expect(await screen.findByText(/^You’ve been signed out/)).toBeOnTheScreen();
});
