import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import type { StateAction } from './EmptyState';

/** The way out of a state that has nothing to retry. Undefined on the first screen. */
export function useGoBackAction(): StateAction | undefined {
  const navigation = useContext(NavigationContext);
  return navigation?.canGoBack() ? { label: 'Go back', onPress: () => navigation.goBack() } : undefined;
}
