import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '../../theme/spacing';

/** A FlashList's `renderScrollComponent`. It keeps a focused input in a row, such as a stepper's, above the keyboard. */
export function ListScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView {...props} bottomOffset={spacing.xxxl} />;
}
