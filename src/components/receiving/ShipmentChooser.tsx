import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ScanMatch, Shipment } from '../../types/orders';
import { formatDate } from '../../utils/dates';
import { formatPackageName } from '../../utils/shipments';
import { sumBy } from '../../utils/sumBy';
import { formatCount } from '../../utils/text';
import { PanelHeading } from '../scan/PanelHeading';
import { Divider } from '../shared/Divider';
import { ListRow } from '../shared/ListRow';
import { ProductImage } from '../shared/ProductImage';

interface ShipmentChooserProps {
  match: ScanMatch;
  onChoose: (shipment: Shipment) => void;
}

export function ShipmentChooser({ match: { shipments, productIds }, onChoose }: ShipmentChooserProps): ReactElement {
  return (
    <>
      <PanelHeading
        icon="call-split"
        tone="info"
        title="Which package is it?"
        subtitle={`${formatCount(shipments.length, 'open package')} match, oldest first`}
      />
      <View>
        {shipments.map(shipment => {
          const lines = shipment.lines.filter(line => productIds.length === 0 || productIds.includes(line.productId));
          const openUnits = formatCount(
            sumBy(lines, line => line.openQty),
            'unit',
          );
          return (
            <View key={shipment.id}>
              <Divider />
              <ListRow
                leading={<ProductImage url={lines[0]?.imageUrl} size={44} />}
                title={formatPackageName(shipment)}
                subtitle={`${openUnits} for ${shipment.buyerName}\nShipped ${formatDate(shipment.createdAt)} with ${shipment.carrier}`}
                onPress={() => onChoose(shipment)}
              />
            </View>
          );
        })}
      </View>
    </>
  );
}
