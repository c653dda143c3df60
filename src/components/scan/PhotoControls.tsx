import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/spacing';
import { AppPressable } from '../shared/AppPressable';
import { Icon } from '../shared/Icon';
import { IconButton } from '../shared/IconButton';

const SHUTTER_SIZE = 72;

interface PhotoControlsProps {
  onTakePhoto: () => void;
  onChoosePhoto: () => void;
}

export function PhotoControls({ onTakePhoto, onChoosePhoto }: PhotoControlsProps): ReactElement {
  return (
    <View style={styles.controls}>
      <IconButton icon="image-outline" label="Choose a photo" onPress={onChoosePhoto} />
      <AppPressable aria-label="Take photo" onPress={onTakePhoto} style={styles.shutter}>
        <View style={styles.disc}>
          <Icon name="magnify" size={28} color="textInverse" />
        </View>
      </AppPressable>
      <View style={styles.spacer} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xxxl },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: colors.brand,
    borderRadius: radii.pill,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
  },
  spacer: { width: sizes.touchTarget },
});
