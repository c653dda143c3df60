import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import type { Quote } from '../../types/checkout';
import { formatCount } from '../../utils/text';
import { Card } from '../shared/Card';
import { Skeleton, SkeletonGroup } from '../shared/Skeleton';
import { OrderTotals } from './OrderTotals';

const SKELETON_LABEL_WIDTHS = ['50%', '25%', '35%', '20%'] as const;

/** The footer reports a failed quote, so this card then renders nothing. */
export function QuoteCard({ query }: { query: UseQueryResult<Quote> }): ReactElement | null {
  const quote = query.data;
  if (!quote) {
    return query.isError ? null : <QuoteSkeleton />;
  }
  return (
    <Card>
      <OrderTotals
        amounts={quote}
        hasExemptLines={quote.lines.some(line => line.isTaxExempt)}
        subtotalLabel={`Subtotal, ${formatCount(quote.lines.length, 'product')}`}
      />
    </Card>
  );
}

function QuoteSkeleton(): ReactElement {
  return (
    <Card>
      <SkeletonGroup style={styles.skeleton}>
        {SKELETON_LABEL_WIDTHS.map(width => (
          <View key={width} style={styles.skeletonRow}>
            <Skeleton width={width} />
            <Skeleton width={64} />
          </View>
        ))}
      </SkeletonGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.xl, paddingVertical: spacing.xs },
  skeletonRow: { flexDirection: 'row', justifyContent: 'space-between' },
});
