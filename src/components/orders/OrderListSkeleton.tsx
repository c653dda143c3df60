import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/spacing';
import { Card } from '../shared/Card';
import { Divider } from '../shared/Divider';
import { Skeleton, SkeletonGroup } from '../shared/Skeleton';

const CARD_COUNT = 4;

export function OrderListSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.list}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <Skeleton width={68} height={24} />
          <View style={styles.row}>
            <Skeleton width={46} height={46} radius={radii.control} />
            <Skeleton width={46} height={46} radius={radii.control} />
            <Skeleton width={72} height={20} style={styles.total} />
          </View>
          <Divider />
          <Skeleton width={104} height={24} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.xs, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  total: { marginLeft: 'auto' },
});
