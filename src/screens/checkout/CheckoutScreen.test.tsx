import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../../../dev/fakes/fakeDevice';
import { buildCart, buildCartLine } from '../../../test/factories/cart';
import { buildProductSummary } from '../../../test/factories/catalog';
import {
  buildAddress,
  buildCostCentre,
  buildPage,
  buildPaymentMethod,
  buildQuote,
} from '../../../test/factories/checkout';
import { buildOrder } from '../../../test/factories/order';
import { SAN_FRANCISCO } from '../../../test/fakes/fakeLocationSource';
import { buildErrorReply, LOST_REPLY, type ApiRoutes } from '../../../test/support/loopbackApi';
import { renderScreen } from '../../../test/support/renderScreen';
import { pressButton } from '../../../test/support/userActions';
import { CheckoutScreen } from './CheckoutScreen';

const address = buildAddress();
const cart = buildCart([buildCartLine(buildProductSummary(), 10)], { address });
const OVER_LIMIT = [{ code: 'over_limit' as const, message: 'Over the $50.00 limit per order' }];

function renderCheckout(routes: ApiRoutes = {}, device = createFakeDevice()) {
  return renderScreen(CheckoutScreen, {
    device,
    routes: {
      'GET /cart': cart,
      'GET /addresses': buildPage([address]),
      'GET /payment-methods': buildPage([buildPaymentMethod()]),
      'GET /cost-centres': buildPage([]),
      'POST /checkout/quote': buildQuote(cart),
      'POST /orders': buildOrder(),
      ...routes,
    },
  });
}

test("the order carries the quoted total and the buyer's choices", async () => {
  const { api } = await renderCheckout({
    'POST /checkout/quote': buildQuote(cart, { taxCents: 600, totalCents: 10_600 }),
  });
  fireEvent.press(await screen.findByRole('radio', { name: /Fastest/ }));
  await pressButton(/Purchase order number/);
  fireEvent.changeText(screen.getByLabelText('Purchase order number'), ' PO-7 ');
  await pressButton('Done');

  await pressButton('Place order, $106.00');

  await waitFor(() =>
    expect(api.getRequests('POST /orders')).toMatchObject([
      {
        body: {
          addressId: address.id,
          deliveryPref: 'fastest',
          purchaseOrderNumber: 'PO-7',
          expectedTotalCents: 10_600,
        },
      },
    ]),
  );
});

test('a cost centre must be chosen once the business has several', async () => {
  await renderCheckout({ 'GET /cost-centres': buildPage([buildCostCentre(), buildCostCentre({ name: 'IT' })]) });

  await pressButton(/^Choose cost centre/);

  expect(await screen.findByRole('radio', { name: /Operations/ })).toBeOnTheScreen();
});

test('a prepaid balance is preselected while credit is under review', async () => {
  const invoice = buildPaymentMethod({ isUnderReview: true, availableCents: 0 });
  await renderCheckout({ 'GET /payment-methods': buildPage([invoice, buildPaymentMethod({ kind: 'prepaid' })]) });

  expect(await screen.findByText('Prepaid balance')).toBeOnTheScreen();
});

test('a payment method that cannot cover the total disables submit', async () => {
  await renderCheckout({
    'POST /checkout/quote': buildQuote(cart, { paymentDeclineReason: 'Your credit is under review.' }),
  });

  expect(await screen.findByText('Your credit is under review.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Place order/ })).toBeDisabled();
});

test('the exemption toggle is disabled with its reason when no certificate matches', async () => {
  await renderCheckout();

  expect(await screen.findByRole('switch', { name: /No certificate for California/ })).toBeDisabled();
});

test('an order that needs approval names its approver before submit', async () => {
  await renderCheckout({
    'POST /checkout/quote': buildQuote(cart, { approvalReasons: OVER_LIMIT, approverNames: ['Ana'] }),
  });

  expect(await screen.findByText('Goes to Ana')).toBeOnTheScreen();
});

test('an order that nobody can approve is flagged but can still be submitted', async () => {
  await renderCheckout({ 'POST /checkout/quote': buildQuote(cart, { approvalReasons: OVER_LIMIT }) });

  expect(await screen.findByText('Nobody can approve this order yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Submit for approval/ })).toBeEnabled();
});

test('Open Policies opens the section of the broken rule', async () => {
  const approvalReasons = [{ code: 'over_budget' as const, message: 'Over the Studio budget for January' }];
  const { navigationActions } = await renderCheckout({ 'POST /checkout/quote': buildQuote(cart, { approvalReasons }) });

  fireEvent.press(await screen.findByRole('button', { name: 'Open Policies' }));

  expect(navigationActions).toMatchObject([{ payload: { name: 'Policies', params: { section: 'costCentres' } } }]);
});

test('a nearer saved address is suggested', async () => {
  const device = createFakeDevice();
  device.permissions.setStatus('location', 'granted');

  await renderCheckout(
    { 'GET /addresses': buildPage([address, buildAddress({ label: 'Studio', ...SAN_FRANCISCO })]) },
    device,
  );

  expect(await screen.findByText('You are near Studio.')).toBeOnTheScreen();
});

test("a changed total shows the server's new quote", async () => {
  const quote = buildQuote(cart, { taxCents: 600, totalCents: 10_600 });
  await renderCheckout({
    'POST /orders': buildErrorReply(409, 'total_changed', 'Your total is now $106.00.', { quote }),
  });

  await pressButton('Place order, $100.00');

  expect(await screen.findByRole('button', { name: 'Place order, $106.00' })).toBeOnTheScreen();
});

test('a retry that returns an earlier order does not confirm the present cart', async () => {
  const { api, navigationActions } = await renderCheckout({ 'POST /orders': LOST_REPLY });
  await pressButton('Place order, $100.00');
  await screen.findByText("We couldn't confirm your order");
  api.routes['POST /orders'] = buildOrder();

  await pressButton('Try again');

  expect(await screen.findByText('Your earlier order went through')).toBeOnTheScreen();
  expect(navigationActions).toEqual([]);
});

test('a business without an address is asked to add one', async () => {
  await renderCheckout({ 'GET /cart': { ...cart, address: null } });

  expect(await screen.findByRole('button', { name: 'Add an address' })).toBeOnTheScreen();
});

test('a cost centre that was archived meanwhile is dropped from the quote', async () => {
  let costCentres = [buildCostCentre()];
  await renderCheckout({
    'GET /cost-centres': () => buildPage(costCentres),
    'POST /checkout/quote': ({ body }) => {
      costCentres = [];
      return body.costCentreId ? buildErrorReply(404, 'not_found', 'That cost centre is gone.') : buildQuote(cart);
    },
  });

  expect(await screen.findByRole('button', { name: 'Place order, $100.00' })).toBeEnabled();
});

test('Review prices stays enabled while the repriced cart is quoted again', async () => {
  const lines = cart.lines.map(line => ({ ...line, previousUnitPriceCents: 900 }));
  const repricedCart = { ...cart, lines };
  const { api } = await renderCheckout({
    'GET /cart': jest.fn().mockReturnValueOnce(cart).mockReturnValue(repricedCart),
    'POST /checkout/quote': jest
      .fn()
      .mockReturnValueOnce(buildQuote(repricedCart))
      .mockReturnValue(new Promise(() => {})),
  });

  await waitFor(() => expect(api.getRequests('POST /checkout/quote')).toHaveLength(2));

  expect(screen.getByRole('button', { name: /^Review prices/ })).toBeEnabled();
});
