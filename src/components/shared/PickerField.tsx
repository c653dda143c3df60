import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/spacing';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';

export interface PickerFieldProps extends Pick<FieldFrameProps, 'label' | 'hint' | 'error' | 'isDisabled'> {
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field that opens a sheet instead of the keyboard. */
export function PickerField({
  valueText,
  placeholder = 'Choose',
  icon,
  onPress,
  ...frameProps
}: PickerFieldProps): ReactElement {
  return (
    <FieldFrame {...frameProps}>
      <AppPressable
        feedback="dim"
        onPress={onPress}
        disabled={frameProps.isDisabled}
        aria-label={`${frameProps.label}, ${valueText ?? placeholder}`}
        style={styles.control}
      >
        {icon && <Icon name={icon} size={20} color="textSecondary" />}
        <AppText
          variant="bodyLarge"
          color={valueText ? 'text' : 'textSecondary'}
          numberOfLines={1}
          style={styles.value}
        >
          {valueText ?? placeholder}
        </AppText>
        <Icon name="chevron-down" color="textSecondary" />
      </AppPressable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
  },
  value: { flex: 1 },
});
