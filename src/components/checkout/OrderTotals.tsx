import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import type { Quote } from '../../types/checkout';
import { formatMoney } from '../../utils/money';
import { AmountRow } from '../shared/AmountRow';
import { Divider } from '../shared/Divider';

const PPM_PER_PERCENT = 10_000;

interface OrderTotalsProps {
  amounts: Pick<Quote, 'subtotalCents' | 'savingsCents' | 'taxRatePpm' | 'taxCents' | 'totalCents'>;
  hasExemptLines: boolean;
  subtotalLabel?: string;
  currency?: string;
  /** Rows below the total. */
  children?: ReactNode;
}

function getTaxLabel({ taxCents, taxRatePpm }: OrderTotalsProps['amounts'], hasExemptLines: boolean): string {
  if (hasExemptLines) {
    return taxCents === 0 ? 'Tax (exempt)' : 'Tax (partly exempt)';
  }
  return `Tax (${taxRatePpm / PPM_PER_PERCENT}%)`;
}

/** The amounts of a quote or an order, for use inside a Card. */
export function OrderTotals({
  amounts,
  hasExemptLines,
  subtotalLabel = 'Subtotal',
  currency,
  children,
}: OrderTotalsProps): ReactElement {
  return (
    <>
      <View style={styles.rows}>
        <AmountRow label={subtotalLabel} amount={formatMoney(amounts.subtotalCents, currency)} />
        <AmountRow label="Delivery" amount="Free" />
        <AmountRow label={getTaxLabel(amounts, hasExemptLines)} amount={formatMoney(amounts.taxCents, currency)} />
      </View>
      <Divider />
      <View style={styles.rows}>
        <AmountRow isTotal label="Total" amount={formatMoney(amounts.totalCents, currency)} />
        {children}
        {amounts.savingsCents > 0 && (
          <AmountRow color="success" label="Savings included" amount={formatMoney(amounts.savingsCents, currency)} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
});
