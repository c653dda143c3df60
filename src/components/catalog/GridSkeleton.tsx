import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/spacing';
import { SkeletonGroup } from '../shared/Skeleton';

/** Fills the rest of the screen with wrapping cells, and clips those that do not fit. */
export function GridSkeleton({ children }: { children: ReactNode }): ReactElement {
  return <SkeletonGroup style={styles.grid}>{children}</SkeletonGroup>;
}

const styles = StyleSheet.create({
  grid: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    overflow: 'hidden',
  },
});
