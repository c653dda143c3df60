import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { resolveFileUrl } from '../../services/core/fileUrl';
import { spacing } from '../../theme/spacing';
import type { Review } from '../../types/reviews';
import { PictureViewer } from '../shared/PictureViewer';
import { PhotoThumbnail } from './PhotoThumbnail';

export function ReviewPhotos({ review: { photos, authorName } }: { review: Review }): ReactElement {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  return (
    <View style={styles.photos}>
      {photos.map((photo, index) => (
        <PhotoThumbnail
          key={photo.id}
          uri={resolveFileUrl(photo.tileUrl)}
          label={`Photo ${index + 1} by ${authorName}`}
          size={72}
          onPress={() => setOpenIndex(index)}
        />
      ))}
      {openIndex !== null && (
        <PictureViewer
          title={`Photos by ${authorName}`}
          urls={photos.map(photo => photo.detailUrl)}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', gap: spacing.sm },
});
