import { addHours } from 'date-fns/addHours';
import type { MemberContext } from '../../context.js';
import { getOnlyRow, type Transaction } from '../../database/database.js';
import { addressSnapshotSchema } from '../addresses/addresses.schemas.js';
import { orders, type Order } from '../orders/orders.tables.js';
import type { OrderInput } from './checkout.schemas.js';
import type { OrderDraft } from './draftOrder.js';
import { insertOrderLines } from './insertOrderLines.js';

const APPROVAL_WINDOW_HOURS = 168;
const PREVIEW_IMAGE_COUNT = 4;

/** Stores the draft as a pending order. An order that needs no approval is placed in the same transaction. */
export async function insertOrder(
  transaction: Transaction,
  { member, business, config, clock }: MemberContext,
  draft: OrderDraft,
  input: OrderInput,
  idempotencyKey: string,
): Promise<Order> {
  const { quote } = draft;
  const isApprovalNeeded = quote.approvalReasons.length > 0;
  const now = clock.now();
  const rows = await transaction
    .insert(orders)
    .values({
      businessId: business.id,
      businessName: business.name,
      buyerId: member.id,
      buyerName: member.displayName,
      idempotencyKey,
      status: 'pending_approval',
      addressId: draft.address.id,
      address: addressSnapshotSchema.parse(draft.address),
      deliveryPref: input.deliveryPref,
      estimatedDeliveryDate: quote.estimatedDeliveryDates[input.deliveryPref],
      costCentreId: draft.costCentre?.id,
      costCentre: draft.costCentre?.name,
      purchaseOrderNumber: input.purchaseOrderNumber,
      lineCount: quote.lines.length,
      imageUrls: quote.lines.slice(0, PREVIEW_IMAGE_COUNT).map(line => line.product.imageUrl),
      currency: config.CURRENCY,
      subtotalCents: quote.subtotalCents,
      savingsCents: quote.savingsCents,
      taxRatePpm: quote.taxRatePpm,
      taxCents: quote.taxCents,
      totalCents: quote.totalCents,
      taxExemptionId: draft.taxExemptionId,
      paymentMethodId: draft.paymentMethod.id,
      paymentKind: draft.paymentMethod.kind,
      approvalReasons: quote.approvalReasons,
      routedApproverIds: isApprovalNeeded ? draft.approverIds : null,
      expiresAt: isApprovalNeeded ? addHours(now, APPROVAL_WINDOW_HOURS) : null,
      createdAt: now,
    })
    .returning();
  const order = getOnlyRow(rows);

  await insertOrderLines(transaction, order, quote.lines);
  return order;
}
