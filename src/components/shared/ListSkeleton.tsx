import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/spacing';
import { Card, CARD_PADDING } from './Card';
import { Skeleton, SkeletonGroup } from './Skeleton';

const MAX_PICTURE_SIZE = 48;
const MIN_HEIGHT_WITH_FOOTER = 120;
const MIN_HEIGHT_WITH_DETAILS = 170;

interface ListSkeletonProps {
  rowCount?: number;
  rowHeight?: number;
  /** False inside a parent that already has the page gutter. */
  hasGutter?: boolean;
}

/** The loading state of a list of cards. */
export function ListSkeleton({ rowCount = 5, rowHeight = 76, hasGutter = true }: ListSkeletonProps): ReactElement {
  const pictureSize = Math.min(MAX_PICTURE_SIZE, rowHeight - 2 * CARD_PADDING);
  return (
    <SkeletonGroup style={[styles.list, hasGutter && styles.gutter]}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={[styles.card, { height: rowHeight }]}>
          <View style={styles.row}>
            <Skeleton width={pictureSize} height={pictureSize} radius={radii.notice} />
            <View style={styles.lines}>
              <Skeleton width="70%" />
              <Skeleton width="40%" height={12} />
            </View>
          </View>
          {rowHeight >= MIN_HEIGHT_WITH_DETAILS && (
            <View style={styles.details}>
              <Skeleton width="90%" />
              <Skeleton width="60%" />
            </View>
          )}
          {rowHeight >= MIN_HEIGHT_WITH_FOOTER && (
            <View style={styles.footer}>
              <Skeleton width="40%" height={32} radius={radii.control} />
              <Skeleton width="20%" />
            </View>
          )}
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, gap: spacing.md, overflow: 'hidden' },
  gutter: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  card: { justifyContent: 'space-between', gap: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
  details: { gap: spacing.sm },
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
