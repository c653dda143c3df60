import { accountingRoutes } from './features/accounting/accounting.routes.js';
import { accountRoutes } from './features/accounts/accounts.routes.js';
import { addressRoutes } from './features/addresses/addresses.routes.js';
import { approvalRoutes } from './features/approvals/approvals.routes.js';
import { assistantRoutes } from './features/assistant/assistant.routes.js';
import { authRoutes } from './features/auth/auth.routes.js';
import { cartRoutes } from './features/cart/cart.routes.js';
import { catalogRoutes } from './features/catalog/catalog.routes.js';
import { checkoutRoutes } from './features/checkout/checkout.routes.js';
import { costCentreRoutes } from './features/costCentres/costCentres.routes.js';
import { coverSearchRoutes } from './features/coverSearch/coverSearch.routes.js';
import { credentialRoutes } from './features/credentials/credentials.routes.js';
import { exemptionRoutes } from './features/exemptions/exemptions.routes.js';
import { healthRoutes } from './features/health/health.routes.js';
import { homeRoutes } from './features/home/home.routes.js';
import { invoiceRoutes } from './features/invoices/invoices.routes.js';
import { linkRoutes } from './features/links/links.routes.js';
import { listRoutes } from './features/lists/lists.routes.js';
import { membershipRoutes } from './features/membership/membership.routes.js';
import { notificationRoutes } from './features/notifications/notifications.routes.js';
import { offerRoutes } from './features/offers/offers.routes.js';
import { orderRoutes } from './features/orders/orders.routes.js';
import { paymentRoutes } from './features/payments/payments.routes.js';
import { approvalRuleRoutes } from './features/policies/approvalRules.routes.js';
import { policyRoutes } from './features/policies/policies.routes.js';
import { receivingRoutes } from './features/receiving/receiving.routes.js';
import { reviewRoutes } from './features/reviews/reviews.routes.js';
import { searchRoutes } from './features/search/search.routes.js';
import { shipmentRoutes } from './features/shipments/shipments.routes.js';
import { spendRoutes } from './features/spend/spend.routes.js';
import { taxRoutes } from './features/tax/tax.routes.js';
import { teamRoutes } from './features/team/team.routes.js';
import type { Route } from './http/defineRoute.js';

export const routes: Route[] = [
  ...accountingRoutes,
  ...accountRoutes,
  ...addressRoutes,
  ...approvalRoutes,
  ...approvalRuleRoutes,
  ...assistantRoutes,
  ...authRoutes,
  ...cartRoutes,
  ...catalogRoutes,
  ...checkoutRoutes,
  ...costCentreRoutes,
  ...coverSearchRoutes,
  ...credentialRoutes,
  ...exemptionRoutes,
  ...healthRoutes,
  ...homeRoutes,
  ...invoiceRoutes,
  ...linkRoutes,
  ...listRoutes,
  ...membershipRoutes,
  ...notificationRoutes,
  ...offerRoutes,
  ...orderRoutes,
  ...paymentRoutes,
  ...policyRoutes,
  ...receivingRoutes,
  ...reviewRoutes,
  ...searchRoutes,
  ...shipmentRoutes,
  ...spendRoutes,
  ...taxRoutes,
  ...teamRoutes,
];
