import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { colors, illustrationColors } from '../../../theme/colors';
import { CheckDisc, Parcel, TextLines } from './shapes';

export function CameraScene(): ReactElement {
  return (
    <>
      <Path d="M36 46V34q0-8 8-8h12M144 26h12q8 0 8 8v12" stroke={colors.brand} strokeWidth={4} />
      <Path d="M76 62l7-15q1-3 5-3h24q4 0 5 3l7 15Z" fill={colors.surface} />
      <Rect x={42} y={60} width={116} height={78} rx={14} fill={colors.brand} />
      <Circle cx={100} cy={99} r={28} fill={colors.surface} />
      <Circle cx={100} cy={99} r={18} fill={illustrationColors.blue} />
      <Path d="M90 98q1-8 9-9" stroke={colors.surface} strokeWidth={3} />
      <Rect x={134} y={70} width={14} height={10} rx={3} fill={illustrationColors.gold} />
    </>
  );
}

export function OfflineScene(): ReactElement {
  return (
    <>
      <Path d="M62 100a23 23 0 0 1-2-46 36 36 0 0 1 69-8 27 27 0 0 1 9 54Z" fill={colors.surface} />
      <Path d="M76 66q22-20 44 0M86 77q12-11 24 0" stroke={colors.outlineLight} strokeWidth={5} />
      <Circle cx={98} cy={87} r={3.5} fill={colors.outlineLight} stroke="none" />
      <Path d="M80 48l38 42" stroke={colors.brand} strokeWidth={5} />
      <Path d="M42 136c14 0 10-13 28-13M158 136c-14 0-8-13-26-13M88 118h8M88 128h8" strokeWidth={3} />
      <Path d="M88 111v24h-8a12 12 0 0 1 0-24Z" fill={colors.brand} />
      <Path d="M112 111v24h8a12 12 0 0 0 0-24Z" fill={illustrationColors.gold} />
    </>
  );
}

export function ErrorScene(): ReactElement {
  return (
    <>
      <G transform="rotate(-14 70 110)">
        <Parcel x={42} y={80} width={62} height={52} />
      </G>
      <Path d="M52 62l-7-9M68 56l-1-12M84 56l6-9" stroke={colors.brand} strokeWidth={3} />
      <Path d="M121 42q1-4 5-4h4q4 0 5 4l23 86H98Z" fill={colors.brand} />
      <Path d="M115 65h26l5 18h-36ZM106 99h44l4 15h-52Z" fill={colors.surface} />
      <Rect x={88} y={128} width={80} height={10} rx={4} fill={colors.brand} />
    </>
  );
}

export function MailScene(): ReactElement {
  return (
    <>
      <Path d="M44 72l56-42 56 42v40H44Z" fill={colors.brandText} />
      <Rect x={60} y={30} width={80} height={84} rx={7} fill={colors.surface} />
      <TextLines x={74} y={46} lengths={[52, 36]} />
      <Rect x={78} y={68} width={44} height={14} rx={7} fill={illustrationColors.gold} />
      <Path d="M44 72l56 36 56-36v58q0 8-8 8H52q-8 0-8-8Z" fill={colors.brand} />
      <Path d="M47 135l38-36M153 135l-38-36" />
      <CheckDisc x={152} y={60} radius={16} />
    </>
  );
}

export function NotificationsScene(): ReactElement {
  return (
    <>
      <Rect x={66} y={18} width={68} height={120} rx={13} fill={colors.brand} />
      <Path d="M92 28h16M90 128h20" stroke={colors.brandTintStrong} strokeWidth={4} />
      <Rect x={38} y={42} width={112} height={34} rx={10} fill={colors.surface} />
      <CheckDisc x={56} y={59} radius={10} />
      <TextLines x={75} y={54} lengths={[60, 38]} />
      <Rect x={50} y={83} width={112} height={34} rx={10} fill={colors.surface} />
      <Rect x={58} y={91} width={21} height={18} rx={3} fill={illustrationColors.cardboard} />
      <Path d="M68.5 92v6" stroke={colors.brand} strokeWidth={4} />
      <TextLines x={88} y={95} lengths={[60, 44]} />
    </>
  );
}

export function PasswordScene(): ReactElement {
  return (
    <>
      <Path d="M74 64V48a26 26 0 0 1 52 0v16h-12V48a14 14 0 0 0-28 0v16Z" fill={colors.outlineLight} />
      <Rect x={60} y={62} width={80} height={64} rx={12} fill={colors.brand} />
      <Path d="M96 88a8 8 0 1 1 8 0v8h-8Z" fill={illustrationColors.gold} />
      <Rect x={40} y={106} width={120} height={32} rx={12} fill={colors.surface} />
      <Path d="M60 122h.1M76 122h.1M92 122h.1M108 122h.1M124 122h.1" strokeWidth={9} />
      <Path d="M141 114v16" stroke={colors.brand} strokeWidth={3} />
    </>
  );
}

export function RestrictedScene(): ReactElement {
  return (
    <>
      <Parcel x={42} y={56} width={92} height={82} />
      <Path d="M119 92V78a17 17 0 0 1 34 0v14" strokeWidth={6} />
      <Rect x={107} y={90} width={58} height={48} rx={11} fill={illustrationColors.gold} />
      <Circle cx={136} cy={109} r={4.5} fill={colors.text} />
      <Path d="M136 112v11" strokeWidth={4} />
    </>
  );
}

export function ExpiredScene(): ReactElement {
  return (
    <>
      <Path
        d="M70 32h60c0 28-12 38-24 47 12 9 24 19 24 47H70c0-28 12-38 24-47-12-9-24-19-24-47Z"
        fill={colors.surface}
      />
      <Path d="M71 126c0-6 1-10 2-14l27-14 27 14c1 4 2 8 2 14Z" fill={illustrationColors.gold} />
      <Path d="M79 42q1 10 6 17" stroke={colors.outlineLight} strokeWidth={4} />
      <Rect x={60} y={20} width={80} height={12} rx={5} fill={colors.brand} />
      <Rect x={60} y={126} width={80} height={12} rx={5} fill={colors.brand} />
    </>
  );
}
