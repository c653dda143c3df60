import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ProductSummary } from '../../types/catalog';
import { getAvailability, LOW_STOCK_THRESHOLD } from '../../utils/availability';
import { Badge } from '../shared/Badge';
import { OfferBadge } from './OfferBadge';
import { PolicyBadge } from './PolicyBadge';

/** At most two badges, in the picture's top and bottom corners, so that the product stays visible. */
export function TileBadges({ product }: { product: ProductSummary }): ReactElement {
  const { policyStatus, discountPct, stock } = product;
  const isAvailable = getAvailability(product) === 'available';
  const badges = [
    isAvailable && discountPct !== null && <OfferBadge key="offer" discountPct={discountPct} />,
    policyStatus !== 'none' && <PolicyBadge key="policy" status={policyStatus} />,
    isAvailable && stock <= LOW_STOCK_THRESHOLD && (
      <Badge key="stock" label={`Only ${stock} left`} tone="warning" icon="timer-sand" />
    ),
  ];
  return <View style={styles.badges}>{badges.filter(Boolean).slice(0, 2)}</View>;
}

const styles = StyleSheet.create({
  badges: { ...StyleSheet.absoluteFill, justifyContent: 'space-between' },
});
