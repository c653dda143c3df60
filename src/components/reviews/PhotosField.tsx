import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePermission } from '../../hooks/device/usePermission';
import { resolveFileUrl } from '../../services/core/fileUrl';
import { useDevice } from '../../services/device/DeviceProvider';
import type { PhotoSource } from '../../services/device/pickers';
import { showToast } from '../../store/toast.store';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/spacing';
import { MAX_REVIEW_PHOTO_COUNT, type EditorPhoto } from '../../utils/reviewForm';
import { AppPressable } from '../shared/AppPressable';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { FieldError } from '../shared/FieldError';
import { Icon } from '../shared/Icon';
import { Notice } from '../shared/Notice';
import { PictureViewer } from '../shared/PictureViewer';
import { PhotoThumbnail } from './PhotoThumbnail';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline', label: 'Camera' },
  { source: 'library', icon: 'image-outline', label: 'Library' },
] as const;

const getPhotoUri = (photo: EditorPhoto): string => ('id' in photo ? resolveFileUrl(photo.detailUrl) : photo.uri);

interface PhotosFieldProps {
  photos: EditorPhoto[];
  onChange: (photos: EditorPhoto[]) => void;
  error: string | undefined;
  isDisabled: boolean;
}

export function PhotosField({ photos, onChange, error, isDisabled }: PhotosFieldProps): ReactElement {
  const { photoPicker } = useDevice();
  const camera = usePermission('camera');
  const [activeSource, setActiveSource] = useState<PhotoSource | null>(null);
  const [hasRequestedCamera, setHasRequestedCamera] = useState(false);
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const remainingCount = MAX_REVIEW_PHOTO_COUNT - photos.length;
  const isLocked = isDisabled || activeSource !== null;

  async function addPhotos(source: PhotoSource): Promise<void> {
    setActiveSource(source);
    setHasRequestedCamera(source === 'camera');
    try {
      if (source === 'library' || (await camera.requestPermission()) === 'granted') {
        onChange([...photos, ...(await photoPicker.pickPhotos(source, remainingCount))]);
      }
    } catch {
      showToast("That photo couldn't be opened. Try another.", { tone: 'error' });
    } finally {
      setActiveSource(null);
    }
  }

  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <AppText variant="footnote" weight="semiBold" color="textSecondary">
          Photos (optional)
        </AppText>
        <AppText variant="caption" color="textSecondary" isTabular>
          {photos.length} of {MAX_REVIEW_PHOTO_COUNT}
        </AppText>
      </View>
      {photos.length > 0 && (
        <View style={styles.photos}>
          {photos.map((photo, index) => (
            <View key={getPhotoUri(photo)}>
              <PhotoThumbnail
                uri={getPhotoUri(photo)}
                label={`Photo ${index + 1}`}
                size={88}
                onPress={() => setOpenIndex(index)}
              />
              <AppPressable
                aria-label={`Remove photo ${index + 1}`}
                disabled={isLocked}
                onPress={() => onChange(photos.filter(other => other !== photo))}
                style={styles.removeTarget}
              >
                <View style={styles.removeDisc}>
                  <Icon name="close" size={16} color="textInverse" />
                </View>
              </AppPressable>
            </View>
          ))}
        </View>
      )}
      {remainingCount > 0 && (
        <View style={styles.sources}>
          {SOURCES.map(({ source, ...buttonProps }) => (
            <Button
              key={source}
              {...buttonProps}
              variant="secondary"
              size="medium"
              isLoading={activeSource === source}
              isDisabled={isLocked && activeSource !== source}
              onPress={() => void addPhotos(source)}
              style={styles.source}
            />
          ))}
        </View>
      )}
      {hasRequestedCamera && camera.status === 'denied' && (
        <Notice
          tone="warning"
          message="Camera access is off. Turn it on in Settings, or choose a photo from your library."
          action={{ label: 'Open Settings', onPress: () => void camera.openSettings() }}
        />
      )}
      <FieldError message={error} />
      {openIndex !== null && (
        <PictureViewer
          title="Your photos"
          urls={photos.map(getPhotoUri)}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labels: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginVertical: spacing.xs },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: spacing.xs,
  },
  removeDisc: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.surfaceInverse },
  sources: { flexDirection: 'row', gap: spacing.sm },
  source: { flex: 1 },
});
