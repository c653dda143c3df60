import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { BackHandler, Keyboard, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { Extrapolation, interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme/colors';
import { motion } from '../../theme/motion';
import { radii, spacing } from '../../theme/spacing';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const ANIMATION_CONFIG = { duration: motion.longDurationMs };
const HANDLE_HEIGHT = 24;

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  children?: ReactNode;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  /** Disables closing by a drag or a tap outside, so typed text is not lost by accident. */
  hasUnsavedChanges?: boolean;
  /** Handles Android's back button. The default is `onClose`. */
  onBackPress?: () => void;
}

export function SheetPanel({
  isOpen,
  onClose,
  title,
  subtitle,
  children,
  footer,
  hasUnsavedChanges = false,
  onBackPress = onClose,
}: SheetProps): ReactElement {
  const sheetRef = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const [availableHeight, setAvailableHeight] = useState(useWindowDimensions().height);
  const animatedIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], Extrapolation.CLAMP),
  }));

  useEffect(() => {
    Keyboard.dismiss();
    if (isOpen) {
      sheetRef.current?.expand();
    } else {
      sheetRef.current?.close();
    }
  }, [isOpen]);

  // The newest subscription runs first, so a re-render must not subscribe again and overtake a sheet above this one.
  const handleBackPress = useEffectEvent(() => {
    onBackPress();
    return true;
  });
  useEffect(() => {
    const subscription = isOpen
      ? BackHandler.addEventListener('hardwareBackPress', () => handleBackPress())
      : undefined;
    return () => subscription?.remove();
  }, [isOpen]);

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.fill}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />
      <View style={styles.fill} onLayout={event => setAvailableHeight(event.nativeEvent.layout.height)}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={hasUnsavedChanges ? Keyboard.dismiss : () => onClose()}
        />
        <BottomSheet
          ref={sheetRef}
          animatedIndex={animatedIndex}
          animationConfigs={ANIMATION_CONFIG}
          enablePanDownToClose={!hasUnsavedChanges}
          enableContentPanningGesture={false}
          onClose={isOpen ? onClose : undefined}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
        >
          <BottomSheetView>
            <View
              role="dialog"
              aria-modal={isOpen}
              aria-label={title}
              onAccessibilityEscape={onClose}
              style={{
                maxHeight: availableHeight - insets.top - 2 * HANDLE_HEIGHT,
                paddingBottom: insets.bottom + spacing.md,
              }}
            >
              <View style={styles.header}>
                <AppText role="heading" variant="title" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.title}>
                  {title}
                </AppText>
                <IconButton variant="plain" icon="close" label="Close" color="textSecondary" onPress={onClose} />
              </View>
              {!!subtitle && (
                <AppText color="textSecondary" style={styles.subtitle}>
                  {subtitle}
                </AppText>
              )}
              <ScrollView
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
              {footer && <View style={styles.footer}>{footer}</View>}
            </View>
          </BottomSheetView>
        </BottomSheet>
      </View>
    </KeyboardAvoidingView>
  );
}

// The library's default background and handle are announced as sliders, which these sheets are not.
function SheetBackground(): ReactElement {
  return <View style={[StyleSheet.absoluteFill, styles.background]} />;
}

function SheetHandle(): ReactElement {
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  background: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet, backgroundColor: colors.surface },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handleBar: { width: 40, height: 4, borderRadius: radii.pill, backgroundColor: colors.outlineLight },
  header: { flexDirection: 'row', paddingLeft: spacing.xl, paddingRight: spacing.sm },
  title: { flex: 1, paddingVertical: 9 },
  subtitle: { marginTop: -7, paddingHorizontal: spacing.xl, paddingBottom: spacing.xs },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.md },
});
