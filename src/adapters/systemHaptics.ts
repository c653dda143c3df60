import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';
import type { HapticFeedback, Haptics } from '../services/device/haptics';

const FEEDBACK_TYPES: Record<HapticFeedback, HapticFeedbackTypes> = {
  light: HapticFeedbackTypes.impactLight,
  selection: HapticFeedbackTypes.selection,
  success: HapticFeedbackTypes.notificationSuccess,
  warning: HapticFeedbackTypes.notificationWarning,
  error: HapticFeedbackTypes.notificationError,
};

export function createSystemHaptics(): Haptics {
  return { triggerFeedback: feedback => trigger(FEEDBACK_TYPES[feedback]) };
}
