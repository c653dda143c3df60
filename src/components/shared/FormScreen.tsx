import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/spacing';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { StickyFooter } from './StickyFooter';
import { TopBar } from './TopBar';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

interface FormScreenProps {
  title: string;
  children: ReactNode;
  footer?: ReactNode;
  actions?: ReactNode;
  /** While true, leaving asks first. Pass `isDirty && !isSubmitting && !mutation.isSuccess`. */
  hasUnsavedChanges?: boolean;
}

export function FormScreen({
  title,
  children,
  footer,
  actions,
  hasUnsavedChanges = false,
}: FormScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen>
      <TopBar title={title} actions={actions} />
      <ScrollContent keyboardOffset={footerHeight + spacing.xxl} contentStyle={styles.content}>
        {children}
      </ScrollContent>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <StickyFooter>{footer}</StickyFooter>
        </KeyboardStickyView>
      )}
      <UnsavedChangesGuard hasUnsavedChanges={hasUnsavedChanges} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
