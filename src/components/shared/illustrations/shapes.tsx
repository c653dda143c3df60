import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { colors, illustrationColors } from '../../../theme/colors';

interface Position {
  x: number;
  y: number;
}

/** A taped cardboard box with its top left corner at the position. */
export function Parcel({ x, y, width, height }: Position & { width: number; height: number }): ReactElement {
  const tapeWidth = width / 4;
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect width={width} height={height} rx={4} fill={illustrationColors.cardboard} />
      <Rect x={(width - tapeWidth) / 2} width={tapeWidth} height={height * 0.38} fill={colors.brand} />
      <Path d={`M7 ${height - 7}h${tapeWidth}`} />
    </G>
  );
}

/** A green disc with a tick, centered at the position. */
export function CheckDisc({ x, y, radius }: Position & { radius: number }): ReactElement {
  const unit = radius / 10;
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={radius} fill={illustrationColors.green} />
      <Path
        d={`M${-4.5 * unit} 0l${3.2 * unit} ${3.2 * unit} ${5.8 * unit} ${-6.2 * unit}`}
        stroke={colors.surface}
        strokeWidth={2.2 * unit}
      />
    </G>
  );
}

/** Gray strokes that stand for lines of text. */
export function TextLines({ x, y, lengths, gap = 11 }: Position & { lengths: number[]; gap?: number }): ReactElement {
  const path = lengths.map((length, index) => `M${x} ${y + index * gap}h${length}`).join('');
  return <Path d={path} stroke={colors.outlineLight} strokeWidth={4.5} />;
}

export function Star({
  x,
  y,
  scale = 1,
  fill = illustrationColors.gold,
}: Position & { scale?: number; fill?: string }): ReactElement {
  return (
    <Path
      transform={`translate(${x} ${y}) scale(${scale})`}
      d="M0-12l3.7 7.5 8.3 1.2-6 5.8 1.4 8.3L0 6.9l-7.4 3.9 1.4-8.3-6-5.8 8.3-1.2Z"
      fill={fill}
      strokeWidth={2.5 / scale}
    />
  );
}
