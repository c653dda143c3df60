import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { colors, illustrationColors } from '../../../theme/colors';
import { CheckDisc, Parcel, Star, TextLines } from './shapes';

export function TeamScene(): ReactElement {
  return (
    <>
      <Path d="M32 138v-14q0-24 26-24t26 24v14Z" fill={illustrationColors.blue} />
      <Circle cx={58} cy={81} r={14} fill={illustrationColors.cardboardShade} />
      <Path d="M116 138v-14q0-24 26-24t26 24v14Z" fill={illustrationColors.gold} />
      <Circle cx={142} cy={81} r={14} fill={illustrationColors.cardboard} />
      <Path d="M66 138v-18q0-32 34-32t34 32v18Z" fill={colors.brand} />
      <Circle cx={100} cy={63} r={19} fill={illustrationColors.cardboardLight} />
      <Path d="M94 69q6 6 12 0M93 59v2M107 59v2M53 84q5 4 10 0M137 84q5 4 10 0" />
      <Rect x={106} y={108} width={16} height={11} rx={3} fill={colors.surface} />
      <Circle cx={134} cy={34} r={14} fill={illustrationColors.green} />
      <Path d="M134 28v12M128 34h12" stroke={colors.surface} strokeWidth={3.5} />
    </>
  );
}

export function ApprovalsScene(): ReactElement {
  return (
    <>
      <G transform="rotate(-6 96 70)">
        <Rect x={62} y={24} width={68} height={92} rx={8} fill={colors.surface} />
        <Path d="M76 42h22" stroke={colors.brand} strokeWidth={5} />
        <TextLines x={76} y={56} lengths={[40, 32, 38]} />
      </G>
      <Path d="M44 100h32l6 12h36l6-12h32v30q0 8-8 8H52q-8 0-8-8Z" fill={colors.brand} />
      <Path d="M88 125h24" stroke={colors.brandTintStrong} strokeWidth={4} />
      <CheckDisc x={136} y={62} radius={22} />
    </>
  );
}

export function PoliciesScene(): ReactElement {
  return (
    <>
      <Path d="M100 18q20 14 44 15v42q0 42-44 63-44-21-44-63V33q24-1 44-15Z" fill={colors.brand} />
      <Path d="M100 33q15 9 32 11v31q0 33-32 49-32-16-32-49V44q17-2 32-11Z" fill={colors.surface} />
      <Parcel x={82} y={60} width={36} height={32} />
      <CheckDisc x={52} y={112} radius={15} />
      <Circle cx={148} cy={112} r={15} fill={colors.surface} />
      <Circle cx={148} cy={112} r={8} stroke={colors.error} />
      <Path d="M142.5 106.5l11 11" stroke={colors.error} />
    </>
  );
}

export function AddressesScene(): ReactElement {
  return (
    <>
      <Path d="M48 88l34-8 36 8 34-8 12 50-44 8-40-8-44 8Z" fill={colors.surface} />
      <Path d="M82 80l36 8 2 50-40-8Z" fill={colors.successTint} />
      <Path d="M54 122c16-18 28 4 46-10" stroke={colors.brand} strokeDasharray="1 7" strokeWidth={3} />
      <Path d="M102 108C84 86 73 72 73 52a29 29 0 0 1 58 0c0 20-11 34-29 56Z" fill={colors.brand} />
      <Circle cx={102} cy={52} r={12} fill={colors.surface} />
      <Parcel x={130} y={102} width={24} height={21} />
    </>
  );
}

export function DocumentsScene(): ReactElement {
  return (
    <>
      <Rect
        x={48}
        y={32}
        width={76}
        height={100}
        rx={8}
        fill={illustrationColors.cardboardLight}
        transform="rotate(-9 86 82)"
      />
      <Path d="M72 24h48l22 22v84q0 8-8 8H72q-8 0-8-8V32q0-8 8-8Z" fill={colors.surface} />
      <Path d="M120 24v16q0 6 6 6h16Z" fill={colors.brandTintStrong} />
      <Path d="M78 46h24" stroke={colors.brand} strokeWidth={5} />
      <TextLines x={78} y={62} lengths={[48, 42, 30]} />
      <Path d="M78 118c6-16 8 6 14-4s4 4 12 0" />
      <Path d="M127 116l-4 26 15-7 15 7-4-26Z" fill={colors.brand} />
      <Circle cx={138} cy={106} r={18} fill={illustrationColors.gold} />
      <Star x={138} y={106.5} scale={0.8} fill={colors.surface} />
    </>
  );
}

export function LockedScene(): ReactElement {
  return (
    <>
      <Rect x={36} y={28} width={118} height={94} rx={12} fill={colors.surface} />
      <TextLines x={50} y={44} lengths={[30, 18]} gap={10} />
      <Rect x={50} y={86} width={16} height={24} rx={4} fill={colors.brandTintStrong} />
      <Rect x={74} y={70} width={16} height={40} rx={4} fill={colors.brandTintStrong} />
      <Rect x={98} y={46} width={16} height={64} rx={4} fill={colors.brand} />
      <Path d="M131 100V90a13 13 0 0 1 26 0v10" strokeWidth={5} />
      <Rect x={121} y={100} width={46} height={38} rx={9} fill={illustrationColors.gold} />
      <Circle cx={144} cy={115} r={3.5} fill={colors.text} />
      <Path d="M144 117v9" strokeWidth={3.5} />
    </>
  );
}
