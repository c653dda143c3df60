import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { showToast } from '../../store/toast.store';

/** Leaves a FormScreen in an effect, after the render that lifts its guard against unsaved changes. */
export function useGoBackWhenSaved(isSaved: boolean, toastMessage: string): void {
  const navigation = useAppNavigation();
  // A link can open a screen above the form during the request, and `goBack` would close that one.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isSaved && isFocused) {
      showToast(toastMessage);
      navigation.goBack();
    }
  }, [isSaved, isFocused, navigation, toastMessage]);
}
