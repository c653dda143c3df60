import { and, eq, exists, gt, inArray, isNotNull, notExists, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../database/database.js';
import { getRowOrNotFound } from '../../http/apiError.js';
import { createPage, decodeCursor, type Page } from '../../http/pagination.js';
import { formatOrderNumber } from '../orders/formatOrderNumber.js';
import { orderLines, orders } from '../orders/orders.tables.js';
import { receiptLines, receipts } from '../receiving/receiving.tables.js';
import { loadFulfilment, loadFulfilments, type Fulfilment } from './loadFulfilments.js';
import { OPEN_ORDER_STATUSES } from './lockFulfilment.js';
import { matchLines } from './matchLines.js';
import type { OperatorOrder, OperatorOrderQuery } from './operator.schemas.js';
import { shipmentLines, shipments } from './shipments.tables.js';

/** Lists the open orders at one stage, oldest first. An order with several packages can be at several stages. */
export async function listOperatorOrders(executor: Executor, query: OperatorOrderQuery): Promise<Page<OperatorOrder>> {
  const cursor = decodeCursor(query.cursor, z.int32());
  const filter = query.number
    ? and(eq(orders.sequenceNumber, Number(query.number.replace(/\D/g, ''))), isNotNull(orders.placedAt))
    : and(inArray(orders.status, OPEN_ORDER_STATUSES), buildStageFilter(executor, query.stage));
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

function buildStageFilter(executor: Executor, stage: OperatorOrderQuery['stage']): SQL {
  if (stage === 'to_ship') {
    const shippedOpenQty = executor
      .select({ total: sql`coalesce(sum(${shipmentLines.openQty}), 0)` })
      .from(shipmentLines)
      .where(eq(shipmentLines.orderLineId, orderLines.id));
    const openQty = sql`${orderLines.quantity} - ${orderLines.receivedQty} - ${orderLines.creditedQty}`;
    return exists(
      executor
        .select()
        .from(orderLines)
        .where(and(eq(orderLines.orderId, orders.id), sql`${openQty} > ${shippedOpenQty}`)),
    );
  }
  const lineReceipts = executor
    .select({ id: receipts.id })
    .from(receipts)
    .innerJoin(receiptLines, eq(receiptLines.receiptId, receipts.id))
    .where(and(eq(receipts.shipmentId, shipments.id), eq(receiptLines.orderLineId, shipmentLines.orderLineId)));
  // As a value, the test stays a filter on the index of open orders, which is read only until the page is full.
  const hasOpenPackage = exists(
    executor
      .select({ id: shipments.id })
      .from(shipments)
      .innerJoin(shipmentLines, eq(shipmentLines.shipmentId, shipments.id))
      .where(
        and(
          eq(shipments.orderId, orders.id),
          gt(shipmentLines.openQty, 0),
          stage === 'short' ? exists(lineReceipts) : notExists(lineReceipts),
        ),
      ),
  );
  return sql`(select ${hasOpenPackage})`;
}
