import { act, fireEvent, screen } from '@testing-library/react-native';

import { PLAN_LIST } from '../../support/accountFixtures';
import { openTab } from '../../support/userActions';
import { renderSignedInApp } from './renderAppWithServer';

test('shows the reset date and the used share of the allowance', async () => {
  const periodEnd = new Date(2099, 1, 4, 12).toISOString();
  await renderSignedInApp({ allowanceUsedTokens: 75_000, periodEnd });

  await openTab('Plan');

  expect(await screen.findByText(/^Resets Feb 4/)).toBeOnTheScreen();
  expect(screen.getByLabelText('75,000 of 300,000 used')).toHaveAccessibilityValue({ now: 25 });
});

test('lists no feature that the server lacks', async () => {
  const { server } = await renderSignedInApp({ plan: 'free' });
  const features = { ...PLAN_LIST.features, freeModels: false, hostedModels: false, sms: false };
  server.planList = { ...PLAN_LIST, features };

  await openTab('Plan');
  await screen.findByText('No ads');

  expect(screen.queryAllByText(/a day|hosted models|SMS/)).toHaveLength(0);
});

test('shows one banner when offline with a low allowance on the current plan', async () => {
  const { adapters } = await renderSignedInApp({ allowanceUsedTokens: 290_000 });
  await openTab('Plan');
  await screen.findByText('This is your current plan.');

  act(() => adapters.network.setAirplaneMode(true));
  await screen.findByText('You’re offline. This is your last known balance.');

  expect(screen.getAllByTestId('banner')).toHaveLength(1);
});

test('selecting a plan and a billing period plays a haptic for each', async () => {
  const { adapters } = await renderSignedInApp();
  await openTab('Plan');

  fireEvent.press(await screen.findByRole('radio', { name: /^Pro,/ }));
  await openTab('Annual · 2 months free');

  expect(adapters.device.haptics).toEqual(['selection', 'selection']);
});
