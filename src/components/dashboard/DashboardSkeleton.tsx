import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/spacing';
import { Card } from '../shared/Card';
import { Skeleton, SkeletonGroup } from '../shared/Skeleton';

const BAR_HEIGHTS = [56, 96, 72, 84, 124, 44];

export function DashboardSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.page}>
      <Card>
        <Skeleton width="50%" />
        <Skeleton width="60%" height={32} />
        <View style={styles.row}>
          {BAR_HEIGHTS.map(height => (
            <Skeleton key={height} height={height} style={styles.cell} />
          ))}
        </View>
      </Card>
      <View style={styles.row}>
        <Skeleton height={68} radius={radii.card} style={styles.cell} />
        <Skeleton height={68} radius={radii.card} style={styles.cell} />
      </View>
      <Card>
        <Skeleton height={44} radius={radii.button} />
        {(['100%', '70%', '45%', '30%'] as const).map(width => (
          <Skeleton key={width} width={width} height={28} />
        ))}
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  cell: { flex: 1 },
});
