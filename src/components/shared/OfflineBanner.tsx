import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useIsOffline } from '../../hooks/core/useIsOffline';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/spacing';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface OfflineBannerProps {
  /** What being offline means on this screen. */
  message?: string;
  style?: StyleProp<ViewStyle>;
}

/** Goes directly below the TopBar. It renders nothing while online. */
export function OfflineBanner({
  message = 'This updates when you reconnect.',
  style,
}: OfflineBannerProps): ReactElement | null {
  if (!useIsOffline()) {
    return null;
  }
  return (
    <View accessible role="alert" aria-live="polite" style={[styles.banner, style]}>
      <Icon name="cloud-off-outline" size={19} color="textInverse" />
      <AppText variant="footnote" color="textInverse" style={styles.message}>
        <AppText variant="footnote" weight="bold" color="textInverse">
          You're offline.
        </AppText>{' '}
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.notice,
    backgroundColor: colors.surfaceInverse,
  },
  message: { flex: 1 },
});
