import type { Transaction } from '../../database/database.js';
import { formatMoney } from '../../utils/money.js';
import { enqueueNotification } from '../notifications/enqueueNotification.js';
import { formatOrderNumber } from './formatOrderNumber.js';
import type { Order } from './orders.tables.js';

function listOrderDetails(order: Order): { label: string; value: string }[] {
  const details = [
    { label: 'Order', value: formatOrderNumber(order.sequenceNumber) },
    { label: 'Total', value: formatMoney(order.totalCents, order.currency) },
    { label: 'Deliver to', value: order.address.label },
  ];
  return order.costCentre ? [...details, { label: 'Cost centre', value: order.costCentre }] : details;
}

/** Asks for a decision. With `daysLeft`, it is a reminder. */
export async function notifyApprovers(
  transaction: Transaction,
  order: Order,
  approverIds: string[],
  daysLeft?: number,
): Promise<void> {
  const number = formatOrderNumber(order.sequenceNumber);
  const total = formatMoney(order.totalCents, order.currency);
  const timeLeft = daysLeft === 1 ? '1 day' : `${daysLeft} days`;
  await enqueueNotification(transaction, approverIds, {
    category: 'approvals',
    title: daysLeft ? `${timeLeft} left to approve ${number}` : `${number} needs your approval`,
    body: `${order.buyerName} asks to spend ${total}. ${order.approvalReasons.map(reason => reason.message).join('. ')}.`,
    path: `/app/approvals/${order.id}`,
    details: listOrderDetails(order),
    buttonLabel: 'Review the order',
  });
}

/** Tells the buyer what became of their order. `outcome` completes the sentence "Order TC-1001 …". */
export async function notifyBuyer(
  transaction: Transaction,
  order: Order,
  outcome: string,
  body: string,
): Promise<void> {
  await enqueueNotification(transaction, [order.buyerId], {
    category: 'approvals',
    title: `Order ${formatOrderNumber(order.sequenceNumber)} ${outcome}`,
    body,
    path: `/app/orders/${order.id}`,
    details: listOrderDetails(order),
    buttonLabel: 'View the order',
  });
}
