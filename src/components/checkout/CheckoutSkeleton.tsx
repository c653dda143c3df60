import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../theme/spacing';
import { Skeleton, SkeletonGroup } from '../shared/Skeleton';

const CARD_HEIGHTS = [160, 232, 150];

export function CheckoutSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.cards}>
      {CARD_HEIGHTS.map(height => (
        <Skeleton key={height} height={height} radius={radii.card} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
});
