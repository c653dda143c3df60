import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { radii, spacing } from '../../theme/spacing';
import { Card } from '../shared/Card';
import { Skeleton } from '../shared/Skeleton';
import { TILE_IMAGE_ASPECT_RATIO } from './ProductTile';

export function ProductTileSkeleton({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  return (
    <Card style={[styles.tile, style]}>
      <Skeleton height="auto" radius={radii.control} style={styles.image} />
      <Skeleton width="45%" height={12} />
      <Skeleton />
      <Skeleton width="70%" />
      <Skeleton width="40%" height={20} />
      <Skeleton height={38} radius={radii.control} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.sm, padding: 10 },
  image: { aspectRatio: TILE_IMAGE_ASPECT_RATIO },
});
