import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildCart } from '../../../test/factories/cart';
import { buildCategory, buildProductSummary } from '../../../test/factories/catalog';
import { buildAddress } from '../../../test/factories/checkout';
import { buildMember } from '../../../test/factories/member';
import { SAN_FRANCISCO } from '../../../test/fakes/fakeLocationSource';
import { type ApiRoutes, buildErrorReply } from '../../../test/support/loopbackApi';
import { renderScreen } from '../../../test/support/renderScreen';
import { HOME_QUERY_KEY } from '../../hooks/home/useHomeQuery';
import { enqueueScan, saveScanOutcome } from '../../store/scanQueue.store';
import type { Home } from '../../types/home';
import { HomeScreen } from './HomeScreen';

const nearbyOffice = buildAddress({ label: 'Head office', regionCode: 'US-CA', ...SAN_FRANCISCO });
const discountedWater = buildProductSummary({ title: 'Sparkling Water', discountPct: 15 });

function buildHome(overrides: Partial<Home> = {}): Home {
  return {
    pendingApprovalCount: 0,
    arrivingOrders: [],
    categories: [buildCategory({ name: 'Cleaning' })],
    addresses: [nearbyOffice],
    offers: [{ regionCode: 'US-CA', product: discountedWater }],
    curatedLists: [],
    buyAgainProducts: [],
    recentOrders: [],
    ...overrides,
  };
}

async function renderHome(routes: ApiRoutes = {}, member = buildMember()) {
  const result = await renderScreen(HomeScreen, {
    member,
    routes: { 'GET /home': buildHome(), 'GET /cart': buildCart([], { address: nearbyOffice }), ...routes },
  });
  await screen.findByRole('button', { name: /^Deliver to/ });
  return result;
}

test('paints from the cache before any reply', async () => {
  const withholdReply = () => new Promise(() => {});

  await renderScreen(HomeScreen, {
    queryData: [[HOME_QUERY_KEY, buildHome()]],
    routes: { 'GET /home': withholdReply, 'GET /cart': withholdReply },
  });

  expect(screen.getByRole('button', { name: 'Cleaning' })).toBeOnTheScreen();
});

test('a failed load offers Retry and keeps search available', async () => {
  await renderHome({ 'GET /home': buildErrorReply(500, 'internal_error', 'Something went wrong.') });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Search products or SKU' })).toBeOnTheScreen();
});

test('the approvals button shows how many orders wait', async () => {
  await renderHome(
    { 'GET /home': buildHome({ pendingApprovalCount: 3 }) },
    buildMember({ roles: ['buyer', 'approver'] }),
  );

  expect(await screen.findByRole('button', { name: 'Approvals, 3' })).toBeOnTheScreen();
});

test('location is requested only on a tap', async () => {
  const { device } = await renderHome();

  await screen.findByRole('button', { name: 'Use my location' });

  expect(device.permissions.getStatus('location')).toBe('undetermined');
});

test("granting location shows only the offers of the nearest address's region", async () => {
  const offers = [
    { regionCode: 'US-CA', product: discountedWater },
    { regionCode: 'US-TX', product: buildProductSummary({ title: 'Iced Tea' }) },
  ];
  await renderHome({ 'GET /home': buildHome({ offers }) });

  fireEvent.press(await screen.findByRole('button', { name: 'Use my location' }));

  expect(await screen.findByText('Sparkling Water')).toBeOnTheScreen();
  expect(screen.queryByText('Iced Tea')).not.toBeOnTheScreen();
});

test('denied location hides the offers', async () => {
  const { device } = await renderHome();
  await screen.findByText('Offers near you');

  await act(async () => device.permissions.setStatus('location', 'denied'));

  expect(screen.queryByText('Offers near you')).toBeNull();
});

test("offers to deliver to the nearest address when the cart's is in another region", async () => {
  const warehouse = buildAddress({ label: 'Warehouse', regionCode: 'US-TX' });
  await renderHome({
    'GET /home': buildHome({ addresses: [warehouse, nearbyOffice] }),
    'GET /cart': buildCart([], { address: warehouse }),
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Use my location' }));

  await screen.findByText('Sparkling Water');
  expect(screen.getByRole('button', { name: 'Deliver to Head office' })).toBeOnTheScreen();
});

test('a member without the buyer role is not prompted to place a first order', async () => {
  await renderScreen(HomeScreen, {
    member: buildMember({ roles: ['approver'] }),
    routes: { 'GET /home': buildHome() },
  });

  await screen.findByRole('button', { name: 'Cleaning' });

  expect(screen.queryByText('Your first order starts here')).not.toBeOnTheScreen();
});

test('a matched offline scan is listed until it is confirmed', async () => {
  const member = buildMember();
  await renderHome({}, member);

  act(() => {
    enqueueScan(member.id, { value: 'label-1', scannedAt: '2027-01-10T08:00:00Z' });
    saveScanOutcome(member.id, 'label-1', { kind: 'open', title: 'Order TC-1042' });
  });

  expect(await screen.findByText('1 scan to confirm')).toBeOnTheScreen();
});
