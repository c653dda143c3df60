import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { colors } from '../../theme/colors';
import { shadows } from '../../theme/shadows';
import { radii, spacing } from '../../theme/spacing';
import { IconButton } from '../shared/IconButton';

export const SEARCH_PLACEHOLDER = 'Search products or SKU';

interface SearchPillProps {
  /** The text area: an input, or a button that opens Search. */
  children: ReactNode;
  /** Without it the mic button is hidden. */
  onPressMic?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchPill({ children, onPressMic, style }: SearchPillProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View style={[styles.pill, style]}>
      {children}
      {onPressMic && (
        <IconButton
          variant="plain"
          icon="microphone-outline"
          color="brandText"
          label="Search by voice"
          onPress={onPressMic}
        />
      )}
      <View style={styles.separator} />
      <IconButton
        variant="plain"
        icon="barcode-scan"
        color="brandText"
        label="Scan a product"
        onPress={() => navigation.navigate('Scan')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 46,
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    ...shadows.control,
  },
  separator: { width: 1, height: 22, backgroundColor: colors.divider },
});
