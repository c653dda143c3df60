import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';

interface ChipRowProps {
  children: ReactNode;
  /** Wraps onto more lines inside its parent's padding, instead of scrolling from edge to edge of the screen. */
  isWrapping?: boolean;
}

export function ChipRow({ children, isWrapping = false }: ChipRowProps): ReactElement {
  return isWrapping ? (
    <View style={styles.wrapping}>{children}</View>
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scroller: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
