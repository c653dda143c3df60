import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import type { ReviewPage } from '../../types/reviews';
import { formatCount } from '../../utils/text';
import { AppText } from '../shared/AppText';
import { ProgressBar } from '../shared/ProgressBar';
import { StarRating } from '../shared/StarRating';

export function RatingSummary({ page }: { page: ReviewPage }): ReactElement | null {
  const { ratingAverage, ratingCount, distribution } = page;
  if (ratingAverage === null) {
    return null;
  }
  return (
    <View style={styles.summary}>
      <View style={styles.average}>
        <AppText aria-hidden variant="display" isTabular>
          {ratingAverage.toFixed(1)}
        </AppText>
        <StarRating rating={ratingAverage} />
        <AppText variant="footnote" color="textSecondary">
          {formatCount(ratingCount, 'rating')}
        </AppText>
      </View>
      <View style={styles.distribution}>
        {distribution.map(({ stars, count }) => (
          <View
            key={stars}
            accessible
            role="img"
            aria-label={`${formatCount(stars, 'star')}: ${formatCount(count, 'rating')}`}
            style={styles.row}
          >
            <AppText variant="caption" weight="semiBold" isTabular>
              {stars}
            </AppText>
            <View style={styles.bar}>
              <ProgressBar fraction={count / ratingCount} />
            </View>
            <AppText variant="caption" color="textSecondary" align="right" isTabular style={styles.percent}>
              {Math.round((100 * count) / ratingCount)}%
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  average: { alignItems: 'center', gap: 2 },
  distribution: { flex: 1, gap: 3 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bar: { flex: 1 },
  percent: { minWidth: 36 },
});
