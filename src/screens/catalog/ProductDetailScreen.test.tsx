import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildCart, buildCartLine } from '../../../test/factories/cart';
import { buildProduct, buildProductSummary } from '../../../test/factories/catalog';
import { buildMember } from '../../../test/factories/member';
import { buildErrorReply } from '../../../test/support/loopbackApi';
import { renderScreen } from '../../../test/support/renderScreen';
import { CART_QUERY_KEY } from '../../hooks/cart/useCartQuery';
import { getProductSummaryKey } from '../../hooks/catalog/catalogKeys';
import type { Product } from '../../types/catalog';
import { ProductDetailScreen } from './ProductDetailScreen';

async function renderProduct(product: Product, cart = buildCart()) {
  const result = await renderScreen(ProductDetailScreen, {
    params: { productId: product.id },
    queryData: [[CART_QUERY_KEY, cart]],
    routes: { [`GET /products/${product.id}`]: product, [`GET /products/${product.id}/related`]: { items: [] } },
  });
  await screen.findByText('About this product');
  return result;
}

test("paints from the tile's summary before any reply", async () => {
  const summary = buildProductSummary({ title: 'Copy Paper' });

  await renderScreen(ProductDetailScreen, {
    params: { productId: summary.id },
    queryData: [
      [getProductSummaryKey(summary.id), summary],
      [CART_QUERY_KEY, buildCart()],
    ],
    routes: { [`GET /products/${summary.id}`]: () => new Promise(() => {}) },
  });

  expect(screen.getByRole('heading', { name: 'Copy Paper' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add to cart, $10.00' })).toBeEnabled();
});

test("shows the server's delivery date", async () => {
  await renderProduct(buildProduct({ estimatedDeliveryDate: '2027-01-14' }));

  expect(screen.getByText('500 in stock. Free delivery by Thu, Jan 14')).toBeOnTheScreen();
});

test('a blocked product promises no delivery', async () => {
  await renderProduct(buildProduct({ policyStatus: 'blocked', policyReason: 'Ask Facilities.' }));

  expect(screen.queryByText(/Free delivery/)).not.toBeOnTheScreen();
});

test('a tier card sets the quantity', async () => {
  await renderProduct(buildProduct());

  fireEvent.press(screen.getByRole('radio', { name: '50+ at $8.00 each, save 20%' }));

  expect(screen.getByRole('button', { name: 'Add to cart, $400.00' })).toBeOnTheScreen();
});

test('the hint names the units missing for the next tier and the saving', async () => {
  await renderProduct(buildProduct());

  fireEvent.changeText(screen.getByLabelText('Quantity of Copy Paper'), '42');

  expect(screen.getByText('Add 8 more to pay $8.00 each')).toBeOnTheScreen();
  expect(screen.getByText('$20.00 less in total')).toBeOnTheScreen();
});

test('no hint promises a tier that the stock cannot reach', async () => {
  await renderProduct(buildProduct({ stock: 49 }));

  expect(screen.queryByText(/more to pay/)).toBeNull();
});

test("a product in the cart shows the cart's quantity", async () => {
  const product = buildProduct();

  await renderProduct(product, buildCart([buildCartLine(product, 3)]));

  expect(screen.getByRole('button', { name: 'View cart, $30.00' })).toBeOnTheScreen();
});

test('a missing credential links to the upload of its type', async () => {
  const { navigationActions } = await renderProduct(
    buildProduct({ requiresCredential: 'medical_license', isCredentialMissing: true }),
  );

  fireEvent.press(screen.getByRole('button', { name: 'Add a credential' }));

  expect(navigationActions).toMatchObject([
    { payload: { name: 'CredentialForm', params: { type: 'medical_license' } } },
  ]);
});

test('an out-of-stock product cannot be added', async () => {
  await renderProduct(buildProduct({ stock: 0 }));

  expect(screen.getByRole('button', { name: 'Add to cart' })).toBeDisabled();
});

test('sharing sends the title and link, never a price', async () => {
  const product = buildProduct();
  const { device } = await renderProduct(product);

  fireEvent.press(screen.getByRole('button', { name: 'Share' }));

  await waitFor(() => expect(device.shareSheet.sharedLinks).toEqual([{ title: product.title, url: product.shareUrl }]));
});

test("a link to an unknown product shows the server's message", async () => {
  await renderScreen(ProductDetailScreen, {
    params: { productId: 'unknown' },
    routes: { 'GET /products/unknown': buildErrorReply(404, 'not_found', "We can't find that product.") },
  });

  expect(await screen.findByText("We can't find that product.")).toBeOnTheScreen();
});

test('a member without the buyer role is told why they cannot order', async () => {
  const product = buildProduct();

  await renderScreen(ProductDetailScreen, {
    params: { productId: product.id },
    member: buildMember({ roles: ['approver'] }),
    routes: { [`GET /products/${product.id}`]: product },
  });

  expect(await screen.findByText('Only buyers can order')).toBeOnTheScreen();
});
