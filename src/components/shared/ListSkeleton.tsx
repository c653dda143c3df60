import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/spacing';
import { Card } from './Card';
import { Skeleton, SkeletonGroup } from './Skeleton';

interface ListSkeletonProps {
  rowCount?: number;
  rowHeight?: number;
  /** False inside a parent that already has the page gutter. */
  hasGutter?: boolean;
}

/** The loading state of a list of cards. */
export function ListSkeleton({ rowCount = 5, rowHeight = 76, hasGutter = true }: ListSkeletonProps): ReactElement {
  return (
    <SkeletonGroup style={[styles.list, hasGutter && styles.gutter]}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={[styles.row, { height: rowHeight }]}>
          <Skeleton width={48} height={48} radius={radii.notice} />
          <View style={styles.lines}>
            <Skeleton width="70%" />
            <Skeleton width="40%" height={12} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, gap: spacing.md, overflow: 'hidden' },
  gutter: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  row: { flexDirection: 'row' },
  lines: { flex: 1, gap: 10, paddingTop: 6 },
});
