import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import chairImage from '../../assets/images/signIn/chair.jpg';
import coffeeImage from '../../assets/images/signIn/coffee.jpg';
import glovesImage from '../../assets/images/signIn/gloves.jpg';
import paperImage from '../../assets/images/signIn/paper.jpg';
import tonerImage from '../../assets/images/signIn/toner.jpg';
import { colors } from '../../theme/colors';
import { shadows } from '../../theme/shadows';
import { radii, spacing } from '../../theme/spacing';

/** `size` is a share of the collage's height; `left` and `top` locate a tile's center. */
const TILES = [
  { source: chairImage, size: '40%', left: '11%', top: '34%', rotate: '-8deg' },
  { source: paperImage, size: '45%', left: '50%', top: '28%', rotate: '3deg' },
  { source: coffeeImage, size: '40%', left: '89%', top: '35%', rotate: '9deg' },
  { source: glovesImage, size: '38%', left: '27%', top: '76%', rotate: '6deg' },
  { source: tonerImage, size: '38%', left: '73%', top: '76%', rotate: '-5deg' },
] as const;

/** Decorative. It takes the height that the form leaves, and its tiles scale with that height. */
export function ProductCollage(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View aria-hidden style={styles.collage}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="collageFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.brandTintStrong} stopOpacity={0.7} />
            <Stop offset="1" stopColor={colors.brandTintStrong} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#collageFade)" />
      </Svg>
      <View style={[styles.stage, { marginTop: insets.top + spacing.xs }]}>
        {TILES.map(({ source, size, left, top, rotate }) => (
          <View
            key={left}
            style={[
              styles.tile,
              { height: size, left, top, transform: [{ translateX: '-50%' }, { translateY: '-50%' }, { rotate }] },
            ]}
          >
            <Image source={source} resizeMode="contain" style={styles.image} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  collage: { flexGrow: 1, justifyContent: 'center' },
  stage: { flexGrow: 1, minHeight: 150, maxHeight: 320 },
  tile: {
    position: 'absolute',
    aspectRatio: 1,
    padding: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  image: { width: '100%', height: '100%', borderRadius: radii.notice },
});
