import type { ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/spacing';
import { AppText } from '../shared/AppText';

const CORNER_SIZE = 44;
const STROKE_WIDTH = 3;

export type ScannerStatus = 'scanning' | 'busy' | 'matched' | 'stopped';

interface ViewfinderProps {
  shape: 'barcode' | 'cover';
  status: ScannerStatus;
  /** A photo that was taken or chosen. It fills the frame. */
  photoUri?: string;
  hint?: string;
}

export function Viewfinder({ shape, status, photoUri, hint }: ViewfinderProps): ReactElement {
  return (
    <View style={styles.viewfinder}>
      <View style={[styles.frame, styles[shape], status === 'matched' && styles.matched]}>
        {!!photoUri && <Image aria-hidden source={{ uri: photoUri }} style={styles.photo} />}
        {status !== 'matched' &&
          !photoUri &&
          [styles.topLeft, styles.topRight, styles.bottomRight, styles.bottomLeft].map((position, index) => (
            <View key={index} style={[styles.corner, position]} />
          ))}
        {status === 'busy' && !photoUri && (
          <ActivityIndicator aria-label="Searching" size="large" color={colors.textInverse} />
        )}
        {status === 'scanning' && shape === 'barcode' && <View style={styles.aimingLine} />}
      </View>
      {!!hint && (
        <View aria-live="polite" style={styles.hint}>
          <AppText variant="label" color="textInverse" align="center">
            {hint}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  frame: { flexShrink: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.sheet },
  barcode: { width: 266, height: 168 },
  cover: { width: 266, height: 350 },
  matched: { borderWidth: STROKE_WIDTH, borderColor: colors.successBright },
  photo: { ...StyleSheet.absoluteFill, borderRadius: radii.sheet - STROKE_WIDTH },
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderTopWidth: STROKE_WIDTH,
    borderLeftWidth: STROKE_WIDTH,
    borderTopLeftRadius: radii.sheet,
    borderColor: colors.textInverse,
  },
  topLeft: { top: 0, left: 0 },
  topRight: { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  bottomRight: { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  bottomLeft: { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
  aimingLine: { width: '80%', height: 2, borderRadius: radii.pill, backgroundColor: colors.brand },
  hint: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.scrim,
  },
});
