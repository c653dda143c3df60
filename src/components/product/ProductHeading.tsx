import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import type { ProductSummary } from '../../types/catalog';
import { formatCount } from '../../utils/text';
import { OfferBadge } from '../catalog/OfferBadge';
import { PolicyBadge } from '../catalog/PolicyBadge';
import { AppText } from '../shared/AppText';
import { Icon } from '../shared/Icon';
import { TextLink } from '../shared/TextLink';

interface ProductHeadingProps {
  product: ProductSummary;
  onPressReviews: () => void;
}

export function ProductHeading({ product, onPressReviews }: ProductHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <View style={styles.row}>
        <AppText variant="overline" color="textSecondary" style={styles.brand}>
          {product.brand ?? product.category}
        </AppText>
        {product.discountPct !== null && <OfferBadge discountPct={product.discountPct} />}
        <PolicyBadge status={product.policyStatus} />
      </View>
      <AppText role="heading" variant="title">
        {product.title}
      </AppText>
      <View style={styles.row}>
        {product.ratingAverage !== null && (
          <>
            <Icon name="star" size={17} color="brand" />
            <AppText variant="label" aria-label={`${product.ratingAverage} out of 5 stars`}>
              {product.ratingAverage.toFixed(1)}
            </AppText>
            <TextLink label={formatCount(product.ratingCount, 'review')} onPress={onPressReviews} />
          </>
        )}
        {!!product.unitLabel && (
          <AppText color="textSecondary">
            {product.ratingAverage === null ? product.unitLabel : `· ${product.unitLabel}`}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs + 1 },
  brand: { flexGrow: 1, flexShrink: 1 },
});
