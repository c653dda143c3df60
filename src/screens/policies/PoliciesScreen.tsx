import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ApprovalRules } from '../../components/policies/ApprovalRules';
import { BuyingPolicies } from '../../components/policies/BuyingPolicies';
import { CostCentres } from '../../components/policies/CostCentres';
import { AdminOnlyView } from '../../components/shared/AdminOnlyView';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { Screen } from '../../components/shared/Screen';
import { SegmentedControl } from '../../components/shared/SegmentedControl';
import { TopBar } from '../../components/shared/TopBar';
import { useMember } from '../../hooks/core/useMember';
import { spacing } from '../../theme/spacing';
import { hasRole } from '../../utils/roles';

const SECTIONS = [
  { value: 'buying', label: 'Buying' },
  { value: 'approval', label: 'Approval' },
  { value: 'costCentres', label: 'Cost centres' },
] as const;

export function PoliciesScreen(): ReactElement {
  const [section, setSection] = useState<(typeof SECTIONS)[number]['value']>('buying');
  if (!hasRole(useMember(), 'admin')) {
    return <AdminOnlyView title="Policies" message="Only admins can see and change the policies." />;
  }

  return (
    <Screen>
      <TopBar title="Policies" />
      <OfflineBanner message="Reconnect to change policies." />
      <View style={styles.segments}>
        <SegmentedControl options={SECTIONS} value={section} onChange={setSection} />
      </View>
      {section === 'buying' && <BuyingPolicies />}
      {section === 'approval' && <ApprovalRules />}
      {section === 'costCentres' && <CostCentres />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
