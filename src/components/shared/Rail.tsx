import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme/spacing';

/** A horizontal row of cards. It extends through its parent's page gutter to the screen's edges. */
export function Rail({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.rail}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

// The vertical padding keeps the cards' shadows from being clipped.
const styles = StyleSheet.create({
  rail: { flexGrow: 0, marginHorizontal: -spacing.gutter, marginVertical: -spacing.sm },
  content: { gap: 10, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
