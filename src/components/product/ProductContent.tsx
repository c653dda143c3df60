import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCanBuy } from '../../hooks/cart/useCanBuy';
import { usePurchaseQuantity } from '../../hooks/cart/usePurchaseQuantity';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme/spacing';
import type { Product, ProductSummary } from '../../types/catalog';
import { getAvailability } from '../../utils/availability';
import { NextTierHint } from '../catalog/NextTierHint';
import { ProductReviews } from '../reviews/ProductReviews';
import { Divider } from '../shared/Divider';
import { QueryView } from '../shared/QueryView';
import { ScrollContent } from '../shared/ScrollContent';
import { PriceTierTable } from './PriceTierTable';
import { ProductDescription, ProductDescriptionSkeleton } from './ProductDescription';
import { ProductFacts } from './ProductFacts';
import { ProductGallery } from './ProductGallery';
import { ProductHeading } from './ProductHeading';
import { ProductRestriction } from './ProductRestriction';
import { PurchaseBar } from './PurchaseBar';
import { RelatedProducts } from './RelatedProducts';

interface ProductContentProps {
  product: ProductSummary;
  /** Supplies the large pictures and the description, which a summary lacks. */
  detailQuery: UseQueryResult<Product>;
  onScroll: (offset: number) => void;
}

export function ProductContent({ product, detailQuery, onScroll }: ProductContentProps): ReactElement {
  const navigation = useAppNavigation();
  const canBuy = useCanBuy();
  const purchase = usePurchaseQuantity(product);
  const isPurchasable = canBuy && getAvailability(product) === 'available';
  const quantityProps = { product, quantity: purchase.quantity, onChangeQuantity: purchase.changeQuantity };
  return (
    <>
      <ScrollContent onScroll={onScroll} onRefresh={detailQuery.refetch} contentStyle={styles.content}>
        <ProductGallery
          title={product.title}
          previewUrl={product.imageUrl}
          imageUrls={detailQuery.data?.images.map(image => image.detailUrl)}
        />
        <ProductHeading
          product={product}
          onPressReviews={() => navigation.navigate('Reviews', { productId: product.id })}
        />
        <ProductRestriction product={product} />
        <PriceTierTable {...quantityProps} isDisabled={!isPurchasable} />
        {isPurchasable && <NextTierHint {...quantityProps} />}
        <ProductFacts product={product} deliveryDate={detailQuery.data?.estimatedDeliveryDate} />
        <Divider />
        <QueryView query={detailQuery} isCompact skeleton={<ProductDescriptionSkeleton />}>
          {detail => <ProductDescription product={detail} />}
        </QueryView>
        <ProductReviews productId={product.id} />
        <RelatedProducts productId={product.id} />
      </ScrollContent>
      {canBuy && <PurchaseBar product={product} purchase={purchase} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, paddingTop: 0, paddingBottom: spacing.xxxl },
});
