import { type ReactElement, useState } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme/colors';
import { IconButton } from './IconButton';
import { PictureCarousel } from './PictureCarousel';
import { TopBar } from './TopBar';
import { ZoomablePicture } from './ZoomablePicture';

const CHROME_HEIGHT = 120;

interface PictureViewerProps {
  title: string;
  urls: string[];
  initialIndex: number;
  onClose: () => void;
}

/** A full-screen viewer with swipe, pinch and double tap. Mount it to open it. */
export function PictureViewer({ title, urls, initialIndex, onClose }: PictureViewerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const height = useWindowDimensions().height - insets.top - insets.bottom - CHROME_HEIGHT;
  const [isZoomed, setIsZoomed] = useState(false);
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
      statusBarTranslucent
      navigationBarTranslucent
    >
      <GestureHandlerRootView>
        <View style={[styles.viewer, { paddingTop: insets.top }]}>
          <TopBar title={title} leading={<IconButton icon="close" label="Close" onPress={onClose} />} />
          <PictureCarousel
            urls={urls}
            height={height}
            initialIndex={initialIndex}
            isScrollEnabled={!isZoomed}
            hasArrows
            renderPicture={(url, index) => (
              <ZoomablePicture
                url={url}
                label={`Picture ${index + 1} of ${urls.length}`}
                isZoomed={isZoomed}
                onChangeZoom={setIsZoomed}
              />
            )}
          />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.surface },
});
