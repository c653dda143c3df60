import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors } from '../../theme/colors';
import { motion } from '../../theme/motion';
import { shadows } from '../../theme/shadows';
import { radii, sizes, spacing } from '../../theme/spacing';
import { AppPressable } from '../shared/AppPressable';
import { AppText } from '../shared/AppText';
import { Icon, type IconName } from '../shared/Icon';
import { BottomFade } from './BottomFade';
import { CartShortcut } from './CartShortcut';
import { useTabBarStore } from './tabBarVisibility';

const TAB_ICONS: Partial<Record<string, { selected: IconName; unselected: IconName }>> = {
  HomeTab: { selected: 'home-variant', unselected: 'home-variant-outline' },
  OrdersTab: { selected: 'package-variant-closed', unselected: 'package-variant-closed' },
  MenuTab: { selected: 'view-grid', unselected: 'view-grid-outline' },
};

/** The floating capsule of tabs. It slides away on scrolling down, while the cart pill beside it stays in reach. */
export function AppTabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const isHidden = useTabBarStore(tabBar => tabBar.isHidden);
  const bottom = Math.max(insets.bottom, spacing.md);
  const hiddenOffset = bottom + sizes.tabBar + spacing.xxl;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(isHidden ? hiddenOffset : 0, { duration: motion.longDurationMs }) }],
  }));

  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      <Animated.View aria-hidden style={[styles.fade, slideStyle]}>
        <BottomFade />
      </Animated.View>
      <Animated.View role="tablist" style={[styles.capsule, slideStyle]}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const title = descriptors[route.key]?.options.title ?? route.name;
          const icon = TAB_ICONS[route.name]?.[isSelected ? 'selected' : 'unselected'];
          const color = isSelected ? 'brandText' : 'textSecondary';

          function selectTab(): void {
            const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!isSelected && !event.defaultPrevented) {
              navigation.navigate(route.name);
            }
          }

          return (
            <AppPressable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              aria-label={title}
              onPress={selectTab}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              {icon && <Icon name={icon} size={23} color={color} />}
              <AppText variant="caption" weight="semiBold" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
                {title}
              </AppText>
            </AppPressable>
          );
        })}
      </Animated.View>
      <CartShortcut />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.xxl,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  fade: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  capsule: {
    flex: 1,
    flexDirection: 'row',
    height: sizes.tabBar,
    marginHorizontal: spacing.md,
    padding: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  selectedTab: { backgroundColor: colors.brandTint },
});
