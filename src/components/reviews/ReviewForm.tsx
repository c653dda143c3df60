import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useGoBackWhenSaved } from '../../hooks/core/useGoBackWhenSaved';
import { useMember } from '../../hooks/core/useMember';
import { useSubmitHandler } from '../../hooks/core/useSubmitHandler';
import { useDraftBackup, type ReviewDraft } from '../../hooks/reviews/useReviewDraft';
import { useDeleteReview, useSaveReview } from '../../hooks/reviews/useReviews';
import type { ProductSummary } from '../../types/catalog';
import type { Review } from '../../types/reviews';
import { countReviewLength, MAX_REVIEW_LENGTH, reviewFormSchema, type ReviewValues } from '../../utils/reviewForm';
import { formatNumber } from '../../utils/text';
import { AppText } from '../shared/AppText';
import { FormScreen } from '../shared/FormScreen';
import { FormTextField } from '../shared/FormTextField';
import { Notice } from '../shared/Notice';
import { SubmitButton } from '../shared/SubmitButton';
import { UploadProgress } from '../shared/UploadProgress';
import { DeleteReviewButton } from './DeleteReviewButton';
import { PhotosField } from './PhotosField';
import { RatingField } from './RatingField';

interface ReviewFormProps {
  productId: string;
  product: ProductSummary | undefined;
  initialReview: Review | null;
  recoveredDraft: ReviewDraft | null;
}

export function ReviewForm({ productId, product, initialReview, recoveredDraft }: ReviewFormProps): ReactElement {
  // Saving and deleting refetch the review, which must not change the form as it closes.
  const [review] = useState(initialReview);
  const { displayName } = useMember();
  const form = useForm<ReviewValues>({
    resolver: zodResolver(reviewFormSchema),
    defaultValues: {
      stars: review?.stars ?? 0,
      text: review?.text ?? '',
      photos: review?.photos ?? [],
      ...recoveredDraft,
    },
  });
  const { control } = form;
  const [stars, text, photos] = useWatch({ control, name: ['stars', 'text', 'photos'] });
  const { mutation: saving, uploadedFraction } = useSaveReview(productId);
  const deletion = useDeleteReview(productId);
  const submitForm = useSubmitHandler(form, values => saving.mutateAsync(values));
  const hasChanges = (form.formState.isDirty || recoveredDraft !== null) && !saving.isSuccess && !deletion.isSuccess;
  useDraftBackup(productId, { stars, text }, hasChanges);
  useGoBackWhenSaved(saving.isSuccess, review ? 'Review updated' : 'Thanks for your review');
  useGoBackWhenSaved(deletion.isSuccess, 'Review deleted');

  return (
    <FormScreen
      title={review ? 'Edit your review' : 'Write a review'}
      hasUnsavedChanges={hasChanges}
      actions={review && <DeleteReviewButton deletion={deletion} />}
      footer={
        <>
          {saving.isPending && photos.some(photo => 'uri' in photo) && (
            <UploadProgress label="Uploading photos" fraction={uploadedFraction} />
          )}
          <SubmitButton control={control} label={review ? 'Save changes' : 'Post review'} onPress={submitForm} />
        </>
      }
    >
      {review?.isHidden && <Notice tone="warning" message="Our team hid this review, so only you can see it." />}
      {recoveredDraft && <Notice tone="info" message="We kept what you typed last time." />}
      <Controller
        control={control}
        name="stars"
        render={({ field, fieldState }) => (
          <RatingField
            product={product}
            stars={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        control={control}
        name="text"
        label="Your review (optional)"
        labelAccessory={<LengthCounter length={countReviewLength(text)} />}
        placeholder="What did you use it for, and how did it hold up?"
        hint={`Shown to other businesses under your name, ${displayName}.`}
        editable={!saving.isPending}
        multiline
      />
      <Controller
        control={control}
        name="photos"
        render={({ field, fieldState }) => (
          <PhotosField
            photos={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
            isDisabled={saving.isPending}
          />
        )}
      />
    </FormScreen>
  );
}

function LengthCounter({ length }: { length: number }): ReactElement {
  return (
    <AppText variant="caption" color={length > MAX_REVIEW_LENGTH ? 'error' : 'textSecondary'} isTabular>
      {formatNumber(length)} / {formatNumber(MAX_REVIEW_LENGTH)}
    </AppText>
  );
}
