import {
  act,
  fireEvent,
  screen,
  waitFor,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';

import { createUnavailableBilling } from '@/adapters/native/billing';

import { SCRIPTED_MODEL_NAME } from '../../../dev/gguf/scriptedReplies';
import { insertUsageEvents } from '../../support/accountFixtures';
import { pressButton } from '../../support/pressButton';
import { openTab, sendMessage } from '../../support/userActions';
import {
  createHostedConversation,
  renderAppWithServer,
  renderSignedInApp,
  type AppWithServer,
} from './renderAppWithServer';

const QUESTION = 'What is 2+2?';
const PENDING_TEXT = '5 usage records waiting to sync';

async function waitForReplyCaptions(replyCount: number): Promise<string[]> {
  await waitFor(() => expect(screen.queryAllByText(/\d+ tokens/).length).toBe(replyCount));
  return screen.getAllByText(/\d+ tokens/).map((caption) => String(caption.props.children));
}

/** In airplane mode, stores two usage events and answers three hosted messages locally. */
async function renderWithFivePendingEvents(): Promise<AppWithServer & { outputTokens: number }> {
  const app = await renderSignedInApp(
    {},
    {
      hasScriptedModel: true,
      async prepareServices(services) {
        await createHostedConversation(services);
        services.adapters.network.setAirplaneMode(true);
        await insertUsageEvents(services.database, [{ outputTokens: 100 }, { outputTokens: 200 }]);
      },
    },
  );
  fireEvent.press(await screen.findByTestId('conversation-row'));
  await sendMessage(QUESTION);
  await pressButton(`Use ${SCRIPTED_MODEL_NAME}`);
  await waitForReplyCaptions(1);
  await sendMessage(QUESTION);
  await waitForReplyCaptions(2);
  await sendMessage(QUESTION);
  const captions = await waitForReplyCaptions(3);
  await pressButton('Back');
  await openTab('Plan');
  await screen.findByText(PENDING_TEXT);

  const replyTokens = captions.map((caption) => Number(/(\d+) tokens/.exec(caption)?.[1]));
  return { ...app, outputTokens: replyTokens.reduce((total, tokens) => total + tokens, 300) };
}

test('acceptance 7: a hosted request with 100 tokens left is blocked on the device', async () => {
  const { adapters } = await renderSignedInApp(
    { allowanceUsedTokens: 299_900 },
    { prepareServices: createHostedConversation },
  );
  fireEvent.press(await screen.findByTestId('conversation-row'));
  await screen.findByLabelText('Message');
  const requests = [...adapters.network.requests];

  await sendMessage(QUESTION);

  expect(await screen.findByRole('button', { name: 'Buy tokens' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(QUESTION);
  expect(adapters.network).toMatchObject({ requests, sentFrames: [] });
});

test('acceptance 8: offline usage syncs once on reconnect', async () => {
  const { adapters, server, outputTokens } = await renderWithFivePendingEvents();

  act(() => adapters.network.setAirplaneMode(false));

  await waitForElementToBeRemoved(() => screen.queryByText(/waiting to sync/));
  expect(server.usageBatches.map((batch) => batch.length)).toEqual([5]);
  expect(server.account.totalOutputTokens).toBe(outputTokens);
});

test('acceptance 8: a batch whose response is lost counts once', async () => {
  const { adapters, server, outputTokens } = await renderWithFivePendingEvents();
  server.faults.set('POST /usage', 'lostResponse');
  act(() => adapters.network.setAirplaneMode(false));
  await waitFor(() => expect(server.usageBatches).not.toEqual([]));

  server.faults.clear();

  await waitForElementToBeRemoved(() => screen.queryByText(/waiting to sync/));
  expect(server.usageBatches[1]).toEqual(server.usageBatches[0]);
  expect(server.account.totalOutputTokens).toBe(outputTokens);
});

test('shows a notice at 90% of the allowance', async () => {
  await renderSignedInApp({ allowanceUsedTokens: 270_000 });

  await openTab('Plan');

  expect(await screen.findByText(/^You’ve used 90%/)).toBeOnTheScreen();
});

test('shows a local profile its own usage', async () => {
  await renderAppWithServer(
    {},
    {
      hasLocalProfile: true,
      prepareServices: ({ database }) => insertUsageEvents(database, [{ outputTokens: 1234 }]),
    },
  );

  await openTab('Plan');

  expect(await screen.findByRole('img', { name: /with 1,234$/ })).toBeOnTheScreen();
});

test('adds a paid token pack to the prepaid balance', async () => {
  await renderSignedInApp();
  await openTab('Plan');

  await pressButton('Buy tokens');
  await pressButton('Buy for $9.99');
  await pressButton('Done');

  expect(await screen.findByText('1,000,000 prepaid')).toBeOnTheScreen();
});

test("shows the production build's store as unavailable", async () => {
  await renderSignedInApp(
    { plan: 'free' },
    {
      prepareServices: ({ adapters }) =>
        Object.assign(adapters.billing, createUnavailableBilling()),
    },
  );

  await openTab('Plan');

  expect(await screen.findByText(/^Purchases aren’t available/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Get Starter|Restore purchases)/ })).toBeNull();
});
