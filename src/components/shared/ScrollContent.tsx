import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '../../theme/spacing';
import { useTabBarScrollHandler } from '../navigation/tabBarVisibility';
import { useContentBottomPadding } from './useContentBottomPadding';
import { useRefreshControl } from './useRefreshControl';

interface ScrollContentProps {
  children: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  /** The distance kept between a focused field and the keyboard. */
  keyboardOffset?: number;
  onScroll?: (offset: number) => void;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A screen's scrolling body: page gutters, gaps between cards, and clearance for the tab bar and the keyboard. */
export function ScrollContent({
  children,
  onRefresh,
  keyboardOffset = spacing.xxxl,
  onScroll,
  contentStyle,
}: ScrollContentProps): ReactElement {
  const paddingBottom = useContentBottomPadding();
  const updateTabBar = useTabBarScrollHandler();
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      bottomOffset={keyboardOffset}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      onScroll={event => {
        updateTabBar(event);
        onScroll?.(event.nativeEvent.contentOffset.y);
      }}
      scrollEventThrottle={16}
      contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
});
