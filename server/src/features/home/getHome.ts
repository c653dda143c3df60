import { eq } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { definePreparedQuery } from '../../database/database.js';
import { listAddresses } from '../addresses/addresses.js';
import { addresses } from '../addresses/addresses.tables.js';
import { countWaitingApprovals } from '../approvals/listApprovals.js';
import { cartAddressId } from '../cart/cartAddress.js';
import { listCuratedLists } from '../lists/readLists.js';
import { listLocalOffers } from '../offers/offers.js';
import { listOrders } from '../orders/listOrders.js';
import { listArrivingOrders } from '../shipments/listArrivingOrders.js';
import type { Home } from './home.schemas.js';
import { listBuyAgainProducts } from './listBuyAgainProducts.js';
import { listFeaturedCategories } from './listFeaturedCategories.js';

const ARRIVING_ORDER_COUNT = 2;
const CATEGORY_COUNT = 8;
const RAIL_PRODUCT_COUNT = 8;
const RECENT_ORDER_COUNT = 3;

const getCartRegionQuery = definePreparedQuery(executor =>
  executor
    .select({ regionCode: addresses.regionCode })
    .from(addresses)
    .where(eq(addresses.id, cartAddressId))
    .prepare('get_cart_region'),
);

async function getCartRegionOffers(context: MemberContext): Promise<Home['offers']> {
  const [address] = await getCartRegionQuery(context.database).execute({
    memberId: context.member.id,
    businessId: context.business.id,
  });
  if (!address) return null;
  const { items } = await listLocalOffers(context, { region: address.regionCode, limit: RAIL_PRODUCT_COUNT });
  return { regionCode: address.regionCode, products: items.map(offer => offer.product) };
}

export async function getHome(context: MemberContext): Promise<Home> {
  const { database, member } = context;
  const canApprove = member.roles.includes('approver') || member.roles.includes('admin');
  const [
    pendingApprovalCount,
    arrivingOrders,
    categories,
    activeAddresses,
    offers,
    curatedLists,
    buyAgainProducts,
    orderPage,
  ] = await Promise.all([
    canApprove ? countWaitingApprovals(context) : 0,
    member.roles.includes('buyer') || member.roles.includes('admin')
      ? listArrivingOrders(database, context, ARRIVING_ORDER_COUNT)
      : [],
    listFeaturedCategories(context, CATEGORY_COUNT),
    listAddresses(context),
    getCartRegionOffers(context),
    listCuratedLists(database),
    listBuyAgainProducts(context, RAIL_PRODUCT_COUNT),
    listOrders(context, { limit: RECENT_ORDER_COUNT }),
  ]);
  return {
    pendingApprovalCount,
    arrivingOrders,
    categories,
    addresses: activeAddresses,
    offers,
    curatedLists,
    buyAgainProducts,
    recentOrders: orderPage.items,
  };
}
