import { type ReactElement, useState } from 'react';
import { Image, Pressable, StyleSheet, View } from 'react-native';
import { resolveFileUrl } from '../../services/core/fileUrl';
import { spacing } from '../../theme/spacing';
import { PictureCarousel } from '../shared/PictureCarousel';
import { PictureViewer } from '../shared/PictureViewer';
import { ProductImage } from '../shared/ProductImage';
import { useGalleryHeight } from './useGalleryHeight';

const EMPTY_GALLERY_HEIGHT = 160;

interface ProductGalleryProps {
  title: string;
  /** The tile's picture, which is already cached. It shows until the first large picture covers it. */
  previewUrl: string | null;
  imageUrls: string[] | undefined;
}

export function ProductGallery({ title, previewUrl, imageUrls }: ProductGalleryProps): ReactElement {
  const height = useGalleryHeight();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  if (!previewUrl) {
    return <ProductImage url={null} style={styles.emptyGallery} />;
  }
  const urls = imageUrls ?? [previewUrl];
  return (
    <View style={styles.gallery}>
      <PictureCarousel
        urls={urls}
        height={height}
        renderPicture={(url, index) => (
          <Pressable
            role="button"
            aria-label={`Enlarge picture ${index + 1} of ${urls.length}`}
            onPress={() => setViewerIndex(index)}
            style={styles.page}
          >
            {index === 0 && (
              <Image
                source={{ uri: resolveFileUrl(previewUrl) }}
                resizeMode="contain"
                style={StyleSheet.absoluteFill}
              />
            )}
            <Image source={{ uri: resolveFileUrl(url) }} resizeMode="contain" style={StyleSheet.absoluteFill} />
          </Pressable>
        )}
      />
      {viewerIndex !== null && (
        <PictureViewer title={title} urls={urls} initialIndex={viewerIndex} onClose={() => setViewerIndex(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { marginHorizontal: -spacing.gutter, marginBottom: -spacing.md },
  page: { flex: 1 },
  emptyGallery: { height: EMPTY_GALLERY_HEIGHT, aspectRatio: undefined },
});
