export type HapticFeedback = 'light' | 'selection' | 'success' | 'warning' | 'error';

export interface Haptics {
  triggerFeedback: (feedback: HapticFeedback) => void;
}
