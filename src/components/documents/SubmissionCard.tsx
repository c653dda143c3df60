import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../hooks/core/useIsOffline';
import { useShareSubmission, useSubmissionRemoval } from '../../hooks/finance/useSubmissions';
import type { SubmissionResource } from '../../services/api/submission.service';
import { spacing } from '../../theme/spacing';
import type { Submission } from '../../types/finance';
import { formatDate, formatFullDate } from '../../utils/dates';
import { AppText } from '../shared/AppText';
import { Badge, type BadgeProps } from '../shared/Badge';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { ConfirmSheet } from '../shared/ConfirmSheet';
import { Divider } from '../shared/Divider';
import { ListRow } from '../shared/ListRow';
import { Notice } from '../shared/Notice';
import { useIsStackedLayout } from '../shared/useIsStackedLayout';

const STATUS_BADGES: Record<Submission['status'], BadgeProps> = {
  pending: { label: 'In review', tone: 'warning', icon: 'clock-outline' },
  approved: { label: 'Approved', tone: 'success', icon: 'check-decagram' },
  rejected: { label: 'Rejected', tone: 'error', icon: 'close-circle-outline' },
  expired: { label: 'Expired', tone: 'neutral', icon: 'calendar-remove-outline' },
  revoked: { label: 'Revoked', tone: 'error', icon: 'cancel' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral', icon: 'cancel' },
};

export interface SubmissionRemoval {
  label: 'Withdraw' | 'Remove' | 'Revoke';
  /** What follows from the removal. */
  message: string;
  removeSubmission: () => Promise<void>;
}

interface SubmissionCardProps {
  resource: SubmissionResource;
  submission: Submission;
  title: string;
  ownerName?: string;
  removal: SubmissionRemoval | undefined;
  /** Undefined when the document is another member's, or is already replaced. */
  onUploadAgain: (() => void) | undefined;
}

function describeValidity({ status, expiresAt }: Submission): string {
  if (expiresAt === null) {
    return 'No expiry date';
  }
  const prefixes: Partial<Record<Submission['status'], string>> = {
    approved: 'Valid through',
    expired: 'Expired after',
  };
  return `${prefixes[status] ?? 'Expires'} ${formatFullDate(expiresAt)}`;
}

export function SubmissionCard({
  resource,
  submission,
  title,
  ownerName,
  removal,
  onUploadAgain,
}: SubmissionCardProps): ReactElement {
  const isOffline = useIsOffline();
  const isStacked = useIsStackedLayout();
  const sharing = useShareSubmission(resource);
  return (
    <Card style={styles.card}>
      <View style={isStacked ? styles.stackedHeader : styles.header}>
        <View style={[styles.texts, !isStacked && styles.fill]}>
          <AppText role="heading" variant="subheading">
            {title}
          </AppText>
          {!!ownerName && <AppText variant="label">{ownerName}</AppText>}
          <AppText variant="footnote" color="textSecondary">
            {describeValidity(submission)}
          </AppText>
        </View>
        <Badge {...STATUS_BADGES[submission.status]} />
      </View>
      {!!submission.rejectionReason && (
        <Notice
          tone="error"
          message={submission.rejectionReason}
          action={onUploadAgain && { label: 'Upload again', onPress: onUploadAgain }}
        />
      )}
      <Divider />
      <View style={isStacked ? styles.stackedActions : styles.actions}>
        <View style={!isStacked && styles.fill}>
          <ListRow
            icon={submission.contentType === 'application/pdf' ? 'file-pdf-box' : 'file-image-outline'}
            title={submission.fileName}
            subtitle={sharing.isPending ? 'Opening…' : `Uploaded ${formatDate(submission.createdAt)}`}
            hasChevron={false}
            isDisabled={isOffline || sharing.isPending}
            onPress={() => sharing.mutate(submission)}
          />
        </View>
        {/* The list recycles cards. The key keeps an open confirmation from moving to another document. */}
        {removal && <RemovalButton key={submission.id} {...removal} title={title} />}
      </View>
    </Card>
  );
}

function RemovalButton({
  label,
  message,
  removeSubmission,
  title,
}: SubmissionRemoval & { title: string }): ReactElement {
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useSubmissionRemoval(removeSubmission);

  const closeSheet = (): void => setIsConfirming(false);

  return (
    <>
      <Button
        variant="secondary"
        size="small"
        label={label}
        accessibilityLabel={`${label} ${title}`}
        isDisabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={closeSheet}
        title={`${label} ${title}?`}
        message={message}
        confirmLabel={label}
        isDestructive
        mutation={mutation}
        onConfirm={() => mutation.mutate(undefined, { onSuccess: closeSheet })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  stackedHeader: { gap: spacing.sm },
  texts: { gap: 2 },
  fill: { flex: 1 },
  stackedActions: { marginTop: -spacing.sm, marginBottom: spacing.sm },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: -spacing.sm },
});
