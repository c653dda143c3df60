import type { HapticFeedback, Haptics } from '../../src/services/device/haptics';

export interface FakeHaptics extends Haptics {
  triggeredFeedback: HapticFeedback[];
}

export function createFakeHaptics(): FakeHaptics {
  const triggeredFeedback: HapticFeedback[] = [];
  return {
    triggeredFeedback,
    triggerFeedback: feedback => {
      triggeredFeedback.push(feedback);
    },
  };
}
