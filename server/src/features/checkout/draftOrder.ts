import type { MemberContext } from '../../context.js';
import { getOnlyRow, type Executor } from '../../database/database.js';
import { createNotFoundError } from '../../http/apiError.js';
import { sumBy } from '../../utils/money.js';
import type { Address } from '../addresses/addresses.tables.js';
import { getApprovalReasons } from '../approvals/approvalReasons.js';
import { listApproverCandidates, selectApprovers } from '../approvals/approverRouting.js';
import { addPreferredAlternatives } from '../cart/preferredAlternatives.js';
import { addTaxes, type PricedCart } from '../cart/priceCart.js';
import type { CostCentreView } from '../costCentres/costCentres.schemas.js';
import { addBudgets, listActiveCostCentres } from '../costCentres/listCostCentres.js';
import { getDeclineReason, listPaymentMethods } from '../payments/paymentMethods.js';
import type { PaymentMethodView } from '../payments/payments.schemas.js';
import { createMissingTaxRateError } from '../tax/taxRates.js';
import type { CheckoutInput, Quote } from './checkout.schemas.js';
import { estimateDeliveryDates } from './deliveryDates.js';

/** A quote, and the rows behind it that a submit stores. */
export interface OrderDraft {
  quote: Quote;
  address: Address;
  paymentMethod: PaymentMethodView;
  costCentre: CostCentreView | undefined;
  isCostCentreMissing: boolean;
  taxExemptionId: string | null;
  approverIds: string[];
}

async function getPaymentMethod(executor: Executor, context: MemberContext, id: string): Promise<PaymentMethodView> {
  const method = (await listPaymentMethods(executor, context)).find(candidate => candidate.id === id);
  if (!method) throw createNotFoundError('payment method');
  return method;
}

async function resolveCostCentre(
  executor: Executor,
  context: MemberContext,
  costCentreId: CheckoutInput['costCentreId'],
): Promise<Pick<OrderDraft, 'costCentre' | 'isCostCentreMissing'>> {
  const centres = await listActiveCostCentres(executor, context.business.id);
  if (!costCentreId) return { costCentre: undefined, isCostCentreMissing: centres.length > 0 };
  const centre = centres.find(candidate => candidate.id === costCentreId);
  if (!centre) throw createNotFoundError('cost centre');
  return { costCentre: getOnlyRow(await addBudgets(executor, context, [centre])), isCostCentreMissing: false };
}

/** Quote and submit share this function, so they cannot disagree. `cart` is priced at `input.addressId`. */
export async function draftOrder(
  executor: Executor,
  context: MemberContext,
  cart: PricedCart,
  input: CheckoutInput,
): Promise<OrderDraft> {
  const { member, business, config, clock } = context;
  const { address, tax, rules } = cart;
  if (address?.id !== input.addressId) throw createNotFoundError('address');
  if (!tax) throw createMissingTaxRateError(address.regionCode);
  const paymentMethod = await getPaymentMethod(executor, context, input.paymentMethodId);
  const { costCentre, isCostCentreMissing } = await resolveCostCentre(executor, context, input.costCentreId);

  const { exemption } = tax;
  const isAvailable = exemption.exemptionId !== null;
  const isApplied = isAvailable && input.isTaxExemptionApplied;
  const lines = addTaxes(cart.lines, tax.ratePpm, isApplied);
  const taxCents = sumBy(lines, line => line.taxCents);
  const totalCents = cart.subtotalCents + taxCents;

  const approvalReasons = getApprovalReasons({
    totalCents,
    currency: config.CURRENCY,
    approvalLimitCents: member.approvalLimitCents,
    rules,
    products: lines.map(line => line.product),
    costCentre,
  });
  const candidates = approvalReasons.length > 0 ? await listApproverCandidates(executor, business.id) : [];
  const approvers = selectApprovers(candidates, rules, { buyerId: member.id, totalCents });

  return {
    address,
    paymentMethod,
    costCentre,
    isCostCentreMissing,
    taxExemptionId: lines.some(line => line.isTaxExempt) ? exemption.exemptionId : null,
    approverIds: approvers.map(approver => approver.id),
    quote: {
      lines: await addPreferredAlternatives(executor, context, lines),
      notices: cart.notices,
      subtotalCents: cart.subtotalCents,
      savingsCents: cart.savingsCents,
      taxRatePpm: tax.ratePpm,
      taxCents,
      totalCents,
      exemption: { ...exemption, isAvailable, isApplied, regionName: tax.regionName },
      estimatedDeliveryDates: estimateDeliveryDates(clock.now(), business.timeZone, address.consolidatedWeekday),
      approvalReasons,
      approverNames: approvers.map(approver => approver.displayName),
      paymentDeclineReason: getDeclineReason(paymentMethod, totalCents, config.CURRENCY),
    },
  };
}
