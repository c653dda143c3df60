import type { ReportReason, ReviewFilters, ReviewPage } from '../../types/reviews';
import type { ReviewValues } from '../../utils/reviewForm';
import { apiClient } from '../core/apiClient';
import { getRuntime } from '../core/runtime';
import { uploadForm } from '../core/upload';

export async function listReviews(
  productId: string,
  params: ReviewFilters & { cursor?: string },
  signal?: AbortSignal,
): Promise<ReviewPage> {
  const { data } = await apiClient.get<ReviewPage>(`/products/${productId}/reviews`, { params, signal });
  return data;
}

export async function saveReview(
  productId: string,
  { stars, text, photos }: ReviewValues,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const form = new FormData();
  form.append('stars', String(stars));
  form.append('text', text);
  for (const photo of photos) {
    if ('id' in photo) {
      form.append('keptPhotoIds', photo.id);
    } else {
      await getRuntime().device.files.appendMultipartPart(form, 'photos', photo);
    }
  }
  await uploadForm(`/products/${productId}/review`, form, { method: 'put', onProgress });
}

export async function deleteReview(productId: string): Promise<void> {
  await apiClient.delete(`/products/${productId}/review`);
}

export async function reportReview(reviewId: string, reason: ReportReason): Promise<void> {
  await apiClient.post(`/reviews/${reviewId}/report`, { reason });
}
