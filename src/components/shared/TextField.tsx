import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

export interface TextFieldProps
  extends
    Omit<AppTextInputProps, 'style' | 'secureTextEntry'>,
    Pick<FieldFrameProps, 'label' | 'labelAccessory' | 'hint' | 'error'> {
  icon?: IconName;
  prefix?: string;
  trailing?: ReactNode;
  isPassword?: boolean;
}

export function TextField({
  label,
  labelAccessory,
  hint,
  error,
  icon,
  prefix,
  trailing,
  isPassword = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FieldFrame
      label={label}
      labelAccessory={labelAccessory}
      hint={hint}
      error={error}
      isFocused={isFocused}
      isDisabled={inputProps.editable === false}
    >
      {(icon ?? prefix) && (
        <View style={styles.leading}>
          {icon ? (
            <Icon name={icon} size={20} color="textSecondary" />
          ) : (
            <AppText variant="bodyLarge" color="textSecondary">
              {prefix}
            </AppText>
          )}
        </View>
      )}
      <AppTextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        {...(isPassword && { secureTextEntry: !isRevealed, autoCapitalize: 'none', autoCorrect: false })}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline]}
      />
      {isPassword && (
        <IconButton
          variant="plain"
          color="textSecondary"
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? 'Hide characters' : 'Show characters'}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  leading: { marginLeft: 14, marginRight: -spacing.xs },
  input: { paddingHorizontal: 14 },
  multiline: {
    minHeight: 104,
    maxHeight: 220,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
});
