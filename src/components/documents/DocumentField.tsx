import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePermission } from '../../hooks/device/usePermission';
import { useDevice } from '../../services/device/DeviceProvider';
import type { LocalFile } from '../../services/device/fileStore';
import { showToast } from '../../store/toast.store';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/spacing';
import { AppPressable } from '../shared/AppPressable';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { FieldError } from '../shared/FieldError';
import { IconButton } from '../shared/IconButton';
import { IconTile } from '../shared/IconTile';
import { ListRow } from '../shared/ListRow';
import { Notice } from '../shared/Notice';

interface DocumentFieldProps {
  value: LocalFile | null;
  onChange: (document: LocalFile | null) => void;
  error: string | undefined;
}

function formatFileSize(sizeBytes: number): string {
  return sizeBytes < 1_000_000 ? `${Math.ceil(sizeBytes / 1000)} KB` : `${(sizeBytes / 1_000_000).toFixed(1)} MB`;
}

export function DocumentField({ value, onChange, error }: DocumentFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="footnote" weight="semiBold" color="textSecondary">
        Document
      </AppText>
      {value ? (
        <Card style={styles.file}>
          <ListRow
            icon={value.mimeType === 'application/pdf' ? 'file-pdf-box' : 'file-image-outline'}
            iconTone="brand"
            title={value.name}
            subtitle={formatFileSize(value.sizeBytes)}
            trailing={
              <IconButton variant="plain" icon="close" label="Remove the file" onPress={() => onChange(null)} />
            }
          />
        </Card>
      ) : (
        <DocumentSources onPick={onChange} />
      )}
      <FieldError message={error} />
    </View>
  );
}

function DocumentSources({ onPick }: { onPick: (document: LocalFile) => void }): ReactElement {
  const { documentPicker, photoPicker } = useDevice();
  const camera = usePermission('camera');
  const [isCameraRefused, setIsCameraRefused] = useState(false);

  async function takePhoto(): Promise<LocalFile | undefined> {
    const isGranted = (await camera.requestPermission()) === 'granted';
    setIsCameraRefused(!isGranted);
    return isGranted ? (await photoPicker.pickPhotos('camera', 1))[0] : undefined;
  }

  async function choosePhoto(): Promise<LocalFile | undefined> {
    return (await photoPicker.pickPhotos('library', 1))[0];
  }

  function pickFrom(pickDocument: () => Promise<LocalFile | null | undefined>): void {
    pickDocument().then(
      document => document && onPick(document),
      () => showToast("That file couldn't be opened. Try another.", { tone: 'error' }),
    );
  }

  return (
    <>
      <AppPressable onPress={() => pickFrom(documentPicker.pickDocument)} style={styles.dropZone}>
        <IconTile icon="file-upload-outline" tone="brand" size={48} />
        <AppText variant="subheading" color="brandText">
          Choose a file
        </AppText>
        <AppText variant="footnote" color="textSecondary" align="center">
          PDF, JPEG or PNG, up to 10 MB
        </AppText>
      </AppPressable>
      <View style={styles.sources}>
        <Button
          variant="secondary"
          size="medium"
          icon="camera-outline"
          label="Camera"
          onPress={() => pickFrom(takePhoto)}
          style={styles.source}
        />
        <Button
          variant="secondary"
          size="medium"
          icon="image-outline"
          label="Library"
          onPress={() => pickFrom(choosePhoto)}
          style={styles.source}
        />
      </View>
      {isCameraRefused && camera.status !== 'granted' && (
        <Notice
          tone="warning"
          message="Camera access is off. Turn it on in Settings, or choose a file."
          action={{ label: 'Open Settings', onPress: () => void camera.openSettings() }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  file: { paddingVertical: spacing.xs, paddingRight: spacing.xs },
  dropZone: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xl,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.brand,
    borderRadius: radii.card,
    backgroundColor: colors.brandTintLight,
  },
  sources: { flexDirection: 'row', gap: spacing.sm },
  source: { flex: 1 },
});
