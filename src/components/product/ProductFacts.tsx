import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import type { ProductSummary } from '../../types/catalog';
import { getAvailability, LOW_STOCK_THRESHOLD } from '../../utils/availability';
import { formatWeekdayDate } from '../../utils/dates';
import { formatNumber } from '../../utils/text';
import { AppText } from '../shared/AppText';
import { Icon, type IconName } from '../shared/Icon';

// Keeps the date on one line when the text wraps.
const NO_BREAK_SPACE = '\u00A0';

interface ProductFactsProps {
  product: ProductSummary;
  /** Undefined until the product's details are loaded. */
  deliveryDate: string | undefined;
}

export function ProductFacts({ product, deliveryDate }: ProductFactsProps): ReactElement {
  const dateText = deliveryDate && formatWeekdayDate(deliveryDate).replace(/ /g, NO_BREAK_SPACE);
  const delivery = dateText ? `Free delivery by ${dateText}` : 'Free delivery';
  return (
    <View style={styles.facts}>
      {product.isActive && (
        <StockFact stock={product.stock} delivery={getAvailability(product) === 'available' ? delivery : null} />
      )}
      {product.taxExemptEligible && <Fact icon="receipt-text-check-outline">Eligible for tax exemption</Fact>}
      {product.requiresCredential !== null && !product.isCredentialMissing && (
        <Fact icon="card-account-details-star-outline">Your approved credential covers this product</Fact>
      )}
    </View>
  );
}

function StockFact({ stock, delivery }: { stock: number; delivery: string | null }): ReactElement {
  if (stock === 0) {
    return (
      <Fact icon="package-variant-remove">
        <AppText variant="label" color="error">
          Out of stock.
        </AppText>{' '}
        Check back soon.
      </Fact>
    );
  }
  if (stock <= LOW_STOCK_THRESHOLD) {
    return (
      <Fact icon="timer-sand">
        <AppText variant="label" color="warning">
          Only {stock} left.
        </AppText>{' '}
        {delivery}
      </Fact>
    );
  }
  return (
    <Fact icon="truck-outline">
      <AppText variant="label" color="success">
        {formatNumber(stock)} in stock.
      </AppText>{' '}
      {delivery}
    </Fact>
  );
}

function Fact({ icon, children }: { icon: IconName; children: ReactNode }): ReactElement {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={20} color="textSecondary" />
      <AppText style={styles.text}>{children}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.sm },
  fact: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
