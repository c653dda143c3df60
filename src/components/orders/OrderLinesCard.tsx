import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme/spacing';
import type { Order, OrderLine } from '../../types/orders';
import { formatMoney } from '../../utils/money';
import { formatCount, formatNumber } from '../../utils/text';
import { OrderTotals } from '../checkout/OrderTotals';
import { AmountRow } from '../shared/AmountRow';
import { AppPressable } from '../shared/AppPressable';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { Divider } from '../shared/Divider';
import { ProductImage } from '../shared/ProductImage';
import { SectionTitle } from '../shared/SectionTitle';

/** The order's products at the prices of the order, and its totals. */
export function OrderLinesCard({ order }: { order: Order }): ReactElement {
  const formatAmount = (cents: number): string => formatMoney(cents, order.currency);
  return (
    <Card>
      <SectionTitle isSmall title={formatCount(order.lineCount, 'product')} />
      {order.lines.map(line => (
        <LineRow key={line.id} line={line} currency={order.currency} />
      ))}
      <Divider />
      <OrderTotals amounts={order} hasExemptLines={order.taxExemptionId !== null} currency={order.currency}>
        {order.refundedCents > 0 && (
          <>
            <AmountRow label="Credited" amount={formatAmount(-order.refundedCents)} />
            <AmountRow label="After credits" amount={formatAmount(order.totalCents - order.refundedCents)} />
          </>
        )}
      </OrderTotals>
    </Card>
  );
}

function LineRow({ line, currency }: { line: OrderLine; currency: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <AppPressable
      feedback="dim"
      onPress={() => navigation.push('ProductDetail', { productId: line.productId })}
      style={styles.line}
    >
      <ProductImage url={line.imageUrl} size={48} />
      <View style={styles.lineTexts}>
        <AppText variant="label" numberOfLines={2}>
          {line.title}
        </AppText>
        <View style={styles.amountRow}>
          <AppText variant="footnote" color="textSecondary" isTabular>
            {formatNumber(line.quantity)} × {formatMoney(line.unitPriceCents, currency)}
          </AppText>
          <AppText variant="label" isTabular>
            {formatMoney(line.totalCents, currency)}
          </AppText>
        </View>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lineTexts: { flex: 1, gap: 2 },
  amountRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
