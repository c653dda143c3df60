import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildCart } from '../../../test/factories/cart';
import { buildProductSummary } from '../../../test/factories/catalog';
import { buildAddress, buildPage } from '../../../test/factories/checkout';
import { renderScreen } from '../../../test/support/renderScreen';
import type { ProductSummary } from '../../types/catalog';
import { OffersScreen } from './OffersScreen';

const office = buildAddress({ label: 'Head office', regionCode: 'US-CA' });
const warehouse = buildAddress({ label: 'Warehouse', regionCode: 'US-TX' });

function renderOffers(products: ProductSummary[]) {
  return renderScreen(OffersScreen, {
    params: { regionCode: 'US-CA' },
    routes: {
      'GET /offers': buildPage(products.map(product => ({ product }))),
      'GET /addresses': buildPage([office, warehouse]),
      'GET /cart': buildCart([], { address: warehouse }),
      'PUT /cart/address': buildCart([], { address: office }),
    },
  });
}

test("delivering to the offers' region removes the price notice", async () => {
  await renderOffers([buildProductSummary({ discountPct: 10 })]);

  fireEvent.press(await screen.findByRole('button', { name: 'Deliver to Head office' }));

  await waitFor(() => expect(screen.queryByText(/These prices apply/)).toBeNull());
});

test('a region without offers says so', async () => {
  await renderOffers([]);

  expect(await screen.findByText('No offers right now')).toBeOnTheScreen();
});
