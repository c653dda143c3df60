import { and, arrayContains, eq, gt, inArray, isNotNull } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../database/database.js';
import { getRowOrNotFound } from '../../http/apiError.js';
import { createPage, decodeCursor, type Page } from '../../http/pagination.js';
import { formatOrderNumber } from '../orders/formatOrderNumber.js';
import { orders } from '../orders/orders.tables.js';
import { loadFulfilment, loadFulfilments, type Fulfilment } from './loadFulfilments.js';
import { OPEN_ORDER_STATUSES } from './lockFulfilment.js';
import { matchLines } from './matchLines.js';
import type { OperatorOrder, OperatorOrderQuery } from './operator.schemas.js';

/** Lists the open orders at one stage, oldest first. An order with several packages can be at several stages. */
export async function listOperatorOrders(executor: Executor, query: OperatorOrderQuery): Promise<Page<OperatorOrder>> {
  const cursor = decodeCursor(query.cursor, z.int32());
  const filter = query.number
    ? and(eq(orders.sequenceNumber, Number(query.number.replace(/\D/g, ''))), isNotNull(orders.placedAt))
    : and(inArray(orders.status, OPEN_ORDER_STATUSES), arrayContains(orders.fulfilmentStages, [query.stage]));
  const rows = await executor
    .select()
    .from(orders)
    .where(and(filter, cursor === undefined ? undefined : gt(orders.sequenceNumber, cursor)))
    .orderBy(orders.sequenceNumber)
    .limit(query.limit + 1);
  const page = createPage(rows, query.limit, order => order.sequenceNumber);
  return { ...page, items: (await loadFulfilments(executor, page.items)).map(toOperatorOrder) };
}

export async function getOperatorOrder(executor: Executor, orderId: string): Promise<OperatorOrder> {
  const order = getRowOrNotFound(await executor.select().from(orders).where(eq(orders.id, orderId)), 'order');
  return toOperatorOrder(await loadFulfilment(executor, order));
}

function toOperatorOrder(fulfilment: Fulfilment): OperatorOrder {
  const { order } = fulfilment;
  const number = formatOrderNumber(order.sequenceNumber);
  return { ...order, number, lines: matchLines(fulfilment), shipments: fulfilment.shipments };
}
