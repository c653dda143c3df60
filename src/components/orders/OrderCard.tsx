import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useMember } from '../../hooks/core/useMember';
import { useShareInvoice } from '../../hooks/orders/useShareDocument';
import { useCanReceive } from '../../hooks/receiving/useCanReceive';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/spacing';
import type { OrderSummary } from '../../types/orders';
import { formatRelativeDay } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { formatCount } from '../../utils/text';
import { AppPressable } from '../shared/AppPressable';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';
import { Card } from '../shared/Card';
import { Divider } from '../shared/Divider';
import { TextLink } from '../shared/TextLink';
import { ThumbnailRow } from '../shared/ThumbnailRow';
import { formatArrival, formatTimeLeft } from './orderProgress';
import { ORDER_STATUS_BADGES, OrderStatusBadge } from './OrderStatusBadge';

const CARD_PADDING = 14;

export function OrderCard({ order }: { order: OrderSummary }): ReactElement {
  const navigation = useAppNavigation();
  const isOwnOrder = useMember().id === order.buyerId;
  const total = formatMoney(order.totalCents, order.currency);
  const origin = [formatRelativeDay(order.createdAt), !isOwnOrder && order.buyerName].filter(Boolean).join(' · ');
  const productCount = formatCount(order.lineCount, 'product');
  const openOrder = (): void => navigation.navigate('OrderDetail', { orderId: order.id });

  return (
    <Card style={styles.card}>
      <AppPressable
        feedback="dim"
        aria-label={`Order ${order.number}, ${ORDER_STATUS_BADGES[order.status].label}, ${total}, ${productCount}, ${origin}`}
        onPress={openOrder}
        style={styles.summary}
      >
        <View style={styles.row}>
          <Badge label={order.number} style={styles.number} />
          <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.hint}>
            {origin}
          </AppText>
        </View>
        <View style={styles.row}>
          <View style={styles.thumbnails}>
            <ThumbnailRow urls={order.imageUrls} totalCount={order.lineCount} maxCount={total.length > 10 ? 2 : 3} />
          </View>
          <View>
            <AppText variant="subheading" align="right" isTabular>
              {total}
            </AppText>
            <AppText variant="caption" color="textSecondary" align="right">
              {productCount}
            </AppText>
          </View>
        </View>
        <Divider />
      </AppPressable>
      <View style={[styles.row, styles.footer]}>
        {/* A card cannot be one button around its link, so the status repeats the press for touch only. */}
        <AppPressable aria-hidden tabIndex={-1} feedback="dim" onPress={openOrder} style={styles.status}>
          <OrderStatusBadge status={order.status} />
        </AppPressable>
        <NextStep key={order.id} order={order} />
      </View>
    </Card>
  );
}

function NextStep({ order }: { order: OrderSummary }): ReactElement | null {
  const navigation = useAppNavigation();
  const canReceive = useCanReceive();
  if (canReceive && (order.status === 'shipped' || order.status === 'partially_received')) {
    return (
      <TextLink
        label="Scan package"
        accessibilityLabel={`Scan package of ${order.number}`}
        onPress={() => navigation.navigate('Receive', { orderId: order.id })}
      />
    );
  }
  if (order.status === 'pending_approval' || order.status === 'placed') {
    return (
      <AppText variant="caption" color="textSecondary" align="right" style={styles.hint}>
        {order.status === 'placed'
          ? formatArrival(order.estimatedDeliveryDate)
          : formatTimeLeft(order.expiresAt ?? order.createdAt)}
      </AppText>
    );
  }
  return order.placedAt ? <InvoiceLink order={order} /> : null;
}

function InvoiceLink({ order }: { order: OrderSummary }): ReactElement {
  const { shareDocument, isLoading } = useShareInvoice(order.id);
  return isLoading ? (
    <ActivityIndicator aria-label="Downloading invoice" color={colors.brand} />
  ) : (
    <TextLink label="Open invoice" accessibilityLabel={`Open invoice of ${order.number}`} onPress={shareDocument} />
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  summary: { gap: spacing.md, paddingHorizontal: CARD_PADDING, paddingTop: CARD_PADDING },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md },
  number: { flexShrink: 0 },
  thumbnails: { flexShrink: 1, overflow: 'hidden' },
  footer: { paddingRight: CARD_PADDING },
  status: { flexGrow: 1, flexShrink: 1, paddingLeft: CARD_PADDING, paddingVertical: spacing.md },
  hint: { flexShrink: 1 },
});
