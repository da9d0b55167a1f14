import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../support/pressButton';
import { sendMessage } from '../../support/userActions';
import { renderSignedInApp } from './renderAppWithServer';

const AD_TITLE = 'Go ad-free with Starter';

/** A pushed screen hides the list from the default queries. */
function isAdMounted(): boolean {
  return screen.queryByText(AD_TITLE, { includeHiddenElements: true }) !== null;
}

async function openChatOnFreePlan(): Promise<void> {
  await renderSignedInApp({ plan: 'free' }, { hasScriptedModel: true });
  await screen.findByText(AD_TITLE);
  await pressButton('New chat');
}

test.each([
  ['free', 1],
  ['starter', 0],
] as const)('on the %s plan, the list requests an ad %i times', async (plan, expectedCallCount) => {
  const loadAd = jest.fn(async () => null);

  await renderSignedInApp(
    { plan },
    { prepareServices: ({ adapters }) => (adapters.adSlot.loadAd = loadAd) },
  );

  await screen.findByText('No conversations yet – start one');
  expect(loadAd).toHaveBeenCalledTimes(expectedCallCount);
});

test('hides the ad while a reply streams', async () => {
  await openChatOnFreePlan();

  await sendMessage('Never stop');

  await screen.findByRole('button', { name: 'Stop' });
  expect(isAdMounted()).toBe(false);
});

test('hides the ad during voice', async () => {
  await openChatOnFreePlan();

  await pressButton('Start voice mode');

  await waitFor(() => expect(isAdMounted()).toBe(false));
});

test('opens the address of a sponsored ad', async () => {
  const ad = { title: 'Example', description: 'An ad', url: 'https://example.com/' };
  const { adapters } = await renderSignedInApp(
    { plan: 'free' },
    { prepareServices: (services) => services.adapters.adSlot.setAd({ type: 'sponsored', ...ad }) },
  );

  await pressButton('Example, An ad');

  expect(adapters.device.openedUrls).toEqual([ad.url]);
});
