import { useEffect, useState } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** Goes back one render after `closeScreen`, so that a form can first lift its guard against unsaved changes. */
export function useCloseScreen(): { isClosing: boolean; closeScreen: () => void } {
  const navigation = useAppNavigation();
  const [isClosing, setIsClosing] = useState(false);

  useEffect(() => {
    if (isClosing) {
      navigation.goBack();
    }
  }, [isClosing, navigation]);

  return { isClosing, closeScreen: () => setIsClosing(true) };
}
