import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Illustration, type IllustrationName } from './illustrations/Illustration';
import { useIsStackedLayout } from './useIsStackedLayout';

export type StateAction = Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'isLoading' | 'isDisabled'>;

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: StateAction;
  secondaryAction?: StateAction;
  /** A smaller picture and less padding, for a card, a sheet or a section. */
  isCompact?: boolean;
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryAction,
  isCompact = false,
  children,
}: EmptyStateProps): ReactElement {
  const isPictureSmall = useIsStackedLayout() || isCompact;
  return (
    <View style={[styles.state, !isCompact && styles.fullSize]}>
      <Illustration name={illustration} width={isPictureSmall ? 140 : 210} />
      <View style={styles.texts}>
        <AppText role="heading" variant={isCompact ? 'subheading' : 'title'} align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      {children}
      {(action ?? secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button size={isCompact ? 'medium' : 'large'} {...action} />}
          {secondaryAction && <Button variant="text" size="medium" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', justifyContent: 'center', gap: spacing.lg, paddingVertical: spacing.lg },
  fullSize: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: 2 * spacing.xxxl },
  texts: { gap: 6, width: '100%', maxWidth: 272 },
  actions: { gap: spacing.sm, minWidth: 220, maxWidth: '100%', marginTop: spacing.xs },
});
