import { and, desc, eq, inArray, isNotNull } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { formatMoney } from '../../utils/money.js';
import { MAX_QUANTITY, quantitySchema } from '../cart/cart.schemas.js';
import { findPurchaseProblem } from '../cart/purchaseProblems.js';
import { priceCart } from '../cart/priceCart.js';
import type { ProductSummary } from '../catalog/productSummary.schemas.js';
import { listOrders } from '../orders/listOrders.js';
import { ORDER_STATUSES, orderLines, orders } from '../orders/orders.tables.js';
import { createNoOrderReply, findOrderByNumber } from './answerOrders.js';
import { createNoProductReply, createProblemReply } from './answerProducts.js';
import { MAX_PRODUCT_COUNT, type AssistantReply, type Topic } from './assistant.schemas.js';
import { createProductTopic, findProducts, type FoundProducts } from './findProducts.js';

interface Purchase {
  query: string;
  quantity: number | null;
}

const MAX_OPTION_COUNT = 3;
const RECENT_ORDER_COUNT = 200;
const REPEATABLE_STATUSES = ORDER_STATUSES.filter(status => status !== 'rejected' && status !== 'cancelled');

export async function proposeAddition(
  context: MemberContext,
  purchase: Purchase,
  topic: Topic,
): Promise<AssistantReply> {
  const found = await findProducts(context, purchase.query, topic);
  const topicQuantity = found.isFromTopic ? topic.quantity : undefined;
  return createProposalReply(found, purchase.query, purchase.quantity ?? topicQuantity ?? 1);
}

/** Prefers the matching product that the member ordered last, at that order's quantity. */
export async function proposeRebuy(context: MemberContext, purchase: Purchase, topic: Topic): Promise<AssistantReply> {
  const { database, member } = context;
  const found = await findProducts(context, purchase.query, topic);
  const recentOrders = database
    .select({ id: orders.id, sequenceNumber: orders.sequenceNumber })
    .from(orders)
    .where(and(eq(orders.buyerId, member.id), isNotNull(orders.placedAt)))
    .orderBy(desc(orders.sequenceNumber))
    .limit(RECENT_ORDER_COUNT)
    .as('recent_orders');
  const [lastLine] = await database
    .select({ productId: orderLines.productId, quantity: orderLines.quantity })
    .from(recentOrders)
    .innerJoin(orderLines, eq(orderLines.orderId, recentOrders.id))
    .where(
      inArray(
        orderLines.productId,
        found.products.map(product => product.id),
      ),
    )
    .orderBy(desc(recentOrders.sequenceNumber))
    .limit(1);
  const products = found.products.filter(product => !lastLine || product.id === lastLine.productId);
  return createProposalReply({ ...found, products }, purchase.query, purchase.quantity ?? lastLine?.quantity ?? 1);
}

function createProposalReply(found: FoundProducts, query: string, quantity: number): AssistantReply {
  const [bestProduct] = found.products;
  if (!bestProduct) {
    return found.isFromTopic ? { text: 'Which product would you like to add?' } : createNoProductReply(query);
  }
  if (!quantitySchema.safeParse(quantity).success) {
    return {
      text: `How many would you like? Give me a whole number from 1 to ${MAX_QUANTITY.toLocaleString('en-US')}.`,
      topic: createProductTopic(found.products),
    };
  }
  const products = found.products.filter(product => !findPurchaseProblem(product, quantity)).slice(0, MAX_OPTION_COUNT);
  const problemReply = createProblemReply(bestProduct, quantity);
  if (problemReply && products.length === 0) return problemReply;

  const isCertain = found.isExact && found.products.length === 1;
  const question = found.isExact ? 'Which one should I add?' : `I found no exact match for “${query}”. Will this do?`;
  return {
    text: isCertain
      ? `Add ${quantity.toLocaleString('en-US')} × ${bestProduct.title} to your cart?${describePackSize(bestProduct, quantity)}`
      : `${problemReply?.text ?? ''}\n${question}`.trim(),
    proposal: { kind: 'add_to_cart', products, selectedProductId: isCertain ? bestProduct.id : null, quantity },
    topic: { ...createProductTopic(products), quantity },
  };
}

/** "Two dozen pads" could mean 24 packs or 2, so the question names the pack size. */
function describePackSize({ unitLabel }: ProductSummary, quantity: number): string {
  return quantity > 1 && unitLabel && /\d/.test(unitLabel) ? ` Each one is a ${unitLabel.toLowerCase()}.` : '';
}

/** Without `orderNumber`, proposes the member's own latest order. */
export async function proposeReorder(context: MemberContext, orderNumber?: number): Promise<AssistantReply> {
  const order =
    orderNumber === undefined
      ? (await listOrders(context, { buyerId: context.member.id, status: REPEATABLE_STATUSES, limit: 1 })).items[0]
      : await findOrderByNumber(context, orderNumber);
  if (!order) return createNoOrderReply(orderNumber);
  return {
    text: `Add everything from ${order.number} to your cart at today's prices?`,
    proposal: { kind: 'reorder', order },
  };
}

export async function describeCart(context: MemberContext): Promise<AssistantReply> {
  const { lines, subtotalCents } = await priceCart(context.database, context);
  if (lines.length === 0) return { text: 'Your cart is empty. Tell me what you need.' };
  const products = lines.slice(0, MAX_PRODUCT_COUNT).map(line => line.product);
  const productCount = lines.length === 1 ? '1 product' : `${lines.length} products`;
  return {
    text: `Your cart has ${productCount} and comes to ${formatMoney(subtotalCents, context.config.CURRENCY)} before tax.`,
    products,
    link: { screen: 'cart', label: 'Open cart' },
    topic: createProductTopic(products),
  };
}
