import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import type { ProductSummary } from '../../types/catalog';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { Divider } from '../shared/Divider';
import { FieldError } from '../shared/FieldError';
import { ProductImage } from '../shared/ProductImage';
import { StarRatingInput } from '../shared/StarRating';

/** Indexed by the number of stars. */
const RATING_LABELS = ['Tap a star to rate it', 'Poor', 'Fair', 'Good', 'Very good', 'Excellent'];

interface RatingFieldProps {
  product: ProductSummary | undefined;
  stars: number;
  onChange: (stars: number) => void;
  error: string | undefined;
}

export function RatingField({ product, stars, onChange, error }: RatingFieldProps): ReactElement {
  return (
    <Card>
      {product && (
        <>
          <View style={styles.product}>
            <ProductImage url={product.imageUrl} size={52} />
            <AppText variant="label" numberOfLines={2} style={styles.title}>
              {product.title}
            </AppText>
          </View>
          <Divider />
        </>
      )}
      <View style={styles.rating}>
        <StarRatingInput value={stars} onChange={onChange} />
        {error ? (
          <FieldError message={error} />
        ) : (
          <AppText variant="label" color={stars > 0 ? 'brandText' : 'textSecondary'}>
            {RATING_LABELS[stars]}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  product: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  rating: { alignItems: 'center' },
});
