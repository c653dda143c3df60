import type { MemberContext } from '../../context.js';
import { listAddresses } from '../addresses/addresses.js';
import { countWaitingApprovals } from '../approvals/listApprovals.js';
import { listCuratedLists } from '../lists/readLists.js';
import { listAddressRegionOffers } from '../offers/offers.js';
import { listOrders } from '../orders/listOrders.js';
import { listArrivingOrders } from '../shipments/listArrivingOrders.js';
import type { Home } from './home.schemas.js';
import { listBuyAgainProducts } from './listBuyAgainProducts.js';
import { listFeaturedCategories } from './listFeaturedCategories.js';

const ARRIVING_ORDER_COUNT = 2;
const CATEGORY_COUNT = 8;
const RAIL_PRODUCT_COUNT = 8;
const RECENT_ORDER_COUNT = 3;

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
    listAddressRegionOffers(context, RAIL_PRODUCT_COUNT),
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
