import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../theme/spacing';

/** The padding that lets scrolling content clear the home indicator and the floating tab bar or cart pill. */
export function useContentBottomPadding(hasCartShortcut = false): number {
  const insets = useSafeAreaInsets();
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  return insets.bottom + spacing.xxl + (isTabScreen || hasCartShortcut ? sizes.tabBar : 0);
}
