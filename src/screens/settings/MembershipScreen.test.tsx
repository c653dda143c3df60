import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildStandardPlanAdmin } from '../../../test/factories/finance';
import { buildErrorReply, type ApiRoutes } from '../../../test/support/loopbackApi';
import { renderScreen } from '../../../test/support/renderScreen';
import { MembershipScreen } from './MembershipScreen';

const subscription = { store: 'google_play', state: 'active', expiresAt: '2027-02-10T12:00:00Z', isAutoRenewing: true };
const PREMIUM = { plan: 'premium', subscription };

async function renderUpgrade(purchaseReply: ApiRoutes[string] = PREMIUM) {
  const routes = {
    'GET /membership': { plan: 'standard', subscription: null },
    'POST /membership/purchases': purchaseReply,
  };
  const rendered = await renderScreen(MembershipScreen, { member: buildStandardPlanAdmin(), routes });
  const subscribeButton = await screen.findByRole('button', { name: 'Subscribe for $49.99 a month' });
  return { billing: rendered.device.billing, subscribeButton };
}

test('a purchase is finished once the server has granted it', async () => {
  const { billing, subscribeButton } = await renderUpgrade();

  fireEvent.press(subscribeButton);

  await screen.findByText('Premium is active');
  expect(billing.finishedPurchases).toHaveLength(1);
});

test('a purchase that the server refuses stays unfinished', async () => {
  const { billing, subscribeButton } = await renderUpgrade(buildErrorReply(422, 'invalid_purchase', 'Not confirmed.'));

  fireEvent.press(subscribeButton);

  await screen.findByText('Not confirmed.');
  expect(billing.finishedPurchases).toEqual([]);
});

test('a pending payment says what to do next', async () => {
  const { billing, subscribeButton } = await renderUpgrade();
  billing.setPurchaseOutcome('pending');

  fireEvent.press(subscribeButton);

  expect(await screen.findByText(/waiting for your payment/)).toBeOnTheScreen();
});

test('restoring an earlier purchase activates premium', async () => {
  const { billing } = await renderUpgrade();
  await billing.purchasePremium('business-1');

  fireEvent.press(screen.getByRole('button', { name: 'Restore purchase' }));

  expect(await screen.findByText('Premium is active')).toBeOnTheScreen();
});

test('restoring without a purchase says so', async () => {
  await renderUpgrade();

  fireEvent.press(screen.getByRole('button', { name: 'Restore purchase' }));

  expect(await screen.findByText(/no Premium subscription to restore/)).toBeOnTheScreen();
});

test('Manage subscription opens the store', async () => {
  const { device } = await renderScreen(MembershipScreen, { routes: { 'GET /membership': PREMIUM } });

  fireEvent.press(await screen.findByText('Manage subscription'));

  expect(device.billing.getOpenManagementCount()).toBe(1);
});

test.each([
  ['standard', 'Terms of use', 'https://example.com/terms'],
  ['premium', 'Privacy policy', 'https://example.com/privacy'],
])('on the %s plan, "%s" opens %s', async (plan, label, expectedUrl) => {
  const links = { termsUrl: 'https://example.com/terms', privacyUrl: 'https://example.com/privacy' };
  await renderScreen(MembershipScreen, { routes: { 'GET /membership': { plan, subscription: null, ...links } } });

  fireEvent.press(await screen.findByRole('button', { name: label }));

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('a legal link without an address is not shown', async () => {
  await renderUpgrade();

  expect(screen.queryByText('Terms of use')).not.toBeOnTheScreen();
});
