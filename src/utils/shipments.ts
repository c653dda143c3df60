import type { Receipt, Shipment } from '../types/orders';
import { sumBy } from './sumBy';
import { formatNumber } from './text';

export function countOpenUnits(shipment: Shipment): number {
  return sumBy(shipment.lines, line => line.openQty);
}

/** "Order TC-1042 · package 1 of 2" */
export function formatPackageName({ orderNumber, packageNumber, packageCount }: Shipment): string {
  return packageCount > 1
    ? `Order ${orderNumber} · package ${packageNumber} of ${packageCount}`
    : `Order ${orderNumber}`;
}

/** { missing: 2, damaged: 0, extra: 1 } → "2 missing · 1 extra" */
export function formatQuantities(quantities: Record<string, number>): string {
  return Object.entries(quantities)
    .filter(([, quantity]) => quantity > 0)
    .map(([label, quantity]) => `${formatNumber(quantity)} ${label}`)
    .join(' · ');
}

/** "36 received · 2 missing" */
export function formatReceiptLines(lines: Receipt['lines']): string {
  return formatQuantities({
    received: sumBy(lines, line => line.qty),
    missing: sumBy(lines, line => line.missingQty),
    damaged: sumBy(lines, line => line.damagedQty),
    extra: sumBy(lines, line => line.extraQty),
  });
}
