import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type ColorName, colors } from '../../theme/colors';

interface ScreenProps {
  children: ReactNode;
  background?: ColorName;
  /** The screen draws under the status bar and applies the top inset itself. */
  isEdgeToEdge?: boolean;
  statusBarStyle?: 'dark-content' | 'light-content';
}

export function Screen({
  children,
  background = 'page',
  isEdgeToEdge = false,
  statusBarStyle = 'dark-content',
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.screen, { backgroundColor: colors[background], paddingTop: isEdgeToEdge ? 0 : insets.top }]}>
      {isFocused && <StatusBar barStyle={statusBarStyle} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
