import type { ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../../theme/colors';

/** Fades scrolling content into the page color, so that the floating tab bar stays distinct from it. */
export function BottomFade(): ReactElement {
  return (
    <Svg width="100%" height="100%">
      <Defs>
        <LinearGradient id="bottomFade" x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={colors.page} stopOpacity={0} />
          <Stop offset={0.45} stopColor={colors.page} stopOpacity={0.92} />
          <Stop offset={1} stopColor={colors.page} stopOpacity={1} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#bottomFade)" />
    </Svg>
  );
}
