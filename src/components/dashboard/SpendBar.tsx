import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/spacing';

const MAX_HEIGHT = 112;
const MIN_HEIGHT = 4;

interface SpendBarProps {
  totalCents: number;
  peakCents: number;
  isHighlighted: boolean;
  cornerRadius?: number;
}

export function SpendBar({
  totalCents,
  peakCents,
  isHighlighted,
  cornerRadius = radii.badge,
}: SpendBarProps): ReactElement {
  const height = Math.max(MIN_HEIGHT, (MAX_HEIGHT * totalCents) / peakCents);
  const color = totalCents > 0 ? colors.brandTintStrong : colors.divider;
  return (
    <Svg width="100%" height={height}>
      <Rect
        x="10%"
        width="80%"
        height={height}
        rx={Math.min(cornerRadius, height / 2)}
        fill={isHighlighted ? colors.brand : color}
      />
    </Svg>
  );
}
