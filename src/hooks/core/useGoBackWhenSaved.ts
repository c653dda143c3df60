import { useEffect } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { showToast } from '../../store/toast.store';

/** Leaves a FormScreen in an effect, after the render that lifts its guard against unsaved changes. */
export function useGoBackWhenSaved(isSaved: boolean, toastMessage: string): void {
  const navigation = useAppNavigation();
  useEffect(() => {
    if (isSaved) {
      showToast(toastMessage);
      navigation.goBack();
    }
  }, [isSaved, navigation, toastMessage]);
}
