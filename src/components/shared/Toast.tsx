import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissToast, useCurrentToastStore } from '../../store/toast.store';
import { colors } from '../../theme/colors';
import { motion } from '../../theme/motion';
import { shadows } from '../../theme/shadows';
import { radii, sizes, spacing } from '../../theme/spacing';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextLink } from './TextLink';
import { useAnnouncement } from './useAnnouncement';

const SHORT_DISPLAY_MS = 3000;
const LONG_DISPLAY_MS = 6000;
const TONE_ICONS = {
  success: { name: 'check-circle', color: 'successBright' },
  error: { name: 'alert-circle', color: 'brandTintStrong' },
  neutral: { name: 'information', color: 'textInverse' },
} as const;

/** Shows the message of `showToast` below the top bar, clear of the footer, the tab bar and the keyboard. */
export function Toast(): ReactElement | null {
  const toast = useCurrentToastStore(state => state.toast);
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(dismissToast, toast.action || toast.tone === 'error' ? LONG_DISPLAY_MS : SHORT_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) {
    return null;
  }
  const { action } = toast;
  return (
    <View style={[styles.layer, { top: insets.top + sizes.touchTarget + spacing.lg }, !action && styles.passive]}>
      <Animated.View key={toast.id} entering={FadeInUp.duration(motion.shortDurationMs)} style={styles.toast}>
        <Icon size={20} {...TONE_ICONS[toast.tone]} />
        <View style={styles.body}>
          <AppText role="status" variant="label" color="textInverse" style={styles.message}>
            {toast.message}
          </AppText>
          {action && (
            <TextLink
              label={action.label}
              color="brandTintStrong"
              onPress={() => {
                dismissToast();
                action.onPress();
              }}
            />
          )}
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: spacing.gutter, right: spacing.gutter },
  passive: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 14,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceInverse,
    ...shadows.floating,
  },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 10 },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
});
