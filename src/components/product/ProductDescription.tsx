import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/spacing';
import type { Product } from '../../types/catalog';
import { AppText } from '../shared/AppText';
import { SectionTitle } from '../shared/SectionTitle';
import { Skeleton, SkeletonGroup } from '../shared/Skeleton';

export function ProductDescription({ product }: { product: Product }): ReactElement {
  const attributes = [
    { label: 'Brand', value: product.brand },
    { label: 'Category', value: product.category },
    { label: 'Sold as', value: product.unitLabel },
    { label: 'SKU', value: product.sku },
    { label: 'GTIN', value: product.gtin },
  ].filter(({ value }) => value);
  return (
    <View style={styles.section}>
      <SectionTitle isSmall title="About this product" />
      {!!product.description && (
        <AppText color="neutral" selectable>
          {product.description}
        </AppText>
      )}
      <View style={styles.attributes}>
        {attributes.map(({ label, value }) => (
          <View key={label} style={styles.attribute}>
            <AppText variant="footnote" color="textSecondary">
              {label}
            </AppText>
            <AppText variant="footnote" weight="semiBold" align="right" selectable style={styles.value}>
              {value}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

export function ProductDescriptionSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.section}>
      <Skeleton width="45%" height={20} />
      <Skeleton />
      <Skeleton width="80%" />
      <Skeleton height={120} radius={radii.notice} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  attributes: { gap: 10, padding: 14, borderRadius: radii.notice, backgroundColor: colors.page },
  attribute: { flexDirection: 'row', gap: spacing.lg },
  value: { flex: 1 },
});
