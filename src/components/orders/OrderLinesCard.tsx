import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/spacing';
import type { Order, OrderLine } from '../../types/orders';
import { formatMoney } from '../../utils/money';
import { formatCount, formatNumber } from '../../utils/text';
import { AppPressable } from '../shared/AppPressable';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { Divider } from '../shared/Divider';
import { ProductImage } from '../shared/ProductImage';
import { SectionTitle } from '../shared/SectionTitle';

/** The order's products at the prices of the order, and its totals. */
export function OrderLinesCard({ order }: { order: Order }): ReactElement {
  const formatAmount = (cents: number): string => formatMoney(cents, order.currency);
  const taxLabel = order.taxExemptionId ? 'Tax (exemption applied)' : `Tax (${order.taxRatePpm / 10_000}%)`;
  return (
    <Card>
      <SectionTitle isSmall title={formatCount(order.lineCount, 'product')} />
      {order.lines.map(line => (
        <LineRow key={line.id} line={line} currency={order.currency} />
      ))}
      <Divider />
      <View style={styles.amounts}>
        <AmountRow label="Subtotal" amount={formatAmount(order.subtotalCents)} />
        <AmountRow label="Delivery" amount="Free" />
        <AmountRow label={taxLabel} amount={formatAmount(order.taxCents)} />
      </View>
      <Divider />
      <View style={styles.amounts}>
        <AmountRow isTotal label="Total" amount={formatAmount(order.totalCents)} />
        {order.refundedCents > 0 && (
          <>
            <AmountRow label="Credited" amount={formatAmount(-order.refundedCents)} />
            <AmountRow label="After credits" amount={formatAmount(order.totalCents - order.refundedCents)} />
          </>
        )}
        {order.savingsCents > 0 && (
          <AmountRow color="success" label="Savings included" amount={formatAmount(order.savingsCents)} />
        )}
      </View>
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

interface AmountRowProps {
  label: string;
  amount: string;
  color?: ColorName;
  isTotal?: boolean;
}

function AmountRow({ label, amount, color, isTotal = false }: AmountRowProps): ReactElement {
  return (
    <View accessible style={styles.amountRow}>
      <AppText variant={isTotal ? 'subheading' : 'body'} color={color}>
        {label}
      </AppText>
      <AppText variant={isTotal ? 'subheading' : 'label'} color={color} isTabular>
        {amount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lineTexts: { flex: 1, gap: 2 },
  amounts: { gap: spacing.sm },
  amountRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
