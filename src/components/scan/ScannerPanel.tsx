import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme/colors';
import { shadows } from '../../theme/shadows';
import { radii, spacing } from '../../theme/spacing';

interface ScannerPanelProps {
  children?: ReactNode;
  footer?: ReactNode;
  /** Fills the screen below the top bar, in place of the viewfinder. */
  isExpanded: boolean;
}

export function ScannerPanel({ children, footer, isExpanded }: ScannerPanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.panel, isExpanded ? styles.expanded : styles.compact]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    ...shadows.footer,
  },
  compact: { maxHeight: '68%' },
  expanded: { flexGrow: 1, flexBasis: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
