import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../support/pressButton';
import { renderApp } from '../../support/renderApp';
import { typeText } from '../../support/userActions';
import { getComposer, openChat, renderFakeChat, storeTurn } from './renderChat';

test('a double tap on New chat creates one conversation', async () => {
  await renderApp({ hasLocalProfile: true });
  const button = (await screen.findAllByRole('button', { name: 'New chat' }))[0]!;

  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByLabelText('Message');
  await pressButton('Back');

  expect(await screen.findAllByTestId('conversation-row')).toHaveLength(1);
});

test('the list row shows a reply in progress', async () => {
  const chat = await renderFakeChat();
  await chat.startReply('Hello');

  await pressButton('Back');

  expect(await screen.findByTestId('conversation-row')).toHaveAccessibleName(/Replying$/);
});

test('an edit in progress returns after leaving the chat', async () => {
  await renderFakeChat({
    prepareServices: (services, id) => storeTurn(services, id, 'First question'),
  });
  fireEvent.press(await screen.findByText('First question'));
  fireEvent.press(await screen.findByText('Edit and resend'));
  await screen.findByLabelText('Cancel editing');
  await typeText('Message', 'Edited question');

  await pressButton('Back');
  await openChat();

  expect(getComposer()).toHaveDisplayValue('Edited question');
  expect(screen.getByLabelText('Cancel editing')).toBeOnTheScreen();
});
