import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { Review } from '../../types/reviews';
import { Button, type ButtonProps } from '../shared/Button';

interface WriteReviewButtonProps extends Pick<ButtonProps, 'variant' | 'size'> {
  productId: string;
  ownReview: Review | null;
}

export function WriteReviewButton({ productId, ownReview, ...buttonProps }: WriteReviewButtonProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Button
      {...buttonProps}
      icon="pencil-outline"
      label={ownReview ? 'Edit your review' : 'Write a review'}
      onPress={() => navigation.navigate('ReviewEditor', { productId })}
    />
  );
}
