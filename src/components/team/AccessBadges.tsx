import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import type { MemberAccess } from '../../types/team';
import { formatApprovalLimit, ROLE_DETAILS, sortRoles } from '../../utils/memberLabels';
import { hasRole } from '../../utils/roles';
import { Badge } from '../shared/Badge';

const ROLE_TONES = { admin: 'brand', approver: 'info', buyer: 'success' } as const;

interface AccessBadgesProps {
  access: MemberAccess;
  /** Needed while signed out, when the deployment's currency is unknown. */
  currency?: string;
  isCentered?: boolean;
}

export function AccessBadges({ access, currency, isCentered = false }: AccessBadgesProps): ReactElement {
  return (
    <View style={[styles.badges, isCentered && styles.centered]}>
      {sortRoles(access.roles).map(role => (
        <Badge key={role} label={ROLE_DETAILS[role].label} tone={ROLE_TONES[role]} />
      ))}
      {hasRole(access, 'buyer') && access.approvalLimitCents !== null && (
        <Badge label={formatApprovalLimit(access.approvalLimitCents, currency)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  centered: { justifyContent: 'center' },
});
