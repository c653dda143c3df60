import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReviewsQuery } from '../../hooks/reviews/useReviews';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { radii } from '../../theme/spacing';
import type { Review } from '../../types/reviews';
import { AppText } from '../shared/AppText';
import { Divider } from '../shared/Divider';
import { QueryView } from '../shared/QueryView';
import { SectionTitle } from '../shared/SectionTitle';
import { Skeleton, SkeletonGroup } from '../shared/Skeleton';
import { RatingSummary } from './RatingSummary';
import { ReportReviewSheet } from './ReportReviewSheet';
import { ReviewEntry } from './ReviewEntry';
import { WriteReviewButton } from './WriteReviewButton';

const LATEST_REVIEW_COUNT = 3;

export function ProductReviews({ productId }: { productId: string }): ReactElement {
  const navigation = useAppNavigation();
  const reviewsQuery = useReviewsQuery(productId);
  const [reportedReview, setReportedReview] = useState<Review | null>(null);
  const page = reviewsQuery.data?.pages[0];
  const seeAllAction = {
    label: 'See all',
    accessibilityLabel: 'See all reviews',
    onPress: () => navigation.navigate('Reviews', { productId }),
  };
  return (
    <View style={styles.section}>
      <Divider />
      <SectionTitle isSmall title="Reviews" action={page?.items.length ? seeAllAction : undefined} />
      {page ? (
        <>
          <RatingSummary page={page} />
          {page.items.length === 0 && <AppText color="textSecondary">No reviews yet. Yours can be the first.</AppText>}
          {page.items.slice(0, LATEST_REVIEW_COUNT).map(review => (
            <Fragment key={review.id}>
              <Divider />
              <ReviewEntry review={review} onReport={setReportedReview} />
            </Fragment>
          ))}
          <WriteReviewButton productId={productId} ownReview={page.ownReview} variant="secondary" size="medium" />
        </>
      ) : (
        <QueryView
          query={reviewsQuery}
          isCompact
          skeleton={
            <SkeletonGroup>
              <Skeleton height={96} radius={radii.card} />
            </SkeletonGroup>
          }
        />
      )}
      <ReportReviewSheet review={reportedReview} onClose={() => setReportedReview(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 14 },
});
