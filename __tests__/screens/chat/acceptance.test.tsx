import { act, screen, within } from '@testing-library/react-native';

import { SCRIPTED_GREETING } from '../../../dev/gguf/scriptedReplies';
import { sendMessage } from '../../support/userActions';
import { openChat, renderChat, renderFakeChat, storeTurn, waitUntilIdle } from './renderChat';

const TURN_COUNT = 20;
const HOUR_MS = 3_600_000;

/** A recycling list positions its rows, so their order in the tree is not their order on screen. */
function getRowTop(element: ReturnType<typeof screen.getByText>): number {
  const top: number | undefined = element.props.style?.top;
  return top ?? (element.parent ? getRowTop(element.parent) : NaN);
}

afterEach(() => jest.restoreAllMocks());

test('acceptance 2: a local model answers in airplane mode', async () => {
  const { adapters } = await renderChat();
  await act(async () => adapters.network.setAirplaneMode(true));

  await sendMessage('hi');

  expect(await screen.findByText(SCRIPTED_GREETING)).toBeOnTheScreen();
  await waitUntilIdle();
  expect(screen.getByTestId('assistant-message')).not.toBeBusy();
  expect(screen.queryByLabelText('Retry')).toBeNull();
});

test('acceptance 3: a plain question gets text and no file card', async () => {
  await renderChat();

  await sendMessage('What is 2+2?');

  expect(await screen.findByText('Two plus two equals four.')).toBeOnTheScreen();
  await waitUntilIdle();
  expect(screen.queryByRole('button', { name: /^Open/ })).toBeNull();
});

test.each([
  ['a steady clock', 0],
  ['a clock that moves backwards', -HOUR_MS],
])('acceptance 12: 40 messages reload in send order with %s', async (_name, clockStepMs) => {
  const turnNumbers = Array.from({ length: TURN_COUNT }, (_, index) => index + 1);
  const app = await renderFakeChat({
    async prepareServices(services, conversationId) {
      const startMs = Date.now();
      const dateNowSpy = jest.spyOn(Date, 'now');
      for (const turnNumber of turnNumbers) {
        if (clockStepMs !== 0) dateNowSpy.mockReturnValue(startMs + turnNumber * clockStepMs);
        await storeTurn(services, conversationId, `Question ${turnNumber}`);
      }
      dateNowSpy.mockRestore();
    },
  });

  await app.relaunchApp();
  await openChat();

  await screen.findByText('Question 1');
  const texts = within(screen.getByTestId('transcript'))
    .getAllByText(/^(Question|Answer) \d+$/)
    .sort((first, second) => getRowTop(first) - getRowTop(second));
  expect(texts.map((text) => [text.props.children].flat().join(''))).toEqual(
    turnNumbers.flatMap((turnNumber) => [`Question ${turnNumber}`, `Answer ${turnNumber}`]),
  );
});
