import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors } from '../../theme/colors';
import { radii, sizes } from '../../theme/spacing';
import { fonts } from '../../theme/typography';
import { AppPressable } from './AppPressable';
import { AppTextInput } from './AppTextInput';
import { Icon, type IconName } from './Icon';

const MAX_QUANTITY = 9999;
const TYPING_PAUSE_MS = 700;
const SIZES = {
  medium: { height: 40, buttonWidth: 36, borderRadius: radii.control },
  large: { height: sizes.button, buttonWidth: 38, borderRadius: radii.button },
} as const;

interface QuantityStepperProps {
  value: number;
  onChange: (value: number) => void;
  /** What is counted, for screen readers: "Increase quantity of {label}". */
  label: string;
  min?: number;
  max?: number;
  size?: keyof typeof SIZES;
  /** Shows a bin in place of the minus when the next step removes the item. */
  isRemovable?: boolean;
  isDisabled?: boolean;
  /** Reports each keystroke. Otherwise typed text is reported after a pause, or when the input loses focus. */
  isLive?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function QuantityStepper({
  value,
  onChange,
  label,
  min = 0,
  max = MAX_QUANTITY,
  size = 'medium',
  isRemovable = false,
  isDisabled = false,
  isLive = false,
  style,
}: QuantityStepperProps): ReactElement {
  const [draft, setDraft] = useState<string | null>(null);
  const { height, buttonWidth, borderRadius } = SIZES[size];
  // The controls extend past a lower frame, so that each is a full touch target.
  const overhang = Math.max(0, sizes.touchTarget - height) / 2;
  const currentValue = draft ? Number(draft) : value;

  function reportValue(nextValue: number): void {
    const clampedValue = Math.min(max, Math.max(min, nextValue));
    if (clampedValue !== value) {
      onChange(clampedValue);
    }
  }

  function commitValue(nextValue: number): void {
    setDraft(null);
    reportValue(nextValue);
  }

  // A screen reader's focus stays on the button, so it would not read the new value.
  function stepValue(step: number): void {
    commitValue(currentValue + step);
    AccessibilityInfo.announceForAccessibility(`Quantity ${currentValue + step}`);
  }

  function changeDraft(text: string): void {
    // Dropping other characters would turn "1.5" into 15.
    if (/^\d*$/.test(text)) {
      setDraft(text);
      if (isLive && text !== '') {
        reportValue(Number(text));
      }
    }
  }

  // On a phone, a tap on a button outside the list leaves the input focused. A typed 0 removes the item, so it waits.
  const reportDraft = useEffectEvent(() => reportValue(currentValue));
  useEffect(() => {
    if (Number(draft) === 0) {
      return undefined;
    }
    const timer = setTimeout(() => reportDraft(), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [draft]);

  const isRemoval = isRemovable && currentValue === 1;
  return (
    <View
      style={[
        styles.stepper,
        { height: height + 2 * overhang, marginVertical: -overhang, width: sizes.touchTarget + 2 * buttonWidth },
        style,
      ]}
    >
      <View style={[styles.frame, { top: overhang, height, borderRadius }, isDisabled && styles.disabled]} />
      <StepButton
        icon={isRemoval ? 'trash-can-outline' : 'minus'}
        label={isRemoval ? `Remove ${label}` : `Decrease quantity of ${label}`}
        width={buttonWidth}
        isDisabled={isDisabled || currentValue <= min}
        onPress={() => stepValue(-1)}
      />
      <AppTextInput
        aria-label={`Quantity of ${label}`}
        value={draft ?? String(value)}
        onChangeText={changeDraft}
        onBlur={() => draft !== null && commitValue(currentValue)}
        editable={!isDisabled}
        inputMode="numeric"
        enterKeyHint="done"
        maxLength={String(MAX_QUANTITY).length}
        maxFontSizeMultiplier={1.1}
        selectTextOnFocus
        style={styles.input}
      />
      <StepButton
        icon="plus"
        label={`Increase quantity of ${label}`}
        width={buttonWidth}
        isDisabled={isDisabled || currentValue >= max}
        onPress={() => stepValue(1)}
      />
    </View>
  );
}

interface StepButtonProps {
  icon: IconName;
  label: string;
  width: number;
  isDisabled: boolean;
  onPress: () => void;
}

function StepButton({ icon, label, width, isDisabled, onPress }: StepButtonProps): ReactElement {
  return (
    <AppPressable
      feedback="dim"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      hitSlop={(sizes.touchTarget - width) / 2}
      style={[styles.button, { width }]}
    >
      <Icon name={icon} size={18} color={isDisabled ? 'outline' : 'brandText'} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row' },
  frame: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderWidth: 1.5,
    borderColor: colors.brand,
    backgroundColor: colors.brandTintLight,
  },
  disabled: { borderColor: colors.outlineLight, backgroundColor: colors.neutralTint },
  button: { alignItems: 'center', justifyContent: 'center' },
  input: { position: 'relative', fontFamily: fonts.bold, fontVariant: ['tabular-nums'], textAlign: 'center' },
});
