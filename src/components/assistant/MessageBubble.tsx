import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { shadows } from '../../theme/shadows';
import { radii, spacing } from '../../theme/spacing';
import { AppText } from '../shared/AppText';
import { IconTile } from '../shared/IconTile';

export function MemberBubble({ text }: { text: string }): ReactElement {
  return (
    <View style={[styles.bubble, styles.member]}>
      <AppText variant="bodyLarge" color="textInverse">
        {text}
      </AppText>
    </View>
  );
}

export function AssistantBubble({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.assistantRow}>
      <IconTile icon="creation" tone="brand" size={32} />
      <View style={[styles.bubble, styles.assistant]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { paddingHorizontal: 14, paddingVertical: 10, borderRadius: radii.card },
  member: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.brand,
  },
  assistantRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm, paddingRight: spacing.lg },
  assistant: {
    flexShrink: 1,
    gap: spacing.sm,
    borderTopLeftRadius: spacing.xs,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
});
