import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, interpolateColor, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMember } from '../../hooks/core/useMember';
import { useCanDictate } from '../../hooks/device/useDictation';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { colors } from '../../theme/colors';
import { shadows } from '../../theme/shadows';
import { radii, sizes, spacing } from '../../theme/spacing';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { hasRole } from '../../utils/roles';
import { SEARCH_PLACEHOLDER, SearchPill } from '../search/SearchPill';
import { AppPressable } from '../shared/AppPressable';
import { AppText } from '../shared/AppText';
import { Icon } from '../shared/Icon';
import { IconButton } from '../shared/IconButton';
import { useIsNarrowLayout } from '../shared/useIsNarrowLayout';
import { useIsStackedLayout } from '../shared/useIsStackedLayout';
import { DeliverToButton } from './DeliverToButton';

export const HEADER_COLLAPSE_DISTANCE = 100;
/** The expanded height below the status bar. Text in the header has a capped scale, so the height is fixed. */
export const HEADER_HEIGHT = 130;
const TOP_ROW_HEIGHT = 62;

interface StorefrontHeaderProps {
  scrollOffset: SharedValue<number>;
  isCollapsed: boolean;
  pendingApprovalCount: number;
}

/** Over the first 100 pt of scroll it fades from brand to white, and its top row slides out above the search pill. */
export function StorefrontHeader({
  scrollOffset,
  isCollapsed,
  pendingApprovalCount,
}: StorefrontHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  const member = useMember();
  const insets = useSafeAreaInsets();
  const narrowPlaceholder = useIsStackedLayout() ? 'Search' : 'Search products';
  const placeholder = useIsNarrowLayout() ? narrowPlaceholder : SEARCH_PLACEHOLDER;
  const canDictate = useCanDictate();

  const headerStyle = useAnimatedStyle(() => {
    const progress = clamp(scrollOffset.get() / HEADER_COLLAPSE_DISTANCE, 0, 1);
    return {
      // The default gamma of 2.2 passes through pink instead of the brand's tints.
      backgroundColor: interpolateColor(progress, [0, 1], [colors.brand, colors.surface], 'RGB', { gamma: 1 }),
      transform: [{ translateY: -progress * TOP_ROW_HEIGHT }],
    };
  });
  const topRowStyle = useAnimatedStyle(() => ({
    opacity: clamp(1 - (2 * scrollOffset.get()) / HEADER_COLLAPSE_DISTANCE, 0, 1),
  }));

  return (
    <Animated.View style={[styles.header, { height: insets.top + HEADER_HEIGHT, paddingTop: insets.top }, headerStyle]}>
      <Animated.View aria-hidden={isCollapsed} style={[styles.topRow, isCollapsed && styles.inactive, topRowStyle]}>
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="title"
            color="textInverse"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {member.business.name}
          </AppText>
          {hasRole(member, 'buyer') && <DeliverToButton />}
        </View>
        <IconButton icon="message-text-outline" label="Assistant" onPress={() => navigation.navigate('Assistant')} />
        {(hasRole(member, 'approver') || pendingApprovalCount > 0) && (
          <IconButton
            icon="clipboard-check-outline"
            label="Approvals"
            count={pendingApprovalCount}
            onPress={() => navigation.navigate('Approvals')}
          />
        )}
      </Animated.View>
      <SearchPill onPressMic={canDictate ? () => navigation.navigate('Search', { startVoice: true }) : undefined}>
        <AppPressable
          feedback="dim"
          aria-label={SEARCH_PLACEHOLDER}
          onPress={() => navigation.navigate('Search')}
          style={styles.searchButton}
        >
          <Icon name="magnify" color="textSecondary" />
          <AppText
            variant="bodyLarge"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.titles}
          >
            {placeholder}
          </AppText>
        </AppPressable>
      </SearchPill>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    ...shadows.control,
  },
  topRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: TOP_ROW_HEIGHT,
    paddingTop: spacing.sm,
  },
  inactive: { pointerEvents: 'none' },
  titles: { flex: 1 },
  searchButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingLeft: 14,
  },
});
