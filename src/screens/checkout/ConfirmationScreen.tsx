import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConfirmationTick } from '../../components/checkout/ConfirmationTick';
import { NextSteps } from '../../components/checkout/NextSteps';
import { PushPermissionNotice } from '../../components/device/PushPermissionNotice';
import { AppText } from '../../components/shared/AppText';
import { Button } from '../../components/shared/Button';
import { QueryView } from '../../components/shared/QueryView';
import { Screen } from '../../components/shared/Screen';
import { ScrollContent } from '../../components/shared/ScrollContent';
import { StickyFooter } from '../../components/shared/StickyFooter';
import { ThumbnailRow } from '../../components/shared/ThumbnailRow';
import { useAnnouncement } from '../../components/shared/useAnnouncement';
import { useSubmittedOrderQuery } from '../../hooks/checkout/useSubmittedOrderQuery';
import type { AppScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/spacing';
import type { Order } from '../../types/orders';
import { formatMoney } from '../../utils/money';

export function ConfirmationScreen({ navigation, route }: AppScreenProps<'Confirmation'>): ReactElement {
  const { orderId } = route.params;
  return (
    <Screen>
      <ScrollContent contentStyle={styles.content}>
        <QueryView query={useSubmittedOrderQuery(orderId)}>{order => <OrderOutcome order={order} />}</QueryView>
      </ScrollContent>
      <StickyFooter>
        <View style={styles.actions}>
          <Button
            label="Keep shopping"
            variant="secondary"
            onPress={() => navigation.popTo('Tabs', { screen: 'HomeTab' })}
            style={styles.action}
          />
          <Button
            label="View order"
            onPress={() => navigation.replace('OrderDetail', { orderId })}
            style={styles.action}
          />
        </View>
      </StickyFooter>
    </Screen>
  );
}

function OrderOutcome({ order }: { order: Order }): ReactElement {
  const isPlaced = order.placedAt !== null;
  const title = isPlaced ? 'Order placed' : 'Sent for approval';
  useAnnouncement(title);
  return (
    <>
      <View style={styles.summary}>
        <ConfirmationTick tone={isPlaced ? 'success' : 'info'} />
        <View>
          <AppText role="heading" variant="largeTitle" align="center">
            {title}
          </AppText>
          <AppText variant="bodyLarge" color="textSecondary" align="center" selectable>
            {order.number} · {formatMoney(order.totalCents, order.currency)}
          </AppText>
        </View>
        <ThumbnailRow urls={order.imageUrls} totalCount={order.lineCount} maxCount={4} size={52} />
      </View>
      <NextSteps order={order} />
      <PushPermissionNotice
        message={isPlaced ? 'Know when it ships and when it arrives.' : 'Know when it is approved and when it ships.'}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingBottom: spacing.lg },
  summary: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  action: { flexGrow: 1 },
});
