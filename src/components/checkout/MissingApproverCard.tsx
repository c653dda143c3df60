import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme/spacing';
import type { ApiSchema } from '../../types/api';
import type { PoliciesSection } from '../../types/governance';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { ListRow } from '../shared/ListRow';

type ApprovalReason = ApiSchema<'ApprovalReason'>;

const SECTIONS_BY_REASON: Record<ApprovalReason['code'], PoliciesSection> = {
  over_limit: 'approval',
  over_threshold: 'approval',
  non_preferred: 'buying',
  over_budget: 'costCentres',
};

interface MissingApproverCardProps {
  /** Decides which section of Policies opens. */
  reason: ApprovalReason;
  hasAdminLinks: boolean;
}

export function MissingApproverCard({ reason, hasAdminLinks }: MissingApproverCardProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Card style={styles.card}>
      <ListRow
        icon="account-alert-outline"
        iconTone="error"
        title="Nobody can approve this order yet"
        subtitle="You can submit it, but it waits until your team has another approver."
      />
      {hasAdminLinks && (
        <View style={styles.links}>
          <Button
            label="Open Team"
            variant="tinted"
            size="medium"
            onPress={() => navigation.navigate('Team')}
            style={styles.link}
          />
          <Button
            label="Open Policies"
            variant="secondary"
            size="medium"
            onPress={() => navigation.navigate('Policies', { section: SECTIONS_BY_REASON[reason.code] })}
            style={styles.link}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  links: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.sm },
  link: { flex: 1 },
});
