import { eq } from 'drizzle-orm';
import type { Address } from '../../../src/features/addresses/addresses.tables.js';
import { cartLines } from '../../../src/features/cart/cart.tables.js';
import { addItemsToCart } from '../../../src/features/cart/changeCartLines.js';
import type { CheckoutInput } from '../../../src/features/checkout/checkout.schemas.js';
import { quoteCheckout } from '../../../src/features/checkout/quoteCheckout.js';
import type { ItemListRow } from '../../../src/features/lists/lists.tables.js';
import { createAddress } from '../../factories/addresses.js';
import { createItemList } from '../../factories/lists.js';
import { buildCheckoutInput, createMemberContext } from '../../factories/orders.js';
import {
  buildEmptyRequest,
  createIdempotencyHeaders,
  toItems,
  withPathId,
  type RequestTable,
  type Tenant,
} from '../tenant.js';

const ADDRESS = { label: 'Depot', lines: '2 Dock Road', city: 'Salem', postalCode: '97301', regionCode: 'US-OR' };

export async function replaceCart({ database, admin, cartProducts }: Tenant): Promise<void> {
  await database.delete(cartLines).where(eq(cartLines.memberId, admin.id));
  await addItemsToCart(await createMemberContext(database, admin), toItems(cartProducts));
}

function withCart(buildRequest: RequestTable[string]): RequestTable[string] {
  return async tenant => {
    await replaceCart(tenant);
    return buildRequest(tenant);
  };
}

export async function buildTenantCheckout({ database, admin, costCentreId }: Tenant): Promise<CheckoutInput> {
  return { ...(await buildCheckoutInput(database, admin)), costCentreId };
}

const createDepot = ({ database, business }: Tenant): Promise<Address> => createAddress(database, business, ADDRESS);

const createSharedList = ({ database, admin, orderProducts }: Tenant): Promise<ItemListRow> =>
  createItemList(database, admin, { shared: true, items: toItems(orderProducts) });

const createCuratedList = ({ database, orderProducts }: Tenant): Promise<ItemListRow> =>
  createItemList(database, null, { items: toItems(orderProducts) });

const buildListItemParams = async (tenant: Tenant): Promise<Record<string, string>> => ({
  id: (await createSharedList(tenant)).id,
  productId: tenant.product.id,
});

const buildCuratedListBody = ({ orderProducts }: Tenant): Record<string, unknown> => ({
  name: 'Classroom',
  items: orderProducts.map(({ sku }) => ({ sku, quantity: 1 })),
});

export const SHOPPING_REQUESTS: RequestTable = {
  listAddresses: buildEmptyRequest,
  createAddress: () => ({ body: { ...ADDRESS, lat: 44.9, lng: -123 } }),
  updateAddress: withPathId(createDepot, { body: { ...ADDRESS, lat: 44.9, lng: -123 } }),
  archiveAddress: withPathId(createDepot),

  getCart: withCart(buildEmptyRequest),
  addCartLine: withCart(({ product }) => ({ body: { productId: product.id, quantity: 1 } })),
  setCartLineQuantity: withCart(({ product }) => ({ params: { productId: product.id }, body: { quantity: 2 } })),
  removeCartLine: withCart(({ product }) => ({ params: { productId: product.id } })),
  swapCartLine: withCart(({ product, cartProducts }) => ({
    params: { productId: product.id },
    body: { replacementProductId: cartProducts.at(-1)?.id },
  })),
  setCartAddress: withCart(({ addressId }) => ({ body: { addressId } })),
  confirmCartPrices: withCart(({ cartProducts }) => ({
    body: { lines: cartProducts.map(product => ({ productId: product.id, unitPriceCents: product.basePriceCents })) },
  })),
  clearCart: withCart(buildEmptyRequest),
  dismissCartNotices: withCart(buildEmptyRequest),
  quoteCheckout: withCart(async tenant => ({ body: await buildTenantCheckout(tenant) })),
  submitOrder: withCart(async tenant => {
    const checkout = await buildTenantCheckout(tenant);
    const quote = await quoteCheckout(await createMemberContext(tenant.database, tenant.admin), checkout);
    return { headers: createIdempotencyHeaders(), body: { ...checkout, expectedTotalCents: quote.totalCents } };
  }),

  listMemberLists: ({ product }) => ({ query: { productId: product.id } }),
  listCuratedLists: buildEmptyRequest,
  createList: ({ orderProducts }) => ({ body: { name: 'Restock', items: toItems(orderProducts) } }),
  getList: withPathId(createSharedList),
  updateList: withPathId(createSharedList, { body: { name: 'Renamed' } }),
  deleteList: withPathId(createSharedList),
  setListItem: async tenant => ({ params: await buildListItemParams(tenant), body: { quantity: 3 } }),
  removeListItem: async tenant => ({ params: await buildListItemParams(tenant) }),
  addListToCart: withCart(withPathId(createSharedList)),
  listOperatorLists: buildEmptyRequest,
  createCuratedList: tenant => ({ body: buildCuratedListBody(tenant) }),
  replaceCuratedList: async tenant => ({
    params: { id: (await createCuratedList(tenant)).id },
    body: buildCuratedListBody(tenant),
  }),
  deleteCuratedList: withPathId(createCuratedList),
};
