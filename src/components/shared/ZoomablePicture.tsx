import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { resolveFileUrl } from '../../services/core/fileUrl';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 4;

interface ZoomablePictureProps {
  url: string;
  label: string;
  /** While zoomed, a drag pans the picture instead of turning the page. */
  isZoomed: boolean;
  onChangeZoom: (isZoomed: boolean) => void;
}

export function ZoomablePicture({ url, label, isZoomed, onChangeZoom }: ZoomablePictureProps): ReactElement {
  const { width } = useWindowDimensions();
  const scale = useSharedValue(1);
  // The pan position on each axis, from -1 to 1 of the overflow at the current scale.
  const panX = useSharedValue(0);
  const panY = useSharedValue(0);

  const pinchGesture = Gesture.Pinch()
    .onChange(event => scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE)))
    .onEnd(() => scheduleOnRN(onChangeZoom, scale.get() > 1));
  const panGesture = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(event => {
      const overflow = Math.max(1, (width * (scale.get() - 1)) / 2);
      panX.set(clamp(panX.get() + event.changeX / overflow, -1, 1));
      panY.set(clamp(panY.get() + event.changeY / overflow, -1, 1));
    });
  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(16)
    .onStart(() => {
      scale.set(withTiming(isZoomed ? 1 : DOUBLE_TAP_SCALE));
      scheduleOnRN(onChangeZoom, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle(() => {
    const overflow = (width * (scale.get() - 1)) / 2;
    return {
      transform: [{ translateX: panX.get() * overflow }, { translateY: panY.get() * overflow }, { scale: scale.get() }],
    };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinchGesture, panGesture, doubleTapGesture)}>
      <View accessible role="img" aria-label={label} collapsable={false} style={styles.frame}>
        <Animated.Image
          source={{ uri: resolveFileUrl(url) }}
          resizeMode="contain"
          style={[styles.picture, zoomStyle]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  picture: { width: '100%', height: '100%' },
});
