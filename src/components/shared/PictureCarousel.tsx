import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { Carousel, type CarouselPanGesture, Pagination } from 'react-native-reanimated-carousel';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/spacing';

const SWIPE_ACTIVATION_DISTANCE = 10;

interface PictureCarouselProps {
  urls: string[];
  height: number;
  initialIndex?: number;
  isScrollEnabled?: boolean;
  renderPicture: (url: string, index: number) => ReactElement;
}

// Without an activation distance the carousel would capture the page's vertical scroll.
function configurePanGesture(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE]).maxPointers(1);
}

/** Screen-wide pages with position dots. */
export function PictureCarousel({
  urls,
  height,
  initialIndex = 0,
  isScrollEnabled = true,
  renderPicture,
}: PictureCarouselProps): ReactElement {
  const { width } = useWindowDimensions();
  const progress = useSharedValue(initialIndex);
  return (
    <View>
      <Carousel
        data={urls}
        defaultIndex={initialIndex}
        loop={false}
        scrollEnabled={isScrollEnabled && urls.length > 1}
        progress={progress}
        onConfigurePanGesture={configurePanGesture}
        renderItem={({ item, index }) => renderPicture(item, index)}
        style={{ width, height }}
      />
      <View aria-hidden style={styles.pagination}>
        {urls.length > 1 && (
          <Pagination
            count={urls.length}
            progress={progress}
            containerStyle={styles.dots}
            dotStyle={styles.dot}
            activeDotStyle={styles.activeDot}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pagination: { height: spacing.xl, alignItems: 'center', justifyContent: 'center' },
  dots: { gap: 5 },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.outlineLight },
  activeDot: { width: 18, height: 6, borderRadius: 3, backgroundColor: colors.brand },
});
