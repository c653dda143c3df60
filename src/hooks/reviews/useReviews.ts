import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { deleteReview, listReviews, reportReview, saveReview } from '../../services/api/review.service';
import { KEYSET_PAGING } from '../../services/core/paging';
import type { ReportReason, ReviewFilters, ReviewPage } from '../../types/reviews';
import type { ReviewValues } from '../../utils/reviewForm';
import { CATALOG_QUERY_KEY } from '../catalog/catalogKeys';

const REVIEWS_QUERY_KEY = ['reviews'] as const;

export function useReviewsQuery(
  productId: string,
  filters: ReviewFilters = {},
): UseInfiniteQueryResult<InfiniteData<ReviewPage>> {
  return useInfiniteQuery({
    ...KEYSET_PAGING,
    queryKey: [...REVIEWS_QUERY_KEY, productId, filters],
    queryFn: ({ pageParam, signal }) => listReviews(productId, { ...filters, cursor: pageParam }, signal),
  });
}

function refreshRatings(queryClient: QueryClient, productId: string): Promise<void> {
  // Every product summary carries the rating.
  void queryClient.invalidateQueries({ queryKey: CATALOG_QUERY_KEY });
  return queryClient.invalidateQueries({ queryKey: [...REVIEWS_QUERY_KEY, productId] });
}

interface ReviewUpload {
  mutation: UseMutationResult<void, Error, ReviewValues>;
  /** From 0 to 1. */
  uploadedFraction: number;
}

export function useSaveReview(productId: string): ReviewUpload {
  const queryClient = useQueryClient();
  const [uploadedFraction, setUploadedFraction] = useState(0);
  const mutation = useMutation({
    mutationFn: (values: ReviewValues) => saveReview(productId, values, setUploadedFraction),
    onMutate: () => setUploadedFraction(0),
    onSuccess: () => refreshRatings(queryClient, productId),
  });
  return { mutation, uploadedFraction };
}

export function useDeleteReview(productId: string): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteReview(productId),
    onSuccess: () => refreshRatings(queryClient, productId),
  });
}

export function useReportReview(): UseMutationResult<void, Error, { reviewId: string; reason: ReportReason }> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ reviewId, reason }) => reportReview(reviewId, reason),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: REVIEWS_QUERY_KEY }),
  });
}
