import type { ReactElement } from 'react';
import { ReviewForm } from '../../components/reviews/ReviewForm';
import { ListSkeleton } from '../../components/shared/ListSkeleton';
import { QueryView } from '../../components/shared/QueryView';
import { Screen } from '../../components/shared/Screen';
import { TopBar } from '../../components/shared/TopBar';
import { useProductQuery } from '../../hooks/catalog/useProductQuery';
import { useRecoveredDraft } from '../../hooks/reviews/useReviewDraft';
import { useReviewsQuery } from '../../hooks/reviews/useReviews';
import type { AppScreenProps } from '../../navigation/routes';

export function ReviewEditorScreen({ route }: AppScreenProps<'ReviewEditor'>): ReactElement {
  const { productId } = route.params;
  const { data: product } = useProductQuery(productId);
  const reviewsQuery = useReviewsQuery(productId);
  const recoveredDraft = useRecoveredDraft(productId);
  const page = reviewsQuery.data?.pages[0];

  if (page && recoveredDraft !== undefined) {
    return (
      <ReviewForm
        productId={productId}
        product={product}
        initialReview={page.ownReview}
        recoveredDraft={recoveredDraft}
      />
    );
  }
  return (
    <Screen>
      <TopBar title="Your review" />
      <QueryView query={reviewsQuery} skeleton={<ListSkeleton rowCount={2} rowHeight={160} />} />
    </Screen>
  );
}
