import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/spacing';
import { AppPressable } from '../shared/AppPressable';

interface PhotoThumbnailProps {
  uri: string;
  label: string;
  size: number;
  onPress: () => void;
}

export function PhotoThumbnail({ uri, label, size, onPress }: PhotoThumbnailProps): ReactElement {
  return (
    <AppPressable aria-label={label} onPress={onPress}>
      <Image aria-hidden source={{ uri }} style={[styles.photo, { width: size, height: size }]} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  photo: {
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.notice,
    backgroundColor: colors.neutralTint,
  },
});
