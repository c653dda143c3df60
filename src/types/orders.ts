import type { ApiQuery, ApiSchema } from './api';

export type Order = ApiSchema<'Order'>;
export type OrderSummary = ApiSchema<'OrderSummary'>;
export type OrderStatus = ApiSchema<'OrderStatus'>;
export type OrderEvent = ApiSchema<'OrderEvent'>;
export type OrderLine = ApiSchema<'OrderLine'>;
export type OrderFilters = Omit<ApiQuery<'listOrders'>, 'cursor' | 'limit'>;
export type AddedItems = ApiSchema<'AddedItems'>;

export type OrderFulfilment = ApiSchema<'OrderFulfilment'>;
export type MatchLine = ApiSchema<'MatchLine'>;
export type Shipment = ApiSchema<'Shipment'>;
export type ShipmentLine = ApiSchema<'ShipmentLine'>;
export type Receipt = ApiSchema<'Receipt'>;
export type RecordedReceipt = ApiSchema<'RecordedReceipt'>;
export type ScanMatch = ApiSchema<'ScanMatch'>;

/** An invoice or a credit note. */
export type OrderDocument = Pick<ApiSchema<'Invoice'>, 'number' | 'pdfUrl'>;

export interface OrderDetail {
  order: Order;
  fulfilment: OrderFulfilment;
}
