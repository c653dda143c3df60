import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/spacing';
import { RAIL_TILE_WIDTH } from '../catalog/ProductRail';
import { ProductTileSkeleton } from '../catalog/ProductTileSkeleton';
import { Skeleton, SkeletonGroup } from '../shared/Skeleton';

export function HomeSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.page}>
      <Skeleton height={62} radius={radii.card} />
      <Skeleton width="45%" height={22} />
      <View style={styles.categories}>
        {Array.from({ length: 8 }, (_, index) => (
          <View key={index} style={styles.category}>
            <Skeleton height="auto" radius={radii.card} style={styles.square} />
            <Skeleton width="70%" height={12} />
          </View>
        ))}
      </View>
      <Skeleton width="40%" height={22} />
      <View style={styles.rail}>
        {[0, 1, 2].map(index => (
          <ProductTileSkeleton key={index} style={styles.tile} />
        ))}
      </View>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.lg },
  categories: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.md },
  category: { width: '23%', alignItems: 'center', gap: spacing.sm },
  square: { aspectRatio: 1 },
  rail: { flexDirection: 'row', gap: 10, marginRight: -spacing.gutter, overflow: 'hidden' },
  tile: { width: RAIL_TILE_WIDTH },
});
