import { useScrollToTop } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { type NativeScrollEvent, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { HomeSections } from '../../components/home/HomeSections';
import { HomeSkeleton } from '../../components/home/HomeSkeleton';
import { HEADER_COLLAPSE_DISTANCE, HEADER_HEIGHT, StorefrontHeader } from '../../components/home/StorefrontHeader';
import { useTabBarScrollHandler } from '../../components/navigation/tabBarVisibility';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { QueryView } from '../../components/shared/QueryView';
import { Screen } from '../../components/shared/Screen';
import { useContentBottomPadding } from '../../components/shared/useContentBottomPadding';
import { useRefreshControl } from '../../components/shared/useRefreshControl';
import { useHomeQuery } from '../../hooks/home/useHomeQuery';
import { invalidateServerQueries } from '../../services/core/queryClient';
import { spacing } from '../../theme/spacing';

export function HomeScreen(): ReactElement {
  const queryClient = useQueryClient();
  const homeQuery = useHomeQuery();
  const headerHeight = useSafeAreaInsets().top + HEADER_HEIGHT;
  const paddingBottom = useContentBottomPadding();
  const refreshControl = useRefreshControl(() => invalidateServerQueries(queryClient), headerHeight);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  useScrollToTop(scrollViewRef);

  const scrollOffset = useSharedValue(0);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const updateTabBar = useTabBarScrollHandler();
  const trackScroll = useCallback(
    (nativeEvent: NativeScrollEvent) => {
      setIsCollapsed(nativeEvent.contentOffset.y > HEADER_COLLAPSE_DISTANCE / 2);
      updateTabBar({ nativeEvent });
    },
    [updateTabBar],
  );
  const handleScroll = useAnimatedScrollHandler(event => {
    scrollOffset.set(event.contentOffset.y);
    scheduleOnRN(trackScroll, event);
  });

  return (
    <Screen isEdgeToEdge statusBarStyle={isCollapsed ? 'dark-content' : 'light-content'}>
      <StorefrontHeader
        scrollOffset={scrollOffset}
        isCollapsed={isCollapsed}
        pendingApprovalCount={homeQuery.data?.pendingApprovalCount ?? 0}
      />
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={spacing.xxxl}
        keyboardShouldPersistTaps="handled"
        scrollEnabled={!homeQuery.isPending}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingTop: headerHeight + 14, paddingBottom }]}
      >
        <OfflineBanner style={styles.banner} />
        <QueryView query={homeQuery} skeleton={<HomeSkeleton />}>
          {home => <HomeSections home={home} />}
        </QueryView>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.xl, paddingHorizontal: spacing.gutter },
  banner: { marginHorizontal: 0, marginBottom: -spacing.sm },
});
