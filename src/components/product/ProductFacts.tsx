import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import type { ProductSummary } from '../../types/catalog';
import { LOW_STOCK_THRESHOLD } from '../../utils/availability';
import { formatNumber } from '../../utils/text';
import { AppText } from '../shared/AppText';
import { Icon, type IconName } from '../shared/Icon';

export function ProductFacts({ product }: { product: ProductSummary }): ReactElement {
  return (
    <View style={styles.facts}>
      {product.isActive && <StockFact stock={product.stock} />}
      {product.taxExemptEligible && <Fact icon="receipt-text-check-outline">Eligible for tax exemption</Fact>}
      {product.requiresCredential !== null && !product.isCredentialMissing && (
        <Fact icon="card-account-details-star-outline">Your approved credential covers this product</Fact>
      )}
    </View>
  );
}

function StockFact({ stock }: { stock: number }): ReactElement {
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
  return stock <= LOW_STOCK_THRESHOLD ? (
    <Fact icon="timer-sand">
      <AppText variant="label" color="warning">
        Only {stock} left.
      </AppText>{' '}
      Free delivery
    </Fact>
  ) : (
    <Fact icon="truck-outline">
      <AppText variant="label" color="success">
        In stock.
      </AppText>{' '}
      {formatNumber(stock)} available, free delivery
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
