import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCanBuy } from '../../hooks/cart/useCanBuy';
import { useIsOffline } from '../../hooks/core/useIsOffline';
import { useReorder } from '../../hooks/orders/useReorder';
import { useShareInvoice } from '../../hooks/orders/useShareDocument';
import { useCanReceive } from '../../hooks/receiving/useCanReceive';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme/spacing';
import type { OrderDetail } from '../../types/orders';
import { countOpenUnits } from '../../utils/shipments';
import { SkippedItemsSheet } from '../cart/SkippedItemsSheet';
import { Button, type ButtonProps } from '../shared/Button';
import { ScrollContent } from '../shared/ScrollContent';
import { StickyFooter } from '../shared/StickyFooter';
import { CancelOrderSheet } from './CancelOrderSheet';
import { OrderDocuments } from './OrderDocuments';
import { OrderFacts } from './OrderFacts';
import { OrderLinesCard } from './OrderLinesCard';
import { OrderProgressCard } from './OrderProgressCard';
import { ShipmentCard } from './ShipmentCard';
import { ThreeWayMatchCard } from './ThreeWayMatchCard';

interface OrderDetailContentProps {
  detail: OrderDetail;
  onRefresh: () => Promise<unknown>;
}

export function OrderDetailContent({ detail, onRefresh }: OrderDetailContentProps): ReactElement {
  const { order, fulfilment } = detail;
  const isOffline = useIsOffline();
  const [isCancelOpen, setIsCancelOpen] = useState(false);
  const reorder = useReorder(order);
  const [primaryAction, ...secondaryActions] = useOrderActions(detail, reorder);
  const hasActionRow = fulfilment.invoice !== null || order.canCancel;

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <OrderProgressCard detail={detail} />
        {fulfilment.shipments.length > 0 && <ThreeWayMatchCard lines={fulfilment.matchLines} />}
        {hasActionRow && (
          <View style={styles.actions}>
            {fulfilment.invoice && <InvoiceButton orderId={order.id} />}
            {secondaryActions.map(action => (
              <Button key={action.label} {...action} variant="secondary" size="medium" style={styles.action} />
            ))}
            {order.canCancel && (
              <Button
                variant="secondary"
                size="medium"
                icon="cancel"
                label="Cancel order"
                isDisabled={isOffline}
                onPress={() => setIsCancelOpen(true)}
                style={styles.action}
              />
            )}
          </View>
        )}
        {fulfilment.shipments.map(shipment => (
          <ShipmentCard key={shipment.id} shipment={shipment} />
        ))}
        <OrderLinesCard order={order} />
        {order.status === 'placed' && <ThreeWayMatchCard lines={fulfilment.matchLines} />}
        <OrderDocuments detail={detail} />
        <OrderFacts order={order} />
      </ScrollContent>
      {primaryAction && (
        <StickyFooter>
          <Button {...primaryAction} />
        </StickyFooter>
      )}
      <SkippedItemsSheet {...reorder.skippedItemsSheet} />
      <CancelOrderSheet order={order} isOpen={isCancelOpen} onClose={() => setIsCancelOpen(false)} />
    </>
  );
}

/** What the member can do next with the order, most important first. */
function useOrderActions(
  { order, fulfilment }: OrderDetail,
  reorder: { addItems: () => void; isAdding: boolean },
): ButtonProps[] {
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const canBuy = useCanBuy();
  const canReceive = useCanReceive();
  const orderId = order.id;
  const actions: ButtonProps[] = [];
  if (order.canDecide) {
    actions.push({
      label: 'Approve or reject',
      icon: 'clipboard-check-outline',
      onPress: () => navigation.navigate('ApprovalDetail', { orderId }),
    });
  }
  if (canReceive && fulfilment.shipments.some(shipment => countOpenUnits(shipment) > 0)) {
    actions.push({
      label: isOffline ? 'Scan now, confirm later' : 'Scan to mark received',
      icon: 'barcode-scan',
      onPress: () => navigation.navigate('Receive', { orderId }),
    });
  }
  if (canBuy && order.status !== 'pending_approval') {
    const isUnfulfilled = order.status === 'rejected' || order.status === 'cancelled';
    actions.push({
      label: isUnfulfilled ? 'Put back in cart' : 'Reorder',
      icon: isUnfulfilled ? 'cart-plus' : 'refresh',
      isLoading: reorder.isAdding,
      isDisabled: isOffline,
      onPress: reorder.addItems,
    });
  }
  return actions;
}

function InvoiceButton({ orderId }: { orderId: string }): ReactElement {
  const { shareDocument, isLoading } = useShareInvoice(orderId);
  return (
    <Button
      variant="secondary"
      size="medium"
      icon="tray-arrow-down"
      label="Download invoice"
      isLoading={isLoading}
      onPress={shareDocument}
      style={styles.action}
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
