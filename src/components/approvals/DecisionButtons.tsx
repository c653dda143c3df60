import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOrderDecision } from '../../hooks/approvals/useApprovals';
import { useIsOffline } from '../../hooks/core/useIsOffline';
import { getErrorMessage } from '../../services/core/apiError';
import { spacing } from '../../theme/spacing';
import type { Approval } from '../../types/governance';
import { Button, type ButtonProps } from '../shared/Button';
import { Notice } from '../shared/Notice';
import { RejectSheet } from './RejectSheet';

interface DecisionButtonsProps extends Pick<ButtonProps, 'size'> {
  approval: Approval;
  /** Sent with an approval. A rejection asks for its own. */
  approvalNote?: string;
}

export function DecisionButtons({ approval, approvalNote, size }: DecisionButtonsProps): ReactElement {
  const isOffline = useIsOffline();
  const [isRejectOpen, setIsRejectOpen] = useState(false);
  const acceptance = useOrderDecision(approval.id, 'approve');
  return (
    <>
      {acceptance.error && <Notice tone="error" message={getErrorMessage(acceptance.error)} />}
      <View style={styles.buttons}>
        <Button
          label="Reject"
          accessibilityLabel={`Reject ${approval.number}`}
          variant="secondary"
          size={size}
          isDisabled={isOffline || acceptance.isPending}
          onPress={() => setIsRejectOpen(true)}
          style={styles.button}
        />
        <Button
          label="Approve"
          accessibilityLabel={`Approve ${approval.number}`}
          size={size}
          isDisabled={isOffline}
          isLoading={acceptance.isPending}
          onPress={() => acceptance.mutate(approvalNote)}
          style={styles.button}
        />
      </View>
      <RejectSheet approval={approval} isOpen={isRejectOpen} onClose={() => setIsRejectOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
