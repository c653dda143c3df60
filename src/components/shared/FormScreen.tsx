import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/spacing';
import { ConfirmSheet } from './ConfirmSheet';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { StickyFooter } from './StickyFooter';
import { TopBar } from './TopBar';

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
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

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
      <ConfirmSheet
        isOpen={blockedAction !== null}
        onClose={() => setBlockedAction(null)}
        title="Discard changes?"
        message="What you entered here has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={discardChanges}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
