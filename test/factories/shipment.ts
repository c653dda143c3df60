import { randomUUID } from 'node:crypto';
import type { MatchLine, OrderFulfilment, Receipt, Shipment, ShipmentLine } from '../../src/types/orders';

function buildLineBase() {
  return {
    orderLineId: randomUUID(),
    productId: randomUUID(),
    sku: 'SAF-101',
    title: 'Nitrile Gloves',
    imageUrl: null,
    receivedQty: 0,
    creditedQty: 0,
    missingQty: 0,
    damagedQty: 0,
    extraQty: 0,
  };
}

export function buildShipmentLine(overrides: Partial<ShipmentLine> = {}): ShipmentLine {
  return { ...buildLineBase(), quantity: 10, openQty: 10, ...overrides };
}

export function buildMatchLine(overrides: Partial<MatchLine> = {}): MatchLine {
  return { ...buildLineBase(), status: 'awaiting', orderedQty: 10, invoicedQty: 10, unshippedQty: 0, ...overrides };
}

/** A package in transit with 10 open units. */
export function buildShipment(overrides: Partial<Shipment> = {}): Shipment {
  return {
    id: randomUUID(),
    orderId: randomUUID(),
    orderNumber: 'TC-1042',
    buyerId: randomUUID(),
    buyerName: 'Sam Rivera',
    packageNumber: 1,
    packageCount: 1,
    carrier: 'Parcel Express',
    trackingCode: 'PX48151623',
    trackingUrl: null,
    labelBarcode: '004000000000000015',
    status: 'in_transit',
    estimatedDeliveryDate: '2027-01-14',
    createdAt: '2027-01-07T17:00:00.000Z',
    deliveredAt: null,
    lines: [buildShipmentLine()],
    receipts: [],
    ...overrides,
  };
}

/** A receipt of `qty` units of `line`, with the rest missing. */
export function buildReceipt(line: ShipmentLine, qty: number): Receipt {
  return {
    id: randomUUID(),
    shipmentId: randomUUID(),
    receivedBy: randomUUID(),
    receivedByName: 'Front Desk',
    scannedCode: '004000000000000015',
    note: null,
    lines: [{ orderLineId: line.orderLineId, qty, missingQty: line.quantity - qty, damagedQty: 0, extraQty: 0 }],
    scannedAt: '2027-01-08T17:00:00.000Z',
    at: '2027-01-08T17:00:00.000Z',
  };
}

/** The fulfilment of an order that is invoiced and has not shipped. */
export function buildFulfilment(orderId: string, overrides: Partial<OrderFulfilment> = {}): OrderFulfilment {
  return {
    shipments: [],
    matchLines: [buildMatchLine()],
    invoice: {
      id: randomUUID(),
      orderId,
      number: 'INV-2027-000001',
      pdfUrl: `/orders/${orderId}/invoice`,
      issueDate: '2027-01-06',
      dueDate: '2027-02-05',
      issuedAt: '2027-01-06T17:12:00.000Z',
    },
    creditNotes: [],
    ...overrides,
  };
}
