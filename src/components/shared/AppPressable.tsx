import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useDevice } from '../../services/device/DeviceProvider';
import { motion } from '../../theme/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_TRANSITION = { transitionProperty: 'transform', transitionDuration: motion.shortDurationMs / 2 } as const;

export interface AppPressableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  onPress?: () => void;
  /** `dim` suits full-width rows and text links, where scaling looks wrong. */
  feedback?: 'scale' | 'dim';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, visible press feedback and a light haptic. */
export function AppPressable({
  onPress,
  feedback = 'scale',
  style,
  ...pressableProps
}: AppPressableProps): ReactElement {
  const { haptics } = useDevice();
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const pressedStyle = feedback === 'scale' && !isMotionReduced ? styles.scaled : styles.dimmed;

  function handlePress(): void {
    haptics.triggerFeedback('light');
    onPress?.();
  }

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPress={handlePress}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, PRESS_TRANSITION, isPressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  scaled: { transform: [{ scale: motion.pressScale }] },
  dimmed: { opacity: 0.6 },
});
