import { trigger } from 'react-native-haptic-feedback';
import { createSystemHaptics } from './systemHaptics';

jest.mock('react-native-haptic-feedback', () => ({
  HapticFeedbackTypes: { impactLight: 'impactLight', notificationSuccess: 'notificationSuccess' },
  trigger: jest.fn(),
}));

test.each([
  ['light', 'impactLight'],
  ['success', 'notificationSuccess'],
] as const)('plays %s feedback as %s', (feedback, expectedType) => {
  createSystemHaptics().triggerFeedback(feedback);

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
