import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/spacing';
import { Skeleton, SkeletonGroup } from '../shared/Skeleton';
import { useGalleryHeight } from './useGalleryHeight';

export function ProductDetailSkeleton(): ReactElement {
  const galleryHeight = useGalleryHeight();
  return (
    <SkeletonGroup style={styles.page}>
      <Skeleton height={galleryHeight} radius={radii.card} />
      <Skeleton width="25%" />
      <Skeleton height={22} />
      <Skeleton width="60%" height={22} />
      <View style={styles.tiers}>
        {[0, 1, 2].map(index => (
          <Skeleton key={index} width="31.5%" height={78} radius={radii.button} />
        ))}
      </View>
      <Skeleton height={44} radius={radii.notice} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  tiers: { flexDirection: 'row', justifyContent: 'space-between', marginTop: spacing.md },
});
