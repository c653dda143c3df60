import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RatingSummary } from '../../components/reviews/RatingSummary';
import { ReportReviewSheet } from '../../components/reviews/ReportReviewSheet';
import { ReviewEntry } from '../../components/reviews/ReviewEntry';
import { ReviewFilterBar } from '../../components/reviews/ReviewFilterBar';
import { WriteReviewButton } from '../../components/reviews/WriteReviewButton';
import { Card } from '../../components/shared/Card';
import { EmptyState } from '../../components/shared/EmptyState';
import { ListSkeleton } from '../../components/shared/ListSkeleton';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { PagedList } from '../../components/shared/PagedList';
import { Screen } from '../../components/shared/Screen';
import { StickyFooter } from '../../components/shared/StickyFooter';
import { TopBar } from '../../components/shared/TopBar';
import { useProductQuery } from '../../hooks/catalog/useProductQuery';
import { useReviewsQuery } from '../../hooks/reviews/useReviews';
import type { AppScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/spacing';
import type { Review, ReviewFilters } from '../../types/reviews';

export function ReviewsScreen({ route }: AppScreenProps<'Reviews'>): ReactElement {
  const { productId } = route.params;
  const [filters, setFilters] = useState<ReviewFilters>({});
  const [reportedReview, setReportedReview] = useState<Review | null>(null);
  const { data: product } = useProductQuery(productId);
  const reviewsQuery = useReviewsQuery(productId, filters);
  // The unfiltered page keeps the footer on screen while a filter loads.
  const firstPage = useReviewsQuery(productId).data?.pages[0];
  const isFiltered = filters.stars !== undefined || filters.withPhotos !== undefined;
  const hasReviews = firstPage !== undefined && firstPage.ratingCount > 0;

  return (
    <Screen>
      <TopBar title="Reviews" subtitle={product?.title} />
      <OfflineBanner />
      {(hasReviews || isFiltered) && <ReviewFilterBar filters={filters} onChange={setFilters} />}
      <PagedList
        key={JSON.stringify(filters)}
        query={reviewsQuery}
        keyExtractor={review => review.id}
        renderItem={({ item }) => (
          <Card>
            {/* The key collapses the text again when the list recycles this card. */}
            <ReviewEntry key={item.id} review={item} onReport={setReportedReview} />
          </Card>
        )}
        skeleton={<ListSkeleton rowCount={4} rowHeight={136} />}
        header={
          hasReviews && !isFiltered ? (
            <Card style={styles.summary}>
              <RatingSummary page={firstPage} />
            </Card>
          ) : null
        }
        empty={
          isFiltered ? (
            <EmptyState
              illustration="search"
              title="No reviews match"
              message="Nobody has written a review like that yet."
              action={{ label: 'Clear filters', onPress: () => setFilters({}) }}
            />
          ) : (
            <EmptyState illustration="reviews" title="No reviews yet" message="Be the first to review this product." />
          )
        }
      />
      {firstPage && (
        <StickyFooter>
          <WriteReviewButton productId={productId} ownReview={firstPage.ownReview} />
        </StickyFooter>
      )}
      <ReportReviewSheet review={reportedReview} onClose={() => setReportedReview(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: spacing.md },
});
