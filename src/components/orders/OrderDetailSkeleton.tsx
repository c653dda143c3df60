import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../theme/spacing';
import { Card } from '../shared/Card';
import { Skeleton, SkeletonGroup } from '../shared/Skeleton';

export function OrderDetailSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.page}>
      <Card>
        <Skeleton width="30%" height={12} />
        <Skeleton width="55%" height={22} />
        <SkeletonRows count={4} markerSize={20} />
      </Card>
      <Skeleton height={sizes.touchTarget} radius={radii.button} />
      <Card>
        <Skeleton width="40%" height={18} />
        <SkeletonRows count={3} markerSize={48} />
      </Card>
    </SkeletonGroup>
  );
}

function SkeletonRows({ count, markerSize }: { count: number; markerSize: number }): ReactElement[] {
  return Array.from({ length: count }, (_, index) => (
    <View key={index} style={styles.row}>
      <Skeleton width={markerSize} height={markerSize} radius={radii.control} />
      <Skeleton width="55%" />
    </View>
  ));
}

const styles = StyleSheet.create({
  page: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
});
