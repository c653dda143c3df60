import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/spacing';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { Icon } from '../shared/Icon';

const RIPPLE_ANIMATION = {
  animationName: { from: { transform: [{ scale: 0.8 }] }, to: { transform: [{ scale: 1 }] } },
  animationDuration: 700,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface VoiceSearchPanelProps {
  partialText: string;
  onStop: () => void;
  onCancel: () => void;
}

export function VoiceSearchPanel({ partialText, onStop, onCancel }: VoiceSearchPanelProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <View style={styles.panel}>
      <View style={styles.microphone}>
        <Animated.View style={[styles.ripple, !isMotionReduced && RIPPLE_ANIMATION]} />
        <View style={styles.disc}>
          <Icon name="microphone" size={42} color="textInverse" />
        </View>
      </View>
      <View style={styles.texts}>
        <AppText variant="overline" color="brandText" align="center">
          Listening…
        </AppText>
        <AppText variant="largeTitle" color={partialText ? 'text' : 'textSecondary'} align="center" numberOfLines={3}>
          {partialText || 'Say a product or a brand'}
        </AppText>
      </View>
      <View style={styles.actions}>
        <Button label="Cancel" variant="secondary" onPress={onCancel} style={styles.action} />
        <Button label="Done" onPress={onStop} style={styles.action} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    padding: spacing.xxl,
    paddingBottom: 2 * spacing.xxxl,
  },
  microphone: { width: 156, height: 156, alignItems: 'center', justifyContent: 'center' },
  ripple: {
    ...StyleSheet.absoluteFill,
    borderWidth: 16,
    borderColor: colors.brandTint,
    borderRadius: radii.pill,
    backgroundColor: colors.brandTintStrong,
  },
  disc: {
    width: 92,
    height: 92,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
  },
  texts: { gap: spacing.sm, minHeight: 90 },
  actions: { flexDirection: 'row', gap: spacing.md, width: '100%', maxWidth: 300 },
  action: { flex: 1 },
});
