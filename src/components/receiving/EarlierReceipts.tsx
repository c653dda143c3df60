import type { ReactElement } from 'react';
import type { Receipt, Shipment } from '../../types/orders';
import { formatDateTime } from '../../utils/dates';
import { formatNumber } from '../../utils/text';
import { Notice } from '../shared/Notice';

function listReceivedUnits(shipment: Shipment, receipt: Receipt): string {
  const entries = shipment.lines.flatMap(({ orderLineId, title }) => {
    const qty = receipt.lines.find(line => line.orderLineId === orderLineId)?.qty ?? 0;
    return qty > 0 ? [`${formatNumber(qty)} × ${title}`] : [];
  });
  return entries.join('\n') || 'No units were received.';
}

/** Who received what from the package, and when. */
export function EarlierReceipts({ shipment }: { shipment: Shipment }): ReactElement[] {
  return shipment.receipts.map(receipt => (
    <Notice
      key={receipt.id}
      tone="warning"
      icon="account-check-outline"
      title={`Received by ${receipt.receivedByName}, ${formatDateTime(receipt.at)}`}
      message={listReceivedUnits(shipment, receipt)}
    />
  ));
}
