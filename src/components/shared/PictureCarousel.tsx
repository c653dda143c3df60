import { type ReactElement, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { Carousel, type CarouselPanGesture, type CarouselRef, Pagination } from 'react-native-reanimated-carousel';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/spacing';
import { IconButton } from './IconButton';

const SWIPE_ACTIVATION_DISTANCE = 10;
/** A release is projected this far ahead, so that a short flick turns one page. */
const SNAP_MOMENTUM_SECONDS = 0.15;

interface PictureCarouselProps {
  urls: string[];
  height: number;
  initialIndex?: number;
  isScrollEnabled?: boolean;
  /** Adds buttons for those who cannot swipe, such as screen reader users. */
  hasArrows?: boolean;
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
  hasArrows = false,
  renderPicture,
}: PictureCarouselProps): ReactElement {
  const { width } = useWindowDimensions();
  const progress = useSharedValue(initialIndex);
  const carouselRef = useRef<CarouselRef>(null);
  const hasPages = urls.length > 1;
  return (
    <View>
      <Carousel
        ref={carouselRef}
        data={urls}
        defaultIndex={initialIndex}
        loop={false}
        // The default mode snaps back after any drag that ends at rest, however far it went.
        snapMode="nearest"
        snapMomentum={SNAP_MOMENTUM_SECONDS}
        overscrollEnabled={false}
        scrollEnabled={isScrollEnabled && hasPages}
        progress={progress}
        onConfigurePanGesture={configurePanGesture}
        renderItem={({ item, index }) => renderPicture(item, index)}
        style={{ width, height }}
      />
      <View style={styles.pagination}>
        {hasPages && hasArrows && (
          <IconButton
            icon="chevron-left"
            label="Previous picture"
            isDisabled={!isScrollEnabled}
            onPress={() => carouselRef.current?.prev()}
          />
        )}
        <View aria-hidden>
          {hasPages && (
            <Pagination
              count={urls.length}
              progress={progress}
              containerStyle={styles.dots}
              dotStyle={styles.dot}
              activeDotStyle={styles.activeDot}
            />
          )}
        </View>
        {hasPages && hasArrows && (
          <IconButton
            icon="chevron-right"
            label="Next picture"
            isDisabled={!isScrollEnabled}
            onPress={() => carouselRef.current?.next()}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pagination: {
    flexDirection: 'row',
    gap: spacing.xl,
    minHeight: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dots: { gap: 5 },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.outlineLight },
  activeDot: { width: 18, height: 6, borderRadius: 3, backgroundColor: colors.brand },
});
