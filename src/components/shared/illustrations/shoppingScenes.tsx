import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { colors, illustrationColors } from '../../../theme/colors';
import { CheckDisc, Parcel, Star, TextLines } from './shapes';

export function CartScene(): ReactElement {
  return (
    <>
      <G transform="rotate(12 112 32)">
        <Rect
          x={94}
          y={14}
          width={36}
          height={30}
          rx={4}
          fill={colors.brandTintLight}
          stroke={colors.brand}
          strokeDasharray="5 5"
        />
        <Path d="M112 23v12M106 29h12" stroke={colors.brand} />
      </G>
      <Path d="M59 58h92q5 0 4 5l-9 34q-1 5-7 5H70Z" fill={colors.brand} />
      <Path d="M86 70l3 20M108 70v20M130 70l-3 20" stroke={colors.brandTintStrong} strokeWidth={4} />
      <Path d="M44 42h11l17 68q2 6 8 6h60" strokeWidth={3.5} />
      <Rect x={32} y={37} width={18} height={10} rx={5} fill={illustrationColors.gold} />
      <Circle cx={84} cy={130} r={8} fill={colors.surface} />
      <Circle cx={130} cy={130} r={8} fill={colors.surface} />
    </>
  );
}

export function OrdersScene(): ReactElement {
  return (
    <>
      <Path d="M100 58C96 42 84 46 88 36s20-2 26-14" stroke={colors.brand} strokeDasharray="1 7" strokeWidth={3} />
      <Path d="M106 18l14-5-1 15Z" fill={colors.brand} stroke={colors.brand} />
      <Path d="M62 66h76l10 16H52Z" fill={illustrationColors.cardboardShade} />
      <Path d="M62 66 42 56 28 72l24 10ZM138 66l20-10 14 16-24 10Z" fill={illustrationColors.cardboardLight} />
      <Path d="M52 82h96v52q0 4-4 4H56q-4 0-4-4Z" fill={illustrationColors.cardboard} />
      <Rect x={62} y={96} width={30} height={30} rx={8} fill={colors.brand} />
      <Path d="M71 104v14M77 104v14M83 104v14M68 115l18-8" stroke={colors.surface} strokeWidth={2} />
      <Path d="M118 120h20M126 128h12" />
    </>
  );
}

export function SearchScene(): ReactElement {
  return (
    <>
      <Parcel x={38} y={94} width={54} height={44} />
      <Parcel x={46} y={64} width={36} height={30} />
      <Rect x={136} y={92} width={14} height={48} rx={7} fill={colors.brand} transform="rotate(-38 143 112)" />
      <Circle cx={108} cy={64} r={38} fill={colors.brand} />
      <Circle cx={108} cy={64} r={29} fill={colors.surface} />
      <Path d="M99 57q0-9 9-9t9 8c0 7-9 7-9 14" strokeWidth={4} />
      <Circle cx={108} cy={80} r={1.5} fill={colors.text} />
    </>
  );
}

export function ListsScene(): ReactElement {
  return (
    <>
      <Rect x={54} y={26} width={82} height={112} rx={10} fill={colors.surface} />
      <Rect x={78} y={18} width={34} height={16} rx={6} fill={colors.brand} />
      <CheckDisc x={73} y={58} radius={8} />
      <CheckDisc x={73} y={84} radius={8} />
      <Circle cx={73} cy={110} r={8} fill={colors.brandTint} />
      <TextLines x={90} y={58} lengths={[32, 24, 28]} gap={26} />
      <G transform="rotate(22 148 100)">
        <Path d="M141 68h14v52h-14Z" fill={illustrationColors.gold} />
        <Path d="M141 120h14l-7 15Z" fill={illustrationColors.cardboardLight} />
        <Path d="M141 68v-6q0-4 4-4h6q4 0 4 4v6Z" fill={colors.brand} />
      </G>
    </>
  );
}

export function ReviewsScene(): ReactElement {
  return (
    <>
      <Parcel x={116} y={104} width={42} height={34} />
      <Path d="M52 28h96q12 0 12 12v44q0 12-12 12H90l-22 20V96H52q-12 0-12-12V40q0-12 12-12Z" fill={colors.surface} />
      <Star x={68} y={55} />
      <Star x={100} y={52} scale={1.25} />
      <Star x={132} y={55} fill={colors.brandTint} />
      <TextLines x={70} y={80} lengths={[60]} />
    </>
  );
}
