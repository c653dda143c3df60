import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useDevice } from '../../services/device/DeviceProvider';
import { colors, tones } from '../../theme/colors';
import { motion } from '../../theme/motion';
import { radii, spacing } from '../../theme/spacing';
import { Icon } from '../shared/Icon';

const ENTRANCE_SPRING = { ...motion.layoutSpring, damping: 11 };

export function ConfirmationTick({ tone }: { tone: 'success' | 'info' }): ReactElement {
  const { haptics } = useDevice();
  const scale = useSharedValue(0.3);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const { foreground, background } = tones[tone];

  useEffect(() => {
    scale.set(withSpring(1, ENTRANCE_SPRING));
    haptics.triggerFeedback('success');
  }, [scale, haptics]);

  return (
    <Animated.View style={[styles.disc, { backgroundColor: colors[background] }, scaleStyle]}>
      <View style={[styles.disc, { backgroundColor: colors[foreground] }]}>
        <Icon name="check-bold" size={36} color="textInverse" />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  disc: { padding: spacing.lg, borderRadius: radii.pill },
});
