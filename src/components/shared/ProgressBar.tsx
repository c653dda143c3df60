import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, colors } from '../../theme/colors';
import { radii } from '../../theme/spacing';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** A dark segment drawn before `fraction`, such as the budget already spent. */
  baseFraction?: number;
  color?: ColorName;
  /** Without a label the bar is decorative, and the text beside it must state the value. */
  label?: string;
}

export function ProgressBar({ fraction, baseFraction = 0, color = 'brand', label }: ProgressBarProps): ReactElement {
  const basePercent = Math.min(100, baseFraction * 100);
  const percent = Math.min(100 - basePercent, fraction * 100);
  const accessibilityProps = label
    ? ({
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': Math.round(basePercent + percent),
      } as const)
    : { 'aria-hidden': true };
  return (
    <View {...accessibilityProps} style={styles.track}>
      {basePercent > 0 && <View style={[styles.segment, { width: `${basePercent}%`, backgroundColor: colors.text }]} />}
      {percent > 0 && <View style={[styles.segment, { width: `${percent}%`, backgroundColor: colors[color] }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    gap: 2,
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.neutralTint,
  },
  segment: { flexShrink: 1, minWidth: 8, borderRadius: radii.pill },
});
