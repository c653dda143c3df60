import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/spacing';
import { AppPressable } from '../shared/AppPressable';

interface PhotoThumbnailProps {
  uri: string;
  label: string;
  /** The thumbnail shrinks below this when its row is full. */
  size: number;
  onPress: () => void;
}

export function PhotoThumbnail({ uri, label, size, onPress }: PhotoThumbnailProps): ReactElement {
  return (
    <AppPressable aria-label={label} onPress={onPress} style={{ width: size, flexShrink: 1 }}>
      <Image aria-hidden source={{ uri }} style={styles.photo} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  photo: {
    width: '100%',
    aspectRatio: 1,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.notice,
    backgroundColor: colors.neutralTint,
  },
});
