import { createFieldError } from '../../http/apiError.js';
import type { ReceiptDetail, ShipmentLineDetail } from '../shipments/shipments.schemas.js';
import type { NewReceipt } from './receiving.schemas.js';

/**
 * Checks the user's counts against the open quantities and derives the missing units. When the whole package is
 * counted, an open line that `counts` omits is missing; otherwise it is left for a later receipt.
 */
export function countReceiptLines(
  shippedLines: ShipmentLineDetail[],
  counts: NewReceipt['lines'],
  isWholePackage: boolean,
): ReceiptDetail['lines'] {
  const countedLines = counts.map((count, index) => {
    const line = shippedLines.find(shipped => shipped.orderLineId === count.orderLineId);
    if (!line) throw createFieldError(`lines.${index}.orderLineId`, 'This product is not in the package.');
    const missingQty = line.openQty - count.qty - count.damagedQty;
    if (missingQty < 0) {
      const message = `Only ${line.openQty} of ${line.title} can still be received. Report the rest as extra.`;
      throw createFieldError(`lines.${index}.qty`, message);
    }
    return { ...count, missingQty };
  });
  const omittedLines = shippedLines
    .filter(line => line.openQty > 0 && !counts.some(count => count.orderLineId === line.orderLineId))
    .map(line => ({ orderLineId: line.orderLineId, qty: 0, damagedQty: 0, extraQty: 0, missingQty: line.openQty }));
  return isWholePackage ? [...countedLines, ...omittedLines] : countedLines;
}
