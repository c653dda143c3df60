import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openWebPage } from '../../services/core/openWebPage';
import { spacing } from '../../theme/spacing';
import type { Shipment } from '../../types/orders';
import { formatDate, formatDateTime } from '../../utils/dates';
import { countOpenUnits, formatReceiptLines } from '../../utils/shipments';
import { formatNumber } from '../../utils/text';
import { AppText } from '../shared/AppText';
import { Badge, type BadgeProps } from '../shared/Badge';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { Divider } from '../shared/Divider';
import { IconTile } from '../shared/IconTile';
import { Notice } from '../shared/Notice';
import { formatArrival } from './orderProgress';
import { ORDER_STATUS_BADGES } from './OrderStatusBadge';

const CARRIER_BADGES: Record<Shipment['status'], BadgeProps> = {
  label_created: { label: 'Label created', tone: 'neutral', icon: 'barcode' },
  in_transit: { label: 'In transit', tone: 'info', icon: 'truck-fast-outline' },
  delivered: { label: 'Delivered', tone: 'info', icon: 'map-marker-check-outline' },
};

function getBadge(shipment: Shipment): BadgeProps {
  const hasReceipt = shipment.receipts.length > 0;
  if (countOpenUnits(shipment) > 0) {
    return hasReceipt ? ORDER_STATUS_BADGES.partially_received : CARRIER_BADGES[shipment.status];
  }
  return hasReceipt ? ORDER_STATUS_BADGES.received : { label: 'Credited', icon: 'cash-refund' };
}

function describeProgress(shipment: Shipment): string {
  if (shipment.deliveredAt) {
    return `Delivered ${formatDate(shipment.deliveredAt)}`;
  }
  const isAwaited = shipment.receipts.length === 0 && countOpenUnits(shipment) > 0;
  return isAwaited ? formatArrival(shipment.estimatedDeliveryDate) : `Shipped ${formatDate(shipment.createdAt)}`;
}

export function ShipmentCard({ shipment }: { shipment: Shipment }): ReactElement {
  const { packageNumber, packageCount, carrier, trackingUrl } = shipment;
  return (
    <Card>
      <View style={styles.row}>
        <IconTile icon="package-variant-closed" tone="brand" />
        <View style={styles.heading}>
          <View>
            <AppText role="heading" variant="subheading">
              {packageCount > 1 ? `Package ${packageNumber} of ${packageCount}` : 'Package'}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {describeProgress(shipment)}
            </AppText>
          </View>
          <Badge {...getBadge(shipment)} />
        </View>
      </View>
      <View style={styles.rows}>
        <FactRow label="Carrier" value={carrier} />
        <FactRow label="Tracking code" value={shipment.trackingCode} />
        <FactRow label="Label" value={shipment.labelBarcode} />
      </View>
      <Divider />
      <View style={styles.rows}>
        {shipment.lines.map(line => (
          <View key={line.orderLineId} accessible style={styles.row}>
            <AppText variant="footnote" numberOfLines={1} style={styles.fill}>
              {line.title}
            </AppText>
            <AppText variant="footnote" weight="semiBold" isTabular>
              × {formatNumber(line.quantity)}
            </AppText>
          </View>
        ))}
      </View>
      {shipment.receipts.map(receipt => (
        <Notice
          key={receipt.id}
          tone="neutral"
          icon="clipboard-check-outline"
          title={formatReceiptLines(receipt.lines)}
          message={[`${receipt.receivedByName}, ${formatDateTime(receipt.at)}`, receipt.note]
            .filter(Boolean)
            .join('\n')}
        />
      ))}
      {!!trackingUrl && (
        <Button
          variant="secondary"
          size="medium"
          label={`Track with ${carrier}`}
          trailingIcon="open-in-new"
          onPress={() => openWebPage(trackingUrl)}
        />
      )}
    </Card>
  );
}

function FactRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={styles.fact}>
      <AppText variant="footnote" color="textSecondary">
        {label}
      </AppText>
      <AppText selectable variant="footnote" weight="semiBold" align="right" style={styles.fill}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  heading: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  rows: { gap: 6 },
  fact: { flexDirection: 'row', gap: spacing.md },
  fill: { flex: 1, minWidth: 0 },
});
