import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { RecordedReceipt } from '../../types/orders';
import { formatPackageName, formatReceiptLines } from '../../utils/shipments';
import { sumBy } from '../../utils/sumBy';
import { formatCount } from '../../utils/text';
import { PanelHeading } from '../scan/PanelHeading';
import { Icon } from '../shared/Icon';
import { ListRow } from '../shared/ListRow';
import { Notice } from '../shared/Notice';
import { ProductImage } from '../shared/ProductImage';

export function ReceiptSummary({ receipt }: { receipt: RecordedReceipt }): ReactElement {
  const { shipment, orderStatus, lines } = receipt;
  const receivedQty = sumBy(lines, line => line.qty);
  return (
    <>
      <PanelHeading
        icon="check-bold"
        tone="success"
        title={receivedQty > 0 ? `${formatCount(receivedQty, 'unit')} received` : 'Shortage reported'}
        subtitle={formatPackageName(shipment)}
      />
      <View>
        {lines.map(count => {
          const line = shipment.lines.find(shipped => shipped.orderLineId === count.orderLineId);
          const isExact = count.missingQty + count.damagedQty + count.extraQty === 0;
          return (
            <ListRow
              key={count.orderLineId}
              leading={<ProductImage url={line?.imageUrl} size={44} />}
              title={line?.title ?? ''}
              subtitle={formatReceiptLines([count])}
              trailing={<Icon name={isExact ? 'check-circle' : 'alert'} color={isExact ? 'success' : 'warning'} />}
            />
          );
        })}
      </View>
      {orderStatus === 'received' ? (
        <Notice tone="success" message="That completes the order." />
      ) : (
        <Notice tone="info" message="The rest of the order stays open until it arrives or the store credits it." />
      )}
    </>
  );
}
