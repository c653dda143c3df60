import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRelatedProductsQuery } from '../../hooks/catalog/useProductQuery';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/spacing';
import { ProductRail } from '../catalog/ProductRail';
import { SectionTitle } from '../shared/SectionTitle';

/** An optional section: it is absent until it has products to show. */
export function RelatedProducts({ productId }: { productId: string }): ReactElement | null {
  const { data: products = [] } = useRelatedProductsQuery(productId);
  if (products.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionTitle isSmall title="Related products" />
      <ProductRail products={products} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: spacing.md,
    marginHorizontal: -spacing.gutter,
    padding: spacing.gutter,
    borderRadius: radii.sheet,
    backgroundColor: colors.page,
  },
});
