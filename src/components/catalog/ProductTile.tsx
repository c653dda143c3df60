import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCartQuantity } from '../../hooks/cart/useCartQuantity';
import { useOpenProduct } from '../../hooks/catalog/useOpenProduct';
import { colors } from '../../theme/colors';
import { shadows } from '../../theme/shadows';
import { radii, spacing } from '../../theme/spacing';
import { MAX_FONT_SCALE } from '../../theme/typography';
import type { ProductSummary } from '../../types/catalog';
import { getAvailability } from '../../utils/availability';
import { formatMoney } from '../../utils/money';
import { getUnitPriceCents } from '../../utils/pricing';
import { formatNumber } from '../../utils/text';
import { AppPressable } from '../shared/AppPressable';
import { AppText } from '../shared/AppText';
import { Icon } from '../shared/Icon';
import { ProductImage } from '../shared/ProductImage';
import { useIsStackedLayout } from '../shared/useIsStackedLayout';
import { getTileHint } from './getTileHint';
import { TileBadges } from './TileBadges';
import { TileCartControl } from './TileCartControl';

export const TILE_IMAGE_ASPECT_RATIO = 1.15;
/** A longer price, $10,000.00 or more, fits the tile only at its default text size. */
const MAX_SCALED_PRICE_LENGTH = 9;

/** Fills its parent, so that the tiles of a row are equally tall and their controls line up. */
export const ProductTile = memo(function ProductTile({ product }: { product: ProductSummary }): ReactElement {
  const openProduct = useOpenProduct();
  const { quantity, setQuantity } = useCartQuantity(product);
  const unitPriceCents = getUnitPriceCents(product.priceTiers, quantity);
  const price = formatMoney(unitPriceCents);
  const isStacked = useIsStackedLayout();
  const hint = getTileHint(product, quantity);
  const isAvailable = getAvailability(product) === 'available';
  return (
    <View style={styles.tile}>
      <AppPressable onPress={() => openProduct(product)} style={styles.summary}>
        <View>
          <ProductImage url={product.imageUrl} style={[styles.image, !isAvailable && styles.unavailableImage]} />
          <TileBadges product={product} />
        </View>
        <View style={styles.metaRow}>
          <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.brand}>
            {product.brand ?? product.category}
          </AppText>
          {product.ratingAverage !== null && (
            <>
              <Icon name="star" size={13} color="brand" />
              <AppText variant="caption" color="textSecondary">
                {product.ratingAverage.toFixed(1)}
                {!isStacked && ` (${formatNumber(product.ratingCount)})`}
              </AppText>
            </>
          )}
        </View>
        <AppText variant="footnote" weight="semiBold" numberOfLines={isStacked ? 3 : 2} style={styles.title}>
          {product.title}
        </AppText>
        <View style={styles.priceRow}>
          <AppText
            variant="subheading"
            isTabular
            maxFontSizeMultiplier={price.length > MAX_SCALED_PRICE_LENGTH ? 1 : MAX_FONT_SCALE}
          >
            {price}
          </AppText>
          {unitPriceCents < product.basePriceCents && (
            <AppText variant="caption" color="textSecondary" isTabular style={styles.basePrice}>
              {formatMoney(product.basePriceCents)}
            </AppText>
          )}
        </View>
        <AppText variant="caption" weight="semiBold" color={hint.color} numberOfLines={2} style={styles.hint}>
          {hint.text}
        </AppText>
      </AppPressable>
      <TileCartControl key={product.id} product={product} quantity={quantity} onChangeQuantity={setQuantity} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: spacing.sm,
    padding: 10,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  summary: { flexGrow: 1, gap: 2 },
  image: { aspectRatio: TILE_IMAGE_ASPECT_RATIO, marginTop: spacing.xs, marginBottom: 2 },
  unavailableImage: { opacity: 0.5 },
  metaRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  brand: { flex: 1 },
  title: { minHeight: 36 },
  priceRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  basePrice: { textDecorationLine: 'line-through' },
  hint: { minHeight: 16 },
});
