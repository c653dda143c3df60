import { z } from 'zod';
import { createPage, decodeCursor, type Page } from '../../http/pagination.js';
import { formatOrderNumber } from './formatOrderNumber.js';
import { orders } from './orders.tables.js';

export const orderSummaryColumns = {
  id: orders.id,
  sequenceNumber: orders.sequenceNumber,
  status: orders.status,
  buyerId: orders.buyerId,
  buyerName: orders.buyerName,
  lineCount: orders.lineCount,
  imageUrls: orders.imageUrls,
  currency: orders.currency,
  totalCents: orders.totalCents,
  estimatedDeliveryDate: orders.estimatedDeliveryDate,
  createdAt: orders.createdAt,
  placedAt: orders.placedAt,
  expiresAt: orders.expiresAt,
};

const orderCursorSchema = z.int32();

/** Returns the `sequenceNumber` of the previous page's last order, or undefined for the first page. */
export function decodeOrderCursor(cursor: string | undefined): number | undefined {
  return decodeCursor(cursor, orderCursorSchema);
}

export function createOrderPage<Row extends { sequenceNumber: number }>(
  rows: Row[],
  limit: number,
): Page<Row & { number: string }> {
  const numberedRows = rows.map(row => Object.assign(row, { number: formatOrderNumber(row.sequenceNumber) }));
  return createPage(numberedRows, limit, row => row.sequenceNumber);
}
