import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import type { Review } from '../../types/reviews';
import { formatDate } from '../../utils/dates';
import { AppText } from '../shared/AppText';
import { Avatar } from '../shared/Avatar';
import { Badge } from '../shared/Badge';
import { IconButton } from '../shared/IconButton';
import { StarRating } from '../shared/StarRating';
import { TextLink } from '../shared/TextLink';
import { ReviewPhotos } from './ReviewPhotos';

const COLLAPSED_LINE_COUNT = 5;
const COLLAPSIBLE_TEXT_LENGTH = 320;

const isCollapsible = (text: string): boolean =>
  text.length > COLLAPSIBLE_TEXT_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;

interface ReviewEntryProps {
  review: Review;
  onReport: (review: Review) => void;
}

export function ReviewEntry({ review, onReport }: ReviewEntryProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && isCollapsible(review.text);
  return (
    <View style={styles.entry}>
      <View style={styles.author}>
        <Avatar name={review.authorName} size={36} />
        <View style={styles.names}>
          <AppText variant="label" numberOfLines={1}>
            {review.authorName}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatDate(review.createdAt)}
            {review.editedAt && ' · Edited'}
          </AppText>
        </View>
        {review.isOwn && <Badge label="Yours" tone="brand" icon="account-outline" />}
        {review.isReported && <Badge label="Reported" tone="neutral" icon="flag" />}
        {!review.isOwn && !review.isReported && (
          <View style={styles.report}>
            <IconButton
              variant="plain"
              icon="flag-outline"
              color="textSecondary"
              label={`Report the review by ${review.authorName}`}
              onPress={() => onReport(review)}
            />
          </View>
        )}
      </View>
      <View style={styles.rating}>
        <StarRating rating={review.stars} size={18} />
        {review.isVerifiedPurchase && <Badge label="Verified purchase" tone="success" icon="check-decagram" />}
      </View>
      {review.text !== '' && (
        <AppText numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>{review.text}</AppText>
      )}
      {isCollapsed && (
        <View style={styles.rating}>
          <TextLink label="Read more" onPress={() => setIsExpanded(true)} />
        </View>
      )}
      {review.photos.length > 0 && <ReviewPhotos review={review} />}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: spacing.sm },
  author: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  names: { flex: 1 },
  report: { marginVertical: -spacing.xs, marginRight: -spacing.sm },
  rating: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
