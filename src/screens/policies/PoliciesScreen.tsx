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
import type { AppScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/spacing';
import type { PoliciesSection } from '../../types/governance';
import { hasRole } from '../../utils/roles';

const SECTIONS = [
  { value: 'buying', label: 'Buying' },
  { value: 'approval', label: 'Approval' },
  { value: 'costCentres', label: 'Cost centres' },
] as const;

export function PoliciesScreen({ route }: AppScreenProps<'Policies'>): ReactElement {
  // A link's query can hold any value.
  const initialSection = SECTIONS.find(({ value }) => value === route.params?.section) ?? SECTIONS[0];
  const [section, setSection] = useState<PoliciesSection>(initialSection.value);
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
