import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/spacing';
import { DELIVERY_PREFS } from '../../utils/checkoutLabels';
import { Card } from '../shared/Card';
import { Skeleton, SkeletonGroup } from '../shared/Skeleton';

const CHOICE_ROW_COUNT = 4;

export function CheckoutSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.cards}>
      <Card style={styles.card}>
        <RowSkeleton />
        <View style={styles.row}>
          {DELIVERY_PREFS.map(pref => (
            <Skeleton key={pref} height={60} radius={radii.button} style={styles.deliveryChoice} />
          ))}
        </View>
      </Card>
      <Card style={styles.card}>
        {Array.from({ length: CHOICE_ROW_COUNT }, (_, index) => (
          <RowSkeleton key={index} />
        ))}
      </Card>
    </SkeletonGroup>
  );
}

function RowSkeleton(): ReactElement {
  return (
    <View style={styles.row}>
      <Skeleton width={38} height={38} radius={radii.notice} />
      <View style={styles.lines}>
        <Skeleton width="35%" height={10} />
        <Skeleton width="65%" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  card: { gap: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
  deliveryChoice: { flex: 1 },
});
