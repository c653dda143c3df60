import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProductActions } from '../../components/product/ProductActions';
import { ProductContent } from '../../components/product/ProductContent';
import { ProductDetailSkeleton } from '../../components/product/ProductDetailSkeleton';
import { BackButton } from '../../components/shared/BackButton';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { QueryView } from '../../components/shared/QueryView';
import { Screen } from '../../components/shared/Screen';
import { useCachedProductSummary, useProductQuery } from '../../hooks/catalog/useProductQuery';
import type { AppScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/spacing';

export function ProductDetailScreen({ route }: AppScreenProps<'ProductDetail'>): ReactElement {
  const { productId } = route.params;
  const detailQuery = useProductQuery(productId);
  const summary = useCachedProductSummary(productId);
  const product = detailQuery.data ?? summary;
  return (
    <Screen background="surface">
      <View style={styles.bar}>
        <BackButton />
        <View style={styles.actions}>{detailQuery.data && <ProductActions product={detailQuery.data} />}</View>
      </View>
      <OfflineBanner message="Adding to the cart needs a connection." />
      {product ? (
        <ProductContent key={product.id} product={product} detailQuery={detailQuery} />
      ) : (
        <QueryView query={detailQuery} skeleton={<ProductDetailSkeleton />} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  actions: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
});
