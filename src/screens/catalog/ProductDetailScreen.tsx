import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProductActions } from '../../components/product/ProductActions';
import { ProductContent } from '../../components/product/ProductContent';
import { ProductDetailSkeleton } from '../../components/product/ProductDetailSkeleton';
import { AppText } from '../../components/shared/AppText';
import { BackButton } from '../../components/shared/BackButton';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { QueryView } from '../../components/shared/QueryView';
import { Screen } from '../../components/shared/Screen';
import { useCachedProductSummary, useProductQuery } from '../../hooks/catalog/useProductQuery';
import type { AppScreenProps } from '../../navigation/routes';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/spacing';

/** The scroll offset at which the product's own heading has left the screen. */
const HEADING_END_OFFSET = 340;

export function ProductDetailScreen({ route }: AppScreenProps<'ProductDetail'>): ReactElement {
  const { productId } = route.params;
  const detailQuery = useProductQuery(productId);
  const summary = useCachedProductSummary(productId);
  const product = detailQuery.data ?? summary;
  const [isPastHeading, setIsPastHeading] = useState(false);
  return (
    <Screen background="surface">
      <View style={[styles.bar, isPastHeading && styles.raisedBar]}>
        <BackButton />
        <AppText aria-hidden variant="label" numberOfLines={2} maxFontSizeMultiplier={1.1} style={styles.title}>
          {isPastHeading && product?.title}
        </AppText>
        {detailQuery.data && <ProductActions product={detailQuery.data} />}
      </View>
      <OfflineBanner message="Reconnect to add to your cart." />
      {product ? (
        <ProductContent
          key={product.id}
          product={product}
          detailQuery={detailQuery}
          onScroll={offset => setIsPastHeading(offset > HEADING_END_OFFSET)}
        />
      ) : (
        <QueryView query={detailQuery} skeleton={<ProductDetailSkeleton />} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.transparent,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  raisedBar: { borderBottomColor: colors.divider },
  title: { flex: 1, marginHorizontal: spacing.xs },
});
