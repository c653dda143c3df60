import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '../../theme/colors';
import { AppText } from './AppText';

export function Logo({ size = 36, hasName = false }: { size?: number; hasName?: boolean }): ReactElement {
  return (
    <View accessible role="img" aria-label="Tallycrate" style={styles.logo}>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={18} fill={colors.brand} />
        <Path
          d="M19 18v28M27.7 18v28M36.3 18v28M45 18v28M13 41 51 23"
          stroke={colors.surface}
          strokeWidth={4.5}
          strokeLinecap="round"
        />
      </Svg>
      {hasName && <AppText variant="title">Tallycrate</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
