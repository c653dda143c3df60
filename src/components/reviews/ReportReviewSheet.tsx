import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useReportReview } from '../../hooks/reviews/useReviews';
import { showToast } from '../../store/toast.store';
import type { ReportReason, Review } from '../../types/reviews';
import { ChoiceRow } from '../shared/ChoiceRow';
import { ConfirmSheet } from '../shared/ConfirmSheet';

const REASONS: { value: ReportReason; label: string }[] = [
  { value: 'spam', label: 'Spam or advertising' },
  { value: 'offensive', label: 'Offensive or abusive' },
  { value: 'off_topic', label: 'Not about this product' },
  { value: 'other', label: 'Something else' },
];

interface ReportReviewSheetProps {
  /** The sheet is open while this is set. */
  review: Review | null;
  onClose: () => void;
}

export function ReportReviewSheet({ review, onClose }: ReportReviewSheetProps): ReactElement {
  const [reason, setReason] = useState<ReportReason | null>(null);
  const report = useReportReview();

  function closeSheet(): void {
    onClose();
    setReason(null);
  }

  function confirmReport(): void {
    closeSheet();
    showToast("Thanks. We'll look into it.");
  }

  function sendReport(): void {
    if (review && reason) {
      report.mutate({ reviewId: review.id, reason }, { onSuccess: confirmReport });
    }
  }

  return (
    <ConfirmSheet
      isOpen={review !== null}
      onClose={closeSheet}
      title="Report this review"
      message="The author won't know who reported it."
      confirmLabel="Send report"
      isConfirmDisabled={reason === null}
      mutation={report}
      onConfirm={sendReport}
    >
      <View role="radiogroup" aria-label="Reason">
        {REASONS.map(({ value, label }) => (
          <ChoiceRow
            key={value}
            role="radio"
            title={label}
            isChecked={value === reason}
            onPress={() => setReason(value)}
          />
        ))}
      </View>
    </ConfirmSheet>
  );
}
