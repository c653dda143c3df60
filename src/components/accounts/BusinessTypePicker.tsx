import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import type { ApiSchema } from '../../types/api';
import { AppText } from '../shared/AppText';
import { ChoiceCard } from '../shared/ChoiceCard';
import { Icon, type IconName } from '../shared/Icon';

type BusinessType = ApiSchema<'BusinessType'>;

const BUSINESS_TYPES: { type: BusinessType; label: string; icon: IconName }[] = [
  { type: 'company', label: 'Company', icon: 'domain' },
  { type: 'solo', label: 'Solo owner', icon: 'briefcase-outline' },
  { type: 'school', label: 'School', icon: 'school-outline' },
  { type: 'non_profit', label: 'Non-profit', icon: 'hand-heart-outline' },
];

interface BusinessTypePickerProps {
  value: BusinessType;
  onChange: (type: BusinessType) => void;
}

export function BusinessTypePicker({ value, onChange }: BusinessTypePickerProps): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="footnote" weight="semiBold" color="textSecondary">
        Type of business
      </AppText>
      <View role="radiogroup" aria-label="Type of business" style={styles.grid}>
        {BUSINESS_TYPES.map(({ type, label, icon }) => (
          <ChoiceCard key={type} isChecked={type === value} onPress={() => onChange(type)} style={styles.choice}>
            <Icon name={icon} color={type === value ? 'brandText' : 'textSecondary'} />
            <AppText variant="label" style={styles.label}>
              {label}
            </AppText>
          </ChoiceCard>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  choice: { flexBasis: '40%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 52 },
  label: { flex: 1 },
});
